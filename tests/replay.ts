import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { SIDES, type Side } from "@/rules/core/model";
import type { Analyst } from "@/tests/support/analyst";
import { presetNamed, readFeed } from "@/tests/support/feed";
import { playFeed, type Way } from "@/tests/support/feedPlayer";
import { expectCounts, expectTexts, expectTotalsToAddUp } from "@/tests/support/readStatistics";
import { expect, test } from "@/tests/support/test";

const FEED = process.env.FEED!;
/** The same match as one person could tag it. */
const FOLLOWED = join(dirname(FEED), "followed-match.json");

/** The feed's counts for a side, by the test ids under which Counts shows them. */
function countsOf(side: Side, counts: Record<string, number>) {
  const shown: Record<string, number> = {};
  for (const [key, count] of Object.entries(counts)) {
    const [action, adjective] = key.split(":");
    const total = `count-${side}-${action}`;
    shown[total] = (shown[total] ?? 0) + count;
    if (presetNamed(action).adjectives.length > 0) shown[`${total}:${adjective ?? "none"}`] = count;
  }
  return shown;
}

async function expectScore(analyst: Analyst, { expected: { score } }: ReturnType<typeof readFeed>) {
  await analyst.tap("tab-statistics");
  await expect(analyst.find("statistics-score")).toContainText(`${score.home}–${score.away}`);
}

async function replayInFull(analyst: Analyst, way: Way) {
  const feed = readFeed(FEED);
  const { events, expected } = feed;
  const { thumb } = await playFeed(analyst, feed, way);
  await analyst.tap("tab-log");
  await expect(analyst.find("log-count")).toHaveText(`${events.length}`);
  await expectScore(analyst, feed);
  await expectCounts(analyst, {
    ...countsOf("home", expected.home),
    ...countsOf("away", expected.away),
  });
  const total = (side: Side) => events.filter((row) => row.side === side).length;
  await expectTotalsToAddUp(analyst, { home: total("home"), away: total("away") });

  const each = (sum: number) => Math.round((100 * sum) / events.length) / 100;
  const [touches, aimed, points] = [thumb.touches, thumb.aimed, thumb.travel].map(each);
  console.log(
    `By ${way.onShirts ? "Follow, flicks and slides" : "taps"}, an event: ${touches} touches, ${aimed} aimed movements, ${Math.round(points)} points of travel`,
  );
  return { touches, points };
}

test("a real match, tapped through the screens, is stored as its feed says", async ({
  analyst,
}) => {
  await replayInFull(analyst, { setUp: ["grid-switcher", "grid-Full"] });
});

test("with its passes on the shirts it is stored the same, in half the touches", async ({
  analyst,
}) => {
  const { touches, points } = await replayInFull(analyst, {
    setUp: ["plan-both", "follow-menu", "follow-action", "action-Pass", "confirm"],
    onShirts: ({ action, adjective }) => action === "Pass" && adjective === "accurate",
  });
  expect(touches).toBeLessThanOrEqual(1.8);
  expect(points).toBeLessThanOrEqual(750);
});

test("followed as one person could, it gives the passes and losses that it should", async ({
  analyst,
}) => {
  test.skip(!existsSync(FOLLOWED), `There is no ${FOLLOWED}.`);
  const [feed, { events, expected }] = [readFeed(FEED), readFeed(FOLLOWED)];
  const way: Way = { setUp: ["plan-both"], onShirts: ({ action }) => action === "Reception" };
  const { touches } = await playFeed(analyst, { ...feed, events }, way);
  console.log(`Followed, from a fresh install: ${touches} touches for ${events.length} events`);
  expect(touches).toBeLessThanOrEqual(1100);

  await expectScore(analyst, feed);
  for (const side of SIDES) {
    const { accurate, losses, possession, ballKept } = expected.match[side];
    const leading = (figure: number) => new RegExp(`^${figure}(?!\\d)`);
    await expectTexts(analyst, {
      [`summary-${side}-passes`]: leading(accurate),
      [`summary-${side}-losses`]: leading(losses),
      [`summary-${side}-possession`]: leading(possession),
      [`summary-${side}-ballKept`]: leading(ballKept),
    });
  }
});
