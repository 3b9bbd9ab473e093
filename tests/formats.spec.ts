import type { Analyst } from "./support/analyst";
import { atMinute, CARRY, running, scoutAt } from "./support/clock";
import { emptyMatch } from "./support/matches";
import { tagged } from "./support/tagged";
import { expect, test } from "./support/test";

/** Replaces the match with one between the same teams, in the format that `choose` gives it. */
async function createMatch(analyst: Analyst, choose: () => Promise<void>) {
  await atMinute(analyst, 0);
  await analyst.open(emptyMatch());
  await analyst.tap("create-match");
  await choose();
  await analyst.tap("confirm");
  await analyst.answer("confirm");
  await analyst.tap("to-scouting", "grid-switcher", "grid-Full");
}

test("half time is a pause and one tap, and a pause too soon can be played on", async ({
  analyst,
}) => {
  await scoutAt(analyst, 46, running(emptyMatch()));
  await analyst.tap("clock-toggle");
  await atMinute(analyst, 46.5);
  await analyst.tap("toast-action");
  await expect(analyst.find("clock")).toHaveText("46:30");
  await analyst.tap("clock-toggle", "toast-dismiss", "clock-prompt-answer");
  await atMinute(analyst, 47);
  await expect(analyst.find("clock")).toHaveText("47:00");

  await analyst.tap("clock-toggle");
  await atMinute(analyst, 62);
  await expect(analyst.find("clock-toggle")).toHaveAccessibleName("Start: Second half");
  await analyst.tap("clock-toggle");
  await atMinute(analyst, 64);
  await expect(analyst.find("clock")).toHaveText("02:00");
  await expect(analyst.find("minute")).toHaveText("47′");
});

test("ten minutes into the third of four quarters is Q3, 40′, after one change of ends", async ({
  analyst,
}) => {
  await createMatch(analyst, async () => {
    await analyst.tap("format-quarters");
    await analyst.type("period-length", "15");
  });
  await analyst.tap("clock-toggle");
  for (const quarter of [1, 2, 3]) {
    await atMinute(analyst, quarter * 15 - 5);
    await analyst.tap(CARRY, "team-only-home");
    await analyst.tapPitch(0.9, 0.5);
    if (quarter === 3) break;
    await atMinute(analyst, quarter * 15);
    await analyst.tap("clock-toggle", "clock-toggle");
  }
  await expect(analyst.find("period")).toContainText("Q3");
  await expect(analyst.find("minute")).toHaveText("40′");
  const { events } = await analyst.stored();
  expect(events.map(({ x }) => x! > 0.5)).toEqual([true, true, false]);

  await analyst.tap("tab-log");
  await expect(analyst.find("log-row").filter({ hasText: "40′" })).toBeVisible();
  await expect(analyst.text(/Third quarter|Q3/).first()).toBeVisible();
  await analyst.tap("tab-statistics");
  await analyst.tap("span");
  await expect(analyst.find("span-3")).toHaveText(/Third quarter|Q3/);
  await analyst.tap("cancel");
  await expect(analyst.find("timeline-3")).toContainText("Third quarter");
  await expect(analyst.find("timeline-3").getByRole("img").first()).toHaveAccessibleName(
    /^Minutes 31 to 35/,
  );
  await expect(analyst.text(/ET1|Extra time|2H|Second half/)).toHaveCount(0);
});

test("2×40 has the 2×10 of extra time that was typed", async ({ analyst }) => {
  await createMatch(analyst, async () => {
    await analyst.type("period-length", "40");
    await expect(analyst.find("extra-length")).toHaveAttribute("placeholder", "13");
    await analyst.type("extra-length", "10");
  });
  await analyst.tap("period", "period-3", "clock-toggle");
  await atMinute(analyst, 11);
  await expect(analyst.find("minute")).toHaveText("90+1′");
  await analyst.tap("clock-toggle", "clock-toggle");
  await expect(analyst.find("period")).toContainText("ET2");
  await expect(analyst.find("minute")).toHaveText("91′");
});

test("a shoot-out reads 2–2 (3–4), can be corrected, and counts in nothing else", async ({
  analyst,
  page,
}) => {
  const sides = ["home", "away", "home", "away"] as const;
  const tables = tagged(emptyMatch(), ...sides.map((side) => ({ side, adjective: "goal" })));
  await page.setViewportSize({ width: 320, height: 640 });
  await atMinute(analyst, 20);
  await analyst.open(running(tables, { currentPeriod: 4 }));
  await analyst.tap("tab-scouting", "period", "period-shootout");
  await expect(analyst.find("kick-scored")).toBeDisabled();
  await analyst.tap("player-home-10", "kick-scored", "player-away-10", "kick-missed");
  await expect(analyst.find("shootout-status")).toContainText("France to kick");
  expect((await analyst.stored()).matches).toMatchObject([{ status: "paused" }]);
  for (const [at, scored] of [1, 1, 1, 1, 0, 1, 0].entries()) {
    await analyst.tap(`team-only-${sides[at % 2]}`, scored ? "kick-scored" : "kick-missed");
  }
  await expect(analyst.find("shootout-score")).toHaveText("3–3");
  await analyst.tap("kick-away-1", "kick-scored");
  await expect(analyst.find("shootout-status")).toHaveText("Croatia win the shoot-out.");
  await analyst.tap("kick-home-1", "kick-delete");
  await expect(analyst.find("shootout-score")).toHaveText("2–4");
  await analyst.tap("toast-action", "finish-match");
  await expect(analyst.find("shootout-score")).toHaveText("3–4");

  await analyst.restart();
  await expect(analyst.find("match-card")).toContainText("2–2 (3–4)");
  await analyst.tap("tab-scouting");
  const score = analyst.find("score");
  await expect(score).toHaveText("FRA 2–2 (3–4) CRO");
  await expect.poll(() => score.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await analyst.tap("tab-statistics");
  await expect(analyst.find("statistics-score")).toContainText("2–2 (3–4)");
  await analyst.tap("view-counts");
  await expect(analyst.find("count-away-Shot")).toHaveText("2");
});
