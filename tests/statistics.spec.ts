import { PERIODS, type Tables } from "@/rules/core/model";
import { MINUTE, SECOND } from "@/rules/core/time";
import { inTurn, partialRecords, playedMatch, times } from "@/tests/statistics/records";
import type { Analyst } from "@/tests/support/analyst";
import { emptyMatch, KICKOFF, longMatch, member, sampleMatch } from "@/tests/support/matches";
import {
  expectCounts,
  expectNoFigure,
  expectTexts,
  expectTotalsToAddUp,
} from "@/tests/support/readStatistics";
import { tagged } from "@/tests/support/tagged";
import { expect, test } from "@/tests/support/test";

async function review(analyst: Analyst, tables?: Tables) {
  await analyst.open(tables);
  await analyst.tap("tab-statistics");
}

/** List these opens the log on this many events. Then back to Statistics. */
async function expectListed(analyst: Analyst, count: number) {
  await analyst.tap("list-these");
  await expect(analyst.find("log-count")).toHaveText(String(count));
  await analyst.tap("tab-statistics");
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
  await analyst.tap("tab-statistics");
  await expectTexts(analyst, { "summary-home-onTarget": 2, "summary-home-offTarget": 1 });
  await expect(analyst.find(/^summary-away-|^summary-home-pass/)).toHaveCount(0);
  await analyst.tap("view-players");
  await expectTexts(analyst, { "shots-home-10": 2, "shots-home-7": 1, "shots-home": 3 });
  await analyst.tap("view-counts", "players-by-Shot");
  await expectTexts(analyst, {
    "player-total-home-10": 2,
    "player-detail-home-10": "on target 1 · off target 1",
    "player-total-home-7": 1,
    "player-detail-home-7": "on target 1",
  });
  await expectTotalsToAddUp(analyst, { home: 3, away: 0 });
  await expectCounts(analyst, {
    "count-home-Shot": 3,
    "count-home-Shot:on target": 2,
    "count-home-Shot:off target": 1,
  });
  await expectTexts(analyst, { "count-away-Shot": "–" });

  await analyst.tap("tab-scouting", "undo-1", "tab-statistics");
  await expectTexts(analyst, { "count-home-Shot": 2 });
  await expect(analyst.find(/^count-home-Shot:/), "no row of zeros").toHaveCount(1);
});

test("odd, hidden and unfinished events keep the totals whole", async ({ analyst }) => {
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
      { side: "home", number: 9, adjective: "goal" },
      { side: "home", number: 9 },
      ...times(2, { side: "home", actionTypeId: "pass" } as const),
      { side: "away", number: 10, actionTypeId: "foul", clockMs: 47 * MINUTE },
      { adjective: "blocked", period: 2, clockMs: 900 * MINUTE },
    ),
  );
  const bins = (period: number) => analyst.find(`timeline-${period}`).getByRole("img");
  await expect(bins(1).last()).toHaveAccessibleName("Minutes 45+1 to 45+5, France 0, Croatia 1");
  await expect(bins(2).last()).toHaveAccessibleName(/^From minute 90\+11, .* No team 1$/);
  await expect(bins(2)).toHaveCount(12);
  await expectTexts(analyst, { "bin-none": "(1)", "summary-no-team": "1 event has no team yet." });

  await expectTotalsToAddUp(analyst, { home: 4, away: 1 });
  await expectTexts(analyst, {
    "player-total-home-9": 2,
    "player-total-home-none": 2,
    "player-total-none": 1,
  });
  await expectCounts(analyst, {
    "count-home-Shot:none": 1,
    "count-none-Shot:blocked": 1,
    [`count-away-${odd}`]: 1,
    [`count-away-${odd}:none`]: 1,
  });
  for (const name of ["Shot, goal, France 1", "Shot:goal, France 2"]) {
    await expect(analyst.page.getByRole("checkbox", { name, exact: true })).toHaveCount(1);
  }
});

