import { MINUTE, SECOND } from "@/rules/core/time";
import { inTurn, times, type Tag } from "@/tests/statistics/records";
import { emptyMatch, sampleMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { standoutsOf } from "./standouts";

const match = emptyMatch();
const NOW = { period: 1, clockMs: 45 * MINUTE } as const;
const shot = { side: "home", adjective: "offTarget" } as const;
const corner = { side: "home", actionTypeId: "corner" } as const;
const loss = { side: "away", actionTypeId: "ballLost" } as const;
const cross = { side: "home", actionTypeId: "cross", x: 0.9 } as const;

/** Both teams pass often enough to be followed. */
const followed = (["home", "away"] as const).flatMap((side) =>
  inTurn(times(45, { side, actionTypeId: "pass", adjective: "accurate" }), MINUTE, 40 * SECOND),
);
/** Each move in a minute of its own, from minute `first`. */
const moves = (list: Tag[][], first = 0) =>
  list.flatMap((move, at) => inTurn(move, 3 * SECOND, (first + at) * MINUTE));

function factsOf(...tags: Tag[]) {
  return standoutsOf(tagged(match, ...tags), null, NOW).map(
    ({ side, kind, reading, against }) => `${side} ${kind} ${reading.count} ${against}`,
  );
}

const fromCorners = (count: number, others: number) =>
  moves([...times(count, [corner, shot]), ...times(others, [shot])]);
const afterLosses = (count: number) => moves([[corner], ...times(count, [loss, shot])], 20);
const sinceGoal = (before: number, since: number) =>
  moves(
    [...times(before, [shot]), [{ side: "away", adjective: "goal" }], ...times(since, [shot])],
    20,
  );
const lossesAt = (own: number, others: number) => [
  ...times(own, { ...loss, x: 0.9, y: 0.5 }),
  ...times(others, { ...loss, x: 0.5, y: 0.5 }),
];
const crosses = (left: number, right: number) => [
  ...times(left, { ...cross, y: 0.1 }),
  ...times(right, { ...cross, y: 0.9 }),
];

test.each<[string, Tag[], string[]]>([
  [
    "five of seven shots from set pieces",
    [...followed, ...fromCorners(5, 2)],
    ["home setPiece 5 7"],
  ],
  ["three of three", [...followed, ...fromCorners(3, 0)], []],
  ["four of eleven", [...followed, ...fromCorners(4, 7)], []],
  ["five of seven, with nobody followed", fromCorners(5, 2), []],
  ["four losses that led to shots", [...followed, ...afterLosses(4)], ["away lossesToShots 4 4"]],
  ["three such losses", [...followed, ...afterLosses(3)], []],
  ["twice the shots since the last goal", sinceGoal(2, 4), ["home sinceGoal 4 2"]],
  ["a few more shots since then", sinceGoal(3, 5), []],
  ["four of ten losses in their own third", lossesAt(4, 6), ["away ownLosses 4 10"]],
  ["nine of nine", lossesAt(9, 0), []],
  ["crosses from one wing", crosses(2, 8), ["home crossesRight 8 10"]],
  ["crosses from both", crosses(7, 5), []],
])("%s", (_, tags, facts) => {
  expect(factsOf(...tags)).toEqual(facts);
});

test("at most three stand out, the most telling first", () => {
  const facts = factsOf(
    ...[...followed, ...fromCorners(8, 0), ...afterLosses(4)],
    ...[...lossesAt(12, 0), ...times(12, { ...loss, side: "home", x: 0.1, y: 0.5 } as const)].map(
      (it) => ({ ...it, clockMs: 44 * MINUTE }),
    ),
  );
  expect(facts).toEqual(["home setPiece 8 12", "away lossesToShots 4 16", "home ownLosses 12 12"]);
});

test("nothing stands out in the sample, which has only key moments", () => {
  expect(standoutsOf(sampleMatch(), null, NOW)).toEqual([]);
});
