import * as fc from "fast-check";
import { applyChange, type Change } from "@/rules/core/change";
import { changeMatch } from "@/rules/core/currentMatch";
import { PERIODS, schemas, type Booking, type Entry, type Tables } from "@/rules/core/model";
import { orient } from "@/rules/core/pitch";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { MINUTE, SECOND } from "@/rules/core/time";
import { checkHistory } from "@/rules/match/lineup";
import { putEntries } from "@/rules/match/recording";
import { undoOf } from "@/rules/safety/undo";
import { after, KICKOFF, longMatch, member } from "@/tests/support/matches";
import { finishMatch, pauseClock, startClock, startPeriod, switchPeriod } from "./clock";
import { behindItsSecond, entriesMovedBy, retime, type Move } from "./retiming";
import { setClock } from "./setting";
import { giveStartTimes } from "./startTimes";
import { realignWithClock } from "./undoing";

const base = longMatch(30);
const matchId = base.matches[0].id;
const home = (number: number) => member(base, "home", number);
const at = (id: number, period: 1 | 2, minutes: number) => ({
  id,
  matchId,
  period,
  clockMs: minutes * MINUTE,
  createdAt: KICKOFF + id,
});
const card = (id: number, period: 1 | 2, minutes: number, number: number): Booking => ({
  kind: "booking",
  ...at(id, period, minutes),
  playerId: home(number).id,
  card: "yellow",
  automatic: false,
});
const change = (id: number, period: 1 | 2, minutes: number, off: number, on: number): Entry => ({
  kind: "substitution",
  ...at(id, period, minutes),
  teamId: home(off).teamId,
  outPlayerId: home(off).id,
  inPlayerId: home(on).id,
});

/** A substitute who is himself replaced, two yellows, and one of everything else that has a time. */
const played = after(
  base,
  (tables) =>
    putEntries(tables, [
      change(31, 1, 40, 9, 18),
      change(32, 2, 10, 18, 12),
      card(33, 1, 44, 10),
      card(34, 2, 2, 10),
      { kind: "note", ...at(35, 1, 30), text: "Windy" },
    ]),
  () => ({
    halfEntries: { put: [{ kind: "booking", ...at(40, 1, 44), playerId: null }] },
    noteDrafts: { put: [{ ...at(41, 1, 44), id: matchId, text: "Half" }] },
  }),
);

function expectSound(tables: Tables) {
  checkHistory(tables, {});
  const [yellows, reds] = [false, true].map((red) =>
    tables.bookings.filter(({ automatic }) => automatic === red),
  );
  const second = yellows.toSorted((a, b) => a.period - b.period || a.clockMs - b.clockMs)[1];
  expect(reds).toMatchObject([{ period: second.period, clockMs: second.clockMs }]);
  for (const name of ["matches", "events", "halfEntries", "noteDrafts"] as const) {
    for (const row of tables[name]) schemas[name].parse(row);
  }
}

const seen = ({ events, matches: [match] }: Tables) =>
  events.map(({ x, y, period }) =>
    orient({ x: x!, y: y! }, match.homeAttacksLeft.includes(period)),
  );

const shiftOf =
  (from: number, byMs: number): Move =>
  ({ period, clockMs }) =>
    period === from ? { period, clockMs: clockMs + byMs } : null;
const previewRetiming = (tables: Tables, move: Move) =>
  outcomeOf(() => entriesMovedBy(tables, retime(tables, move)));

const period = fc.constantFrom(...PERIODS);
const time = fc.integer({ min: 0, max: 70 * MINUTE });
const SEEDED = { seed: 13, numRuns: 200 };

