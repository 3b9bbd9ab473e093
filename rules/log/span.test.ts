import type { Period, Tables } from "@/rules/core/model";
import { KICKOFF, MINUTE } from "@/rules/core/time";
import { playedPeriods } from "@/rules/match/played";
import { emptyMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { rangeOf, spanBefore } from "./span";

const match = emptyMatch();
const at = (period: Period, minutes: number) => ({ period, clockMs: minutes * MINUTE });
const quarters: Tables = {
  ...match,
  matches: [{ ...match.matches[0]!, playedIn: "quarters", periodLengthMin: 10 }],
};

test.each([
  ["end at the clock", tagged(match, at(1, 5)), at(1, 40), at(1, 25), at(1, 40)],
  ["end at a later entry", tagged(match, at(2, 30)), KICKOFF, at(2, 15), at(2, 30)],
  ["stop at kickoff", match, at(1, 4), KICKOFF, at(1, 4)],
  ["reach back through added time", tagged(match, at(1, 48)), at(2, 5), at(1, 38), at(2, 5)],
  ["are the first half's in the break", tagged(match, at(1, 47)), at(2, 0), at(1, 32), at(1, 47)],
  ["reach back from extra time", match, at(4, 2), at(3, 2), at(4, 2)],
  ["span several quarters", quarters, at(4, 2), at(2, 7), at(4, 2)],
])("the last 15 minutes %s", (_, tables, now, from, to) => {
  expect(rangeOf(tables, { kind: "last", now })).toEqual({ from, to });
});

test("the minutes before the last ones end just before them, and a young match has none", () => {
  expect(spanBefore(match, { kind: "last", now: at(1, 40) })).toMatchObject({
    to: { period: 1, clockMs: 25 * MINUTE - 1 },
  });
  expect(spanBefore(match, { kind: "last", now: at(1, 10) })).toBeNull();
  expect(spanBefore(match, { kind: "last", now: at(1, 17) })).toBeNull();
});

test.each([
  ["are 15", at(1, 20), at(2, 40), at(1, 5), at(1, 35)],
  ["run on over the break", at(1, 40), at(2, 40), at(1, 25), at(2, 10)],
  ["reach back over the break", at(2, 5), at(2, 40), at(1, 35), at(2, 20)],
  ["are as few as were played before", at(1, 4), at(2, 40), at(1, 0), at(1, 8)],
  ["are as few as were played since", at(2, 30), at(2, 33), at(2, 27), at(2, 33)],
])("the minutes on each side of a moment %s", (_, moment, now, from, to) => {
  const after = { kind: "after", at: moment, now } as const;
  expect(rangeOf(match, after)).toEqual({ from: { ...moment, clockMs: moment.clockMs + 1 }, to });
  expect(spanBefore(match, after)).toEqual({ kind: "range", from, to: moment });
});

test("extra time is offered once it has an entry, and all four quarters always", () => {
  expect(playedPeriods(match)).toEqual([1, 2]);
  expect(playedPeriods(tagged(match, at(3, 1)))).toEqual([1, 2, 3]);
  expect(playedPeriods(quarters)).toEqual([1, 2, 3, 4]);
});
