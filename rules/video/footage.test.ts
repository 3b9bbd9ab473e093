import * as fc from "fast-check";
import type { Period } from "@/rules/core/model";
import { MINUTE, USUAL_FORMAT } from "@/rules/core/time";
import { longMatch } from "@/tests/support/matches";
import { chapters, kickoff, videoFile } from "@/tests/support/video";
import { footageOf, frameOf, timeAt, type Footage, type Sync } from "./footage";
import { markedSlices, nearestMarker } from "./markers";
import { missingSync, periodToSync } from "./missingSync";
import { spotAt } from "./reel";

/** Everything here is in minutes. */
const footage = (lengths: number[], ...syncs: Sync[]) =>
  footageOf(
    lengths.map((length, at) => videoFile(at + 1, { durationMs: length * MINUTE })),
    syncs,
    USUAL_FORMAT,
  );
const sync = (period: Period, at: number, clock = 0, fileId = 1): Sync => ({
  ...kickoff(period, at * MINUTE, fileId),
  clockMs: clock * MINUTE,
});
const time = (period: Period, clock: number) => ({ period, clockMs: clock * MINUTE });
const read = (shown: Footage, at: number) => timeAt(shown, at * MINUTE);
const missing = (shown: Footage, at: number) => missingSync(shown, at * MINUTE);
function frame(shown: Footage, period: Period, clock: number, timedBy?: "video") {
  const atMs = frameOf(shown, { ...time(period, clock), timedBy });
  return typeof atMs === "string" ? atMs : atMs / MINUTE;
}

const whole = footage([120], sync(1, 1), sync(2, 64));
const cut = footage([120], sync(1, 1), sync(2, 49));
const apart = footage([48, 50], sync(1, 1), sync(2, 0, 0, 2));
const swapped = footage([50, 48], sync(1, 1, 0, 2), sync(2, 0));
/** The first half lasted 48 minutes, and the camera missed the first 3 of the second. */
const late = footage([95], sync(1, 0), sync(2, 48, 3));
const lateApart = footage([48, 47], sync(1, 0), sync(2, 20, 23, 2));
const inChapters = footageOf(chapters(), [sync(1, 1), sync(2, 1, 0, 5)], USUAL_FORMAT);

test.each([
  [0, 1, 0],
  [1.5, 1, 0.5],
  [50, 1, 49],
  [63.5, 2, 0],
  [65, 2, 1],
] as const)("minute %d of the video is period %d at %d", (position, period, clock) => {
  expect(read(whole, position)).toEqual(time(period, clock));
});

test("with the break cut out, added time stays in the first half and never plays the second", () => {
  expect(read(cut, 48.9)?.period).toBe(1);
  expect(frame(cut, 1, 49)).toBe("after");
  expect(frame(cut, 1, 49, "video")).toBe(50);
});

test("each half is found in its own file, whichever plays first", () => {
  expect([frame(apart, 1, 1), frame(apart, 2, 1)]).toEqual([2, 49]);
  expect([frame(swapped, 1, 1), frame(swapped, 2, 1)]).toEqual([52, 1]);
  expect([frame(apart, 2, 51), frame(apart, 3, 0)]).toEqual(["after", "unsynced"]);
});

test("in eight files of 12 minutes that were synced twice, every marker finds its frame", () => {
  for (const event of longMatch(900).events) {
    const atMs = event.clockMs + (event.period === 1 ? 1 : 49) * MINUTE;
    expect(spotAt(inChapters, frameOf(inChapters, event) as number)).toEqual({
      fileId: Math.floor(atMs / (12 * MINUTE)) + 1,
      atMs: atMs % (12 * MINUTE),
    });
  }
});

test.each([
  ["one file", late],
  ["a file of its own", lateApart],
])("a second half that began late in %s leaves the first its added time", (_, shown) => {
  expect([read(shown, 47), read(shown, 48)]).toEqual([time(1, 47), time(2, 3)]);
  expect([frame(shown, 1, 47), frame(shown, 2, 3)]).toEqual([47, 48]);
  expect(missing(shown, 47)).toBeNull();
});

test("what a late recording missed is not looked for in the half before", () => {
  expect(frame(lateApart, 2, 2)).toBe("before");
  const short = footage([90], sync(1, 1, 6), sync(2, 41, 5));
  expect([read(short, 0), read(short, 39)]).toEqual([time(1, 5), time(1, 44)]);
  expect([frame(short, 1, 4), frame(short, 2, 2)]).toEqual(["before", "before"]);
});

test("synced by a frame long after the cut, both halves' markers are found, and tagging asks", () => {
  const vague = footage([95], sync(1, 0), sync(2, 68, 23));
  expect([frame(vague, 1, 47), frame(vague, 2, 4)]).toEqual([47, 49]);
  expect(missing(vague, 47)).toEqual({ period: 2, sign: "lateStart" });
  expect([missing(vague, 44), missing(vague, 58)]).toEqual([null, null]);
  const settled = footage([95], sync(1, 0), { ...sync(2, 48, 3), first: true });
  expect([missing(settled, 47), frame(settled, 2, 2)]).toEqual([null, "before"]);
});

test("in any footage, a tag in play seeks back to where it was made", () => {
  const all = fc.constantFrom(whole, cut, apart, swapped, late, lateApart, inChapters);
  fc.assert(
    fc.property(all, fc.nat(95 * MINUTE), (shown, atMs) => {
      const tag = timeAt(shown, atMs);
      if (tag && tag.clockMs > 0) expect(frameOf(shown, tag)).toBe(atMs);
    }),
    { seed: 9, numRuns: 500 },
  );
});

test("a kickoff is asked for where the footage seems to show a period that has none", () => {
  const first = footage([120], sync(1, 1));
  expect(missing(footage([120]), 0)).toEqual({ period: 1, sign: "unsynced" });
  expect(missing(first, 54)).toBeNull();
  expect(missing(first, 58)).toEqual({ period: 2, sign: "overrun" });
  expect(missing(footage([48, 50], sync(1, 1)), 48)).toEqual({ period: 2, sign: "newFile" });
  expect(missing(footage([12, 12], sync(1, 1)), 13)).toBeNull();
  const second = footage([120], sync(2, 64));
  expect(missing(second, 63.9)).toEqual({ period: 1, sign: "beforeLater" });
  expect(missing(second, 64)).toBeNull();
});

test("a file that was just added may hold the next period", () => {
  expect(periodToSync(footage([20, 20], sync(1, 1)), 20 * MINUTE)).toBe(2);
  expect(periodToSync(inChapters, 60 * MINUTE)).toBeUndefined();
});

test("only moments that are on the reel are its markers", () => {
  const moments = [time(1, 0), time(1, 0.01), time(2, 1), time(2, 90), time(3, 0)];
  expect(markedSlices(whole, moments, 120)).toEqual([1, 65]);
  expect(markedSlices(apart, moments, 10)).toEqual([0, 5]);
  expect(nearestMarker(whole, moments, 120 * MINUTE)).toEqual({ index: 2, atMs: 65 * MINUTE });
});
