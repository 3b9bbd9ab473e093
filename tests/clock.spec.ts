import { MINUTE, SECOND } from "@/rules/core/time";
import { CARRY, holdTimeAt } from "@/tests/support/clock";
import { emptyMatch, KICKOFF } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";

test.beforeEach(async ({ analyst, page }) => {
  await holdTimeAt(page, KICKOFF);
  await analyst.scout(emptyMatch());
  await expect(analyst.text("Stopped")).toBeVisible();
  await analyst.tap("clock-toggle");
});

test("a clock started, killed and reopened 5 minutes later reads 5 minutes more", async ({
  analyst,
  page,
}) => {
  await holdTimeAt(page, KICKOFF + 30 * SECOND);
  await expect(analyst.find("clock")).toHaveText("00:30");
  await page.goto("about:blank");
  await holdTimeAt(page, KICKOFF + 330 * SECOND);
  await analyst.open();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("clock")).toHaveText("05:30");
  await expect(analyst.find("minute")).toHaveText("6′");
});

test("added time shows as 45+2, and a paused clock tags its stopped time", async ({
  analyst,
  page,
}) => {
  await holdTimeAt(page, KICKOFF + 46 * MINUTE + 10 * SECOND);
  await expect(analyst.find("minute")).toHaveText("45+2′");
  await analyst.tap("clock-toggle");
  await holdTimeAt(page, KICKOFF + 60 * MINUTE);
  await analyst.tap(CARRY);
  expect((await analyst.stored()).events).toMatchObject([{ clockMs: 2_770_000 }]);
});

test("after the clock is set from 10:00 to 10:40, only later tags have the new time", async ({
  analyst,
  page,
}) => {
  await holdTimeAt(page, KICKOFF + 10 * MINUTE);
  await analyst.tap(CARRY, "clock");
  await analyst.type("clock-text", "12:75");
  await analyst.tap("confirm");
  await expect(analyst.text("75 is too many: seconds go up to 59.")).toBeVisible();
  await expect(analyst.find("clock-text")).toHaveValue("12:75");
  await analyst.type("clock-text", " 10.40 ");
  await analyst.tap("confirm", CARRY);
  expect((await analyst.stored()).events).toMatchObject([
    { clockMs: 600_000 },
    { clockMs: 640_000 },
  ]);
});

test("nudges reach this period's entries only when asked to", async ({ analyst, page }) => {
  await holdTimeAt(page, KICKOFF + MINUTE);
  await analyst.tap(CARRY, "clock", "nudge-minus-1");
  expect((await analyst.stored()).events).toMatchObject([{ clockMs: 60_000 }]);
  await analyst.tap("shift-entries", "nudge-plus-10");
  await expect(analyst.find("clock")).toHaveText("01:09");
  expect((await analyst.stored()).events).toMatchObject([{ clockMs: 69_000 }]);
});

test("a period switch stops the clock at 0, and its undo gives the time as it would be", async ({
  analyst,
  page,
}) => {
  await holdTimeAt(page, KICKOFF + 20 * MINUTE);
  await analyst.tap("period", "period-2");
  await holdTimeAt(page, KICKOFF + 21 * MINUTE);
  await expect(analyst.find("clock")).toHaveText("00:00");
  await expect(analyst.find("minute")).toHaveText("46′");
  await analyst.tap("toast-action");
  await expect(analyst.find("clock")).toHaveText("21:00");
  await expect(analyst.find("period")).toContainText("1H");
});

test("Finish match can be undone, from its toast or later", async ({ analyst }) => {
  const status = async () => (await analyst.stored()).matches[0].status;
  await analyst.tap("period", "finish-match");
  expect(await status()).toBe("finished");
  await analyst.tap("toast-action");
  expect(await status()).toBe("live");
  await analyst.tap("period", "finish-match", "toast-dismiss", "period", "reopen-match");
  expect(await status()).toBe("paused");
});

test("Play on a finished match says that it reopens it, and can be undone", async ({ analyst }) => {
  await analyst.tap("period", "finish-match", "toast-dismiss", "clock-toggle");
  await expect(analyst.find("toast")).toContainText("The match is reopened.");
  await analyst.tap("toast-action");
  await expect(analyst.text("Finished")).toBeVisible();
  expect((await analyst.stored()).matches).toMatchObject([{ runningSince: null }]);
});
