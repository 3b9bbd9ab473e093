import type { Side } from "@/rules/core/model";
import { emptyMatch, longMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { mappable } from "./mapSubjects";
import { movesOf, ORIGINS, pathOf } from "./moves";

const match = emptyMatch();
const at = (
  side: Side,
  number: number,
  second: number,
  actionTypeId: string,
  x: number | null = 0.5,
) => ({
  side,
  number,
  actionTypeId,
  clockMs: second * 1000,
  x,
  y: x === null ? null : 0.25,
});
const SHOTS = { side: "home", figure: "shots" } as const;

test("with key moments alone, a shot names its corner but is never called open play", () => {
  const tables = tagged(
    match,
    at("home", 7, 10, "corner"),
    at("home", 4, 14, "shot"),
    at("home", 10, 300, "shot"),
  );
  expect(movesOf(tables, SHOTS).map(({ origin, cause }) => [origin, cause?.id])).toEqual([
    ["setPiece", 1],
    [null, undefined],
  ]);
});

test("a move is drawn from the loss before it, with a gap for each touch that has no place", () => {
  const tables = tagged(
    match,
    at("home", 6, 1, "reception", 0.3),
    at("away", 7, 3, "reception", 0.25),
    at("away", 10, 5, "reception", null),
    at("away", 4, 7, "reception", 0.2),
    at("away", 17, 9, "shot", 0.1),
  );
  const [move] = movesOf(tables, { side: "away", figure: "shots" });
  const { steps, ...counts } = pathOf(tables, move!);
  expect(counts).toEqual({ shown: 5, touches: 5 });
  expect(
    steps.map(({ owner, member, x, y, direct }) => [owner, member?.number, x, y, direct]),
  ).toEqual([
    ["home", 6, 0.7, 0.75, false],
    ["away", 7, 0.75, 0.75, false],
    ["away", 4, 0.8, 0.75, false],
    ["away", 17, 0.9, 0.75, true],
  ]);
});

test.each([1, 2, 3])("the moves of each origin are as many as its figure (seed %d)", (seed) => {
  const tables = longMatch(2000, seed);
  const moves = movesOf(tables, SHOTS);
  expect(moves).toHaveLength(mappable(tables, SHOTS)!.count);
  for (const figure of ORIGINS) {
    const count = moves.filter(({ origin }) => origin === figure).length;
    expect(count).toBe(mappable(tables, { side: "home", figure })!.count);
  }
  for (const move of moves) expect(pathOf(tables, move).steps.at(-1)?.id).toBe(move.shot.id);
});
