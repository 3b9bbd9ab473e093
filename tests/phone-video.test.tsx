import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { Modal, Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import { MINUTE } from "@/rules/core/time";
import { FakePlayer } from "./support/fakePlayer";
import { emptyMatch } from "./support/matches";
import { launch, tap } from "./support/phone";
import { tagged } from "./support/tagged";
import { chapters, kickoff, videoFile } from "./support/video";
import {
  answer,
  cached,
  loaded,
  openVideo,
  playTo,
  playToEnd,
  record,
  saved,
  showing,
} from "./support/videoPhone";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const askPermission = ImagePicker.requestMediaLibraryPermissionsAsync as jest.Mock;
const picker = ImagePicker.launchImageLibraryAsync as jest.Mock;

/** What the picker hands over on a phone: its copies in the cache, and milliseconds. */
function picked(names: string[], duration = 7_200_000.5) {
  const assets = names.map((fileName) => {
    cached(fileName).create();
    return { uri: cached(fileName).uri, fileName, duration };
  });
  return { canceled: false, assets };
}

/** Only iOS says when a dialog has closed. */
async function closeDialog() {
  if (Platform.OS !== "ios") return;
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach(({ props }) => props.onDismiss?.()),
  );
}

beforeEach(() => {
  picker.mockReset();
  askPermission.mockResolvedValue({ granted: true });
});

