import type { Tables } from "@/rules/core/model";
import { expectSameWhenDoubled } from "./support/doubled";
import { withClubs } from "./support/league";
import { after, KICKOFF, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

const CLUBS = [
  "Arsenal",
  "Aston Villa",
  "Brentford",
  "Burnley",
  "Chelsea",
  "Everton",
  "Fulham",
  "Leeds United",
  "Liverpool",
];

/** The sample, with lists whose rows move up under the finger. */
function phone() {
  const put = ["A", "B", "C", "D", "E", "F", "G"].map((title, at) => ({
    id: title,
    title,
    strokes: [],
    tokens: [],
    updatedAt: KICKOFF - 1 - at,
  }));
  return after(withClubs(CLUBS, sampleMatch()), () => ({ patterns: { put } }));
}

const losses = (before: Tables, now: Tables, ...names: (keyof Tables)[]) =>
  names.map((name) => before[name].length - now[name].length);

test("teams, players and the log, with every touch doubled, store what single touches store", async ({
  analyst,
}) => {
  test.slow();
  const before = phone();
  const stored = await expectSameWhenDoubled(analyst, before, [
    ...["open-teams", "delete-team-Arsenal", "toast-dismiss"],
    ...["delete-team-Aston Villa", "delete-team-Brentford", "toast-action", "toast-dismiss"],
    ...["team-Brentford", "delete-shirt-1", "toast-dismiss", "delete-shirt-2", "toast-action"],
    "add-player",
    ["player-name", "Ada Hegerberg"],
    "add-another",
    ["player-name", "Sam Kerr"],
    ...["confirm", "shirt-2"],
    ["player-number", "1"],
    ...["confirm", "dialog confirm"],
    ["team-name", "The Bees"],
    ...["back", "dialog cancel", "confirm", "add-team"],
    ["team-name", "Never saved"],
    ...["back", "dialog confirm", "back"],
    ...["tab-log", "log-delete", "toast-dismiss", "log-delete", "toast-action"],
    ...["log-row", "entry-delete", "toast-dismiss", "log-row"],
    ["entry-time", "00:01"],
    ...["confirm", "toast-dismiss"],
  ]);
  expect(losses(before, stored, "teams", "events")).toEqual([2, 2]);
  const bees = stored.teams.find(({ name }) => name === "The Bees")!;
  expect(
    stored.players.filter(({ teamId, bundledId }) => teamId === bees.id && !bundledId),
  ).toMatchObject([{ name: "Ada Hegerberg", number: 2 }, { name: "Sam Kerr" }]);
  expect(stored.events.filter(({ clockMs }) => clockMs === 1000)).toHaveLength(1);
});

test("the library, grids and patterns, with every touch doubled, store what single touches store", async ({
  analyst,
}) => {
  test.slow();
  const before = phone();
  const stored = await expectSameWhenDoubled(analyst, before, [
    ...["open-library", "action-Cross", "remove-adjective-1", "add-adjective"],
    ["adjective-name-2", "low"],
    ...["confirm", "action-Key pass", "delete-action", "dialog cancel"],
    ...["delete-action", "dialog confirm", "toast-dismiss", "add-action"],
    ["action-name", "Press"],
    ...["confirm", "back"],
    ...["open-grids", "duplicate-Simple", "delete-Essentials", "dialog confirm", "toast-dismiss"],
    ...["open-grid-Full", "slot-1-1", "clear-button", "toast-dismiss", "back", "back"],
    ...["open-patterns", "delete-pattern", "toast-dismiss", "delete-pattern", "toast-action"],
    ...["duplicate-pattern", "toast-dismiss", "delete-pattern", "toast-dismiss", "new-pattern"],
    ["pattern-title", "Far post"],
    ...["tool-player", "board", "confirm", "back"],
    ...["load-sample", "dialog cancel", "retag-sample", "dialog confirm"],
  ]);
  expect(losses(before, stored, "actionTypes", "grids", "patterns")).toEqual([0, 0, 0]);
  const { adjectives } = stored.actionTypes.find(({ id }) => id === "cross")!;
  expect(adjectives.filter(({ hidden }) => !hidden)).toMatchObject([
    { key: "inaccurate" },
    { name: "low" },
  ]);
  expect(stored.patterns.find(({ title }) => title === "Far post")?.tokens).toHaveLength(1);
  expect(stored.events).toEqual([]);
});
