import { SECOND } from "@/rules/core/time";
import { holdTimeAt } from "@/tests/support/clock";
import { emptyMatch, KICKOFF } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";

const CARRY = "cell-2-3";
const YELLOW_FOR_13 = ["quick-booking", "player-home-13", "card-yellow"];
const SUB_18_FOR_9 = ["quick-substitution", "player-home-9", "player-home-18"];

test.beforeEach(async ({ analyst, page }) => {
  await holdTimeAt(page, KICKOFF);
  await analyst.scout(emptyMatch());
});

test("acceptance 8: Second yellow", async ({ analyst }) => {
  await analyst.tap(...YELLOW_FOR_13, ...YELLOW_FOR_13);
  await expect(analyst.find("recent-1")).toContainText("Red card · second yellow");
  await analyst.tap(CARRY);
  await expect(analyst.find("player-home-6")).toBeVisible();
  await expect(analyst.find("player-home-13")).toHaveCount(0);

  await analyst.tap("sheet-close", "undo-4");
  expect((await analyst.stored()).bookings).toMatchObject([{ card: "yellow" }]);
});

test("a substitute takes the place of the player he replaced, who may return", async ({
  analyst,
}) => {
  await analyst.tap("quick-substitution");
  const place = await analyst.pointOn("player-home-9");
  await analyst.tap("player-home-9");
  await expect(analyst.find("player-home-7")).toHaveCount(0);
  await expect(analyst.find("player-away-9")).toHaveCount(0);
  await analyst.tap("player-home-18", "quick-substitution");
  expect(await analyst.pointOn("player-home-18")).toEqual(place);
  await analyst.tap("player-home-7", "player-home-9");
  await expect(analyst.find("recent-1")).toContainText("FRA 9 Giroud for 7 Griezmann");
});

test("a substitution in period 3 saves, timed at its first tap", async ({ analyst, page }) => {
  await analyst.tap("period", "period-3", "clock-toggle");
  await holdTimeAt(page, KICKOFF + 5 * SECOND);
  await analyst.tap("quick-substitution");
  await holdTimeAt(page, KICKOFF + 50 * SECOND);
  await analyst.tap("player-away-18", "player-away-9");
  await expect(analyst.find("minute")).toHaveText("91′");
  expect((await analyst.stored()).substitutions).toMatchObject([{ period: 3, clockMs: 5000 }]);
});

test("a player who was sent off cannot be replaced, and a reserve can be booked", async ({
  analyst,
}) => {
  await analyst.tap("quick-booking", "player-home-9", "card-red");
  await analyst.tap("quick-booking", "player-more", "player-home-18", "card-yellow");
  await analyst.tap("quick-substitution");
  await expect(analyst.find("player-home-7")).toBeVisible();
  await expect(analyst.find("player-home-9")).toHaveCount(0);
  await expect(analyst.find("player-more")).toHaveCount(0);
  expect((await analyst.stored()).bookings).toMatchObject([{ card: "red" }, { card: "yellow" }]);
});

test("undoing a substitution that a later one needs offers to remove both", async ({ analyst }) => {
  await analyst.tap(
    ...SUB_18_FOR_9,
    "quick-substitution",
    "player-home-18",
    "player-home-20",
    "undo-2",
  );
  await expect(analyst.page.getByRole("dialog")).toContainText("FRA 20 Thauvin for 18 Fekir");
  await analyst.answer("cancel");
  expect((await analyst.stored()).substitutions).toHaveLength(2);
  await analyst.tap("undo-2");
  await analyst.answer("confirm");
  await expect.poll(async () => (await analyst.stored()).substitutions).toEqual([]);
});

test("when the default player leaves, a toast offers his replacement", async ({ analyst }) => {
  await analyst.tap("default-chip", "player-home-9", ...SUB_18_FOR_9);
  await expect(analyst.find("default-chip")).toContainText("FRA 9, not on the pitch");
  await analyst.tap("toast-action");
  await expect(analyst.find("default-chip")).toContainText("FRA 18 Fekir");
  await analyst.tap("tab-home", "open-settings");
  await expect(analyst.find("default-setting")).toHaveText(/Nabil FekirTap to change/);
});

test("a half-typed note survives a restart, with the time of its first tap", async ({
  analyst,
  page,
}) => {
  await analyst.tap("clock-toggle");
  await holdTimeAt(page, KICKOFF + 7 * SECOND);
  await analyst.tap("quick-note");
  await analyst.type("note-text", "Press <b>high</b>: {{now}} ⚽");
  await holdTimeAt(page, KICKOFF + 90 * SECOND);
  await analyst.restart();
  await analyst.tap("tab-scouting", "quick-note", "confirm");
  await expect(analyst.find("recent-1")).toHaveText("00:07 1H 1′NotePress <b>high</b>: {{now}} ⚽");
});

test("an empty or overlong note is refused, and nothing typed is lost", async ({ analyst }) => {
  await analyst.tap("quick-note", "confirm");
  await expect(analyst.text("The note is empty.")).toBeVisible();
  await analyst.type("note-text", "a".repeat(1001));
  await analyst.tap("confirm");
  await expect(analyst.text("The note has 1,001 characters; the limit is 1,000.")).toBeVisible();
  await expect(analyst.find("note-text")).toHaveValue("a".repeat(1001));
});

test("every kind of entry can be undone and restored, clear of the grid", async ({ analyst }) => {
  await analyst.tap(CARRY, "sheet-close", ...SUB_18_FOR_9, ...YELLOW_FOR_13, "quick-note");
  await analyst.type("note-text", "Rain");
  await analyst.tap("confirm");
  await expect(analyst.find("recent-4")).toContainText("Carry");
  const before = await analyst.stored();
  const grid = (await analyst.find("action-grid").boundingBox())!;
  for (const place of [1, 2, 3, 4]) {
    await analyst.tap(`undo-${place}`);
    await expect(analyst.find("recent-4")).toHaveCount(0);
    const toast = (await analyst.find("toast").boundingBox())!;
    expect(toast.y + toast.height).toBeLessThanOrEqual(grid.y);
    await analyst.tap("toast-action");
    expect(await analyst.stored()).toEqual(before);
  }
});

test("nothing of a replaced match can be restored", async ({ analyst }) => {
  await analyst.tap(CARRY, "sheet-discard");
  await expect(analyst.find("toast-action")).toBeVisible();
  await analyst.tap("tab-home", "load-sample", "confirm");
  await expect(analyst.find("match-card")).toContainText("4–2");
  await analyst.tap("tab-log", "open-history");
  await expect(analyst.find("back")).toBeVisible();
  await expect(analyst.find("history-undo-1")).toHaveCount(0);
  await expect(analyst.find("toast-action")).toHaveCount(0);
});
