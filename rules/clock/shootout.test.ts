import { shootoutWinner, sideToKick, type Kick } from "./shootout";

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
])("after %j the winner is %s and %s would kick", (results, winner, next) => {
  expect([shootoutWinner(kicks(results)), sideToKick(kicks(results))]).toEqual([winner, next]);
});
