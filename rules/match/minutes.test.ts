import type { Match, Period, Tables } from "@/rules/core/model";
import { MINUTE, type MatchTime } from "@/rules/core/time";
import { rangeOf } from "@/rules/log/span";
import { emptyMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { minutesOf, minutesPlayed } from "./minutes";

const match = emptyMatch();
const at = (period: Period, minutes: number) => ({ period, clockMs: minutes * MINUTE });
const [KEEPER, STRIKER, SUBSTITUTE] = [1, 9, 18].map((number) => member(match, "home", number));

function minutes(tables: Tables, clock: Partial<Match>, now: MatchTime, period?: Period) {
  const all = { ...tables, matches: [{ ...tables.matches[0], ...clock }] };
  const played = minutesPlayed(all, period ? rangeOf(all, { kind: "period", period }) : null, now);
  return [KEEPER, STRIKER, SUBSTITUTE].map((player) => minutesOf(all, played, player));
}

const changedAt = (time: MatchTime): Tables => ({
  ...match,
  substitutions: [
    {
      kind: "substitution",
      id: 1,
      matchId: match.matches[0].id,
      teamId: STRIKER.teamId,
      outPlayerId: STRIKER.id,
      inPlayerId: SUBSTITUTE.id,
      ...time,
    },
  ],
});

test.each<[string, MatchTime[], MatchTime, number]>([
  ["at full time", [at(1, 47)], at(2, 49), 90],
  ["at 30:00", [], at(1, 30), 30],
  ["seconds into an extra time that was never played", [at(1, 47), at(2, 49)], at(3, 0.7), 90],
  ["after two short halves", [at(1, 40)], at(2, 41), 81],
  ["with the first half chosen again", [at(1, 47), at(2, 49)], at(1, 47), 90],
  ["after extra time", [at(1, 47), at(2, 49), at(3, 16)], at(4, 17), 120],
])("a match finished %s counts the time that was played", (_, periodsLeft, now, expected) => {
  expect(minutes(match, { status: "finished", periodsLeft }, now)).toEqual([expected, expected, 0]);
});

test("a match tagged from video counts up to its last entry, and in full once finished", () => {
  const tables = tagged(match, { ...at(2, 40), timedBy: "video" });
  expect(minutes(tables, {}, at(1, 0))[0]).toBe(85);
  expect(minutes(tables, { status: "finished" }, at(1, 0))[0]).toBe(90);
});

test("a change in the break gives no minute of the period before, but one in added time does", () => {
  const later = { status: "live" as const, periodsLeft: [at(1, 47)] };
  expect(minutes(changedAt(at(1, 47)), { status: "paused" }, at(1, 47))).toEqual([45, 45, 0]);
  expect(minutes(changedAt(at(1, 47)), later, at(2, 10), 1)).toEqual([45, 45, 0]);
  expect(minutes(changedAt(at(1, 47)), later, at(2, 10))).toEqual([55, 45, 10]);
  expect(minutes(changedAt(at(2, 0)), later, at(2, 10), 2)).toEqual([10, 0, 10]);
  expect(minutes(changedAt(at(1, 46)), later, at(2, 10), 1)).toEqual([45, 45, 1]);
});

test("a substitute who comes on as the final whistle goes has a minute", () => {
  expect(minutes(changedAt(at(2, 49)), { status: "finished" }, at(2, 49))).toEqual([90, 90, 1]);
});

test("with no lineup the minutes are unknown", () => {
  const matchPlayers = match.matchPlayers.filter(({ teamId }) => teamId !== KEEPER.teamId);
  expect(minutes({ ...match, matchPlayers }, {}, at(1, 30))).toEqual([null, null, null]);
});
