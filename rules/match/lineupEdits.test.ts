import * as fc from "fast-check";
import { applyChange } from "@/rules/core/change";
import { playersIn } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { after, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { checkHistory } from "./lineup";
import { benchRest, cycleStatus, laterChange, withStatus } from "./lineupEdits";
import { selectSquads } from "./squads";

test("a player goes from out to starter, reserve and out", () => {
  let tables: Tables = { ...emptyMatch(), matchPlayers: [] };
  const { id } = member(tables, "home", 10);
  const seen = [1, 2, 3].map(() => {
    tables = after(tables, (now) => cycleStatus(now, id));
    return member(tables, "home", 10).status;
  });
  expect(seen).toEqual(["starter", "reserve", "out"]);
});

test("Rest to bench leaves the starters and the other team as they are", () => {
  const blank = { ...emptyMatch(), matchPlayers: [] };
  const { home, away } = selectSquads(
    after(
      blank,
      (tables) => cycleStatus(tables, member(tables, "home", 10).id),
      (tables) => benchRest(tables, "home"),
    ),
  )!;
  expect(withStatus(home, "starter").map(({ number }) => number)).toEqual([10]);
  expect(withStatus(home, "out")).toEqual([]);
  expect(withStatus(away, "out")).toEqual(away.members);
});

test("a substitution shows as the swapped status, from its time", () => {
  const tables = sampleMatch();
  const change = (number: number) => laterChange(tables, member(tables, "home", number));
  expect(change(13)).toMatchObject({ became: "reserve", at: { period: 2 } });
  expect(change(15)).toEqual({ became: "starter", at: change(13)?.at });
  expect(change(10)).toBeNull();
});

test("taps are refused for just the substituted players, and never break the history", () => {
  const start = sampleMatch();
  const substituted = start.substitutions.flatMap(playersIn);
  const taps = fc.array(fc.constantFrom(...start.players.map(({ id }) => id)), { maxLength: 30 });
  fc.assert(
    fc.property(taps, (playerIds) => {
      let tables = start;
      for (const id of playerIds) {
        const change = outcomeOf(() => cycleStatus(tables, id));
        expect(change instanceof Refusal).toBe(substituted.includes(id));
        if (!(change instanceof Refusal)) tables = applyChange(tables, change);
      }
      expect(() => checkHistory(tables, {})).not.toThrow();
    }),
    { seed: 5, numRuns: 40 },
  );
});
