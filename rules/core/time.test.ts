import * as fc from "fast-check";
import { outcomeOf, Refusal } from "./refusal";
import {
  compareMoments,
  formatClock,
  formatMinute,
  halvesOf,
  parseClock,
  type Moment,
} from "./time";

test.each([
  [1, "00:00", 45, "1′"],
  [1, "00:30", 45, "1′"],
  [1, "45:00", 45, "45′"],
  [1, "46:10", 45, "45+2′"],
  [2, "19:41", 45, "65′"],
  [2, "47:20", 45, "90+3′"],
  [3, "15:01", 45, "105+1′"],
  [4, "00:10", 45, "106′"],
  [4, "10:30", 30, "80+1′"],
] as const)("period %i at %s of %i minutes is %s", (period, time, length, minute) => {
  expect(formatMinute({ period, clockMs: parseClock(time) }, halvesOf(length))).toBe(minute);
});

test.each(["7:05", " 7:05 ", "07.05", "7,05", "7 : 05", "0:07:05", "７：０５"])(
  "%s is 7:05",
  (typed) => {
    expect(parseClock(typed)).toBe(425_000);
  },
);

test.each([
  ["12:75", "timeSeconds"],
  ["7:5", "timeDigits"],
  ["90", "timeBare"],
  ["", "timeFormat"],
  ["-1:00", "timeFormat"],
  ["7 05", "timeFormat"],
  ["99999:00", "timeTooLate"],
])("%s is refused with %s", (typed, cause) => {
  expect(outcomeOf(() => parseClock(typed))).toEqual(new Refusal(`refusal.${cause}`));
});

test("a field labelled in seconds reads 90 as 1:30", () => {
  expect(parseClock("90", { bareSeconds: true })).toBe(parseClock("1:30"));
});

test("a shown time reads back as its whole seconds", () => {
  fc.assert(
    fc.property(fc.nat(36_000_000), (ms) => parseClock(formatClock(ms)) === ms - (ms % 1000)),
    { seed: 1 },
  );
});

test("order is by period, then time, then entry", () => {
  const moments: Moment[] = [
    { period: 1, clockMs: 2_790_000, id: 9 },
    { period: 2, clockMs: 10_000, id: 2 },
    { period: 2, clockMs: 10_000, id: 3 },
    { period: 2, clockMs: 10_000 },
  ];
  expect([...moments].reverse().sort(compareMoments)).toEqual(moments);
});
