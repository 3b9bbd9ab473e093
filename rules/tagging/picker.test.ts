import * as fc from "fast-check";
import type { Side, Tables } from "@/rules/core/model";
import { lineupAt } from "@/rules/match/lineup";
import { swapPlaces } from "@/rules/match/lineupEdits";
import { putEntries } from "@/rules/match/recording";
import { selectSquads } from "@/rules/match/squads";
import { after, emptyMatch, madeUpId, member } from "@/tests/support/matches";
import { addShirt, halfOf } from "./picker";

const kickoff = emptyMatch();
const france = selectSquads(kickoff)!.home.members;

function cells(tables: Tables, side: Side = "home") {
  const { shirts } = halfOf(selectSquads(tables)![side], lineupAt(tables), tables.players, 7);
  return new Map(
    shirts.flatMap(({ member: who, col, row }) => (who ? [[who.number, `${col}:${row}`]] : [])),
  );
}

/** France with just these starters, at these places or else by their positions. */
function starting(numbers: number[], places: { x: number; y: number }[] = []) {
  return after(kickoff, ({ matchPlayers }) => ({
    matchPlayers: {
      put: france.map(({ id, number }) => ({
        ...matchPlayers.find((row) => row.id === id)!,
        status: numbers.includes(number) ? "starter" : "reserve",
        role: "",
        place: places[numbers.indexOf(number)],
      })),
    },
  }));
}

const stamp = (id: number) => ({
  id,
  matchId: kickoff.matches[0].id,
  period: 1 as const,
  clockMs: id * 1000,
});
const starters = fc.shuffledSubarray(
  france.map(({ number }) => number),
  { minLength: 2, maxLength: 15 },
);

test("the sample stands by line and flank, with its right back on the right", () => {
  const at = cells(kickoff);
  expect([21, 5, 1, 4, 2].map((number) => at.get(number))).toEqual([
    "0:0",
    "0:1",
    "0:2",
    "0:3",
    "0:4",
  ]);
  expect(at.get(9)).toBe("2:2");
});

test("any starters get a cell each, and two who swap move nobody else", () => {
  fc.assert(
    fc.property(starters, (numbers) => {
      const tables = starting(numbers);
      const before = cells(tables);
      expect(new Set(before.values()).size).toBe(numbers.length);
      const [a, b] = numbers;
      const swapped = after(tables, (now) =>
        swapPlaces(now, member(now, "home", a).id, member(now, "home", b).id),
      );
      expect(cells(swapped)).toEqual(new Map([...before, [a, before.get(b)], [b, before.get(a)]]));
    }),
    { seed: 4 },
  );
});

test("a back five keeps its keeper in goal", () => {
  const back = [0.1, 0.3, 0.5, 0.7, 0.9].map((y) => ({ x: 0.25, y }));
  const at = cells(starting([1, 21, 5, 3, 4, 2], [{ x: 0, y: 0.5 }, ...back]));
  expect([1, 21, 3, 2].map((number) => at.get(number))).toEqual(["0:2", "0:0", "1:2", "0:4"]);
});

test("a keeper who replaces a striker after a red card takes the empty goal", () => {
  const [keeper, striker, reserve] = [1, 9, 16].map((number) => member(kickoff, "home", number));
  const tables = after(kickoff, (now) =>
    putEntries(now, [
      { kind: "booking", ...stamp(1), playerId: keeper.id, card: "red", automatic: false },
      {
        kind: "substitution",
        ...stamp(2),
        teamId: keeper.teamId,
        outPlayerId: striker.id,
        inPlayerId: reserve.id,
      },
    ]),
  );
  const expected = cells(kickoff).set(16, "0:2");
  expected.delete(1);
  expected.delete(9);
  expect(cells(tables)).toEqual(expected);
});

test.each([
  ["ten starters", [1, 2, 4, 5, 21, 6, 13, 14, 7, 9]],
  ["seven a side", [1, 4, 5, 6, 13, 9]],
])("an unknown shirt joins %s, and nobody moves", (_, numbers) => {
  const tables = starting(numbers);
  const shirt = { id: madeUpId(), number: 77, name: "77", side: "home", comesOn: false } as const;
  const now = cells(after(tables, (each) => addShirt(each, shirt)));
  expect(now.delete(77)).toBe(true);
  expect(now).toEqual(cells(tables));
});

test("a team with no starters shows its squad, and says how many more its tab has", () => {
  const tables = starting([]);
  const half = (rows: number) =>
    halfOf(selectSquads(tables)!.home, lineupAt(tables), tables.players, rows);
  expect([half(8).shirts.length, half(8).unshown]).toEqual([23, 0]);
  expect([half(5).shirts.length, half(5).unshown]).toEqual([14, 9]);
});