test("acceptance 12: Video permission denied", async () => {
  askPermission.mockResolvedValue({ granted: false });
  await launch(emptyMatch());
  await tap("open-video", "video-attach");
  expect(screen.getByText(/needs access to your photo library/)).toBeTruthy();
  await tap("video-settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker).not.toHaveBeenCalled();
  expect((await saved()).videos).toEqual([]);
});

test("attaching is busy until the copies are made, and stores their names alone, in order", async () => {
  let copied = (_result: unknown) => {};
  picker.mockReturnValue(new Promise((resolve) => (copied = resolve)));
  await launch(emptyMatch());
  await tap("open-video", "video-attach");
  expect(screen.getByTestId("video-busy")).toBeTruthy();
  expect(picker.mock.lastCall).toMatchObject([
    { allowsMultipleSelection: true, orderedSelection: true },
  ]);
  await act(async () => copied(picked(["b.mov", "a.mov"])));
  await screen.findByTestId("kickoff-here");
  expect((await saved()).videos[0]?.files).toMatchObject([
    { localUri: "match-b.mov", name: "b.mov", durationMs: 7_200_001 },
    { localUri: "match-a.mov", name: "a.mov" },
  ]);
});

test("a long copy shows how far it is, and one that fails leaves nothing on the disk", async () => {
  const partial = new File(Paths.cache, "ImagePicker", "partial.mp4");
  let fail = (_error: Error) => {};
  picker.mockImplementation(() => {
    new Directory(Paths.cache, "ImagePicker").create();
    partial.write(new Uint8Array(3_000_000));
    return new Promise((_, reject) => (fail = reject));
  });
  await launch(emptyMatch());
  await tap("open-video", "video-attach");
  await screen.findByText(/3 MB copied/, {}, { timeout: 10_000 });
  await act(async () => fail(new Error("No space left on device")));
  expect(screen.getByText(/room for a copy/)).toBeTruthy();
  expect(partial.exists).toBe(false);
});

test("Replace opens the picker only once its question has closed, and deletes the old copy", async () => {
  const { videos } = await openVideo();
  picker.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap("video-replace", "confirm");
  expect(picker).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  await closeDialog();
  expect(picker).toHaveBeenCalledTimes(1);
  expect((await saved()).videos).toEqual(videos);
  expect(cached("match-1.mp4").exists).toBe(true);

  picker.mockResolvedValueOnce(picked(["other.mp4"]));
  await tap("video-replace", "confirm");
  await closeDialog();
  await screen.findByTestId("kickoff-here");
  expect(cached("match-1.mp4").exists).toBe(false);
  expect(cached("match-other.mp4").exists).toBe(true);
});

test("purged copies are reattached in one go, and one that will not play says so", async () => {
  const files = [1, 2].map((id) => videoFile(id, { localUri: `purged-${id}`, name: `${id}.mp4` }));
  await openVideo({ files, leftAt: { fileId: 2, atMs: 5000 } });
  expect(screen.getByText("Video unavailable – reattach")).toBeTruthy();
  picker.mockResolvedValueOnce(picked(["2.mp4", "1.mp4"]));
  await tap("video-reattach");
  await screen.findByTestId("video-toggle");
  expect(await showing()).toEqual(["match-2.mp4", 5000, false]);
  expect((await saved()).videos).toMatchObject([{ syncs: [kickoff(1, 60_000)] }]);
  await act(async () => FakePlayer.latest.finishLoading("error"));
  expect(screen.getByText("This video cannot be played")).toBeTruthy();
});

test("reattaching the other half's file, 7 minutes longer, asks first", async () => {
  const files = [videoFile(1, { localUri: "purged", durationMs: 48 * MINUTE }), videoFile(2)];
  const tags = [1, 2].map((period) => ({ period, clockMs: 9000, timedBy: "video" }) as const);
  await openVideo(
    { files, syncs: [kickoff(1, 0), kickoff(2, 0, 2)], leftAt: { fileId: 1, atMs: 70_000 } },
    tagged(emptyMatch(), ...tags),
  );
  const before = await record();
  picker.mockResolvedValueOnce(picked(["second.mp4"], 55 * MINUTE));
  await tap("video-reattach");
  await screen.findByText(/Before: 48:00\. Now: second\.mp4 · 55:00/);
  await answer("cancel");
  expect((await saved()).videos[0]?.files).toEqual(files);
  expect(cached("match-second.mp4").exists).toBe(false);

  picker.mockResolvedValueOnce(picked(["longer.mp4"], 55 * MINUTE));
  await tap("video-reattach");
  await answer("confirm");
  await screen.findByTestId("video-toggle");
  expect(await record()).toEqual(before);
  expect(await showing()).toEqual(["match-longer.mp4", 70_000, false]);
});

test("a tag takes the position at the tap, and its marker seeks back to it", async () => {
  await openVideo();
  await tap("video-scout");
  await playTo(63_900);
  expect(screen.getByTestId("clock")).toHaveTextContent("00:03");
  // In floating point, 64.002 × 1000 falls just short of 64,002.
  FakePlayer.latest.seekTo(64_002);
  await tap("cell-1-1", "sheet-close");
  expect((await saved()).events).toMatchObject([{ period: 1, clockMs: 4002, timedBy: "video" }]);

  await playTo(200_000);
  await tap("back");
  expect(await showing()).toEqual(["match-1.mp4", 200_000, false]);
  await tap("video-marker");
  expect(FakePlayer.latest.position()).toBe(64_002);
});

test("a period runs on into the next file, and playing never asks the player where it is", async () => {
  await openVideo({ files: chapters(2) });
  await tap("video-scout");
  await loaded();
  await tap("video-toggle");
  const first = Object.assign(FakePlayer.latest, { reads: 0 });
  for (const ms of [719_400, 719_600, 719_800]) await playTo(ms);
  await playToEnd(719_960);
  expect(first.reads).toBe(0);
  expect(await showing()).toEqual(["match-2.mp4", 0, true]);
  await playTo(3000);
  await tap("cell-1-1", "sheet-close", "video-back");
  expect(await record()).toEqual([[1, 663_000, 2, 3000]]);
  expect(await showing()).toEqual(["match-1.mp4", 718_000, true]);
});

test("a seek after the end of the reel does not start it playing", async () => {
  await openVideo({ files: chapters(1) });
  await loaded();
  await tap("video-toggle");
  await playToEnd(720_000);
  await tap("video-back");
  expect(await showing()).toEqual(["match-1.mp4", 715_000, false]);
  expect(screen.getByTestId("video-toggle")).toHaveAccessibleName("Play");
});

test("files are put in another order, and the player and every tag keep their frames", async () => {
  await openVideo(
    { files: chapters(3), leftAt: { fileId: 3, atMs: 8000 } },
    tagged(emptyMatch(), { clockMs: 24 * MINUTE, timedBy: "video" }),
  );
  await loaded();
  await tap("video-tab-files", "up-File 3");
  await screen.findByText(/1 entry moved/);
  expect(await record()).toEqual([[1, 12 * MINUTE, 3, MINUTE]]);
  expect(await showing()).toEqual(["match-3.mp4", 8000, false]);
  expect(screen.getByTestId("video-match-time")).toHaveTextContent("1H 11:08");
  await tap("toast-action");
  expect(await record()).toEqual([[1, 24 * MINUTE, 3, MINUTE]]);
  expect(screen.getByTestId("video-match-time")).toHaveTextContent("1H 23:08");
});

test("the picture stays centred when it shrinks, and no scrub can swipe Scout away", async () => {
  await openVideo();
  expect(screen.getByTestId("video-stage")).toHaveStyle({
    alignSelf: "center",
  });
  await tap("video-scout");
  // Too little room for a scrubber beside the picture.
  const box = { nativeEvent: { layout: { width: 360, height: 100 } } };
  fireEvent(screen.getByTestId("video-picture"), "layout", box);
  expect(screen.queryByTestId("video-scrubber")).toBeNull();
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.gestureEnabled).toBe(false);
});
