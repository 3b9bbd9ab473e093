import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { MINUTE, SECOND } from "@/rules/core/time";
import { undo, useRecentChanges } from "@/state/core/undo";
import { FakePlayer } from "./support/fakePlayer";
import { emptyMatch } from "./support/matches";
import { tap } from "./support/phone";
import { tagged } from "./support/tagged";
import { kickoff, videoFile } from "./support/video";
import {
  answer,
  loaded,
  openVideo,
  playTo,
  record,
  saved,
  showing,
  type,
} from "./support/videoPhone";

const timedBy = "video";
const halves = [1, 2].map((id) => videoFile(id, { durationMs: 50 * MINUTE }));
const question = () => screen.queryByTestId("kickoff-question");

async function tagAt(ms: number) {
  await playTo(ms);
  await tap("cell-1-1", "sheet-close");
}

/** The question takes no tap in its first second. */
async function reply(testId: string) {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled(), { timeout: 10_000 });
  await tap(testId);
  await saved();
}

async function saveKickoff(typed: string) {
  type("kickoff-text", typed);
  await tap("confirm");
}

test("a second half's kickoff that is typed while file 1 shows is not taken for a time in it", async () => {
  await openVideo({ files: halves, leftAt: { fileId: 1, atMs: 10 * MINUTE } });
  await tap("video-tab-kickoffs", "kickoff-2");
  await saveKickoff("2:00");
  await screen.findByText("Choose which of these times you mean.");
  expect((await saved()).videos[0]?.syncs).toHaveLength(1);
  expect(screen.getByTestId("kickoff-in-file")).toHaveTextContent("02:00 in file 2");
  await tap("kickoff-in-file", "confirm");
  expect((await saved()).videos[0]?.syncs[1]).toEqual(kickoff(2, 2 * MINUTE, 2));
  expect(await showing()).toEqual(["match-1.mp4", 10 * MINUTE, false]);

  await tap("video-scout");
  await tagAt(10 * MINUTE);
  expect(await record()).toEqual([[1, 9 * MINUTE, 1, 10 * MINUTE]]);
});

test("the kickoff question stays while the analyst goes back to find the answer", async () => {
  await openVideo();
  await tap("video-scout");
  await playTo(3_437_000);
  await tap("video-back");
  expect(question()).toHaveTextContent(/Second half: where is the kickoff/);
  await tap("quick-booking");
  expect((await saved()).halfEntries).toEqual([]);
  await reply("kickoff-here");
  expect(await showing()).toEqual(["match-1.mp4", 3_432_000, false]);
  await tagAt(3_440_000);
  expect(await record()).toEqual([[2, 8000, 1, 3_440_000]]);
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
  expect((await saved()).videos[0]?.syncs).toHaveLength(1);
});

test("with only the second half synced, a tag late in the first asks for that one's kickoff", async () => {
  await openVideo({ syncs: [kickoff(2, 49 * MINUTE)], leftAt: { fileId: 1, atMs: 50 * MINUTE } });
  await tap("video-scout");
  await playTo(48.5 * MINUTE);
  expect(question()).toHaveTextContent(/First half: where is the kickoff/);
  await tap("quick-star");
  expect((await saved()).notes).toEqual([]);
  await playTo(MINUTE);
  await reply("kickoff-here");
  await tagAt(48.5 * MINUTE);
  expect(await record()).toEqual([[1, 47.5 * MINUTE, 1, 48.5 * MINUTE]]);
});

test("entries tagged from the video keep their frames when a kickoff is cleared and set again", async () => {
  await openVideo(
    { leftAt: { fileId: 1, atMs: 200_000 } },
    tagged(emptyMatch(), { clockMs: 30_000, timedBy }, { clockMs: 40_000 }),
  );
  await tap("video-tab-kickoffs", "kickoff-clear");
  expect(await record()).toEqual([
    [1, 30_000, 1, 90_000],
    [1, 40_000, "unsynced"],
  ]);
  await saveKickoff("1:10");
  await answer("confirm");
  expect(await record()).toEqual([
    [1, 20_000, 1, 90_000],
    [1, 40_000, 1, 110_000],
  ]);
  expect(await showing()).toEqual(["match-1.mp4", 200_000, false]);
});

