import * as fc from "fast-check";
import { MINUTE, USUAL_FORMAT } from "@/rules/clock/time";
import { PERIODS } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { after, emptyMatch } from "@/tests/support/matches";
import { withVideo } from "@/tests/support/video";
import { markedSlices, nearestMarker } from "./markers";
import {
  attachVideo,
  clearKickoff,
  kickoffOf,
  overdueKickoff,
  parseOffset,
  positionOf,
  reattachVideo,
  setKickoff,
  timeAt,
} from "./video";

const firstHalf = withVideo(emptyMatch());
const bothHalves = after(firstHalf, (tables) => setKickoff(tables, 2, 64 * MINUTE));
const video = bothHalves.videos[0]!;

test.each([
  [0, 1, 0],
  [90_400, 1, 30_400],
  [50 * MINUTE, 1, 49 * MINUTE],
  [63.5 * MINUTE, 2, 0],
  [65 * MINUTE, 2, MINUTE],
])("position %d is period %d at %d", (position, period, clockMs) => {
  expect(timeAt(video, position, USUAL_FORMAT)).toEqual({ period, clockMs });
});

test("in a video with the break cut out, added time stays in the first half", () => {
  const cut = { ...video, laterOffsetsMs: [49 * MINUTE, null, null] } as typeof video;
  expect(timeAt(cut, 48.9 * MINUTE, USUAL_FORMAT).period).toBe(1);
});

test("a tag in play seeks back to where it was made", () => {
  const inPlay = fc.oneof(
    fc.integer({ min: MINUTE, max: 62 * MINUTE }),
    fc.integer({ min: 64 * MINUTE, max: video.durationMs }),
  );
  fc.assert(
    fc.property(
      inPlay,
      (position) => positionOf(video, timeAt(video, position, USUAL_FORMAT)) === position,
    ),
    { seed: 9 },
  );
});

test("whatever is set, the kickoffs stay in order and within the video", () => {
  const edit = fc.tuple(fc.constantFrom(...PERIODS), fc.nat(8_000_000));
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      let tables = firstHalf;
      for (const [period, atMs] of edits) {
        const change = outcomeOf(() => setKickoff(tables, period, atMs));
        if (!(change instanceof Refusal)) tables = after(tables, () => change);
      }
      const set = PERIODS.flatMap((period) => kickoffOf(tables.videos[0]!, period) ?? []);
      return set.every((atMs, at) => atMs < (set[at + 1] ?? video.durationMs));
    }),
    { seed: 9 },
  );
});

test("the next kickoff is asked for only well past the end, and only while it is not set", () => {
  const unset = after(bothHalves, (tables) => clearKickoff(tables, 2)).videos[0]!;
  expect(overdueKickoff(unset, { period: 1, clockMs: 53 * MINUTE }, USUAL_FORMAT)).toBeNull();
  expect(overdueKickoff(unset, { period: 1, clockMs: 57 * MINUTE }, USUAL_FORMAT)).toBe(2);
  expect(overdueKickoff(video, { period: 1, clockMs: 57 * MINUTE }, USUAL_FORMAT)).toBeNull();
  expect(overdueKickoff(video, { period: 4, clockMs: 57 * MINUTE }, USUAL_FORMAT)).toBeNull();
});

test.each(["60", " 60 ", "60 s", "60S", "1:00", "01.00", "0:01:00"])("%j is a minute", (typed) => {
  expect(parseOffset(typed)).toBe(MINUTE);
});

test("a kickoff outside the video or out of order is refused", () => {
  expect(() => setKickoff(bothHalves, 3, video.durationMs)).toThrow("video.kickoffPastEnd");
  expect(() => setKickoff(bothHalves, 2, MINUTE)).toThrow("video.kickoffTooEarly");
  expect(() => setKickoff(bothHalves, 1, 70 * MINUTE)).toThrow("video.kickoffTooLate");
});

test("reattaching keeps the kickoffs, and replacing clears them", () => {
  const file = { localUri: "match-second.mp4", durationMs: 7_100_000.4 };
  const linked = { ...video, localUri: file.localUri, durationMs: 7_100_000 };
  expect(reattachVideo(bothHalves, video.id, file).videos?.put).toEqual([linked]);
  expect(attachVideo(bothHalves, video.id, file).videos?.put).toEqual([
    { ...linked, kickoffOffsetMs: 0, laterOffsetsMs: [null, null, null] },
  ]);
});

test("a file that is too short, has no length or was chosen for another match is refused", () => {
  const file = (durationMs: number) => ({ localUri: "match-second.mp4", durationMs });
  expect(() => reattachVideo(bothHalves, video.id, file(5 * MINUTE))).toThrow("video.tooShort");
  for (const length of [0, NaN, Infinity]) {
    expect(() => attachVideo(bothHalves, video.id, file(length))).toThrow("video.notPlayable");
  }
  expect(() => attachVideo(bothHalves, "replaced", file(MINUTE))).toThrow("refusal.gone");
});

test("only moments that are in the video are markers", () => {
  const moments = [
    { period: 1, clockMs: 0 },
    { period: 1, clockMs: 500 },
    { period: 2, clockMs: MINUTE },
    { period: 2, clockMs: 90 * MINUTE },
    { period: 3, clockMs: 0 },
  ] as const;
  expect(markedSlices(video, moments, 120)).toEqual([1, 65]);
  expect(nearestMarker(video, moments, video.durationMs)).toEqual({ index: 2, atMs: 65 * MINUTE });
});
