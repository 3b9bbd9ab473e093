import type { Period, Tables } from "@/rules/core/model";
import { MINUTE, type MatchTime } from "@/rules/core/time";
import type { Span } from "@/rules/log/span";
import { inTurn, times, type Tag } from "@/tests/statistics/records";
import { emptyMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { leadsOf } from "./leaders";
import {
  cardFigures,
  playerLines,
  playersToRate,
  readingsOf,
  sortPlayers,
  tableFigures,
} from "./players";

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
  const players = playerLines(tables, { side: "home", span }, now, []);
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

test("minutes follow the clock, in a finished match too", () => {
  expect(minutesOf(match, null, at(1, 0))).toEqual({});
  expect(minutesOf(match, null, at(2, 10))[1]).toBe(55);
  const finished: Tables = { ...match, matches: [{ ...match.matches[0]!, status: "finished" }] };
  expect(minutesOf(finished, null, at(2, 43))[1]).toBe(88);
});

test("marks are for all who played, and with no lineup for the whole squad", () => {
  const numbers = (tables: Tables) =>
    playersToRate(tables, "home", at(2, 49)).map((it) => it.member.number);
  expect(numbers(played)).toEqual(expect.arrayContaining([2, 9, 13, 15, 18]));
  expect(numbers(played)).toHaveLength(13);
  expect(numbers({ ...match, matchPlayers: [] })).toHaveLength(23);
});

const passes = (number: number | undefined, accurate: number, inaccurate: number): Tag[] => [
  ...times(accurate, {
    side: "home",
    number,
    actionTypeId: "pass",
    adjective: "accurate",
  } as const),
  ...times(inaccurate, {
    side: "home",
    number,
    actionTypeId: "pass",
    adjective: "inaccurate",
  } as const),
];

function table(tables: Tables) {
  const whose = { side: "home", span: null } as const;
  const figures = tableFigures(tables, "home");
  const players = playerLines(tables, whose, at(1, 10), figures);
  const { best, weakest } = leadsOf(players, readingsOf(tables, figures, whose));
  const named = (leads: typeof best | typeof weakest) =>
    Object.fromEntries(
      leads.map(({ figure, leaders }) => [figure, leaders.map((it) => it.member.number)]),
    );
  return { players, best: named(best), weakest: named(weakest) };
}

test("rates sort by per cent with the thin ones last, and one bad pass names nobody the weakest", () => {
  const { players, best, weakest } = table(
    tagged(match, ...passes(6, 9, 1), ...passes(7, 3, 3), ...passes(10, 0, 1)),
  );
  const top = (descending: boolean) =>
    sortPlayers(players, { by: "passRate", descending })
      .slice(0, 3)
      .map((line) => line.member.number);
  expect([top(true), top(false)]).toEqual([
    [6, 7, 10],
    [7, 6, 10],
  ]);
  expect({ best, weakest }).toEqual({
    best: { passRate: [6] },
    weakest: { losses: [7], passRate: [7] },
  });
});

test("all who are level are named, and nobody if most events name no player", () => {
  const level = [...passes(4, 0, 3), ...passes(9, 0, 3), ...passes(10, 0, 2)];
  expect(table(tagged(match, ...level)).weakest).toEqual({ losses: [4, 9] });
  expect(table(tagged(match, ...level, ...passes(undefined, 0, 9))).weakest).toEqual({});
});

test("with no player on any event, no player has a 0", () => {
  const { players } = table(tagged(match, ...passes(undefined, 9, 3), { side: "home" }));
  expect(players).toHaveLength(11);
  expect(players.flatMap(({ readings }) => Object.values(readings).filter(Boolean))).toEqual([]);
});

test("with no lineup, a scorer's minutes are unknown", () => {
  const { players } = table(
    tagged({ ...match, matchPlayers: [] }, { side: "home", number: 9, adjective: "goal" }),
  );
  expect(players).toMatchObject([{ minutes: null, readings: { scored: { count: 1 } } }]);
});

test("a move credits who won the ball, who received it, who made the chance and who saved", () => {
  const touch = (side: "home" | "away", number: number) => ({
    side,
    number,
    actionTypeId: "reception",
  });
  const tables = tagged(
    match,
    ...inTurn([
      ...[touch("away", 7), touch("away", 10), touch("home", 13), touch("home", 6)],
      { side: "home", number: 9, adjective: "onTarget" },
      { side: "away", number: 23, actionTypeId: "save" },
    ]),
  );
  const card = (side: "home" | "away", number: number) =>
    Object.fromEntries(
      cardFigures(tables, member(tables, side, number), null).map(({ key, reading }) => [
        key,
        reading.count,
      ]),
    );
  expect(card("home", 13)).toMatchObject({ ballsWon: 1, passes: 1, chancesCreated: 0 });
  expect(card("home", 6)).toMatchObject({ ballsWon: 0, passesReceived: 1, chancesCreated: 1 });
  expect(card("away", 10)).toMatchObject({ losses: 1, passesReceived: 1 });
  expect(card("away", 23)).toMatchObject({ saves: 1 });
});
