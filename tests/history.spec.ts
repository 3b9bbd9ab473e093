import { loggedMatch } from "./support/loggedMatch";
import { openLog, row } from "./support/logView";
import { emptyMatch, freshInstall } from "./support/matches";
import { expect, test } from "./support/test";

test("a tag that was undone can be restored after the clock is paused", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(
    "clock-toggle",
    "cell-1-1",
    "adjective-blocked",
    "player-home-10",
    "sheet-skip",
  );
  const { events } = await analyst.stored();
  expect(events).toHaveLength(1);
  await analyst.tap("undo-1", "clock-toggle", "tab-log");
  await expect(analyst.text("Nothing tagged yet")).toBeVisible();
  await analyst.tap("open-history");
  await analyst.press(
    analyst.page.getByRole("button", { name: /^Restore: Removed Shot · blocked/ }),
  );
  await expect(analyst.find("history-row").filter({ hasText: "Shot" })).toHaveCount(0);
  expect(await analyst.stored()).toMatchObject({ events, matches: [{ status: "paused" }] });
});

test("changes are undone in any order, unless a later one changed the same thing", async ({
  analyst,
}) => {
  const tables = loggedMatch();
  await openLog(analyst, tables);
  for (const adjective of ["blocked", "woodwork"]) {
    await analyst.press(row(analyst, "05:00"));
    await analyst.tap(`adjective-${adjective}`, "confirm");
  }
  await analyst.press(analyst.page.getByRole("button", { name: "Delete Note, 30′" }));
  await analyst.tap("open-history", "history-undo-3");
  await expect(analyst.find("toast")).toContainText("changed since");
  await analyst.bounce(analyst.find("history-undo-2"));
  await expect(analyst.find("history-row")).toHaveCount(2);
  await analyst.tap("history-undo-2", "history-undo-1");
  await expect(analyst.text("Nothing to undo")).toBeVisible();
  expect(await analyst.stored()).toMatchObject({ events: tables.events, notes: tables.notes });
});

test("the list can be reached with no match", async ({ analyst }) => {
  await openLog(analyst, freshInstall());
  await analyst.tap("open-history");
  await expect(analyst.text("Nothing to undo")).toBeVisible();
});
