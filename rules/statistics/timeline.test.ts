import * as fc from "fast-check";
import { PERIODS } from "@/rules/core/model";
import { formatMinute, halvesOf, MINUTE, SECOND, type MatchTime } from "@/rules/core/time";
import { binAt, emptyTimeline, trimTimeline } from "./timeline";

function timelineWith(time: MatchTime, periodLengthMin = 45) {
  const timeline = emptyTimeline(halvesOf(periodLengthMin));
  binAt(timeline, time)!.counts.home += 1;
  return trimTimeline(timeline);
}

test.each([
  [0, { from: 1, to: 5, added: false }],
  [5 * MINUTE, { from: 1, to: 5, added: false }],
  [5 * MINUTE + SECOND, { from: 6, to: 10, added: false }],
  [45 * MINUTE, { from: 41, to: 45, added: false }],
  [45 * MINUTE + SECOND, { from: 1, to: 5, added: true }],
  [600 * MINUTE, { from: 11, to: null, added: true }],
])("%i ms into the first half falls in %j", (clockMs, bin) => {
  const [half] = timelineWith({ period: 1, clockMs });
  expect(half!.bins.filter(({ counts }) => counts.home > 0)).toMatchObject([bin]);
});

test("later periods and unused added time are left out, and earlier periods are not", () => {
  const timeline = timelineWith({ period: 3, clockMs: 16 * MINUTE });
  expect(timeline.map(({ end, bins }) => [end, bins.length])).toEqual([
    [45, 9],
    [90, 9],
    [105, 4],
  ]);
});

test("an event's bin holds the minute that the log shows for it, at any period length", () => {
  const time = fc.record({ period: fc.constantFrom(...PERIODS), clockMs: fc.nat(80 * MINUTE) });
  fc.assert(
    fc.property(time, fc.integer({ min: 1, max: 60 }), (at, length) => {
      const bin = timelineWith(at, length)[at.period - 1]!.bins.find(({ counts }) => counts.home)!;
      const minutes = formatMinute(at, halvesOf(length)).match(/\d+/g)!.map(Number);
      expect(bin.added).toBe(minutes.length === 2);
      expect(minutes.at(-1)).toBeGreaterThanOrEqual(bin.from);
      expect(minutes.at(-1)).toBeLessThanOrEqual(bin.to ?? Infinity);
    }),
    { seed: 6, numRuns: 500 },
  );
});
