import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";
import { applyChange, EMPTY_TABLES, mergeChanges, type Change } from "@/rules/core/change";
import { LIMITS, type MatchEvent, type Pattern } from "@/rules/core/model";
import { Disk, PLATFORMS } from "@/tests/support/disk";
import { longMatch, toStored } from "@/tests/support/matches";
import { wholePhone } from "@/tests/support/wholePhone";
import { createDeviceRepository } from "./deviceRepository";
import { createMemoryRepository, createRepository, type Repository } from "./repository";

const phone = wholePhone();
const event = (id: number, fields?: Partial<MatchEvent>) => ({
  ...phone.events[2]!,
  id,
  ...fields,
});
const pattern = (id: string, title = id): Pattern => ({ ...phone.patterns[0]!, id, title });

const BACK_ENDS: [string, () => Repository][] = [
  ["memory", createMemoryRepository],
  ["AsyncStorage", createDeviceRepository],
  ...PLATFORMS.map((platform): [string, () => Repository] => [
    `the model of ${platform}`,
    () => createRepository(new Disk(platform).run()),
  ]),
];

describe.each(BACK_ENDS)("the contract, on %s", (_, create) => {
  let repository: Repository;
  const reopened = async () => (await repository.open()).tables;

  beforeEach(async () => {
    await AsyncStorage.clear();
    repository = create();
  });

  test("a new store is empty and readable", async () => {
    expect(await repository.open()).toEqual({ tables: EMPTY_TABLES, unreadable: {}, setAside: {} });
    expect(await repository.get("teams", "none")).toBeUndefined();
  });

  test("put adds a row or replaces it in place, and remove takes only that row", async () => {
    for (const id of ["a", "b", "c"]) await repository.put("patterns", pattern(id));
    await repository.put("patterns", pattern("a", "Renamed"));
    await repository.remove("patterns", "b");
    await repository.remove("patterns", "never there");
    expect(await repository.get("patterns", "a")).toEqual(pattern("a", "Renamed"));
    expect(await repository.list("patterns")).toEqual([pattern("a", "Renamed"), pattern("c")]);
    expect((await reopened()).patterns).toEqual([pattern("a", "Renamed"), pattern("c")]);
  });

  test("calls that do not wait take effect in the order made", async () => {
    void repository.put("events", event(2));
    void repository.put("events", event(1));
    const between = repository.list("events");
    void repository.remove("events", 2);
    void repository.put("events", event(1, { x: 0.5 }));
    expect(await between).toEqual([event(1), event(2)]);
    expect((await reopened()).events).toEqual([event(1, { x: 0.5 })]);
  });

  test("every collection reads back as it was committed", async () => {
    const puts = Object.entries(phone).map(([name, put]) => [name, { put }]);
    await repository.commit(Object.fromEntries(puts));
    expect(await reopened()).toEqual(phone);
  });

  test("one invalid row rejects the whole commit, and the next one goes through", async () => {
    const change = { patterns: { put: [pattern("a")] }, events: { put: [event(1, { x: 2 })] } };
    await expect(repository.commit(change)).rejects.toThrow();
    await repository.put("events", event(2));
    expect(await reopened()).toEqual({ ...EMPTY_TABLES, events: [event(2)] });
  });

  test("a value too large for Android to read back is refused, counted in bytes", async () => {
    await repository.put("patterns", pattern("a"));
    await expect(repository.put("patterns", pattern("b", "€".repeat(700_000)))).rejects.toThrow(
      "refusal.tooLarge",
    );
    await repository.put("patterns", pattern("c", "e".repeat(700_000)));
    expect((await reopened()).patterns.map(({ id }) => id)).toEqual(["a", "c"]);
  });

  test("starting over empties only what it names", async () => {
    await repository.commit({ patterns: { put: [pattern("a")] }, events: { put: [event(1)] } });
    await repository.startOver(["patterns"], { events: { put: [event(2)] } });
    expect(await reopened()).toEqual({ ...EMPTY_TABLES, events: [event(1), event(2)] });
  });
});

test("any run of changes reads back as applied, one by one or merged", async () => {
  const start = longMatch(300);
  const id = fc.integer({ min: 1, max: 320 });
  const name = fc.constantFrom("a", "b", "c");
  const row = fc.tuple(id, fc.option(name)).map(([at, adjective]) => event(at, { adjective }));
  const change: fc.Arbitrary<Change> = fc.record({
    events: fc.record({ put: fc.array(row), remove: fc.array(id) }),
    patterns: fc.record({ put: fc.array(name.map((key) => pattern(key))), remove: fc.array(name) }),
  });
  const values = await toStored(start);
  const property = fc.asyncProperty(fc.array(change, { maxLength: 6 }), async (changes) => {
    const disk = new Disk("android", values);
    const repository = createRepository(disk.run());
    for (const one of changes) await repository.commit(one);
    const expected = changes.reduce(applyChange, start);
    expect((await createRepository(disk.run()).open()).tables).toEqual(expected);
    expect(applyChange(start, mergeChanges(...changes))).toEqual(expected);
  });
  await fc.assert(property, { seed: 4, numRuns: 30 });
});

test("the most events that a match may hold take under half of what Android can read", async () => {
  const tables = longMatch(LIMITS.events);
  const unrounded = tables.events.map((row) => ({ ...row, x: 1 / 3, y: 1 / 7 }));
  const { events } = await toStored({ ...tables, events: unrounded });
  expect(events!.length).toBeLessThan(1024 * 1024);
});

