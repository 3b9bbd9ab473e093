import { pauseClock, startClock } from "@/rules/clock/clock";
import { MINUTE } from "@/rules/core/time";
import { after, emptyMatch, KICKOFF } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { chapters, framesOf, kickoff, timesOf, videoFile, withVideo } from "@/tests/support/video";
import { continuesOnVideo } from "./continuing";
import { addFiles, attachVideo, removeFile, resumePosition, shiftFile } from "./files";
import { isDoubtful, pairUp, reattachFiles } from "./reattaching";

const tables = withVideo(emptyMatch(), {
  files: [videoFile(1), videoFile(2)],
  syncs: [kickoff(1, MINUTE), kickoff(2, 10 * MINUTE, 2)],
  leftAt: { fileId: 2, atMs: 20 * MINUTE },
});
const video = tables.videos[0]!;
const copy = (durationMs: number, name?: string) => ({ localUri: "new.mp4", name, durationMs });
const picked = (...lengths: number[]) => ({
  copies: lengths.map((length) => copy(length)),
  matchId: video.id,
  attachedAt: KICKOFF,
});
const timedBy = "video";
/** Tagged from the first file and the third, and live. */
const inChapters = tagged(
  withVideo(emptyMatch(), { files: chapters(4) }),
  { clockMs: 5 * MINUTE, timedBy },
  { clockMs: 25 * MINUTE, timedBy },
  { clockMs: 25 * MINUTE },
);

test("a new reel has its files in the order chosen, and no kickoffs", () => {
  expect(after(tables, (now) => attachVideo(now, picked(2000.4, 1000))).videos).toMatchObject([
    { files: [2000, 1000].map((durationMs, at) => ({ id: 3 + at, durationMs })), syncs: [] },
  ]);
});

test("a file that has no length, is one too many or is for another match is refused", () => {
  for (const length of [0, NaN, Infinity]) {
    expect(() => attachVideo(tables, picked(1000, length))).toThrow("video.notPlayable");
  }
  expect(() => addFiles(tables, picked(...Array(98).fill(1000)))).toThrow("video.tooManyFiles");
  expect(() => attachVideo(tables, { ...picked(1), matchId: "old" })).toThrow("refusal.gone");
});

test("in a new order, tags from the video keep their frames and all others their times", () => {
  const shifted = after(inChapters, (now) => shiftFile(now, 3, -1));
  expect(timesOf(shifted).map(([, clockMs]) => clockMs! / MINUTE)).toEqual([5, 13, 25]);
  expect(framesOf(shifted).slice(0, 2)).toEqual(framesOf(inChapters).slice(0, 2));
  expect(after(shifted, (now) => shiftFile(now, 3, 1))).toEqual(inChapters);
});

test("a file that is removed takes its kickoff and the position, and the last takes the video", () => {
  const left = after(tables, (now) => removeFile(now, 2));
  expect(left.videos[0]?.syncs).toEqual([kickoff(1, MINUTE)]);
  expect(resumePosition(left)).toBe(0);
  expect(after(left, (now) => removeFile(now, 1)).videos).toEqual([]);
});

test("without its first file a period stays synced, and its later tags stay as they are", () => {
  const left = after(inChapters, (now) => removeFile(now, 1));
  expect(timesOf(left)).toEqual(timesOf(inChapters));
  expect(framesOf(left)).toEqual(["before", ...framesOf(inChapters).slice(1)]);
});

test("a stray file can be taken out of a period, but not one that was tagged", () => {
  const left = after(inChapters, (now) => removeFile(now, 2));
  expect(framesOf(left).slice(0, 2)).toEqual(framesOf(inChapters).slice(0, 2));
  const inUse = tagged(
    inChapters,
    ...[15, 25].map((at) => ({ clockMs: at * MINUTE, timedBy }) as const),
  );
  expect(() => removeFile(inUse, 2)).toThrow("video.fileInUse");
});

test("new copies find their files by name, else by length, else in order", () => {
  const files = chapters(3).map((file) => ({ ...file, name: `part${file.id}` }));
  const ids = (...copies: ReturnType<typeof copy>[]) =>
    copies.map(
      (one) => pairUp(files, [2, 1, 3], copies).find((pair) => pair.copy === one)?.file.id,
    );
  const { durationMs } = files[0]!;
  expect(ids(copy(durationMs, "part3"), copy(durationMs, "part1"))).toEqual([3, 1]);
  expect(ids(copy(5000), copy(durationMs), copy(durationMs))).toEqual([3, 1, 2]);
  expect(ids(copy(durationMs, "part3"))).toEqual([2]);
  const doubts = (one: ReturnType<typeof copy>) =>
    isDoubtful(files, { file: files[1]!, copy: one });
  expect([copy(durationMs + 300), copy(durationMs, "part2")].map(doubts)).toEqual([false, false]);
  expect([copy(durationMs + 2000), copy(durationMs, "part3")].map(doubts)).toEqual([true, true]);
});

test("a new copy moves nothing unless it has another length, and must reach its kickoff", () => {
  const file = inChapters.videos[0]!.files[1]!;
  const reattached = (durationMs: number) =>
    after(inChapters, (now) => reattachFiles(now, [{ file, copy: copy(durationMs) }]));
  expect(reattached(file.durationMs + 300).events).toBe(inChapters.events);
  expect(framesOf(reattached(10 * MINUTE))[1]).toEqual(framesOf(inChapters)[1]);
  const tooShort = [{ file: video.files[1]!, copy: copy(5 * MINUTE) }];
  expect(() => reattachFiles(tables, tooShort)).toThrow("video.tooShort");
});

test("tagging continues on the video if the last tag came from it, or the clock never ran", () => {
  const running = after(tables, (now) => startClock(now, KICKOFF));
  const paused = after(running, (now) => pauseClock(now, KICKOFF));
  expect(continuesOnVideo(emptyMatch())).toBe(false);
  expect(continuesOnVideo(tables)).toBe(true);
  expect(continuesOnVideo(tagged(running, { timedBy: "video" }))).toBe(false);
  expect(continuesOnVideo(tagged(paused, { timedBy: "video" }, {}))).toBe(false);
  expect(continuesOnVideo(tagged(paused, {}, { timedBy: "video" }, { timedBy: "hand" }))).toBe(
    true,
  );
});
