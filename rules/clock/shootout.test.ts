import { emptyMatch } from "@/tests/support/matches";
import { putKick, shootoutWinner, sideToKick, type Kick } from "./shootout";

/** Kicks in turn, home first: `1` is scored. */
const kicks = (results: string) =>
  [...results].map((result, at): Kick => ({
    id: at + 1,
    matchId: "match",
    side: at % 2 === 0 ? "home" : "away",
    playerId: null,
    scored: result === "1",
  }));

test.each([
  ["", undefined, undefined],
  ["10101", undefined, "away"],
  ["101010", "home", "home"],
  ["1111111111", undefined, "home"],
  ["11111111111", undefined, "away"],
  ["111111111101", "away", "home"],
  ["10101001010101", "home", "home"],
])("after %j the winner is %s and %s would kick", (results, winner, next) => {
  expect([shootoutWinner(kicks(results)), sideToKick(kicks(results))]).toEqual([winner, next]);
});

test("a decided shoot-out takes a correction, and no new kick", () => {
  const match = emptyMatch();
  const all = kicks("1010101").map((kick) => ({ ...kick, matchId: match.matches[0].id }));
  const tables = { ...match, kicks: all.slice(0, 6) };
  expect(() => putKick(tables, all[6])).toThrow("clock.shootout.decided");
  const corrected = { ...all[5], scored: true };
  expect(putKick(tables, corrected)).toEqual({ kicks: { put: [corrected] } });
});
