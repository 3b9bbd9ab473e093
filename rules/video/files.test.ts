import { pauseClock, startClock } from "@/rules/clock/clock";
import type { Tables } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { after, emptyMatch, KICKOFF } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { kickoff, videoFile, withVideo } from "@/tests/support/video";
import { continuesOnVideo } from "./continuing";
import { addFile, attachVideo, reattachFile, removeFile, resumeSpot } from "./files";

const tables = withVideo(emptyMatch(), {
  files: [videoFile(1), videoFile(2)],
  syncs: [kickoff(1, MINUTE), kickoff(2, 10 * MINUTE, 2)],
  leftAt: { fileId: 2, atMs: 20 * MINUTE },
});
const video = tables.videos[0]!;
const picked = (durationMs = 7_100_000.4) => ({
  localUri: "new.mp4",
  durationMs,
  matchId: video.id,
  attachedAt: KICKOFF,
});
const copy = { localUri: "new.mp4", durationMs: 7_100_000 };

test("reattaching keeps the kickoffs, and replacing clears them", () => {
  expect(reattachFile(tables, picked(), 2).videos?.put).toEqual([
    { ...video, files: [videoFile(1), videoFile(2, copy)] },
  ]);
  expect(attachVideo(tables, picked()).videos?.put).toEqual([
    { id: video.id, files: [videoFile(3, { ...copy, attachedAt: KICKOFF })], syncs: [] },
  ]);
});

test("a file that is too short, has no length, is one too many or is for another match is refused", () => {
  expect(() => reattachFile(tables, picked(5 * MINUTE), 2)).toThrow("video.tooShort");
  for (const length of [0, NaN, Infinity]) {
    expect(() => attachVideo(tables, picked(length))).toThrow("video.notPlayable");
  }
  const add = (now: Tables) => addFile(now, picked());
  expect(() => after(tables, add, add, add)).toThrow("video.tooManyFiles");
  expect(() => attachVideo(tables, { ...picked(), matchId: "replaced" })).toThrow("refusal.gone");
});

test("a file that is removed takes its kickoffs and the position, and the last takes the video", () => {
  const left = after(tables, (now) => removeFile(now, 2));
  expect(left.videos[0]?.syncs).toEqual([kickoff(1, MINUTE)]);
  expect(resumeSpot(left.videos[0]!)).toEqual({ fileId: 1, atMs: 0 });
  expect(after(left, (now) => removeFile(now, 1)).videos).toEqual([]);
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
