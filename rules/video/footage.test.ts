import * as fc from "fast-check";
import { MINUTE, USUAL_FORMAT } from "@/rules/core/time";
import { kickoff, videoFile } from "@/tests/support/video";
import { footageOf, missingSync, spotOf, timeAt, type Sync } from "./footage";
import { markedSlices, nearestMarker } from "./markers";

const files = [videoFile(1), videoFile(2, { durationMs: 50 * MINUTE })];
const footage = (...syncs: Sync[]) => footageOf(files, syncs, USUAL_FORMAT);
const at = (atMs: number, fileId = 1) => ({ fileId, atMs });

const whole = footage(kickoff(1, MINUTE), kickoff(2, 64 * MINUTE));
const cut = footage(kickoff(1, MINUTE), kickoff(2, 49 * MINUTE));
const apart = footage(kickoff(1, MINUTE), kickoff(2, 0, 2));
/** Each half was recorded from its fifth minute or so, and the camera was off in between. */
const late = footage(
  { period: 1, ...at(MINUTE), clockMs: 6 * MINUTE },
  { period: 2, ...at(41 * MINUTE), clockMs: 5 * MINUTE },
);

test.each([
  [0, 1, 0],
  [90_400, 1, 30_400],
  [50 * MINUTE, 1, 49 * MINUTE],
  [63.5 * MINUTE, 2, 0],
  [65 * MINUTE, 2, MINUTE],
])("position %d is period %d at %d", (position, period, clockMs) => {
  expect(timeAt(whole, at(position))).toEqual({ period, clockMs });
});

test("with the break cut out, added time stays in the first half and never plays the second", () => {
  expect(timeAt(cut, at(48.9 * MINUTE))?.period).toBe(1);
  expect(spotOf(cut, { period: 1, clockMs: 49 * MINUTE })).toBe("after");
  expect(spotOf(cut, { period: 1, clockMs: 49 * MINUTE, timedBy: "video" })).toEqual(
    at(50 * MINUTE),
  );
});

test("each half is found in its own file", () => {
  expect(spotOf(apart, { period: 1, clockMs: MINUTE })).toEqual(at(2 * MINUTE));
  expect(spotOf(apart, { period: 2, clockMs: MINUTE })).toEqual(at(MINUTE, 2));
  expect(spotOf(apart, { period: 2, clockMs: 51 * MINUTE })).toBe("after");
  expect(spotOf(apart, { period: 3, clockMs: 0 })).toBe("unsynced");
  expect(timeAt(apart, at(MINUTE, 2))).toEqual({ period: 2, clockMs: MINUTE });
});

test("what a late recording missed is not looked for in the half before", () => {
  expect(timeAt(late, at(0))).toEqual({ period: 1, clockMs: 5 * MINUTE });
  expect(spotOf(late, { period: 1, clockMs: 4 * MINUTE })).toBe("before");
  expect(timeAt(late, at(39 * MINUTE))).toEqual({ period: 1, clockMs: 44 * MINUTE });
  expect(spotOf(late, { period: 2, clockMs: 2 * MINUTE })).toBe("before");
});

test("in any footage, a tag in play seeks back to where it was made", () => {
  const spots = fc.record({ fileId: fc.constantFrom(1, 2), atMs: fc.nat(50 * MINUTE) });
  fc.assert(
    fc.property(fc.constantFrom(whole, cut, apart, late), spots, (shown, { ...spot }) => {
      const time = timeAt(shown, spot);
      if (time && time.clockMs > 0) expect(spotOf(shown, time)).toEqual(spot);
    }),
    { seed: 9, numRuns: 300 },
  );
});

test("a kickoff is asked for where the footage seems to show a period that has none", () => {
  const first = footage(kickoff(1, MINUTE));
  expect(missingSync(footage(), at(0))).toEqual({ period: 1, overrun: null });
  expect(missingSync(first, at(0, 2))).toEqual({ period: 2, overrun: null });
  expect(missingSync(first, at(54 * MINUTE))).toBeNull();
  expect(missingSync(first, at(58 * MINUTE))).toEqual({ period: 2, overrun: 1 });
  expect(missingSync(apart, at(58 * MINUTE))).toBeNull();
  const second = footage(kickoff(2, 64 * MINUTE));
  expect(missingSync(second, at(20 * MINUTE))).toEqual({ period: 1, overrun: null });
  expect(missingSync(second, at(60 * MINUTE))).toBeNull();
});

test("only moments that are in a file are its markers", () => {
  const moments = [
    { period: 1, clockMs: 0 },
    { period: 1, clockMs: 500 },
    { period: 2, clockMs: MINUTE },
    { period: 2, clockMs: 90 * MINUTE },
    { period: 3, clockMs: 0 },
  ] as const;
  expect(markedSlices(whole, files[0]!, moments, 120)).toEqual([1, 65]);
  expect(markedSlices(apart, files[0]!, moments, 120)).toEqual([1]);
  expect(nearestMarker(whole, moments, at(120 * MINUTE))).toEqual({ index: 2, atMs: 65 * MINUTE });
});