describe("what cannot be read", () => {
  const journalOf = (values: object) => JSON.stringify({ version: 1, values });

  test.each([
    ["damaged", ""],
    ["damaged", '{"version":1,"names":["a"],"rows":[[1,0,1'],
    ["damaged", '{"version":2,"names":[],"rows":[]}'],
    ["damaged", '{"version":1,"names":[],"rows":{}}'],
    ["damaged", "[]"],
    ["newer", '{"version":99,"pages":[]}'],
    ["failed", "x".repeat(2_200_000)],
  ])("is reported as %s, and never written (%#)", async (reason, events) => {
    const disk = new Disk("android", { ...(await toStored(phone)), events });
    const repository = createRepository(disk.run());
    expect(await repository.open()).toEqual({
      tables: { ...phone, events: [] },
      unreadable: { events: reason },
      setAside: {},
    });
    await expect(repository.list("events")).rejects.toMatchObject({ reason });
    await expect(repository.put("events", event(1))).rejects.toMatchObject({ reason });
    await repository.remove("patterns", "corner");
    expect(disk.values().events === events).toBe(true);
  });

  test.each([
    ["cut short", '{"version":1,"values":{"ev'],
    ["holding a damaged value", journalOf({ events: "{" })],
    ["holding a damaged patch", '{"version":2,"values":{},"patches":{"notes":{"put":[{}]}}}'],
    ["holding an unknown key", journalOf({ other: '{"version":1,"rows":[]}' })],
  ])("a journal %s leaves all readable and nothing writable", async (_, journal) => {
    const values = { ...(await toStored(phone)), journal };
    const disk = new Disk("ios", values);
    const repository = createRepository(disk.run());
    expect(await repository.open()).toEqual({
      tables: phone,
      unreadable: { journal: "damaged" },
      setAside: {},
    });
    await expect(repository.remove("patterns", "corner")).rejects.toThrow();
    expect(disk.values()).toEqual(values);
    await repository.startOver(["journal"], {});
    expect(await repository.open()).toEqual({ tables: phone, unreadable: {}, setAside: {} });
  });
});

describe("a key that iOS drops after a failed read", () => {
  async function openFailingOnce(key: string) {
    const { notes, ...values } = await toStored(phone);
    const disk = new Disk("ios", values);
    disk.unreadable.add(key);
    const repository = createRepository(disk.run());
    expect((await repository.open()).unreadable).toEqual({ [key]: "dropped" });
    disk.unreadable.clear();
    return { disk, repository };
  }

  test("reads as null in the model, and is lost for good with the next new key", async () => {
    const disk = new Disk("ios", { events: "x".repeat(2000) });
    const store = disk.run();
    disk.unreadable.add("events");
    await expect(store.getItem("events")).rejects.toThrow();
    disk.unreadable.clear();
    expect(await store.getItem("events")).toBeNull();
    expect(await disk.run().getItem("events")).not.toBeNull();
    await store.setItem("notes", "x".repeat(2000));
    expect(await disk.run().getItem("events")).toBeNull();
  });

  test.each(["events", "journal"])("is not taken as empty on a second try: %s", async (key) => {
    const { disk, repository } = await openFailingOnce(key);
    expect((await repository.open()).unreadable).toEqual({ [key]: "dropped" });
    await expect(repository.put("events", event(99))).rejects.toMatchObject({ reason: "dropped" });
    expect((await createRepository(disk.run()).open()).tables.events).toEqual(phone.events);
  });

  test("is back after a restart, whatever else was written or deleted meanwhile", async () => {
    const { disk, repository } = await openFailingOnce("events");
    await expect(repository.put("notes", phone.notes[0]!)).rejects.toThrow("safety.restartFirst");
    await repository.commit({ notes: { put: phone.notes }, patterns: { put: [pattern("a")] } });
    disk.fill();
    await expect(repository.remove("patterns", "a")).rejects.toThrow();
    disk.capacity = Infinity;
    expect(await createRepository(disk.run()).open()).toMatchObject({
      tables: { ...phone, patterns: [...phone.patterns, pattern("a")] },
    });
  });

  test("can be started over", async () => {
    const { disk, repository } = await openFailingOnce("events");
    await repository.startOver(["events"], { notes: { put: phone.notes } });
    expect(await repository.open()).toEqual(await createRepository(disk.run()).open());
    expect((await repository.open()).tables).toEqual({ ...phone, events: [] });
  });
});

describe("a change to several keys", () => {
  const both = { patterns: { put: [pattern("a")] }, events: { put: [event(1)] } };
  const failOn = (failing: string) => (key: string) => {
    if (key === failing) throw new Error("I/O error");
  };

  test("counts as saved once it is in the journal, and later changes build on it", async () => {
    const disk = new Disk("ios");
    const repository = createRepository(disk.run());
    disk.beforeWrite = failOn("events");
    await repository.commit(both);
    await repository.put("patterns", pattern("b"));
    const expected = { events: [event(1)], patterns: [pattern("a"), pattern("b")] };
    expect((await createRepository(disk.run()).open()).tables).toMatchObject(expected);
    disk.beforeWrite = () => undefined;
    await repository.put("events", event(1));
    expect(JSON.parse(disk.values().journal!).values).toEqual({});
    expect((await repository.open()).tables).toMatchObject(expected);
  });

  test("that failed after reaching the disk is not replayed over later changes", async () => {
    const disk = new Disk("ios");
    const repository = createRepository(disk.run());
    disk.afterWrite = failOn("journal");
    await expect(repository.commit(both)).rejects.toThrow();
    disk.afterWrite = () => undefined;
    await repository.put("events", event(2));
    expect((await repository.open()).tables).toEqual({ ...EMPTY_TABLES, events: [event(2)] });
  });
});
