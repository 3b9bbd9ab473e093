import { LIMITS } from "@/rules/core/model";
import { MINUTE, SECOND } from "@/rules/core/time";
import { failWrites, fillStorage, freeStorage } from "@/tests/support/faults";
import { emptyMatch, KICKOFF, longMatch } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";

const CARRY = "cell-2-3";
const HOUR = 60 * MINUTE;

test.beforeEach(({ page }) => page.clock.setFixedTime(KICKOFF));

test("a full disk takes tags back, and Retry saves them at their times", async ({
  analyst,
  page,
}) => {
  await analyst.scout(longMatch(30));
  await analyst.tap("clock-toggle");
  await fillStorage(analyst);
  for (const seconds of [10, 20]) {
    await page.clock.setFixedTime(KICKOFF + seconds * SECOND);
    await analyst.tap(CARRY);
  }
  await expect(analyst.find("toast")).toContainText("Could not save, so 2 tags were taken back.");
  await expect(analyst.find("recent-1")).toContainText("42:00");
  expect((await analyst.stored()).events).toHaveLength(30);
  await freeStorage(analyst);
  await page.clock.setFixedTime(KICKOFF + 30 * SECOND);
  await analyst.tap("toast-action", CARRY);
  const times = (await analyst.stored()).events.slice(30).map(({ clockMs }) => clockMs);
  expect(times).toEqual([10_000, 20_000, 30_000]);
});

test("a goal whose write failed gets Retry, and a full disk still replaces the match", async ({
  analyst,
}) => {
  await analyst.scout(longMatch(30));
  await analyst.tap("cell-1-1");
  const mendWrites = await failWrites(analyst);
  await analyst.tap("adjective-goal");
  await expect(analyst.find("toast")).toContainText("Could not save");
  expect((await analyst.stored()).events.at(-1)).toMatchObject({ adjective: null });
  await mendWrites();
  await analyst.tap("toast-action");
  expect((await analyst.stored()).events.at(-1)).toMatchObject({ adjective: "goal" });

  await analyst.restart();
  await fillStorage(analyst);
  await analyst.tap("load-sample", "confirm");
  await expect(analyst.text("France 4–2 Croatia")).toBeVisible();
  await analyst.restart();
  expect((await analyst.stored()).matches).toMatchObject([{ isSample: true }]);
});

test("a first install on a full disk shows its errors, and then works", async ({
  analyst,
  page,
}) => {
  await page.goto("/metadata.json");
  await fillStorage(analyst);
  await analyst.open();
  await analyst.tap("load-sample");
  await expect(analyst.find("toast")).toContainText("Could not save");
  await expect(analyst.text("No match yet")).toBeVisible();
  await freeStorage(analyst);
  await analyst.tap("toast-dismiss", "load-sample");
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("cell-1-1")).toContainText("Shot");
});

test("event 10,001 is refused, and an undo makes room", async ({ analyst }) => {
  await analyst.scout(longMatch(LIMITS.events));
  await analyst.tap(CARRY);
  await expect(analyst.find("toast")).toContainText("A match holds up to 10,000 events.");
  await analyst.tap("undo-1", CARRY);
  const { events } = await analyst.stored();
  expect(events).toHaveLength(LIMITS.events);
  expect(events.at(-1)).toMatchObject({ actionTypeId: "carry", teamId: null });
});

test("two quick taps on Confirm replace the match once", async ({ analyst, page }) => {
  await analyst.open(longMatch(5));
  await analyst.tap("load-sample");
  const { x, y } = await analyst.pointOn("confirm");
  // Time stands still between the taps, however slow the machine.
  await page.clock.pauseAt(KICKOFF + HOUR);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await expect(analyst.text("France 4–2 Croatia")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  const { matches, teams } = await analyst.stored();
  expect([matches.length, teams.length]).toEqual([1, 2]);
});

test("a screen that cannot be drawn leads back to the match", async ({ analyst, page }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap("clock-toggle", CARRY, "sheet-skip", "sheet-skip", "tab-home");
  // Every time on screen is padded, so this breaks the next screen that shows one.
  const mendPadding = await page.evaluateHandle(() => {
    const { padStart } = String.prototype;
    const pad = (value: unknown) => Object.assign(String.prototype, { padStart: value });
    pad(undefined);
    return () => void pad(padStart);
  });
  await analyst.tap("tab-log");
  await expect(analyst.text("This screen could not be shown")).toBeVisible();
  await mendPadding.evaluate((repair) => repair());
  await page.clock.setFixedTime(KICKOFF + MINUTE);
  await analyst.tap("back-to-match");
  await expect(analyst.find("clock")).toHaveText("01:00");
  await expect(analyst.find("recent-1")).toContainText("Carry");
});

test.describe("ten minutes into a match", () => {
  test.beforeEach(async ({ analyst, page }) => {
    await analyst.scout(emptyMatch());
    await analyst.tap("clock-toggle");
    await page.clock.setFixedTime(KICKOFF + 10 * MINUTE);
    await analyst.tap(CARRY);
  });

  test("the clock carries on when the phone's time is set back", async ({ analyst, page }) => {
    await page.clock.setFixedTime(KICKOFF - HOUR);
    await analyst.tap(CARRY);
    const [first, second] = (await analyst.stored()).events.map(({ clockMs }) => clockMs);
    expect(second).toBeGreaterThanOrEqual(first!);
    await page.clock.setFixedTime(KICKOFF - HOUR + MINUTE);
    await analyst.restart();
    await analyst.tap("tab-scouting", CARRY);
    expect((await analyst.stored()).events[2]!.clockMs).toBe(second! + MINUTE);
  });

  test("a time set back after a kill resumes from the last tag", async ({ analyst, page }) => {
    // A kill gives the app no last word, as closing a page does.
    const atKill = await page.evaluate(() => ({ ...localStorage }));
    await page.goto("/metadata.json");
    await page.evaluate((values) => void Object.assign(localStorage, values), atKill);
    await page.clock.setFixedTime(KICKOFF + 2 * MINUTE);
    await analyst.open();
    await analyst.tap("tab-scouting");
    await expect(analyst.find("clock")).toHaveText(/^10:0\d$/);
    await page.clock.setFixedTime(KICKOFF + 3 * MINUTE);
    await expect(analyst.find("clock")).toHaveText(/^11:0\d$/);
  });

  test("a change of time zone moves neither the clock nor the date", async ({ analyst, page }) => {
    const device = await page.context().newCDPSession(page);
    await device.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Honolulu" });
    expect(await page.evaluate(() => new Date().getHours())).toBe(5);
    await page.clock.setFixedTime(KICKOFF + 11 * MINUTE);
    await expect(analyst.find("clock")).toHaveText("11:00");
    await analyst.restart();
    await expect(analyst.find("match-card")).toContainText(/15 Jul\w* 2018 · 1H 11:00/);
  });
});
