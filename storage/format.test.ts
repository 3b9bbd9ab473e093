import * as fc from "fast-check";
import { COLLECTIONS, type MatchEvent } from "@/rules/core/model";
import { anyRows } from "@/tests/support/anyRows";
import { Disk } from "@/tests/support/disk";
import { longMatch, toStored } from "@/tests/support/matches";
import { spoil } from "@/tests/support/spoil";
import { createFormat } from "./format";
import { decodeJournal, encodeJournal } from "./journalFormat";
import { createRepository } from "./repository";

test.each(COLLECTIONS)("any %s that the schema allows read back as written", (collection) => {
  // One writer for all runs, so that what it keeps from its last value is tried too.
  const format = createFormat();
  const property = fc.property(anyRows(collection), (rows) => {
    const value = format.encode(collection, rows);
    expect(createFormat().decode(collection, value)).toEqual({ rows, setAside: [] });
    const steps = new Map([[collection, { patch: { put: rows, remove: [] } }]]);
    expect(decodeJournal(encodeJournal(steps))).toEqual(steps);
  });
  fc.assert(property, { seed: 4, numRuns: 40 });
});

test("an event keeps a field that the tuple has no place for", () => {
  const event: MatchEvent = { ...longMatch(1).events[0]!, timedBy: "video" };
  const value = createFormat().encode("events", [event]);
  expect(createFormat().decode("events", value).rows).toEqual([event]);
});

describe("one bad event", () => {
  const X = 8;

  test("among 1,500 is set aside, and kept across later writes", async () => {
    const tables = longMatch(1500);
    const values = await toStored(tables);
    const disk = new Disk("android", { ...values, ...spoil(values, "events", 700, { [X]: 1.2 }) });
    const setAside = { events: [{ ...tables.events[700], x: 1.2 }] };
    const events = tables.events.toSpliced(700, 1);
    const repository = createRepository(disk.run());
    expect(await repository.open()).toEqual({
      tables: { ...tables, events },
      unreadable: {},
      setAside,
    });

    const tagged = { ...events[0]!, id: 2000 };
    await repository.put("events", tagged);
    await repository.commit({
      events: { remove: [1] },
      matchPlayers: { put: tables.matchPlayers },
    });
    const reopened = await createRepository(disk.run()).open();
    expect(reopened.tables.events).toEqual([...events.slice(1), tagged]);
    expect(reopened.setAside).toEqual(setAside);
  });

  test("changes no other, whatever is in it", () => {
    const { events } = longMatch(8);
    const value = createFormat().encode("events", events);
    const place = fc.tuple(fc.nat(7), fc.option(fc.integer({ min: 1, max: 10 })));
    const property = fc.property(place, fc.jsonValue(), ([at, field], junk) => {
      const stored = JSON.parse(value);
      if (field === null) stored.rows[at] = junk;
      else stored.rows[at][field] = junk;
      const { rows, setAside } = createFormat().decode("events", JSON.stringify(stored));
      expect(rows.filter(({ id }) => id !== at + 1)).toEqual(events.toSpliced(at, 1));
      expect(rows.length + setAside.length).toBe(8);
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });

  test("with another's id is set aside, and one out of order is put in its place", () => {
    const { events } = longMatch(4);
    const [first, second, third, fourth] = events;
    const value = createFormat().encode("events", [first!, fourth!, second!, third!, second!]);
    expect(createFormat().decode("events", value)).toEqual({ rows: events, setAside: [second] });
  });
});

test("a value with more bad rows than could be written back is damaged as a whole", () => {
  const stored = JSON.parse(createFormat().encode("events", longMatch(10_000).events));
  const value = JSON.stringify({ ...stored, names: [0, ...stored.names.slice(1)] });
  expect(() => createFormat().decode("events", value)).toThrow("damaged");
});
