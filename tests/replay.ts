import { readFileSync } from "node:fs";
import { presets } from "@/i18n/en/library/presets";
import { findRow } from "@/rules/core/change";
import type { Side, Tables } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import { compareMoments, type MatchTime } from "@/rules/core/time";
import { adjectiveFor } from "@/rules/library/library";
import { PRESET_ACTIONS, PRESET_CELLS } from "@/rules/library/presets";
import type { Analyst } from "@/tests/support/analyst";
import { KICKOFF } from "@/tests/support/matches";
import { expectCounts, expectTotalsToAddUp } from "@/tests/support/readStatistics";
import { expect, test } from "@/tests/support/test";
import { Thumb } from "@/tests/support/thumb";

type Row = MatchTime & {
  side: Side;
  number: number;
  action: string;
  adjective: string | null;
  x: number | null;
  y: number | null;
};

const HALF_APART_MS = 70 * 60_000;
const RESTART_EVERY = 250;

/** Where each control is. Nothing moves within a period, so each is looked for once. */
class Aim {
  private readonly boxes = new Map<
    string,
    { x: number; y: number; width: number; height: number }
  >();
  private readonly analyst: Analyst;

  constructor(analyst: Analyst) {
    this.analyst = analyst;
  }

  async at(testId: string, scene = "", x = 0.5, y = 0.5) {
    const key = `${scene} ${testId}`;
    if (!this.boxes.has(key)) {
      await expect(this.analyst.find(testId)).toBeInViewport();
      this.boxes.set(key, (await this.analyst.find(testId).boundingBox())!);
    }
    const box = this.boxes.get(key)!;
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }
}

/** With `shortcuts`, by Follow, flicks and slides wherever they apply; otherwise by taps alone. */
async function tagRow(thumb: Thumb, aim: Aim, row: Row, shortcuts: boolean) {
  const { side, number, action, adjective, x, y, period } = row;
  const preset = PRESET_ACTIONS.find(({ id }) => presets.action[id] === action)!;
  if (!shortcuts || action !== "Pass" || adjective !== "accurate") {
    const cell = PRESET_CELLS.find((at) => at.gridId === "full" && at.actionTypeId === preset.id)!;
    const point = await aim.at(`cell-${cell.row}-${cell.col}`);
    const outcome = OUTCOMES.find(
      (each) => adjective && presets.adjective[adjectiveFor(preset, each)?.key] === adjective,
    );
    if (shortcuts && outcome) await thumb.flick(point, outcome === "success" ? "up" : "down");
    else {
      await thumb.tap(point);
      if (preset.adjectives.length > 0)
        await thumb.tap(await aim.at(adjective ? `adjective-${adjective}` : "sheet-skip", action));
    }
  }
  const shirt = await aim.at(`player-${side}-${number}`, `${period}`);
  if (!preset.asksLocation) return thumb.tap(shirt);
  if (x === null || y === null) {
    await thumb.tap(shirt);
    return thumb.tap(await aim.at("sheet-skip"));
  }
  // The teams change ends, so the analyst sees the second half turned round.
  const place = () =>
    period === 2 ? aim.at("pitch", "", 1 - x, 1 - y) : aim.at("pitch", "", x, y);
  if (shortcuts) return thumb.slide(shirt, place);
  await thumb.tap(shirt);
  await thumb.tap(await place());
}

function storedRows({ events, substitutions, bookings, players, matches: [match] }: Tables) {
  const who = (playerId: string | null) => {
    const { teamId, number } = findRow(players, playerId)!;
    return { side: teamId === match.homeTeamId ? "home" : "away", number };
  };
  return {
    events: events.map(({ period, clockMs, playerId, actionTypeId, adjective, x, y }) => ({
      period,
      clockMs,
      ...who(playerId),
      action: presets.action[actionTypeId],
      adjective: adjective && presets.adjective[adjective],
      x,
      y,
    })),
    substitutions: substitutions.map(({ period, clockMs, outPlayerId, inPlayerId }) => {
      const { side, number } = who(outPlayerId);
      return { period, clockMs, side, out: number, in: who(inPlayerId).number };
    }),
    bookings: bookings.map(({ period, clockMs, playerId, card }) => ({
      period,
      clockMs,
      card,
      ...who(playerId),
    })),
  };
}

/** Within 1% of the pitch: `closeTo` allows half of 10 to the minus `digits`. */
const near = (value: number | null) =>
  value === null ? null : expect.closeTo(value, -Math.log10(0.02));

