import * as fc from "fast-check";
import { SECOND } from "@/rules/core/time";
import { rollingMatch } from "@/tests/support/loggedMatch";
import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { hasZones, mapOf, zonesOf } from "./map";
import { mainEleven, networkOf } from "./mapLinks";
import { closeUp, gather, placeApart } from "./overlap";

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
  expect(networkOf(tables, mapOf(tables, { side: "home" }), "home").linked).toBe(linked);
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

const pass = (number: number, second: number, x: number | null = 0.5) =>
  ({
    side: "home",
    number,
    clockMs: second * SECOND,
    actionTypeId: "pass",
    adjective: "accurate",
    x,
    y: x,
  }) as const;

test("an own goal is not its team's goal", () => {
  const place = { side: "home", x: 0.05, y: 0.5 } as const;
  const tables = tagged(
    match,
    { ...place, actionTypeId: "ownGoal" },
    { ...place, adjective: "goal" },
  );
  expect(mapOf(tables, { side: "home" }).marks.map(({ kind }) => kind)).toEqual([
    "ownGoal",
    "goal",
  ]);
});

test("a map of one third has only its zones, and zones need three places in four", () => {
  const tables = tagged(match, pass(6, 1, 0.1), pass(7, 2, 0.1), pass(6, 3, 0.9), pass(7, 4, null));
  const own = zonesOf(mapOf(tables, { side: "home", zone: { third: 1, lane: null } }));
  expect(own.map(({ third, count }) => [third, count])).toEqual([
    [1, 2],
    [1, 0],
    [1, 0],
  ]);
  expect(hasZones(tables, {}, "home")).toBe(true);
  expect(hasZones({ ...tables, events: tables.events.slice(1) }, {}, "home")).toBe(false);
});

test("a mark points to where its pass went, only if the team was followed", () => {
  const ends = (...more: ReturnType<typeof pass>[]) =>
    mapOf(tagged(match, pass(6, 1, 0.2), pass(7, 2, 0.7), ...more), { side: "home" }).marks[0]?.to;
  expect(ends()).toEqual({ x: 0.7, y: 0.7 });
  expect(ends(pass(6, 2400))).toBeNull();
});

describe("pass links draw eleven players at a time", () => {
  const passes = [
    pass(13, 1, null),
    pass(6, 2, null),
    pass(15, 70, null),
    pass(6, 71, null),
    pass(15, 72, null),
  ];
  const networkIn = (tables: typeof match) =>
    networkOf(tables, mapOf(tables, { side: "home" }), "home");

  test("those on the pitch together, in formation if the passes have no places", () => {
    const network = networkIn(tagged({ ...rollingMatch([1, 13, 15]) }, ...passes));
    const shirts = network.elevens.map(({ stations }) =>
      stations.map(({ member }) => member.number),
    );
    expect(
      shirts.map((eleven) => [eleven.length, eleven.includes(13), eleven.includes(15)]),
    ).toEqual([
      [11, true, false],
      [11, false, true],
    ]);
    expect(network).toMatchObject({ isPlaced: false, linked: 3, passes: 5 });
    expect(mainEleven(network)).toBe(network.elevens[1]);
  });

  test("or the busiest, for a team with no lineup", () => {
    const all = Array.from({ length: 16 }, (_, at) => pass(at + 1, at));
    const { elevens } = networkIn({ ...tagged(match, ...all), matchPlayers: [] });
    expect(elevens.map(({ stations }) => stations.length)).toEqual([11]);
  });
});

test("a close-up leaves no step out, nor the goal", () => {
  const fraction = fc.integer({ min: 0, max: 100 }).map((at) => at / 100);
  const paths = fc.array(fc.record({ x: fraction, y: fraction }), { minLength: 1, maxLength: 3 });
  const holds = fc.property(paths, (steps) => {
    const path = [...steps, steps.at(-1)!];
    const { zoom, top } = closeUp(path, { width: 300, height: 194 }, 30);
    const isShown = ({ x, y }) =>
      x >= 1 - 1 / zoom && y >= top - 1e-9 && y <= top + 1 / zoom + 1e-9;
    return [...path, { x: 1, y: 0.5 }].every(isShown);
  });
  fc.assert(holds, { seed: 22, numRuns: 300 });
});
