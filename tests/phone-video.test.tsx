import { act, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import type { VideoAttachment } from "@/rules/core/model";
import { FakePlayer } from "./support/fakePlayer";
import { emptyMatch } from "./support/matches";
import { launch, stored, tap } from "./support/phone";
import { withVideo } from "./support/video";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const askPermission = ImagePicker.requestMediaLibraryPermissionsAsync as jest.Mock;
const picker = ImagePicker.launchImageLibraryAsync as jest.Mock;
const cached = (name: string) => new File(Paths.cache, name);

/** What the picker hands over on a phone: its copy in the cache, and milliseconds. */
function picked(name: string) {
  cached(name).create();
  return { canceled: false, assets: [{ uri: cached(name).uri, duration: 7_200_000.5 }] };
}

async function openVideo(fields?: Partial<VideoAttachment>) {
  cached("match-first.mp4").create({ overwrite: true });
  await launch(withVideo(emptyMatch(), fields));
  await tap("open-video");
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
  expect((await stored()).videos).toEqual([]);
});

test("attaching is busy until the copy is made, and stores its name alone", async () => {
  let copied = (_result: unknown) => {};
  picker.mockReturnValue(new Promise((resolve) => (copied = resolve)));
  await launch(emptyMatch());
  await tap("open-video", "video-attach");
  expect(screen.getByTestId("video-busy")).toBeTruthy();
  await act(async () => copied(picked("new.mov")));
  await screen.findByTestId("kickoff-here");
  expect((await stored()).videos).toMatchObject([
    { localUri: "match-new.mov", durationMs: 7_200_001 },
  ]);
});

test("a cancelled picker changes nothing, and a replacement deletes the old copy", async () => {
  await openVideo();
  const before = (await stored()).videos;
  picker.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap("video-replace", "confirm");
  expect((await stored()).videos).toEqual(before);
  expect(cached("match-first.mp4").exists).toBe(true);

  picker.mockResolvedValueOnce(picked("other.mp4"));
  await tap("video-replace", "confirm");
  await screen.findByTestId("kickoff-here");
  expect(cached("match-first.mp4").exists).toBe(false);
  expect(cached("match-other.mp4").exists).toBe(true);
});

test("a purged copy asks to be reattached, and one that will not play says so", async () => {
  await openVideo({ localUri: "match-purged.mp4" });
  expect(screen.getByText("Video unavailable – reattach")).toBeTruthy();
  picker.mockResolvedValueOnce(picked("again.mp4"));
  await tap("video-reattach");
  await screen.findByTestId("video-toggle");
  expect((await stored()).videos).toMatchObject([{ kickoffOffsetMs: 60_000 }]);
  await act(async () => FakePlayer.latest.finishLoading("error"));
  expect(screen.getByText("This video cannot be played")).toBeTruthy();
});

test("a tag takes the position at the tap, and its marker seeks back to it", async () => {
  await openVideo();
  await tap("video-scout");
  await act(async () => FakePlayer.latest.finishLoading());
  await act(async () => FakePlayer.latest.playTo(63_900));
  expect(screen.getByTestId("clock")).toHaveTextContent("00:03");
  // In floating point, 64.002 × 1000 falls just short of 64,002.
  FakePlayer.latest.seekTo(64_002);
  await tap("cell-1-1", "sheet-close");
  expect((await stored()).events).toMatchObject([{ period: 1, clockMs: 4002 }]);

  await act(async () => FakePlayer.latest.playTo(200_000));
  await tap("back");
  await act(async () => FakePlayer.latest.finishLoading());
  expect(FakePlayer.latest.position()).toBe(200_000);
  await tap("video-marker");
  expect(FakePlayer.latest.position()).toBe(64_002);
});
