import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import type { VideoAttachment } from "@/rules/core/model";
import { FakePlayer } from "./support/fakePlayer";
import { emptyMatch } from "./support/matches";
import { launch, stored, tap } from "./support/phone";
import { tagged } from "./support/tagged";
import { kickoff, videoFile, withVideo } from "./support/video";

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

async function openVideo(fields?: Partial<VideoAttachment>, tables = emptyMatch()) {
  for (const name of ["match-1.mp4", "match-2.mp4"]) cached(name).create({ overwrite: true });
  await launch(withVideo(tables, fields));
  await tap("open-video");
}

const loaded = () => act(async () => FakePlayer.latest.finishLoading());
const playTo = (ms: number) => act(async () => FakePlayer.latest.playTo(ms));
const playing = (positionMs: number) => ({ positionMs, playing: true });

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
    { files: [{ localUri: "match-new.mov", durationMs: 7_200_001 }], syncs: [] },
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

test("a cancelled picker changes nothing, and a replacement deletes the old copy", async () => {
  await openVideo();
  const before = (await stored()).videos;
  picker.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap("video-replace", "confirm");
  expect((await stored()).videos).toEqual(before);
  expect(cached("match-1.mp4").exists).toBe(true);

  picker.mockResolvedValueOnce(picked("other.mp4"));
  await tap("video-replace", "confirm");
  await screen.findByTestId("kickoff-here");
  expect(cached("match-1.mp4").exists).toBe(false);
  expect(cached("match-other.mp4").exists).toBe(true);
});

test("a purged copy asks to be reattached, and one that will not play says so", async () => {
  await openVideo({ files: [videoFile(1, { localUri: "match-purged.mp4" })] });
  expect(screen.getByText("Video unavailable – reattach")).toBeTruthy();
  picker.mockResolvedValueOnce(picked("again.mp4"));
  await tap("video-reattach");
  await screen.findByTestId("video-toggle");
  expect((await stored()).videos).toMatchObject([{ syncs: [kickoff(1, 60_000)] }]);
  await act(async () => FakePlayer.latest.finishLoading("error"));
  expect(screen.getByText("This video cannot be played")).toBeTruthy();
});

test("a tag takes the position at the tap, and its marker seeks back to it", async () => {
  await openVideo();
  await tap("video-scout");
  await loaded();
  await playTo(63_900);
  expect(screen.getByTestId("clock")).toHaveTextContent("00:03");
  // In floating point, 64.002 × 1000 falls just short of 64,002.
  FakePlayer.latest.seekTo(64_002);
  await tap("cell-1-1", "sheet-close");
  expect((await stored()).events).toMatchObject([{ period: 1, clockMs: 4002, timedBy: "video" }]);

  await playTo(200_000);
  await tap("back");
  await loaded();
  expect(FakePlayer.latest.position()).toBe(200_000);
  await tap("video-marker");
  expect(FakePlayer.latest.position()).toBe(64_002);
});

test("a team's clips play in order across two files, though the player is slow to seek", async () => {
  const [home, away] = [{ side: "home" }, { side: "away" }] as const;
  await openVideo(
    {
      files: [videoFile(1, { durationMs: 162_000 }), videoFile(2)],
      syncs: [kickoff(1, 60_000), kickoff(2, 0, 2)],
      leftAt: { fileId: 1, atMs: 150_000 },
    },
    tagged(
      emptyMatch(),
      { ...home, clockMs: 20_000 },
      { ...away, clockMs: 50_000 },
      { ...home, clockMs: 100_000 },
      { ...home, period: 2, clockMs: 30_000 },
    ),
  );
  await loaded();
  const first = FakePlayer.latest;
  await tap("video-speed", "video-speed-0.5");
  expect(first.playing).toBe(false);

  // A seek is waited for only so long, so time stands still meanwhile.
  const uptime = jest.spyOn(performance, "now").mockReturnValue(performance.now());
  first.slowToSeek = true;
  await tap("filter-home", "video-watch");
  await playTo(150_200);
  first.finishSeeking();
  first.slowToSeek = false;
  uptime.mockRestore();
  expect(first).toMatchObject({ ...playing(75_000), playbackRate: 0.5 });
  await playTo(82_900);
  expect(first.positionMs).toBe(82_900);
  await playTo(83_000);
  expect(first).toMatchObject(playing(155_000));

  // The file ends before the clip would, and the player stops by itself.
  first.seekTo(161_960);
  await act(async () => first.pause());
  await loaded();
  expect(FakePlayer.latest).not.toBe(first);
  expect(FakePlayer.latest).toMatchObject({ ...playing(25_000), playbackRate: 0.5 });
  expect(screen.getByTestId("clip-number")).toHaveTextContent("3/3");

  await tap("clip-repeat");
  await playTo(33_100);
  expect(FakePlayer.latest).toMatchObject(playing(25_000));
  await tap("clip-repeat");
  await playTo(33_100);
  expect(FakePlayer.latest.playing).toBe(false);

  await tap("back");
  expect((await stored()).videos[0]?.leftAt).toEqual({ fileId: 1, atMs: 150_000 });
});

test("a late recording syncs by any frame, and the player pauses while the sheet asks", async () => {
  await openVideo({ syncs: [] });
  await loaded();
  await playTo(10_000);
  await tap("kickoff-late");
  fireEvent.changeText(screen.getByTestId("frame-text"), "3:10");
  await tap("video-scout");
  await screen.findByTestId("video-options");
  await loaded();
  await tap("video-options", "video-pauses", "video-options-close", "video-toggle");
  await playTo(12_000);
  await tap("cell-1-1");
  expect(FakePlayer.latest.playing).toBe(false);
  await tap("sheet-close");
  expect(FakePlayer.latest.playing).toBe(true);
  expect((await stored()).events).toMatchObject([{ period: 1, clockMs: 192_000 }]);
});

test("the kickoff question pauses the video, and takes no tap that was already on its way", async () => {
  await openVideo();
  await tap("video-scout");
  await loaded();
  await tap("video-toggle");
  // With no pause between, so that no timer can run however slow the machine is.
  act(() => FakePlayer.latest.playTo(3_500_000));
  fireEvent.press(screen.getByTestId("kickoff-here"));
  expect(FakePlayer.latest.playing).toBe(false);
  await act(async () => {});
  expect((await stored()).videos[0]?.syncs).toHaveLength(1);
});