test("the summary answers for any span, and its numbers lead to their events", async ({
  analyst,
}) => {
  const match = emptyMatch();
  const press = { ...match.actionTypes.find(({ id }) => id === "tackle")! };
  Object.assign(press, { id: "press", name: "Press", kind: null, preset: false });
  const pass = { side: "away", actionTypeId: "pass", x: 0.9, y: 0.1 } as const;
  const late = { period: 2, clockMs: 40 * MINUTE } as const;
  await review(
    analyst,
    tagged(
      { ...match, actionTypes: [...match.actionTypes, press] },
      ...times(9, { side: "home", actionTypeId: "press", adjective: "won" } as const),
      ...times(5, { side: "home", actionTypeId: "press", adjective: "lost" } as const),
      ...times(9, { ...pass, adjective: "accurate", period: 2, clockMs: 20 * MINUTE } as const),
      { ...pass, adjective: "inaccurate", x: 0.5, period: 2, clockMs: 20 * MINUTE },
      { ...pass, ...late, adjective: "inaccurate", x: 0.5 },
      { ...pass, ...late, adjective: "accurate" },
      ...times(2, { ...pass, ...late, adjective: "inaccurate" }),
      { ...pass, ...late },
    ),
  );
  await expectTexts(analyst, {
    "summary-home-Press": 14,
    "summary-home-Press-rate": "64% 9/14",
    "summary-away-passes": 15,
    "summary-away-passRate": "71% 10/14",
    "summary-away-ownLosses": 2,
    "periods-passes": "Second half only",
  });
  await expect(analyst.page.getByRole("img", { name: "Passes, France: not tagged" })).toBeVisible();

  await analyst.tapAt(await binCentre(analyst));
  await expectTexts(analyst, { "picked-count": 14, "picked-name": "All events · 1′–5′" });

  await analyst.tap("span", "span-last", "summary-away-passRate");
  await expectTexts(analyst, {
    "summary-caption": "71′–85′, compared with 56′–70′",
    "summary-away-passRate": "25% 1/4",
    "before-away-passRate": "▼ was 90% 9/10",
    "picked-count": 4,
    "picked-before": "Before 10",
  });
  await analyst.tap("picked-failure");
  await expectListed(analyst, 3);

  await expect(analyst.find("span"), "the span outlives the tab").toContainText("Last 15′");
  await analyst.tap("summary-away-ownLosses", "map-these");
  await expectTexts(analyst, { "zone-1-3": 2, "map-zone": /Own third/ });
  await expectListed(analyst, 2);
  await analyst.tap("watch-these");
  await expect(analyst.find("view-pitch")).toHaveCount(0);
});

