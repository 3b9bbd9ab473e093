import { patchesOf } from "@/rules/core/change";
import { startupChange } from "@/rules/recovery/startup";
import version1 from "@/tests/fixtures/format-1.json";
import { Disk, PLATFORMS } from "@/tests/support/disk";
import { dangling } from "@/tests/support/wholePhone";
import { createRepository } from "./repository";

// Users' phones hold data like this. If it no longer opens, add a migration: see docs/storage.md.
test.each(PLATFORMS)("a store of format version 1 opens whole on %s", async (platform) => {
  const repository = createRepository(new Disk(platform, version1.stored).run());
  const { tables, unreadable } = await repository.open();
  expect(unreadable).toEqual({});
  // Videos change shape, and have a test of their own.
  const { actionTypes, videos, ...unchanged } = version1.tables;
  expect(tables).toMatchObject(unchanged);
  expect(tables.videos).toHaveLength(videos.length);
  expect(
    tables.actionTypes.map(({ kind, ...action }) => ({ ...action, isShot: kind === "shot" })),
  ).toMatchObject(actionTypes);
  expect(dangling(tables)).toEqual([]);
  expect(patchesOf(startupChange(tables))).toEqual([]);

  const tagged = { ...tables.events[0]!, id: 100 };
  await repository.put("events", tagged);
  expect((await repository.open()).tables.events).toEqual([...tables.events, tagged]);
});

test("the fixture of version 1 has rows in all 17 collections, and an unfinished journal", () => {
  expect(Object.values(version1.tables).filter((rows) => rows.length > 0)).toHaveLength(17);
  expect(JSON.parse(version1.stored.journal).values).toHaveProperty("settings");
});
