import * as fc from "fast-check";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { undoOf } from "@/rules/safety/undo";
import { Scout } from "@/tests/support/clockPlay";
import { mendingRestored } from "./restoring";

const PLACE = { x: 0.125, y: 0.75 };

test.each<[string, (scout: Scout) => unknown]>([
  ["nothing", () => undefined],
  ["new start times", (scout) => scout.began(-5, 62)],
  ["a shift", (scout) => scout.set(70, true)],
  ["a clock set with no shift", (scout) => scout.set(70)],
  ["a swap that turns the places", (scout) => scout.swap(true)],
  ["a swap that leaves them", (scout) => scout.swap()],
  ["a swap and new start times", (scout) => scout.swap().tag(PLACE).began(0, 62)],
])("an entry restored after %s is as if it had never been deleted", (_, act) => {
  for (const id of [1, 2, 3]) {
    const [kept, deleted] = [0, 1].map(() =>
      new Scout().press().at(10).tag(PLACE).at(63).tag(PLACE).at(64).tag(PLACE).tagAt(65).at(66),
    );
    const before = deleted.tables;
    act(deleted.apply({ events: { remove: [id] } }));
    act(kept);
    const back = { events: { put: [before.events[id - 1]] } };
    deleted.apply(mendingRestored(before, deleted.tables, back));
    expect(deleted.tables.events).toEqual(kept.tables.events);
  }
});

const undoLast = (scout: Scout) => scout.undos.at(-1)!();

test.each<[string, (scout: Scout) => unknown, string]>([
  ["a shift", (scout) => scout.set(25, true), "1,15"],
  ["two shifts", (scout) => scout.set(25, true).set(22, true), "1,12"],
  ["a shift, then a clock set with none", (scout) => scout.set(25, true).set(40), "1,15"],
  ["new start times, then a clock set", (scout) => scout.began(-5).set(40), "1,15"],
  ["a shift that was undone", (scout) => undoLast(scout.set(25, true)), "1,10"],
  ["a shift of the next period", (scout) => scout.choose(2).press().set(15, true), "1,10"],
])("a period's only entry comes back right after %s", (_, act, time) => {
  for (const isDeleted of [true, false]) {
    const scout = new Scout().press().tagAt(10).at(20);
    const typed = { ...scout.tables.events[0], clockMs: 1000, timedBy: "hand" as const };
    const change = { events: isDeleted ? { remove: [1] } : { put: [typed] } };
    const undo = undoOf(scout.tables, change);
    act(scout.apply(change));
    expect(scout.apply(undo(scout.tables)).times().join()).toBe(time);
  }
});

test.each(["before", "after"])(
  "an entry deleted %s a shift goes back when that is undone",
  (when) => {
    const scout = new Scout().press().tagAt(10).at(20);
    const deletion = { events: { remove: [1] } };
    if (when === "after") scout.set(25, true);
    const restore = undoOf(scout.tables, deletion);
    scout.apply(deletion);
    if (when === "after") undoLast(scout);
    else scout.set(25, true);
    scout.apply(restore(scout.tables));
    if (when === "before") undoLast(scout);
    expect(scout.times()).toEqual([[1, 10]]);
  },
);

test("after any run of mends and swaps, a restored entry is as if it had never been deleted", () => {
  const acts: Record<string, (scout: Scout) => unknown> = {
    firstHalf: (scout) => scout.began(-5),
    secondHalf: (scout) => scout.began(undefined, 62),
    noSecondHalf: (scout) => scout.began(undefined, null),
    shift: (scout) => scout.set(scout.reading()[1] + 1, true),
    set: (scout) => scout.set(scout.reading()[1] + 1),
    swap: (scout) => scout.swap(),
    turn: (scout) => scout.swap(true),
    tag: (scout) => scout.tag(PLACE),
    press: (scout) => scout.press(),
  };
  const runs = fc.array(fc.constantFrom(...Object.keys(acts)), { maxLength: 6 });
  const property = fc.property(runs, fc.constantFrom(1, 2), (names, id) => {
    const [kept, deleted] = [0, 1].map(() =>
      new Scout().press().at(10).tag(PLACE).at(63).tag(PLACE).tagAt(65),
    );
    const deletion = { events: { remove: [id] } };
    const restore = undoOf(deleted.tables, deletion);
    deleted.apply(deletion);
    for (const [at, name] of names.entries()) {
      const outcome = outcomeOf(() => acts[name](kept.at(66 + at)));
      if (!(outcome instanceof Refusal)) acts[name](deleted.at(66 + at));
    }
    expect(deleted.apply(restore(deleted.tables)).tables.events).toEqual(kept.tables.events);
  });
  fc.assert(property, { seed: 26, numRuns: 1000 });
});