test("any retiming keeps the lineup possible and places as seen, and its undo is exact", () => {
  const moves = fc.tuple(period, period, time, fc.integer({ min: -50 * MINUTE, max: 50 * MINUTE }));
  const outcomes = new Set<string>();
  fc.assert(
    fc.property(moves, ([from, to, afterMs, byMs]) => {
      const move: Move = (timed) =>
        timed.period === from && timed.clockMs >= afterMs - 20 * MINUTE
          ? { period: to, clockMs: timed.clockMs + byMs }
          : null;
      const made = outcomeOf(() => retime(played, move));
      outcomes.add(made instanceof Refusal ? made.key : "made");
      if (made instanceof Refusal) return;
      const moved = applyChange(played, made);
      expectSound(moved);
      expect(seen(moved)).toEqual(seen(played));
      expect(after(moved, undoOf(played, made))).toStrictEqual(played);
    }),
    SEEDED,
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining(["made", "clock.pileUp", "refusal.notOnPitch"]),
  );
});

test("every change in any run of changes to the clock is undone exactly", () => {
  type Rule = (tables: Tables, now: number) => Change;
  const rules = fc.oneof(
    fc.constantFrom<Rule>(startClock, pauseClock, finishMatch),
    period.map(
      (to): Rule =>
        (tables, now) =>
          switchPeriod(tables, to, now),
    ),
    period.map(
      (to): Rule =>
        (tables, now) =>
          startPeriod(tables, to, now),
    ),
    time.map(
      (ms): Rule =>
        (tables, now) =>
          giveStartTimes(tables, { starts: { 2: KICKOFF + ms } }, now),
    ),
    fc.tuple(time, fc.boolean()).map(
      ([ms, shift]): Rule =>
        (tables, now) =>
          setClock(tables, ms, shift, now),
    ),
  );
  const start = after(played, (tables) => changeMatch(tables, { clockMs: 45 * MINUTE }));
  fc.assert(
    fc.property(fc.array(fc.tuple(rules, time), { minLength: 3, maxLength: 6 }), (steps) => {
      let [before, now] = [start, KICKOFF + 100 * MINUTE];
      for (const [rule, waitMs] of steps) {
        const at = (now += waitMs);
        const change = outcomeOf(() => rule(before, at));
        if (change instanceof Refusal) continue;
        const changed = applyChange(before, change);
        expectSound(changed);
        const undo = undoOf(before, change, (back) =>
          realignWithClock(back, { before, change, at }),
        );
        expect(after(changed, undo)).toEqual(before);
        before = changed;
      }
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test("a note draft and a half entry move with their period", () => {
  const moved = after(played, (tables) => retime(tables, shiftOf(1, 5 * SECOND)));
  expect([...moved.noteDrafts, ...moved.halfEntries]).toMatchObject([
    { clockMs: 44 * MINUTE + 5 * SECOND },
    { clockMs: 44 * MINUTE + 5 * SECOND },
  ]);
});

test("one moment may fall just before kickoff, but not two, and not far", () => {
  const events = (...times: number[]) => ({
    ...base,
    events: times.map((clockMs, index) => ({ ...base.events[index], clockMs })),
  });
  expect(previewRetiming(events(0, 400, 9000), shiftOf(1, -SECOND))).toBe(2);
  expect(previewRetiming(events(400, 900), shiftOf(1, -SECOND))).toBeInstanceOf(Refusal);
  expect(previewRetiming(events(400), shiftOf(1, -MINUTE))).toBeInstanceOf(Refusal);
});

test("a typed second goes behind what shows that second, unless only ahead is possible", () => {
  const late = (shown: Booking["card"]) =>
    after(base, (tables) =>
      putEntries(tables, [{ ...card(50, 1, 20, 7), clockMs: 1_200_640, card: shown }]),
    );
  const typed = card(51, 1, 20, 7);
  expect(behindItsSecond(late("yellow"), { ...typed, card: "red" }).clockMs).toBe(1_200_640);
  expect(behindItsSecond(late("yellow"), { ...typed, id: 49, card: "red" }).clockMs).toBe(
    1_200_641,
  );
  expect(behindItsSecond(late("red"), typed).clockMs).toBe(1_200_000);
});
