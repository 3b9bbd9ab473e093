import * as fc from "fast-check";
import { POSITIONS, SIDES } from "@/rules/core/model";
import { lineupAt } from "@/rules/match/lineup";
import { blankMatchPlayer } from "@/rules/match/match";
import { selectSquads } from "@/rules/match/squads";
import { emptyMatch } from "@/tests/support/matches";
import { pickerRows } from "./picker";

const base = emptyMatch();
const numbers = (tables, side) =>
  pickerRows(selectSquads(tables), lineupAt(tables), side).map(({ places }) =>
    places.map((place) => place?.number ?? place),
  );

test("a team stands by line with its keeper in the middle, and the other side below", () => {
  expect(numbers(base, "home")).toEqual([
    [7, 9, 10],
    [6, 13, 14],
    [2, 4, 1, 5, 21],
    [23, 2, 3, 6, 21, 7],
    [10, 11, 4, 17, 18, "more"],
  ]);
});

test("any squads fit five rows of seven, with nobody twice and every starter of an eleven shown", () => {
  const squad = fc.record({
    positions: fc.array(fc.constantFrom(...POSITIONS), { maxLength: 45, size: "max" }),
    starters: fc.nat(14),
  });
  fc.assert(
    fc.property(squad, squad, fc.constantFrom(...SIDES), (home, away, side) => {
      const players = [home, away].flatMap(({ positions, starters }, team) =>
        positions.map((position, at) => ({
          ...base.players[0],
          id: `${team}-${at}`,
          teamId: base.teams[team].id,
          number: at + 1,
          position,
          starts: at < starters,
        })),
      );
      const starting = players.filter(({ starts }) => starts);
      const matchPlayers = starting.map((player) => ({
        ...blankMatchPlayer("m", player),
        status: "starter",
      }));
      const tables = { ...base, players, matchPlayers };
      const rows = pickerRows(selectSquads(tables), lineupAt(tables), side);
      const shown = rows.flatMap(({ places }) => places).map((place) => place.id ?? place);
      expect(rows).toHaveLength(5);
      expect(Math.max(...rows.map(({ places }) => places.length))).toBeLessThanOrEqual(7);
      expect(new Set(shown).size).toBe(shown.length);
      if ([home, away].every(({ starters }) => starters > 0 && starters <= 11)) {
        expect(shown).toEqual(expect.arrayContaining(starting.map(({ id }) => id)));
      }
    }),
    { seed: 3 },
  );
});
