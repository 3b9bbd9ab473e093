import { existsSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { SIDES, type Side } from "@/rules/core/model";
import type { Analyst } from "./support/analyst";
import { matchOfFeed } from "./support/feed";
import { expectTexts } from "./support/readStatistics";
import { expect, test } from "./support/test";

type Split = { success: number; failure: number; total: number };
type ZoneMap = { zones: number[][]; unlocated: number };
type Figures = Record<"shots" | "passes" | "duels", Split> &
  Record<"lossMap" | "passMap", ZoneMap> & { losses: number };

const FEED = process.env.FEED ?? "";
/** The feed's figures, counted apart from the app. */
const REVIEW = join(dirname(FEED), "full-match-review.json");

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
    [`summary-${side}-offTarget`]: shots.failure,
    [`summary-${side}-passes`]: passes.total,
    [`summary-${side}-passRate`]: rate(passes),
    [`summary-${side}-duelRate`]: rate(duels),
    [`summary-${side}-losses`]: losses,
  });
  await analyst.tap("view-pitch", `map-team-${side}`, "map-passes");
  await expectMap(analyst, passMap, passes.total);
  await analyst.tap("map-losses");
  await expectMap(analyst, lossMap, losses);
  await analyst.tap("map-action");
  await expectTexts(analyst, { "subject-duels": `Duels ${duels.total}` });
}

test("with a real match in storage, Statistics shows every figure of its review", async ({
  analyst,
}) => {
  test.skip(!existsSync(REVIEW), "No review lies beside the feed.");
  const review = JSON.parse(readFileSync(REVIEW, "utf8"));
  await analyst.open(matchOfFeed(FEED));
  await analyst.tap("tab-statistics");

  for (const side of SIDES) {
    const { match, firstHalf, minutes, passesWithReceiver, topLinks } = review[side];
    await analyst.tap("span-1");
    await expectFigures(analyst, side, firstHalf);
    await analyst.tap("span-match");
    await expectFigures(analyst, side, match);

    await analyst.tap("map-passes", "map-links", "links-all");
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