/** The feed's counts for a side, by the test ids under which Counts shows them. */
function countsOf(side: Side, counts: Record<string, number>) {
  const shown: Record<string, number> = {};
  for (const [key, count] of Object.entries(counts)) {
    const [action, adjective] = key.split(":");
    const total = `count-${side}-${action}`;
    shown[total] = (shown[total] ?? 0) + count;
    const { adjectives } = PRESET_ACTIONS.find(({ id }) => presets.action[id] === action)!;
    if (adjectives.length > 0) shown[`${total}:${adjective ?? "none"}`] = count;
  }
  return shown;
}

async function replay(analyst: Analyst, shortcuts: boolean) {
  const { page } = analyst;
  const feed = JSON.parse(readFileSync(process.env.FEED!, "utf8"));
  const rows: Row[] = feed.events.map((values) =>
    Object.fromEntries(feed.columns.map((column, at) => [column, values[at]])),
  );
  const moments = [...rows, ...feed.substitutions, ...feed.bookings].sort(compareMoments);

  await page.clock.setFixedTime(KICKOFF);
  await analyst.open();
  await analyst.tap(
    "load-sample",
    "retag-sample",
    "confirm",
    "grid-switcher",
    "grid-Full",
    "clock-toggle",
  );
  if (shortcuts) await analyst.tap("follow-toggle");
  const [thumb, aim] = [await Thumb.of(analyst), new Aim(analyst)];

  let period = 1;
  for (const [at, moment] of moments.entries()) {
    const kickoff = KICKOFF + (moment.period - 1) * HALF_APART_MS;
    if (moment.period !== period) {
      period = moment.period;
      await page.clock.setFixedTime(kickoff);
      await analyst.tap("period", `period-${period}`, "clock-toggle");
    }
    await page.clock.setFixedTime(kickoff + moment.clockMs);
    if (at % RESTART_EVERY === RESTART_EVERY - 1) {
      await analyst.restart();
      await analyst.tap("tab-scouting");
      await expect(analyst.find(shortcuts ? "follow-list" : "quick-note")).toBeInViewport();
    }
    const shirt = (number: number) => `player-${moment.side}-${number}`;
    if (moment.action) {
      await tagRow(thumb, aim, moment, shortcuts);
      continue;
    }
    if (shortcuts) await analyst.tap("follow-list");
    if (moment.card)
      await analyst.tap("quick-booking", shirt(moment.number), `card-${moment.card}`);
    else await analyst.tap("quick-substitution", shirt(moment.out), shirt(moment.in));
  }

  // A list redraws as it scrolls only while time passes.
  await page.clock.setSystemTime(KICKOFF + 2 * HALF_APART_MS);
  await analyst.restart();
  expect(storedRows(await analyst.stored())).toEqual({
    events: rows.map((row) => ({ ...row, x: near(row.x), y: near(row.y) })),
    substitutions: feed.substitutions,
    bookings: feed.bookings,
  });

  const { score, home, away } = feed.expected;
  await analyst.tap("tab-scouting");
  await expect(analyst.find("score")).toHaveText(
    `${feed.home.code} ${score.home}–${score.away} ${feed.away.code}`,
  );
  if (shortcuts) await analyst.tap("follow-list");
  await analyst.tap("tab-log");
  await expect(analyst.find("log-count")).toHaveText(`${rows.length}`);
  await analyst.tap("tab-statistics");
  await expectCounts(analyst, { ...countsOf("home", home), ...countsOf("away", away) });
  const total = (side: Side) => rows.filter((row) => row.side === side).length;
  await expectTotalsToAddUp(analyst, { home: total("home"), away: total("away") });

  const each = (sum: number) => Math.round((100 * sum) / rows.length) / 100;
  const work = {
    touches: each(thumb.touches),
    aimed: each(thumb.aimed),
    points: Math.round(each(thumb.travel)),
  };
  console.log(
    `By ${shortcuts ? "Follow, flicks and slides" : "taps"}, an event: ${work.touches} touches, ${work.aimed} aimed movements, ${work.points} points of travel`,
  );
  return work;
}

test("a real match, tapped through the screens, is stored as its feed says", async ({
  analyst,
}) => {
  await replay(analyst, false);
});

test("by Follow, flicks and slides it is stored the same, in half the touches", async ({
  analyst,
}) => {
  const { touches, points } = await replay(analyst, true);
  expect(touches).toBeLessThanOrEqual(1.8);
  expect(points).toBeLessThanOrEqual(750);
});
