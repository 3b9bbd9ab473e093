import { createRepository } from "@/storage/repository";
import { Disk } from "@/tests/support/disk";
import { fromStored, toStored } from "@/tests/support/matches";
import { dangling, wholePhone } from "@/tests/support/wholePhone";
import { answerConfirm, useConfirm } from "./confirm";
import { readAgain, startOver } from "./recovery";
import { openApp, useStartup } from "./startup";
import { useTables } from "./tables";
import { useToast } from "./toast";

const phone = wholePhone();

async function start(damaged: string[], failing: string[] = []) {
  const disk = new Disk("ios", await toStored(phone));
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

test("starting over says what else goes, and does nothing without the user's word", async () => {
  const disk = await start(["players", "journal"]);
  const values = disk.values();
  const outcome = startOver();
  expect(useConfirm.getState().asked?.message).toContain("2 entries of the match depend on it");
  answerConfirm(false);
  expect(await outcome).toBe(false);
  expect(disk.values()).toEqual(values);
  expect(await answered(true)).toBe(true);
  const left = await fromStored(disk.values());
  expect(left).toEqual(useTables.getState());
  expect(left.events).toHaveLength(phone.events.length);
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

test("starting over on a full disk changes nothing, and says so", async () => {
  const disk = await start(["actionTypes"]);
  const values = disk.values();
  disk.capacity = disk.used();
  expect(await answered(true)).toBe(false);
  expect(useToast.getState().toast?.text).toContain("Could not start over");
  expect(disk.values()).toEqual(values);
});
