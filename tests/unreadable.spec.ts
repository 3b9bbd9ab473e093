import { COLLECTIONS } from "@/rules/core/model";
import { openSpoiled, rawValues } from "./support/faults";
import { longMatch, toStored } from "./support/matches";
import { spoil } from "./support/spoil";
import { expect, test } from "./support/test";
import { dangling, wholePhone } from "./support/wholePhone";

const CUT_SHORT = '{"version":1,"rows":[{"id';
const LOCKED = "Nothing was changed, as this needs data that cannot be read";
const phone = wholePhone();

test("damaged events are named and kept, and the rest stays usable", async ({ analyst }) => {
  await openSpoiled(analyst, phone, { events: CUT_SHORT });
  await expect(analyst.find("unreadable-damaged")).toContainText("Events");
  await analyst.tap("continue-with-rest", "load-sample", "confirm");
  await expect(analyst.find("toast")).toContainText(`${LOCKED}: Events.`);
  await analyst.tap("toast-dismiss", "tab-scouting", "cell-1-1");
  await expect(analyst.find("toast")).toContainText(`${LOCKED}: Events.`);
  await analyst.tap("quick-note", "confirm");
  await expect(analyst.find("recent-1")).toContainText("Back three");
  await analyst.tap("tab-home", "open-unreadable", "read-again");
  await expect(analyst.find("toast")).toContainText("Some data still cannot be read.");
  expect((await rawValues(analyst)).events).toBe(CUT_SHORT);
});

test("one bad event among 1,500 is set aside, counted, and kept until deleted", async ({
  analyst,
}) => {
  const tables = longMatch(1500);
  const spoiled = spoil(await toStored(tables), "events", 700, { 8: 1.2 });
  await openSpoiled(analyst, tables, spoiled, "open-unreadable");
  await expect(analyst.find("open-unreadable")).toContainText("1 damaged record was set aside");
  await analyst.tap("open-unreadable");
  await expect(analyst.find("set-aside")).toContainText("Events: 1");
  await analyst.tap("keep-set-aside");
  await expect(analyst.find("open-unreadable")).toBeHidden();
  await analyst.tap("tab-scouting", "cell-1-1");
  expect((await analyst.stored()).events.slice(0, -1)).toEqual(tables.events.toSpliced(700, 1));
  await analyst.restart();
  expect((await rawValues(analyst)).events).toContain('"x":1.2');
  await analyst.tap("open-unreadable", "delete-set-aside", "confirm");
  await expect(analyst.find("match-card")).toBeVisible();
  await expect(analyst.find("open-unreadable")).toBeHidden();
  expect((await rawValues(analyst)).events).not.toContain('"x":1.2');
  expect((await analyst.stored()).events).toHaveLength(1500);
});

test("data of a newer version is started over only on the user's word", async ({ analyst }) => {
  const values = await openSpoiled(analyst, phone, { actionTypes: '{"version":99,"tree":{}}' });
  await expect(analyst.find("unreadable-newer")).toContainText("Update the app");
  await analyst.tap("start-over", "cancel");
  expect(await rawValues(analyst)).toEqual(values);
  await analyst.tap("start-over", "confirm");
  await expect(analyst.find("match-card")).toBeVisible();
  await expect(analyst.find("open-unreadable")).toBeHidden();
  await analyst.restart();
  await analyst.tap("tab-scouting", "cell-1-1");
  const stored = await analyst.stored();
  expect(stored.events.slice(0, -1)).toEqual(phone.events);
  expect(dangling(stored)).toEqual([]);
});

test("after a failed read, Try again brings everything back", async ({ analyst, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    const failing = new Set(["teams", "events"]);
    Storage.prototype.getItem = function (key) {
      if (failing.delete(key)) throw new Error("I/O error");
      return getItem.call(this, key);
    };
  });
  const values = await openSpoiled(analyst, phone, {});
  await expect(analyst.find("unreadable-failed")).toContainText("Teams · Events");
  await analyst.tap("read-again", "tab-log");
  await expect(analyst.find("log-count")).toHaveText("12");
  expect(await rawValues(analyst)).toEqual(values);
});

test("a damaged journal allows no change until it is given up", async ({ analyst }) => {
  const values = await openSpoiled(analyst, phone, { journal: CUT_SHORT });
  await analyst.tap("continue-with-rest", "tab-scouting", "cell-1-1");
  await expect(analyst.find("toast")).toContainText(`${LOCKED}: Last change.`);
  expect(await rawValues(analyst)).toEqual(values);
  await analyst.tap("toast-dismiss", "tab-home", "open-unreadable", "start-over", "confirm");
  await expect(analyst.find("match-card")).toBeVisible();
  expect(await analyst.stored()).toEqual(phone);
  await analyst.tap("tab-scouting", "cell-1-1");
  expect((await analyst.stored()).events).toHaveLength(13);
});

const TILES = ["teams", "library", "grids", "video", "patterns", "settings"];
/** Nothing refers to these, so their screens are as they are when empty. */
const LEAVES = [
  "bookings",
  "notes",
  "noteDrafts",
  "halfEntries",
  "kicks",
  "videos",
  "patterns",
  "patternDrafts",
];

for (const collection of COLLECTIONS.filter((name) => !LEAVES.includes(name))) {
  test(`every tab and tile opens while ${collection} cannot be read`, async ({ analyst }) => {
    const values = await openSpoiled(analyst, phone, { [collection]: CUT_SHORT });
    await analyst.tap(
      "continue-with-rest",
      "tab-scouting",
      "tab-log",
      "tab-statistics",
      "tab-home",
    );
    for (const tile of TILES) await analyst.tap(`open-${tile}`, "back");
    await analyst.tap("create-match", "back");
    if (!["teams", "matches"].includes(collection)) {
      await analyst.tap("open-lineup", "back", "edit-match", "back");
    }
    await expect(analyst.find("open-unreadable")).toBeVisible();
    expect(await rawValues(analyst)).toEqual(values);
  });
}
