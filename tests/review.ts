import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { SIDES, type Side, type Tables } from "@/rules/core/model";
import { partialRecords } from "./statistics/records";
import type { Analyst } from "./support/analyst";
import { matchOfFeed } from "./support/feed";
import { countsOf, expectNoFigure, expectTexts } from "./support/readStatistics";
import { expect, test } from "./support/test";

type Split = { success: number; failure: number; total: number };
type ZoneMap = { zones: number[][]; unlocated: number };
type Figures = Record<"shots" | "passes" | "duels", Split> &
  Record<"lossMap" | "passMap", ZoneMap> & { losses: number };

const FEED = process.env.FEED ?? "";
/** The feed's figures, counted apart from the app. */
const REVIEW = join(dirname(FEED), "full-match-review.json");
const FOLLOWED = join(dirname(FEED), "followed-match.json");

type Play = Record<
  "possession" | "ballKept" | "xg" | "accurate" | "losses" | "ballsWon",
  number
> & {
  shots: Record<string, number>;
  offTarget?: number;
};

const read = (path: string) => JSON.parse(readFileSync(path, "utf8"));

test.skip(!existsSync(REVIEW) || !existsSync(FOLLOWED), "No review lies beside the feed.");

async function open(analyst: Analyst, tables: Tables) {
  await analyst.open(tables);
  await analyst.tap("tab-statistics");
  await expect(analyst.find("timeline")).toBeVisible();
}

async function expectPlay(analyst: Analyst, side: Side, play: Play) {
  const { possession, ballKept, xg, accurate, losses, ballsWon, shots, offTarget } = play;
  const texts = {
    ...{ possession: `${possession}%`, xg: xg.toFixed(2), losses, ballsWon, ...shots },
    ballKept: `${ballKept}% ${accurate}/${accurate + losses}`,
    ...(offTarget !== undefined && { offTarget }),
  };
  await analyst.tap("view-summary");
  for (const [key, text] of Object.entries(texts)) {
    await expectTexts(analyst, { [`summary-${side}-${key}`]: text });
  }
}

function rate({ success, failure }: Split) {
  return `${Math.round((100 * success) / (success + failure))}% ${success}/${success + failure}`;
}

async function expectMap(analyst: Analyst, { zones, unlocated }: ZoneMap, total: number) {
  for (const [third, lanes] of zones.entries()) {
    for (const [lane, count] of lanes.entries()) {
      await expectTexts(analyst, { [`zone-${third + 1}-${lane + 1}`]: count });
    }
  }
  const places = unlocated === 0 ? "all with a place" : `${unlocated} with no place`;
  await expect(analyst.find("map-caption")).toHaveText(
    new RegExp(`^${total} events, ${places} · `),
  );
}

async function expectFigures(analyst: Analyst, side: Side, figures: Figures) {
  const { shots, passes, duels, losses, lossMap, passMap } = figures;
  await analyst.tap("view-summary");
  await expectTexts(analyst, {
    [`summary-${side}-shots`]: shots.total,
    [`summary-${side}-onTarget`]: shots.success,
    [`summary-${side}-passes`]: passes.total,
    [`summary-${side}-passRate`]: rate(passes),
    [`summary-${side}-duels`]: duels.total,
    [`summary-${side}-duelRate`]: rate(duels),
    [`summary-${side}-losses`]: losses,
  });
  await analyst.tap("view-pitch", "map-team", `map-team-${side}`, "map-subject", "map-passes");
  await expectMap(analyst, passMap, passes.total);
  await analyst.tap("map-subject", "map-losses");
  await expectMap(analyst, lossMap, losses);
}

test("with a real match in storage, Statistics shows every figure of its review", async ({
  analyst,
}) => {
  const review = read(REVIEW);
  await open(analyst, matchOfFeed(FEED));

  for (const side of SIDES) {
    const { match, firstHalf, minutes, passesWithReceiver, topLinks, play } = review[side];
    await analyst.tap("span", "span-1");
    await expectPlay(analyst, side, play.firstHalf);
    await expectFigures(analyst, side, firstHalf);
    await analyst.tap("span", "span-match");
    await expectPlay(analyst, side, play.match);
    await expectFigures(analyst, side, match);

    await analyst.tap("map-subject", "map-passes", "map-links", "links-all");
    await expect(analyst.find("map-linked")).toContainText(
      `${passesWithReceiver} of ${match.passes.success}`,
    );
    for (const [pair, count] of Object.entries<number>(topLinks)) {
      await expectTexts(analyst, { [`link-${pair.replace(">", "-")}`]: count });
    }
    await analyst.tap("map-zones", "view-players", `players-team-${side}`);
    await expect(analyst.find(/^minutes-/)).toHaveCount(Object.keys(minutes).length);
    for (const [number, played] of Object.entries<number>(minutes)) {
      await expectTexts(analyst, { [`minutes-${side}-${number}`]: played });
    }
  }
});

test("with that match as one person followed it, Statistics shows every figure of its play", async ({
  analyst,
}, testInfo) => {
  const { expected } = read(FOLLOWED);
  // Its lineups, substitutions and cards are the full feed's.
  const joined = testInfo.outputPath("followed.json");
  writeFileSync(joined, JSON.stringify({ ...read(FEED), ...read(FOLLOWED) }));
  await open(analyst, matchOfFeed(joined));
  for (const [span, figures] of [
    ["span-1", expected.firstHalf],
    ["span-match", expected.match],
  ]) {
    await analyst.tap("span", span);
    for (const side of SIDES) await expectPlay(analyst, side, figures[side]);
    await expectNoFigure(analyst, /^summary-.*-passRate$/);
  }
});