test("entries keep their frames when a correction is undone after more tagging", async () => {
  await openVideo({}, tagged(emptyMatch(), { clockMs: 30_000, timedBy }));
  await tap("video-tab-kickoffs");
  await saveKickoff("1:10");
  await answer("confirm");
  await saved();
  const [correction] = useRecentChanges.getState().changes;
  await tap("video-scout");
  await tagAt(120_000);
  await act(async () => undo(correction!));
  expect(await record()).toEqual([
    [1, 30_000, 1, 90_000],
    [1, 60_000, 1, 120_000],
  ]);
  expect(await showing()).toEqual(["match-1.mp4", 120_000, false]);
  await screen.findByText("Undone. 2 entries moved.");
});

test("a tag before the kickoff is saved as 00:00, and keeps its frame when the kickoff moves", async () => {
  await openVideo();
  await tap("video-scout");
  await tagAt(45_000);
  expect(await record()).toEqual([[1, 0, 1, 45_000]]);
  await tap("back", "video-tab-kickoffs");
  await saveKickoff("1:30");
  expect(await record()).toEqual([[1, 0, 1, 45_000]]);
  await saveKickoff("0:40");
  await answer("confirm");
  expect(await record()).toEqual([[1, 5000, 1, 45_000]]);
});

test("in one file whose second half began late, first-half added time stays in the first", async () => {
  await openVideo({ leftAt: { fileId: 1, atMs: 49 * MINUTE } });
  await tap("video-tab-kickoffs", "kickoff-2", "kickoff-late");
  type("frame-text", "3:00");
  await tap("video-scout");
  await screen.findByTestId("video-options");
  await tagAt(48 * MINUTE);
  await tagAt(50 * MINUTE);
  expect(await record()).toEqual([
    [1, 47 * MINUTE, 1, 48 * MINUTE],
    [2, 4 * MINUTE, 1, 50 * MINUTE],
  ]);
});

test("synced by a frame long after its late start, a half asks where its recording starts", async () => {
  const late = { ...kickoff(2, 69 * MINUTE), clockMs: 23 * MINUTE };
  await openVideo({ syncs: [kickoff(1, MINUTE), late] });
  await tap("video-scout");
  await playTo(46.5 * MINUTE);
  expect(question()).toHaveTextContent(/where does its recording start/);
  await playTo(49 * MINUTE);
  await reply("kickoff-here");
  await tagAt(48 * MINUTE);
  await tagAt(50 * MINUTE);
  expect((await record()).map(([period]) => period)).toEqual([1, 2]);
  expect((await record())[1]).toEqual([2, 4 * MINUTE, 1, 50 * MINUTE]);
});

test("Began late holds the frame that is being named, though the video was playing", async () => {
  await openVideo({ syncs: [] });
  await loaded();
  await tap("video-toggle");
  await playTo(10 * SECOND);
  await tap("kickoff-late");
  expect(await showing()).toEqual(["match-1.mp4", 10 * SECOND, false]);
  type("frame-text", "3:10");
  await tap("video-toggle");
  await playTo(14 * SECOND);
  await tap("confirm");
  expect((await saved()).videos[0]?.syncs).toEqual([{ ...kickoff(1, 10_000), clockMs: 190_000 }]);
});

test("the player can pause while the sheet asks", async () => {
  await openVideo();
  await tap("video-scout");
  await loaded();
  await tap("video-options", "video-pauses", "video-options-close", "video-toggle");
  await playTo(72_000);
  await tap("cell-1-1");
  expect(FakePlayer.latest.playing).toBe(false);
  await tap("sheet-close");
  expect(FakePlayer.latest.playing).toBe(true);
});
