import * as fc from "fast-check";
import { locatedFrom, swapEnds, turnLocations } from "@/rules/match/ends";
import { after, longMatch } from "@/tests/support/matches";
import { clampToPitch, orient } from "./pitch";

test("a point turned twice is where it was, and always on the pitch", () => {
  const along = fc.double({ min: -0.2, max: 1.2, noNaN: true });
  fc.assert(
    fc.property(along, along, (x, y) => {
      const point = clampToPitch({ x, y });
      expect(orient(orient(point, true), true)).toEqual(point);
      expect([point.x, point.y].every((value) => value >= 0 && value <= 1)).toBe(true);
    }),
    { seed: 2 },
  );
});

test("swapping ends in the second half leaves the first half alone", () => {
  const before = longMatch(10);
  const { matches, events } = after(
    before,
    (tables) => swapEnds(tables, 2),
    (tables) => turnLocations(locatedFrom(tables, 2)),
  );
  expect(matches[0].homeAttacksLeft).toEqual([3]);
  expect(events.slice(0, 5)).toEqual(before.events.slice(0, 5));
  expect(events[7].x).toBeCloseTo(1 - before.events[7].x);
});