test.describe("a record of", () => {
  const records = () => partialRecords(matchOfFeed(FEED));
  const pair = (key: string, home: number | string, away: number | string) => ({
    [`summary-home-${key}`]: home,
    [`summary-away-${key}`]: away,
  });
  const keyMoments = {
    ...pair("shots", 8, 14),
    ...pair("crosses", 2, 25),
    ...pair("Corner", 2, 6),
  };

  /** Pitch has no map of these for the team, and neither Players nor a card has a figure. */
  async function expectUntagged(
    analyst: Analyst,
    side: Side,
    figures: ("passes" | "losses" | "shots")[],
  ) {
    await analyst.tap("view-pitch", "map-team", `map-team-${side}`);
    for (const figure of figures) {
      await analyst.tap("map-subject");
      await expect(analyst.find(`map-${figure}`)).toContainText("not tagged");
      await analyst.tap(`map-${figure}`);
      await expect(analyst.find("map-empty")).toBeVisible();
    }
    const keys = [...figures, ...(figures.includes("passes") ? ["passRate", "ballKept"] : [])].join(
      "|",
    );
    await analyst.tap("view-players", `players-team-${side}`);
    await expect(analyst.find("list-these")).toBeVisible();
    for (const group of [null, ...(await analyst.find(/^columns-/).all())]) {
      if (group) await analyst.press(group);
      await expectNoFigure(analyst, new RegExp(`^(${keys})-${side}`));
    }
    await analyst.tap(`player-row-${side}-4`);
    await expect(analyst.find("report-minutes")).toBeVisible();
    await expectNoFigure(analyst, new RegExp(`^report-(${keys})$`));
    await analyst.tap("back");
  }

  /** A team's totals in Counts, by the action's name. */
  async function actionCounts(analyst: Analyst, side: Side) {
    const counts = Object.entries(await countsOf(analyst, side));
    const totals = counts.filter(([id]) => !id.includes(":"));
    return Object.fromEntries(
      totals.map(([id, count]) => [id.replace(`count-${side}-`, ""), count]),
    );
  }

  test("France, and Croatia's key moments", async ({ analyst }) => {
    await open(analyst, records().oneTeam);
    await expectTexts(analyst, { ...keyMoments, "summary-home-passes": 241 });
    await expectNoFigure(
      analyst,
      /^summary-(.*-(possession|setPiece|afterLoss|openPlay)|away-(pass|losses|Foul))/,
    );
    await expectUntagged(analyst, "away", ["passes", "losses"]);
    await analyst.tap("view-pitch", "map-subject", "map-moves");
    await expect(analyst.find("move-row").first()).toBeVisible();
    await expectNoFigure(analyst, /^origin-/);
    expect(await countsOf(analyst, "away")).toMatchObject({
      "count-away-Cross": 25,
      "count-away-Foul": NaN,
    });
  });

  test("shots, crosses, corners and fouls", async ({ analyst }) => {
    await open(analyst, records().keyMoments);
    await expectTexts(analyst, {
      ...keyMoments,
      ...pair("Foul", 13, 13),
      ...pair("xg", "1.12", "1.35"),
    });
    await expectNoFigure(analyst, /^summary-.*-(possession|pass|losses|ballKept)/);
    for (const side of SIDES) await expectUntagged(analyst, side, ["passes", "losses"]);
    expect(await actionCounts(analyst, "home")).toMatchObject({ Cross: 2, Corner: 2, Foul: 13 });
    const away = await actionCounts(analyst, "away");
    expect(away).toMatchObject({ Shot: 14, Cross: 25, Corner: 6, Foul: 13 });
    expect(away).not.toHaveProperty("Pass");
  });

  test("Croatia's number 10, and the score", async ({ analyst }) => {
    await open(analyst, records().onePlayer);
    await expectTexts(analyst, {
      "statistics-score": "4–2",
      "summary-heading": "Luka Modrić",
      "summary-away-passes": 66,
    });
    await expectNoFigure(analyst, /^summary-(home-|away-possession)/);
    await analyst.tap("view-pitch");
    await expectTexts(analyst, { "map-player": /Modrić/ });
    await analyst.tap("view-players", "columns-passing");
    await expect(analyst.find(/^passes-/)).toHaveText(["66"]);
    await expectUntagged(analyst, "home", ["passes", "losses", "shots"]);
    expect(Object.values(await countsOf(analyst, "home"))).not.toContain(0);
  });

  test("the first half, and then only shots", async ({ analyst }) => {
    await open(analyst, records().firstHalf);
    await expectTexts(analyst, {
      ...pair("shots", 8, 14),
      ...pair("possession", "39%", "61%"),
      "periods-possession": "First half only",
    });
    await analyst.tap("view-players");
    await expectTexts(analyst, { "players-periods": /^First half only: .*Passes/ });
    await analyst.tap("view-summary", "span", "span-2");
    await expect(analyst.find("timeline-2")).toBeVisible();
    await expectTexts(analyst, pair("shots", 7, 7));
    await expectNoFigure(analyst, /^summary-.*-(possession|pass|ballKept)/);
    for (const side of SIDES) await expectUntagged(analyst, side, ["passes"]);
    for (const side of SIDES) expect(await actionCounts(analyst, side)).toEqual({ Shot: 7 });
  });

  test("France's shots and losses, and Croatia's goals", async ({ analyst }) => {
    await open(analyst, records().shotsAndLosses);
    await expectTexts(analyst, {
      "statistics-score": "4–2",
      "summary-home-shots": 8,
      "summary-home-losses": 100,
    });
    await expectNoFigure(analyst, /^summary-(away-|home-(passRate|duelRate|ballKept))/);
    await expectUntagged(analyst, "away", ["passes", "losses", "shots"]);
    await expectUntagged(analyst, "home", ["passes"]);
    expect(Object.values(await countsOf(analyst, "away"))).not.toContain(0);
  });
});
