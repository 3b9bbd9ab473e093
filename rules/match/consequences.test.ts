import { findRow, type Rule } from "@/rules/core/change";
import type { ActionType, Tables } from "@/rules/core/model";
import { plainCell } from "@/rules/library/library";
import { wipe } from "@/rules/settings/reset";
import { selectPlay } from "@/rules/tagging/play";
import { removePlayer } from "@/rules/teams/players";
import { removeTeam } from "@/rules/teams/teams";
import { after, creation, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { consequencesOf, isHarmless, type Reading } from "./consequences";
import { cycleStatus } from "./lineupEdits";
import { restartMatch } from "./match";

const reading: Reading = {
  now: { period: 2, clockMs: 2_700_000 },
  entriesOf: (tables) => selectPlay(tables).entries,
};
const of = (tables: Tables, rule: Rule) => consequencesOf(tables, rule(tables), reading);
const lost = (tables: Tables, rule: Rule) =>
  Object.fromEntries(of(tables, rule).lost.map(({ what, count }) => [what, count]));
const editShot =
  (change: (shot: ActionType) => Partial<ActionType>): Rule =>
  ({ actionTypes }) => {
    const shot = findRow(actionTypes, "shot")!;
    return { actionTypes: { put: [{ ...shot, ...change(shot) }] } };
  };
const rateGiroud: Rule = (now) => {
  const card = findRow(now.matchPlayers, member(now, "home", 9).id)!;
  return { matchPlayers: { put: [{ ...card, rating: 7, judgment: "Held the ball up" }] } };
};

test("a goal mark taken off changes the score, and a new name changes nothing", () => {
  const unmark = editShot(({ adjectives }) => ({
    adjectives: adjectives.map((adjective) => ({ ...adjective, goal: null })),
  }));
  expect(of(sampleMatch(), unmark)).toMatchObject({
    score: { from: { home: 4, away: 2 }, to: { home: 2, away: 0 } },
    recounted: 4,
  });
  expect(isHarmless(of(emptyMatch(), unmark))).toBe(true);
  expect(
    isHarmless(
      of(
        sampleMatch(),
        editShot(() => ({ name: "Attempt" })),
      ),
    ),
  ).toBe(true);
});

test("another kind recounts each of the action's events", () => {
  const tables = sampleMatch();
  expect(
    of(
      tables,
      editShot(() => ({ kind: "pass" })),
    ),
  ).toMatchObject({
    score: null,
    recounted: tables.events.filter(({ actionTypeId }) => actionTypeId === "shot").length,
  });
});

test("a rated starter takes his card, his place and his button's binding with him", () => {
  const tables = after(emptyMatch(), rateGiroud, (now) => ({
    gridCells: {
      put: [{ ...plainCell("simple", 1, 1, "pass"), boundPlayerId: member(now, "home", 9).id }],
    },
  }));
  const remove: Rule = (now) => removePlayer(now, member(now, "home", 9).id);
  expect(lost(tables, remove)).toMatchObject({ ratings: 1, judgments: 1, places: 1 });
  expect(of(tables, remove).orphanedButtons).toBe(1);
  expect(isHarmless(of(tables, (now) => removePlayer(now, member(now, "home", 23).id)))).toBe(true);
});

test("a new match loses the entries and the cards, though its lineup is the same", () => {
  const tables = after(sampleMatch(), rateGiroud);
  const restart: Rule = (now) => restartMatch(now, creation());
  expect(lost(tables, restart)).toMatchObject({
    events: tables.events.length,
    substitutions: tables.substitutions.length,
    bookings: tables.bookings.length,
    ratings: tables.matchPlayers.filter(({ rating }) => rating).length,
  });
  expect(of(tables, restart).score).toBeNull();
});

test("a club takes its squad, and one with no players is no loss", () => {
  const tables = after(sampleMatch(), (now) => wipe(now, false));
  const { id } = tables.teams[0]!;
  const remove: Rule = (now) => removeTeam(now, id);
  const players = tables.players.filter(({ teamId }) => teamId === id).length;
  expect(lost(tables, remove)).toMatchObject({ teams: 1, players });
  const bare = { ...tables, players: [], teams: [{ ...tables.teams[0]!, savedLineup: [] }] };
  expect(isHarmless(of(bare, remove))).toBe(true);
});

test("a pass that can no longer be accurate recounts the receptions that were read as one", () => {
  const match = emptyMatch();
  const touches = [
    ["home", 6],
    ["home", 10],
    ["home", 7],
    ["away", 10],
  ] as const;
  const events = touches.map(([side, number], at) => {
    const { id: playerId, teamId } = member(match, side, number);
    const tag = { actionTypeId: "reception", adjective: null, playerId, teamId };
    return {
      ...sampleMatch().events[0]!,
      ...tag,
      id: at + 1,
      period: 1 as const,
      clockMs: at * 2000,
    };
  });
  const unmark =
    (id: string): Rule =>
    ({ actionTypes }) => ({
      actionTypes: { put: [{ ...findRow(actionTypes, id)!, kind: null }] },
    });
  const recounted = (id: string) => of({ ...match, events }, unmark(id)).recounted;
  expect(["pass", "ballLost", "longBall"].map(recounted)).toEqual([2, 1, 0]);
});

test("a scorer who no longer starts loses his minutes, and his events lie off the pitch", () => {
  const tables = sampleMatch();
  const { id } = member(tables, "home", 10);
  const count = tables.events.filter(({ playerId }) => playerId === id).length;
  expect(of(tables, (now) => cycleStatus(now, id))).toMatchObject({
    minutes: [{ name: "Mbappé", from: 90, to: 0 }],
    offPitch: [{ name: "Mbappé", count }],
    recredited: [],
  });
});

test("a substitution that goes gives the minutes back", () => {
  const tables = sampleMatch();
  const { id } = member(tables, "home", 18);
  const swap = tables.substitutions.find(({ inPlayerId }) => inPlayerId === id)!;
  expect(of(tables, () => ({ substitutions: { remove: [swap.id] } })).minutes).toMatchObject([
    { name: "Fekir", to: 0 },
    { name: "Giroud", to: 90 },
  ]);
});

test("another person's name takes a player's entries, and a fuller one does not", () => {
  const tables = sampleMatch();
  const player = findRow(tables.players, member(tables, "home", 10).id)!;
  const rename = (name: string) => of(tables, () => ({ players: { put: [{ ...player, name }] } }));
  expect(rename("Ada Quill").recredited).toMatchObject([{ from: "Mbappé", to: "Quill" }]);
  expect(isHarmless(rename("Kylian Mbappe Lottin"))).toBe(true);
});
