import { LIMITS } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { holdTimeAt } from "@/tests/support/clock";
import { emptyMatch, KICKOFF, longMatch } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";

const CARRY = "cell-2-3";
const HOUR = 60 * MINUTE;

test.beforeEach(({ page }) => holdTimeAt(page, KICKOFF));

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
  await holdTimeAt(page, KICKOFF + MINUTE);
  await analyst.tap("back-to-match");
  await expect(analyst.find("clock")).toHaveText("01:00");
  await expect(analyst.find("recent-1")).toContainText("Carry");
});

test.describe("ten minutes into a match", () => {
  test.beforeEach(async ({ analyst, page }) => {
    await analyst.scout(emptyMatch());
    await analyst.tap("clock-toggle");
    await holdTimeAt(page, KICKOFF + 10 * MINUTE);
    await analyst.tap(CARRY);
  });

  test("the clock carries on when the phone's time is set back", async ({ analyst, page }) => {
    await holdTimeAt(page, KICKOFF - HOUR);
    await analyst.tap(CARRY);
    const [first, second] = (await analyst.stored()).events.map(({ clockMs }) => clockMs);
    expect(second).toBeGreaterThanOrEqual(first!);
    await holdTimeAt(page, KICKOFF - HOUR + MINUTE);
    await analyst.restart();
    await analyst.tap("tab-scouting", CARRY);
    expect((await analyst.stored()).events[2]!.clockMs).toBe(second! + MINUTE);
  });

  test("a time set back after a kill resumes from the last tag", async ({ analyst, page }) => {
    // A kill gives the app no last word, as closing a page does.
    const atKill = await page.evaluate(() => ({ ...localStorage }));
    await page.goto("/metadata.json");
    await page.evaluate((values) => void Object.assign(localStorage, values), atKill);
    await holdTimeAt(page, KICKOFF + 2 * MINUTE);
    await analyst.open();
    await analyst.tap("tab-scouting");
    await expect(analyst.find("clock")).toHaveText(/^10:0\d$/);
    await holdTimeAt(page, KICKOFF + 3 * MINUTE);
    await expect(analyst.find("clock")).toHaveText(/^11:0\d$/);
  });

  test("a change of time zone moves neither the clock nor the date", async ({ analyst, page }) => {
    const device = await page.context().newCDPSession(page);
    await device.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Honolulu" });
    expect(await page.evaluate(() => new Date().getHours())).toBe(5);
    await holdTimeAt(page, KICKOFF + 11 * MINUTE);
    await expect(analyst.find("clock")).toHaveText("11:00");
    await analyst.restart();
    await expect(analyst.find("match-card")).toContainText(/15 Jul\w* 2018 · 1H 11:00/);
  });
});
