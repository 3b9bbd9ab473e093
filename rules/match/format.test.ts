import { z } from "zod";
import { readTypedTime } from "@/rules/clock/typedTime";
import { halvesOf, MINUTE, USUAL_FORMAT, type MatchFormat } from "@/rules/core/time";
import { after, emptyMatch, longMatch } from "@/tests/support/matches";
import { firstEnds } from "./ends";
import { changeFormat, formatFields, formatFrom, minutesChangedBy } from "./format";

const QUARTERS: MatchFormat = { ...halvesOf(15), playedIn: "quarters" };

test("in quarters the teams change ends at half time only", () => {
  expect([firstEnds(USUAL_FORMAT), firstEnds(QUARTERS)]).toEqual([
    [2, 4],
    [3, 4],
  ]);
  const { matches } = after(emptyMatch(), (tables) => changeFormat(tables, QUARTERS));
  expect(matches[0].homeAttacksLeft).toEqual([3, 4]);
});

test("a new format turns no period that has places, and counts the minutes that it changes", () => {
  const tables = longMatch(6);
  const changed = after(tables, (now) => changeFormat(now, QUARTERS));
  expect(changed.matches[0].homeAttacksLeft).toEqual([2]);
  expect(changed.events).toBe(tables.events);
  expect(minutesChangedBy(tables, halvesOf(40))).toBe(3);
});

test("extra time is a third of a half until it is typed", () => {
  const read = (extraLengthMin: string) =>
    z
      .object(formatFields)
      .transform(formatFrom)
      .safeParse({ playedIn: "halves", periodLengthMin: "40 min", extraLengthMin }).data;
  expect([" ", "10′", "0", "x"].map((typed) => read(typed)?.extraLengthMin)).toEqual([
    13,
    10,
    undefined,
    undefined,
  ]);
});

test("a typed time needs a choice only when it could be television's", () => {
  expect(readTypedTime({ text: "29:00", reading: null }, 3, QUARTERS)).toBe(29 * MINUTE);
  expect(readTypedTime({ text: "64:00", reading: null }, 1, USUAL_FORMAT)).toBe(64 * MINUTE);
  expect(readTypedTime({ text: "40:00", reading: "match" }, 3, QUARTERS)).toBe(10 * MINUTE);
  expect(() => readTypedTime({ text: "40:00", reading: null }, 3, QUARTERS)).toThrow(
    "clock.whichReading",
  );
});
