import { MINUTE } from "@/rules/clock/time";
import type { Tables } from "@/rules/core/model";
import type { Analyst } from "./support/analyst";
import { emptyMatch, longMatch, sampleMatch } from "./support/matches";
import { expectTotalsToAddUp } from "./support/readStatistics";
import { tagged } from "./support/tagged";
import { expect, test } from "./support/test";

async function review(analyst: Analyst, tables?: Tables) {
  await analyst.open(tables);
  await analyst.tap("tab-statistics");
}

async function expectTexts(analyst: Analyst, texts: Record<string, string | number>) {
  for (const [testId, text] of Object.entries(texts)) {
    await expect(analyst.find(testId), testId).toHaveText(String(text));
  }
}

/** Where a path's marks are centred, as fractions of the shot map. */
async function marksOf(analyst: Analyst, testId: string) {
  const { width, height } = (await analyst.find("shot-map").boundingBox())!;
  const path = (await analyst.page.getByTestId(testId).getAttribute("d")) ?? "";
  return [...path.matchAll(/M(\d+) (\d+)/g)].map(([, x, y]) => [
    Math.round((Number(x) / width) * 10) / 10,
    Math.round((Number(y) / height) * 10) / 10,
  ]);
}

test("acceptance 7: Adjective statistics", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  for (const [adjective, number] of [
    ["on target", 10],
    ["on target", 7],
    ["off target", 10],
  ]) {
    await analyst.tap("cell-1-1", `adjective-${adjective}`, `player-home-${number}`, "sheet-skip");
  }
  await analyst.tap("tab-statistics", "players-by-Shot");
  await expectTexts(analyst, {
    "count-home-Shot": 3,
    "count-home-Shot:on target": 2,
    "count-home-Shot:off target": 1,
    "count-home-Shot:none": 0,
    "count-away-Shot": 0,
    "player-total-home-10": 2,
    "player-detail-home-10": "on target 1 · off target 1",
    "player-total-home-7": 1,
    "player-detail-home-7": "on target 1",
  });
  await expectTotalsToAddUp(analyst, { home: 3, away: 0 });

  await analyst.tap("tab-scouting", "undo-1", "tab-statistics");
  await expectTexts(analyst, { "count-home-Shot": 2, "count-home-Shot:off target": 0 });
});

test("events with no adjective, player or team keep the totals whole", async ({ analyst }) => {
  await review(
    analyst,
    tagged(
      emptyMatch(),
      { side: "home", number: 9, adjective: "onTarget" },
      { side: "home", adjective: "onTarget" },
      { side: "home", number: 9 },
      { side: "away", number: 10, actionTypeId: "foul" },
      { adjective: "blocked" },
    ),
  );
  await expectTexts(analyst, {
    "count-home-Shot": 3,
    "count-home-Shot:on target": 2,
    "count-home-Shot:none": 1,
    "count-none-Shot:blocked": 1,
    "count-away-Foul": 1,
    "count-away-Foul:none": 1,
    "player-total-home-9": 2,
    "player-total-home-none": 1,
    "player-total-none": 1,
    "total-none": 1,
    "bin-none": "(1)",
  });
  await expectTotalsToAddUp(analyst, { home: 3, away: 1 });
});

test("odd names stay text and apart, and hidden ones stay counted", async ({ analyst }) => {
  const match = emptyMatch();
  const odd = '<b>"Foul"</b> ⚽';
  const names: Record<string, string> = { pass: "Shot:goal", foul: odd };
  const actionTypes = match.actionTypes.map((action) => ({
    ...action,
    name: names[action.id] ?? null,
    hidden: true,
    adjectives: action.adjectives.map((adjective) => ({ ...adjective, hidden: true })),
  }));
  await review(
    analyst,
    tagged(
      { ...match, actionTypes },
      { side: "home", adjective: "goal" },
      { side: "home", actionTypeId: "pass" },
      { side: "home", actionTypeId: "pass" },
      { side: "away", actionTypeId: "foul" },
    ),
  );
  const row = (name: string) => analyst.page.getByRole("group", { name, exact: true });
  await expect(row("goal, France 1, Croatia 0")).toBeVisible();
  await expect(row("Shot:goal, France 2, Croatia 0")).toBeVisible();
  await expect(row(`${odd}, France 0, Croatia 1`)).toContainText(odd);
});

