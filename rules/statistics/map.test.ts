import * as fc from "fast-check";
import { SECOND } from "@/rules/core/time";
import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { mapOf, networkOf, zonesOf } from "./map";
import { gather, placeApart } from "./overlap";

const match = emptyMatch();

test("zones are seen from the team that attacks", () => {
  const corner = { x: 0.9, y: 0.1 };
  const tables = tagged(match, { side: "home", ...corner }, { side: "away", ...corner });
  const used = (side: "home" | "away") =>
    zonesOf(mapOf(tables, { side })).filter(({ count }) => count > 0);
  expect(used("home")).toMatchObject([{ third: 3, lane: 1 }]);
  expect(used("away")).toMatchObject([{ third: 1, lane: 3 }]);
});

test.each([
  ["a team-mate's event 6 s later", { number: 10, clockMs: 6 * SECOND }, "accurate", 1],
  ["not one that is later still", { number: 10, clockMs: 6 * SECOND + 1 }, "accurate", 0],
  ["not the passer's own", { number: 6, clockMs: SECOND }, "accurate", 0],
  ["not one with no player", { clockMs: SECOND }, "accurate", 0],
  ["not one in the next period", { number: 10, period: 2 }, "accurate", 0],
  ["nothing if the pass failed", { number: 10, clockMs: SECOND }, "inaccurate", 0],
] as const)("a pass links to %s", (_, next, adjective, linked) => {
  const tables = tagged(
    match,
    { side: "home", number: 6, actionTypeId: "pass", adjective },
    { side: "away", number: 10, clockMs: 1 },
    { side: "home", ...next },
  );
  expect(networkOf(tables, mapOf(tables, { side: "home" })).linked).toBe(linked);
});

test("no mark hides another or leaves the pitch, and gathering loses none", () => {
  const field = { width: 300, height: 194 };
  const fraction = fc.constantFrom(0, 0.5, 0.895, 0.9, 1);
  const places = fc.array(fc.record({ x: fraction, y: fraction }), { maxLength: 80, size: "max" });
  fc.assert(
    fc.property(places, (marks) => {
      const spots = placeApart(marks, field, 15);
      const faults = spots.filter(
        ({ x, y }, at) =>
          Math.min(x, y, field.width - x, field.height - y) < 0 ||
          spots.slice(0, at).some((other) => Math.hypot(other.x - x, other.y - y) < 14.99),
      );
      expect(faults).toEqual([]);
      expect(gather(marks, field, 20).flatMap(({ items }) => items)).toHaveLength(marks.length);
    }),
    { seed: 3, numRuns: 20, examples: [[Array(80).fill({ x: 1, y: 1 })]] },
  );
});
