import type { Tables } from "@/rules/core/model";
import { after, emptyMatch, member } from "@/tests/support/matches";
import { formationsForm, suggestFormations } from "./formation";
import { cycleStatus } from "./lineupEdits";
import { selectSquads } from "./squads";

const homeName = (tables: Tables) => suggestFormations(selectSquads(tables)!).home.name;

test("a formation keeps its name, or is named by the starters' lines", () => {
  const named = emptyMatch();
  expect(homeName(named)).toBe("4-2-3-1");
  const unnamed = { ...named, teams: named.teams.map((team) => ({ ...team, formation: "" })) };
  expect(homeName(unnamed)).toBe("4-2-3-1");
  const keeper = member(unnamed, "home", 1).id;
  expect(homeName(after(unnamed, (tables) => cycleStatus(tables, keeper)))).toBe("");
});

test("a team with no starters is not ticked, so its saved formation is not wiped", () => {
  const { home, away } = suggestFormations(selectSquads({ ...emptyMatch(), matchPlayers: [] })!);
  expect([home.keep, away.keep]).toEqual([false, false]);
});

test("only a ticked team's name is checked", () => {
  const long = { keep: false, name: "x".repeat(31) };
  const { error } = formationsForm.safeParse({ home: long, away: { ...long, keep: true } });
  expect(error?.issues.map(({ path }) => path)).toEqual([["away", "name"]]);
});
