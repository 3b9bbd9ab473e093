import type { Period, Tables } from "@/rules/core/model";
import { MINUTE, type MatchTime } from "@/rules/core/time";
import type { Span } from "@/rules/log/span";
import { emptyMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { sortPlayers, squadFigures, weakestOf } from "./players";

const match = emptyMatch();
const at = (period: Period, minutes: number) => ({ period, clockMs: minutes * MINUTE });
const idOf = (number: number) => member(match, "home", number).id;
const { id: matchId, homeTeamId: teamId } = match.matches[0]!;

const changes: [MatchTime, out: number, on: number][] = [
  [at(2, 0), 13, 15],
  [at(2, 47), 9, 18],
];
const played: Tables = {
  ...match,
  substitutions: changes.map(([time, out, on], index) => ({
    kind: "substitution",
    id: 100 + index,
    matchId,
    teamId,
    outPlayerId: idOf(out),
    inPlayerId: idOf(on),
    ...time,
  })),
  bookings: [
    {
      kind: "booking",
      id: 99,
      matchId,
      playerId: idOf(2),
      card: "red",
      automatic: false,
      ...at(1, 30),
    },
  ],
};

function minutesOf(tables: Tables, span: Span | null, now: MatchTime) {
  const { players } = squadFigures(tables, "home", span, now);
  return Object.fromEntries(players.map((line) => [line.member.number, line.minutes]));
}

test("minutes count regular time only, end at a red card, and list substitutes with no events", () => {
  const minutes = minutesOf(played, null, at(2, 49));
  expect(minutes).toMatchObject({ 1: 90, 2: 30, 13: 45, 15: 45, 9: 90, 18: 1 });
  expect(Object.keys(minutes)).toHaveLength(13);
  expect(minutesOf(played, null, at(4, 20))[1]).toBe(120);
});

test("a half lists only those who played in it", () => {
  const half = (period: Period) => minutesOf(played, { kind: "period", period }, at(2, 49));
  expect([half(1)[13], half(1)[15], half(2)[13], half(2)[15], half(2)[2]]).toEqual([
    45,
    undefined,
    undefined,
    45,
    undefined,
  ]);
});

test("minutes follow the clock, and a finished match has played its last period out", () => {
  expect(minutesOf(match, null, at(1, 0))).toEqual({});
  expect(minutesOf(match, null, at(2, 10))[1]).toBe(55);
  const finished: Tables = { ...match, matches: [{ ...match.matches[0]!, status: "finished" }] };
  expect(minutesOf(finished, null, at(2, 43))[1]).toBe(90);
});

test("rates sort by per cent with the unrated last, and one bad pass names nobody the weakest", () => {
  const passes = (number: number, accurate: number, inaccurate: number) =>
    Array.from({ length: accurate + inaccurate }, (_, index) => ({
      side: "home" as const,
      number,
      actionTypeId: "pass",
      adjective: index < accurate ? "accurate" : "inaccurate",
    }));
  const tables = tagged(match, ...passes(6, 9, 1), ...passes(7, 3, 3), ...passes(10, 0, 1));
  const { players } = squadFigures(tables, "home", null, at(1, 10));
  const top = (descending: boolean) =>
    sortPlayers(players, { by: "passes", descending })
      .slice(0, 3)
      .map((line) => line.member.number);
  expect([top(true), top(false)]).toEqual([
    [6, 7, 10],
    [10, 7, 6],
  ]);
  expect(weakestOf(players).map(({ figure, line }) => [figure, line.member.number])).toEqual([
    ["losses", 7],
    ["passes", 7],
  ]);
});
