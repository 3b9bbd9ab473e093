import type { Tables } from "@/rules/core/model";
import { after, emptyMatch, member } from "@/tests/support/matches";
import { formationsForm, saveFormations, suggestFormations } from "./formation";
import { cycleStatus } from "./lineupEdits";
import { chooseShape } from "./shaping";
import { selectSquads } from "./squads";

const homeName = (tables: Tables) => suggestFormations(selectSquads(tables)!).home.name;

const keep = (name: string) => (tables: Tables) =>
  saveFormations(tables, { home: { keep: true, name }, away: { keep: true, name } });
const lineUp = (shape: string) => (tables: Tables) => chooseShape(tables, "home", shape);

test("a formation is named by the starters' lines, if it has a keeper", () => {
  const tables = emptyMatch();
  expect(homeName(tables)).toBe("4-2-3-1");
  const keeper = member(tables, "home", 1).id;
  expect(homeName(after(tables, (now) => cycleStatus(now, keeper)))).toBe("");
});

test("a saved name lasts as long as its shape: a 5-2-3 is not saved as 4-3-3", () => {
  const saved = after(emptyMatch(), lineUp("4-3-3"), keep("4-3-3 false nine"));
  expect(homeName(saved)).toBe("4-3-3 false nine");
  expect(homeName(after(saved, lineUp("5-2-3")))).toBe("5-2-3");
});

test("two teams with one code are told apart, and neither's code is changed", () => {
  const match = emptyMatch();
  const twins = { ...match, teams: match.teams.map((team) => ({ ...team, code: "CRO" })) };
  const { home, away } = selectSquads(twins)!;
  expect([home.team.code, away.team.code]).toEqual(["CRO", "CRT"]);
  expect(after(twins, keep("")).teams.map(({ code }) => code)).toEqual(["CRO", "CRO"]);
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
