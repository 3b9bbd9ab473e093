import { readdirSync, readFileSync } from "node:fs";
import { findRow, patchesOf } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { isShot } from "@/rules/library/kinds";
import { isBuiltIn, PRESET_ACTIONS } from "@/rules/library/presets";
import { startupChange } from "@/rules/safety/startup";
import { shownNames } from "@/state/library/shownNames";
import { FORMAT_VERSION } from "@/storage/envelope";
import { createFormat } from "@/storage/format";
import { createRepository } from "@/storage/repository";
import version1 from "@/tests/fixtures/format-1.json";
import { Disk, PLATFORMS } from "@/tests/support/disk";
import { spoil } from "@/tests/support/spoil";
import { dangling } from "@/tests/support/wholePhone";

const open = (disk: Disk) => createRepository(disk.run()).open();
const phonesOf = (name: string): { stored: Record<string, string>; tables: Tables }[] =>
  JSON.parse(readFileSync(`tests/fixtures/${name}`, "utf8"));
const versionOf = (disk: Disk, key: string) => JSON.parse(disk.get(key)!).version;

// Users' phones hold data like this. If it no longer opens, add a migration: see docs/storage.md.
test.each(PLATFORMS)("a store of format 1 opens whole on %s", async (platform) => {
  const { tables, unreadable, setAside } = await open(new Disk(platform, version1.stored));
  expect([unreadable, setAside]).toEqual([{}, {}]);
  // Videos change shape, and have a test of their own.
  const { actionTypes, videos, ...unchanged } = version1.tables;
  expect(tables).toMatchObject(unchanged);
  expect(tables.videos).toHaveLength(videos.length);
  expect(tables.matches).toMatchObject([{ playedIn: "halves", extraLengthMin: 15 }]);
  expect(
    tables.actionTypes.map(({ kind, ...action }) => ({ ...action, isShot: isShot(kind) })),
  ).toMatchObject(actionTypes);
  expect(dangling(tables)).toEqual([]);
  expect(patchesOf(startupChange(tables, shownNames))).toMatchObject([
    ["actionTypes", { put: [{ id: "reception" }, { id: "goal" }], remove: [] }],
  ]);
});

test("the fixture of format 1 has rows in all 17 collections, and an unfinished journal", () => {
  expect(Object.values(version1.tables).filter((rows) => rows.length > 0)).toHaveLength(17);
  expect(JSON.parse(version1.stored.journal).values).toHaveProperty("settings");
});

test("the fixture of format 2 has rows in all 19 collections, and a journal with both kinds of step", () => {
  const [midMatch, everyField] = phonesOf("format-2.json");
  expect(Object.values(everyField!.tables).filter((rows) => rows.length > 0)).toHaveLength(19);
  const { values, patches } = JSON.parse(midMatch!.stored.journal!);
  expect([values, patches].map(Object.keys)).toEqual([["noteDrafts"], ["bookings"]]);
});

test("a store of format 2 opens whole", async () => {
  for (const { stored, tables } of phonesOf("format-2.json")) {
    const found = await open(new Disk("ios", stored));
    expect([found.unreadable, found.setAside]).toEqual([{}, {}]);
    // What format 3 changed has tests of its own.
    const lessMarks = ({ outcome, ...adjective }) => adjective;
    expect(found.tables).toMatchObject({
      ...tables,
      actionTypes: tables.actionTypes.map(({ kind, adjectives, ...action }) => ({
        ...action,
        adjectives: adjectives.map(lessMarks),
      })),
      matches: tables.matches.map(({ trueTimes, ...match }) => match),
      settings: tables.settings.map(({ learned, followed, ...settings }) => settings),
      videos: tables.videos.map(({ syncs, ...video }) => ({
        ...video,
        syncs: syncs.map(({ period, fileId }) => ({ period, fileId })),
      })),
    });
  }
});

test("every later fixture opens whole", async () => {
  const names = readdirSync("tests/fixtures").filter((name) => /^format-(?![12]\.)/.test(name));
  expect(names).toContain(`format-${FORMAT_VERSION}.json`);
  for (const name of names) {
    for (const { stored, tables } of phonesOf(name)) {
      const found = await open(new Disk("ios", stored));
      expect([found.unreadable, found.setAside]).toEqual([{}, {}]);
      expect(found.tables).toMatchObject(tables);
    }
  }
});

