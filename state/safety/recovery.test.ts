import type { Fields } from "@/rules/core/change";
import { COLLECTIONS, type Collection } from "@/rules/core/model";
import { countSetAside } from "@/rules/safety/unreadable";
import { answerConfirm, useConfirm } from "@/state/core/confirm";
import { perform, useTables } from "@/state/core/tables";
import { useToast } from "@/state/core/toast";
import { openApp, useStartup } from "@/state/startup";
import { createRepository } from "@/storage/repository";
import { Disk, type Platform } from "@/tests/support/disk";
import { fromStored, toStored } from "@/tests/support/matches";
import { spoil } from "@/tests/support/spoil";
import { adding, dangling, wholePhone } from "@/tests/support/wholePhone";
import { deleteSetAside, readAgain, startOver } from "./recovery";

const phone = wholePhone();

async function start(damaged: string[], failing: string[] = [], platform: Platform = "android") {
  const disk = new Disk(platform, await toStored(phone));
  for (const key of damaged) disk.set(key, "{");
  disk.unreadable = new Set(failing);
  await openApp(createRepository(disk.run()));
  return disk;
}

function answered(confirmed: boolean) {
  const outcome = startOver();
  answerConfirm(confirmed);
  return outcome;
}

test("trying again finds what could not be read before", async () => {
  const disk = await start([], ["journal", "events"]);
  expect(await readAgain()).toBe(false);
  expect(useStartup.getState().unreadable).toEqual({ journal: "failed", events: "failed" });
  disk.unreadable.clear();
  expect(await readAgain()).toBe(true);
  expect(useTables.getState()).toEqual(phone);
});

test("unreadable categories are not taken for a first install", async () => {
  const disk = await start([], ["categories"]);
  expect(disk.values()).toEqual(await toStored(phone));
});

test("starting over says what goes, and does nothing without the user's word", async () => {
  const disk = await start(["players", "journal"]);
  const values = disk.values();
  const outcome = startOver();
  expect(useConfirm.getState().asked?.message).toContain("Players: the match keeps its players");
  answerConfirm(false);
  expect(await outcome).toBe(false);
  expect(disk.values()).toEqual(values);
  expect(await answered(true)).toBe(true);
  const left = await fromStored(disk.values());
  expect(left).toEqual(useTables.getState());
  expect(left.events).toHaveLength(phone.events.length);
  expect(left.substitutions).toEqual(phone.substitutions);
  expect(dangling(left)).toEqual([]);
});

test("data that can be read after all is not started over", async () => {
  const disk = await start([], ["events"]);
  disk.unreadable.clear();
  expect(await answered(true)).toBe(true);
  expect(await fromStored(disk.values())).toEqual(phone);
});

test("data that became unreadable since the question is asked about anew", async () => {
  const disk = await start(["patterns"]);
  disk.unreadable.add("events");
  const values = disk.values();
  const outcome = answered(true);
  await new Promise(useConfirm.subscribe);
  await new Promise((resolve) => setTimeout(resolve));
  expect(useConfirm.getState().asked?.message).toContain("Events:");
  answerConfirm(false);
  expect(await outcome).toBe(false);
  expect(disk.values()).toEqual(values);
});

test("starting over works on a full disk", async () => {
  const disk = await start(["actionTypes"]);
  disk.fill();
  expect(await answered(true)).toBe(true);
  expect(useTables.getState().events).toEqual(phone.events);
});

test("on iOS, a tag after a failed read and Try again overwrites no event", async () => {
  const disk = await start([], ["events"], "ios");
  disk.unreadable.clear();
  expect(await readAgain()).toBe(false);
  expect(perform(adding({ ...phone.events[2]!, id: 99 }))).toBeNull();
  await openApp(createRepository(disk.run()));
  expect(useTables.getState()).toEqual(phone);
});

describe("one bad row", () => {
  async function startSpoiled(collection: Collection, at: number, fields: object) {
    const values = await toStored(phone);
    const disk = new Disk("ios", { ...values, ...spoil(values, collection, at, fields) });
    await openApp(createRepository(disk.run()));
    expect(useStartup.getState().unreadable).toEqual({});
    expect(countSetAside(useStartup.getState().setAside)).toBe(1);
    expect(await fromStored(disk.values())).toEqual(useTables.getState());
    return disk;
  }

  test.each(COLLECTIONS)("of %s costs no other, even if others refer to it", async (name) => {
    await startSpoiled(name, 0, name === "events" ? { 0: null } : { id: null });
    const left = useTables.getState();
    expect(dangling(left)).toEqual([]);
    for (const other of COLLECTIONS) {
      const ids = phone[other].slice(other === name ? 1 : 0).map(({ id }) => id);
      expect(left[other].map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
    }
  });

  test.each<[Collection, number, object]>([
    ["matches", 0, { date: "15 July" }],
    ["teams", 1, { code: "CROATIA" }],
    [
      "players",
      phone.players.findIndex(({ id }) => id === phone.bookings[0]!.playerId),
      { number: 100 },
    ],
    ["actionTypes", phone.actionTypes.length - 1, { sortIndex: "last" }],
    ["grids", phone.grids.length - 1, { rows: 5 }],
  ])("of %s is rebuilt from its sound fields, once", async (name, at, fields) => {
    const disk = await startSpoiled(name, at, fields);
    const { [Object.keys(fields)[0]!]: lost, ...sound }: Fields = phone[name][at]!;
    const left = useTables.getState();
    expect(left[name]).toContainEqual(expect.objectContaining(sound));
    expect({ ...left, [name]: [] }).toEqual({ ...phone, [name]: [] });
    const values = disk.values();
    await openApp(createRepository(disk.run()));
    expect(disk.values()).toEqual(values);
  });

  test("is deleted only on the user's word", async () => {
    const disk = await startSpoiled("notes", 0, { period: 9 });
    for (const confirmed of [false, true]) {
      const outcome = deleteSetAside();
      answerConfirm(confirmed);
      expect(await outcome).toBe(confirmed);
      await openApp(createRepository(disk.run()));
      expect(countSetAside(useStartup.getState().setAside)).toBe(confirmed ? 0 : 1);
    }
  });
});

test("starting over that cannot be written changes nothing, and says so", async () => {
  const disk = await start(["actionTypes"]);
  const values = disk.values();
  disk.beforeWrite = () => Promise.reject(new Error("I/O error"));
  expect(await answered(true)).toBe(false);
  expect(useToast.getState().toast?.text).toContain("Could not start over");
  expect(disk.values()).toEqual(values);
});