test("added time stays in its period, even with the clock left running", async ({ analyst }) => {
  await review(
    analyst,
    tagged(
      emptyMatch(),
      { side: "home", clockMs: 47 * MINUTE },
      { side: "away", period: 2, clockMs: 2 * MINUTE },
      { side: "away", period: 2, clockMs: 900 * MINUTE },
    ),
  );
  const bins = (period: number) => analyst.find(`timeline-${period}`).getByRole("img");
  await expect(bins(1).last()).toHaveAccessibleName("Minutes 45+1 to 45+5, France 1, Croatia 0");
  await expect(bins(2).first()).toHaveAccessibleName("Minutes 46 to 50, France 0, Croatia 1");
  await expect(bins(2).last()).toHaveAccessibleName("From minute 90+11, France 0, Croatia 1");
  await expect(bins(2)).toHaveCount(12);
});

test("the shot map draws shots and goals by team, and counts the rest", async ({ analyst }) => {
  const match = emptyMatch();
  const teams = match.teams.map((team) => ({ ...team, color: "#FFFFFF" }));
  await review(
    analyst,
    tagged(
      { ...match, teams },
      { side: "home", adjective: "goal", x: 0.9, y: 0.5 },
      { side: "home", x: 0.7, y: 0.3 },
      { side: "home", actionTypeId: "pass", x: 0.5, y: 0.5 },
      { side: "away", actionTypeId: "penalty", adjective: "saved", x: 0.1, y: 0.5 },
      { side: "away", adjective: "goal" },
    ),
  );
  await expect(analyst.find("shots-unlocated")).toHaveText(/^1 shot has no location/);
  await expect(analyst.find("shot-key-away")).toHaveText(/2 shots\s*1 goal/);
  expect(await marksOf(analyst, "goals-home")).toEqual([[0.9, 0.5]]);
  expect(await marksOf(analyst, "shots-home")).toEqual([[0.7, 0.3]]);
  expect(await marksOf(analyst, "shots-away")).toEqual([[0.1, 0.5]]);
  await expect(analyst.find("shots-home")).toHaveAttribute("fill", "#FFFFFF");
  await expect(analyst.find("shots-away")).toHaveAttribute("fill", "#000000");

  await analyst.tap("shots-of-home");
  await expect(analyst.find("shots-away")).toHaveCount(0);
  await expect(analyst.find("shots-unlocated")).toHaveCount(0);
});

test("a player's row opens his card", async ({ analyst }) => {
  await review(analyst, sampleMatch());
  const total = await analyst.find("player-total-home-10").textContent();
  await analyst.tap("player-row-home-10");
  await expect(analyst.find("player-count")).toHaveText(total!);
});

test("10,000 events add up", async ({ analyst }) => {
  const tables = longMatch(10_000);
  const home = tables.events.filter(({ teamId }) => teamId === tables.matches[0]!.homeTeamId);
  await review(analyst, tables);
  await expectTotalsToAddUp(analyst, { home: home.length, away: 10_000 - home.length });
});

test("with no match or no events, it says what to do next", async ({ analyst, page }) => {
  await review(analyst);
  await expect(page.getByRole("button", { name: "Go to Home" }).last()).toBeVisible();
  await expect(analyst.text("No match yet")).toBeVisible();
  await review(analyst, emptyMatch());
  await analyst.press(page.getByRole("button", { name: "Go to Scouting" }));
  await expect(analyst.find("cell-1-1")).toBeVisible();
});
