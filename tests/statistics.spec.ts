import { PERIODS, type Tables } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import type { Analyst } from "@/tests/support/analyst";
import { emptyMatch, longMatch, member, sampleMatch } from "@/tests/support/matches";
import { expectCounts, expectTexts, expectTotalsToAddUp } from "@/tests/support/readStatistics";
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

function times<T>(count: number, tag: T) {
  return Array<T>(count).fill(tag);
}

/** Where a path's marks are centred, in points from the corner of the field. */
async function marksOf(analyst: Analyst, testId: string) {
  const path = (await analyst.page.getByTestId(testId).getAttribute("d")) ?? "";
  return [...path.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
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
    "count-away-Shot": 0,
  });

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
  const pass = { side: "away", number: 10, actionTypeId: "pass", x: 0.9, y: 0.1 } as const;
  const late = { period: 2, clockMs: 40 * MINUTE } as const;
  await review(
    analyst,
    tagged(
      { ...match, actionTypes: [...match.actionTypes, press] },
      ...times(9, { side: "home", actionTypeId: "press", adjective: "won" } as const),
      ...times(5, { side: "home", actionTypeId: "press", adjective: "lost" } as const),
      ...times(3, { ...pass, adjective: "accurate", period: 2, clockMs: 20 * MINUTE } as const),
      { ...pass, ...late, adjective: "accurate" },
      ...times(2, { ...pass, ...late, adjective: "inaccurate" }),
      { ...pass, ...late },
    ),
  );
  await expectTexts(analyst, {
    "summary-home-Press": "64% 9/14",
    "summary-away-passes": 7,
    "summary-away-passRate": "67% 4/6",
    "summary-away-ownLosses": 2,
  });
  await expect(analyst.find("summary-home-passes"), "never tagged").toHaveCount(0);

  await analyst.tapAt(await binCentre(analyst));
  await expectTexts(analyst, { "picked-count": 14, "picked-name": "All events · 1′–5′" });

  await analyst.tap("span-last", "summary-away-passRate");
  await expectTexts(analyst, {
    "summary-caption": "71′–85′, compared with 56′–70′",
    "summary-away-passRate": "33% 1/3",
    "before-away-passRate": "▼ was 100% 3/3",
    "picked-count": 3,
  });
  await analyst.tap("picked-failure");
  await expectListed(analyst, 2);

  await expect(analyst.find("span-last"), "the span outlives the tab").toBeChecked();
  await analyst.tap("summary-away-losses", "map-these");
  await expectTexts(analyst, { "zone-1-3": 2, "zone-3-1": 0 });
  await analyst.tap("map-passes", "zone-1-3");
  await expectListed(analyst, 4);
  await analyst.tap("watch-these");
  await expect(analyst.find("view-pitch")).toHaveCount(0);
});

async function binCentre(analyst: Analyst) {
  const bin = analyst.find("timeline-1").getByRole("img").first();
  await bin.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await bin.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test("the pitch draws marks apart, links passes, and counts what has no place", async ({
  analyst,
}) => {
  const match = emptyMatch();
  const teams = match.teams.map((team) => ({ ...team, color: "#FFFFFF" }));
  const pass = {
    side: "home",
    actionTypeId: "pass",
    adjective: "accurate",
    x: 0.5,
    y: 0.5,
  } as const;
  await review(
    analyst,
    tagged(
      { ...match, teams },
      { ...pass, number: 6 },
      { ...pass, number: 10 },
      ...times(2, { side: "home", number: 10, adjective: "onTarget", x: 0.9, y: 0.5 } as const),
      { side: "home", number: 7, adjective: "goal", x: 0.9, y: 0.5 },
      { side: "away", actionTypeId: "penalty", adjective: "saved", x: 0.1, y: 0.5 },
      { side: "away", adjective: "goal" },
    ),
  );
  await analyst.tap("view-pitch", "map-links");
  await expectTexts(analyst, {
    "link-6-10": 1,
    "map-linked": "Accurate passes with a link: 1 of 2",
  });
  await analyst.tap("link-6-10");
  await expectListed(analyst, 1);

  await analyst.tap("map-shots", "map-team-both");
  await expect(analyst.find("map-caption")).toContainText("5 events, 1 with no place");
  await expect(analyst.find("marks-home-success")).toHaveAttribute("fill", "#FFFFFF");
  await expect(analyst.find("marks-away-success")).toHaveAttribute("fill", "#000000");
  const [goal] = await marksOf(analyst, "marks-home-goal");
  const [saved] = await marksOf(analyst, "marks-away-success");
  expect(goal.x / saved.x).toBeCloseTo(9, 1);
  const shots = await marksOf(analyst, "marks-home-success");
  expect(shots.map(({ x, y }) => Math.hypot(x - goal.x, y - goal.y) > 14)).toEqual([true, true]);
  const map = (await analyst.find("shot-map").boundingBox())!;
  await analyst.tapAt({ x: map.x + 10 + goal.x, y: map.y + 10 + goal.y });
  await analyst.tap("list-these");
  await expect(analyst.find("log-row")).toHaveText([/Griezmann/]);

  await analyst.tap("tab-statistics", "map-player", "player-home-10", "map-zones");
  await analyst.tap("map-action", "subject-Shot:on target");
  await expectTexts(analyst, { "zone-3-2": 2, "map-action": /Shot · on target/ });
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

  await analyst.tap("view-players", "sort-minutes", "sort-minutes");
  await expect(analyst.find(/^player-row-/)).toHaveCount(14);
  await expect(analyst.find(/^player-row-/).first()).toContainText("Fekir");
  await expectTexts(analyst, { "minutes-home-1": 90 });

  await analyst.tap("players-rate", "rate-home-1-4", "rate-home-2-7");
  await analyst.bounce(analyst.find("rate-home-4-8"));
  await analyst.tap("rate-home-1-6");
  await analyst.press(analyst.find("toast").getByRole("button", { name: "Undo" }));
  await analyst.tap("players-rate", "sort-rating");
  await expect(analyst.find(/^rating-home-/).first()).toHaveText("8");
  await expect
    .poll(async () => {
      const { matchPlayers } = await analyst.stored();
      const rowOf = (number: number) =>
        matchPlayers.find(({ id }) => id === member(tables, "home", number).id);
      return [1, 2, 4].map((number) => rowOf(number)?.rating);
    })
    .toEqual([4, 7, 8]);

  const shots = await analyst.find("shots-home-10").textContent();
  await analyst.tap("player-row-home-10");
  await expectTexts(analyst, { "report-shots": shots!, "report-minutes": 90 });
  await analyst.tap("report-shots");
  await expectListed(analyst, Number(shots));
});

test("four periods' pills fit a small phone, and on its side so does the whole pitch", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const shots = PERIODS.map((period) => ({ period, side: "home", x: 0.9, y: 0.5 }) as const);
  await review(analyst, tagged(emptyMatch(), ...shots));
  for (const span of ["match", ...PERIODS, "last"]) {
    await expect(analyst.find(`span-${span}`)).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await analyst.tap("view-pitch");
  for (const part of ["span-last", "shot-map", "map-team-away", "map-marks"]) {
    await expect(analyst.find(part)).toBeInViewport({ ratio: 0.99 });
  }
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
