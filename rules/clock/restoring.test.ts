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