test("each key moves to today's format at its next change, beside keys that have not", async () => {
  const disk = new Disk("ios", version1.stored);
  const repository = createRepository(disk.run());
  const { tables } = await repository.open();
  const tagged = { ...tables.events[0]!, id: 100 };
  await repository.commit({ events: { put: [tagged] }, matches: { put: tables.matches } });
  const keys = ["events", "matches", "actionTypes", "notes"];
  expect(keys.map((key) => versionOf(disk, key))).toEqual([FORMAT_VERSION, FORMAT_VERSION, 1, 1]);
  expect((await open(disk)).tables).toEqual({ ...tables, events: [...tables.events, tagged] });
});

test("a journal of format 1 that cannot be finished is read, and carried into the next", async () => {
  const { tables } = await open(new Disk("ios", version1.stored));
  const disk = new Disk("ios", version1.stored);
  disk.beforeWrite = (key) => (key === "bookings" ? Promise.reject(new Error("I/O error")) : null);
  const repository = createRepository(disk.run());
  expect((await repository.open()).tables).toEqual(tables);
  await repository.remove("patterns", "corner");
  expect(versionOf(disk, "journal")).toBe(FORMAT_VERSION);
  expect(disk.get("bookings")).toBe(version1.stored.bookings);
  expect((await open(disk.copy())).tables).toEqual({ ...tables, patterns: [] });
});

describe("the marks of stored presets", () => {
  const stored = version1.tables.actionTypes;
  const migrated = (rows: object[]) =>
    createFormat().decode("actionTypes", JSON.stringify({ version: 1, rows })).rows;
  const old = (id: string) => findRow(stored, id)!;
  const marks = (kind: string | null, ...outcomes: (string | null)[]) => ({
    kind,
    adjectives: outcomes.map((outcome) => ({ outcome })),
  });

  test("are those of a new install", () => {
    expect(migrated(stored.filter(({ preset }) => preset))).toEqual(
      PRESET_ACTIONS.filter(({ id }) => !isBuiltIn(id)),
    );
  });

  test("are withheld from a renamed action, though a shot stays a shot", () => {
    const renamed = ["pass", "penalty"].map((id) => ({ ...old(id), name: "Mine" }));
    expect(migrated(renamed)).toMatchObject([
      marks(null, null, null),
      marks("shot", null, null, null),
    ]);
  });

  test("are withheld from a renamed adjective alone, and from the user's own action", () => {
    const [won, lost] = old("tackle").adjectives;
    const tackle = { ...old("tackle"), adjectives: [{ ...won, name: "clean" }, lost] };
    expect(migrated([tackle, old("own-press")])).toMatchObject([
      marks("duel", null, "failure"),
      marks(null, null),
    ]);
  });
});

describe("one bad row of format 1", () => {
  const { events } = version1.tables;
  const openSpoiled = (...how: [name: "events" | "actionTypes", at: number, fields: object]) =>
    open(new Disk("ios", { ...version1.stored, ...spoil(version1.stored, ...how) }));

  test.each([
    ["place", { 8: 1.2 }],
    ["action", { 4: 999 }],
    ["id", { 0: "one" }],
    ["creation", { 10: null }],
  ])("with a bad %s leaves the later events as they were", async (_, fields) => {
    const { tables, setAside } = await openSpoiled("events", 3, fields);
    expect(tables.events).toMatchObject(events.toSpliced(3, 1));
    expect(setAside.events).toHaveLength(1);
  });

  test("with a lost step in time leaves the later events early by that step", async () => {
    const { tables } = await openSpoiled("events", 3, { 3: null });
    const lost = events[3]!.clockMs - events[2]!.clockMs;
    expect(findRow(tables.events, 3)).toMatchObject(events[2]!);
    expect(findRow(tables.events, 5)?.clockMs).toBe(events[4]!.clockMs - lost);
    expect(tables.events.map(({ id }) => id)).toEqual(events.toSpliced(3, 1).map(({ id }) => id));
  });

  test("that its migration cannot read is set aside as it was", async () => {
    const { tables, setAside } = await openSpoiled("actionTypes", 0, { adjectives: "none" });
    expect(setAside.actionTypes).toEqual([
      { ...version1.tables.actionTypes[0], adjectives: "none" },
    ]);
    expect(tables.actionTypes).toHaveLength(version1.tables.actionTypes.length - 1);
  });
});