async function binCentre(analyst: Analyst) {
  const bin = analyst.find("timeline-1").getByRole("img").first();
  await bin.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await bin.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test("a picked number of the last minutes moves on with the clock", async ({ analyst, page }) => {
  const tables = tagged(
    emptyMatch(),
    { side: "home", clockMs: MINUTE },
    { side: "home", clockMs: 14 * MINUTE },
  );
  const clock = { status: "live", clockMs: 14 * MINUTE, runningSince: KICKOFF } as const;
  await page.clock.install({ time: KICKOFF });
  await review(analyst, { ...tables, matches: [{ ...tables.matches[0]!, ...clock }] });
  await analyst.tap("span", "span-last", "summary-home-shots");
  await expectTexts(analyst, { "picked-count": 2 });
  await page.clock.runFor(3 * MINUTE);
  await expectTexts(analyst, { "summary-home-shots": 1, "picked-count": 1 });
  await expect(analyst.find("before-home-shots"), "no trend against two minutes").toHaveCount(0);
});

test("the story: what stands out, a goal's move, before and after, and a pin", async ({
  analyst,
}) => {
  const home = { side: "home", x: 0.9, y: 0.5 } as const;
  const passes = (["home", "away"] as const).flatMap((side) =>
    inTurn(times(40, { side, actionTypeId: "pass", adjective: "accurate" }), MINUTE, 40 * SECOND),
  );
  const attacks = [2, 21, 22, 23, 24].flatMap((minute) => [
    { ...home, number: 7, actionTypeId: "corner", clockMs: minute * MINUTE },
    { ...home, number: 9, adjective: "offTarget", clockMs: minute * MINUTE + 3 * SECOND },
  ]);
  const goal = {
    side: "away",
    number: 4,
    adjective: "goal",
    x: 0.1,
    y: 0.5,
    clockMs: 20 * MINUTE,
  } as const;
  await review(analyst, tagged(emptyMatch(), ...passes, ...attacks, goal));
  await expect(analyst.find(/^standout-/)).toHaveText([
    "France had 5 of their 5 shots from set pieces.",
    "France had 4 shots in the 15′ after the last goal, and 0 in the 15′ before.",
  ]);
  await expect(analyst.find("bin-goal-away")).toHaveCount(1);
  await analyst.tap("standout-home-sinceGoal");
  await expectListed(analyst, 4);

  const mark = (await analyst.find("xg-goals-away").boundingBox())!;
  await analyst.tapAt({ x: mark.x + mark.width / 2, y: mark.y + mark.height / 2 });
  await expectTexts(analyst, { "picked-name": "20′ · Shot · goal · CRO 4 Perišić" });
  await analyst.tap("show-move");
  await expect(analyst.find("move-row")).toHaveText([/Perišić/]);

  await analyst.tap("view-summary", "span", "span-turn-1");
  await expectTexts(analyst, {
    span: /After 20′/,
    "summary-caption": "21′–35′, compared with 6′–20′",
    "summary-home-shots": 4,
    "before-home-shots": "▲ was 0",
    "before-away-shots": "▼ was 1",
  });
  await analyst.tap("summary-pin", "pin-Pass", "cancel");
  await expectTexts(analyst, { "summary-home-Pass": 15 });
  await expect
    .poll(async () => (await analyst.stored()).settings[0]!.pinnedActions)
    .toEqual(["pass"]);
});

test("a record of one player is his on every page", async ({ analyst }) => {
  const tables = partialRecords(playedMatch(22)).onePlayer;
  await review(analyst, tables);
  await expectTexts(analyst, { "summary-heading": "Luka Modrić", timeline: /Modrić below/ });
  await expectNoFigure(analyst, /^summary-home-|possession/);
  const passes = (await analyst.find("summary-away-passes").textContent())!;
  await analyst.tap("view-players", "columns-passing");
  await expectTexts(analyst, { "passes-away-10": passes, "alone-note": /only Luka Modrić/ });
  await expect(analyst.find(/^passes-/)).toHaveCount(1);
  await analyst.tap("view-counts");
  await expectTexts(analyst, { "alone-note": /only Luka Modrić/, "count-home-Cross": "–" });
});

test("the sample shows its scorers, cards and players, who take one tap to rate", async ({
  analyst,
}) => {
  const tables = sampleMatch();
  const { id: matchId } = tables.matches[0]!;
  const kicks = [{ id: 1, matchId, side: "away", playerId: null, scored: true }] as const;
  await review(analyst, { ...tables, kicks });
  await expectTexts(analyst, {
    "statistics-score": "4–2 (0–1)",
    "yellow-home": "Kanté 27′, Hernandez 41′",
  });
  await expect(analyst.find("goal-home").first()).toHaveText("Mandžukić 18′ (own goal)");
  await expectTexts(analyst, { "more-note": /The sample has only key moments.*Tag it yourself/ });

  await analyst.tap("view-players", "sort-minutes", "sort-minutes");
  await expect(analyst.find(/^player-row-/)).toHaveCount(14);
  await expect(analyst.find(/^player-row-/).first()).toContainText("Fekir");
  await expectTexts(analyst, { "minutes-home-1": 90 });

  await analyst.tap("span", "span-last", "players-rate", "rate-home-1-4", "rate-home-2-7");
  await analyst.reach(analyst.find("rate-home-13-6"));
  await analyst.bounce(analyst.find("rate-home-4-8"));
  await analyst.tap("rate-home-1-6");
  await analyst.press(analyst.find("toast").getByRole("button", { name: "Undo" }));
  await analyst.tap("players-rate", "span", "span-1", "sort-rating");
  await expect(analyst.find(/^rating-home-/).first()).toHaveText("8");
  await expect
    .poll(async () => {
      const { matchPlayers } = await analyst.stored();
      const rowOf = (number: number) =>
        matchPlayers.find(({ id }) => id === member(tables, "home", number).id);
      return [1, 2, 4].map((number) => rowOf(number)?.rating);
    })
    .toEqual([4, 7, 8]);

  await analyst.tap("player-row-home-7");
  await expect(analyst.find("report-span")).toBeChecked();
  await expectTexts(analyst, {
    "report-span": "First half",
    "report-shots": 1,
    "report-minutes": 45,
  });
  await analyst.tap("report-match", "report-shots");
  await expectTexts(analyst, {
    "report-goals": "Goal 38′",
    "report-shots": 2,
    "report-minutes": 90,
  });
  await expectListed(analyst, 2);
});

test("the span's menu has all four periods on a small phone, and on its side", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const shots = PERIODS.map((period) => ({ period, side: "home", x: 0.9, y: 0.5 }) as const);
  await review(analyst, tagged(emptyMatch(), ...shots));
  await analyst.tap("span");
  for (const span of ["match", ...PERIODS, "last"]) {
    await expect(analyst.find(`span-${span}`)).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await analyst.tap("span-3");
  await expectTexts(analyst, { "summary-home-shots": 1 });
});

test("10,000 events of 300 actions add up, in a list that draws few of them", async ({
  analyst,
  page,
}) => {
  const long = longMatch(10_000);
  const own = Array.from({ length: 272 }, (_, at) => ({
    ...long.actionTypes.find(({ id }) => id === "carry")!,
    id: `own${at}`,
    name: `Own ${at}`,
    preset: false,
  }));
  const events = long.events.map((event, at) =>
    at < own.length ? { ...event, actionTypeId: own[at].id, adjective: null } : event,
  );
  const home = events.filter(({ teamId }) => teamId === long.matches[0]!.homeTeamId).length;
  await review(analyst, { ...long, events, actionTypes: [...long.actionTypes, ...own] });
  await expect(analyst.text("264 more in Counts")).toBeVisible();
  await expectTotalsToAddUp(analyst, { home, away: 10_000 - home });
  await analyst.tap("counts-teams");
  await expect(analyst.find("count-home-Shot")).toBeVisible();
  expect(await page.locator("*").count()).toBeLessThan(1500);
});

test("with no match or no events, it says what to do next", async ({ analyst, page }) => {
  await review(analyst);
  await expect(page.getByRole("button", { name: "Go to Home" }).last()).toBeVisible();
  await expect(analyst.text("No match yet")).toBeVisible();
  await review(analyst, emptyMatch());
  await analyst.press(page.getByRole("button", { name: "Go to Scouting" }));
  await expect(analyst.find("cell-1-1")).toBeVisible();
});
