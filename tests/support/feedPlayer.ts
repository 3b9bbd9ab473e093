import { presets } from "@/i18n/en/library/presets";
import { findRow } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import { compareMoments } from "@/rules/core/time";
import { adjectiveFor } from "@/rules/library/library";
import { PRESET_CELLS } from "@/rules/library/presets";
import type { Analyst } from "./analyst";
import { holdTimeAt } from "./clock";
import { presetNamed, type readFeed, type Row } from "./feed";
import { KICKOFF } from "./matches";
import { expect } from "./test";
import { Thumb } from "./thumb";

const HALF_APART_MS = 70 * 60_000;
const RESTART_EVERY = 500;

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

/** How a feed is tagged. With `onShirts` it is in Follow, by flicks and slides; else by taps alone. */
export type Way = { setUp: string[]; onShirts?: (row: Row) => boolean };

async function tagAction(thumb: Thumb, aim: Aim, { action, adjective }: Row, following: boolean) {
  const preset = presetNamed(action);
  const cell = PRESET_CELLS.find((at) => at.gridId === "full" && at.actionTypeId === preset.id)!;
  const point = await aim.at(`cell-${cell.row}-${cell.col}`);
  const outcome = OUTCOMES.find(
    (each) => adjective && presets.adjective[adjectiveFor(preset, each)?.key] === adjective,
  );
  if (following && outcome) return thumb.flick(point, outcome === "success" ? "up" : "down");
  await thumb.tap(point);
  if (adjective) await thumb.tap(await aim.at(`adjective-${adjective}`, action));
  else if (preset.adjectives.length > 0 && !following) await thumb.tap(await aim.at("sheet-skip"));
}

async function tagRow(thumb: Thumb, aim: Aim, row: Row, { onShirts }: Way) {
  const { side, number, action, x, y, period } = row;
  if (!onShirts?.(row)) await tagAction(thumb, aim, row, onShirts !== undefined);
  const shirt = await aim.at(`player-${side}-${number}`, `${period}`);
  if (x === null || y === null) {
    await thumb.tap(shirt);
    if (!onShirts && presetNamed(action).asksLocation) await thumb.tap(await aim.at("sheet-skip"));
    return;
  }
  // The teams change ends, so the analyst sees the second half turned round.
  const place = () =>
    period === 2 ? aim.at("pitch", "", 1 - x, 1 - y) : aim.at("pitch", "", x, y);
  if (onShirts) return thumb.slide(shirt, place);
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

/** In the page: counts every touch of the screen, across restarts. */
function countTouches() {
  const count = () => (sessionStorage.touches = Number(sessionStorage.touches ?? 0) + 1);
  addEventListener("pointerdown", count, true);
}

/**
 * Tags a feed from a fresh install, with restarts, and checks that it is stored as it says. Returns
 * the thumb's work on the events, and all the touches that were made.
 */
export async function playFeed(analyst: Analyst, feed: ReturnType<typeof readFeed>, way: Way) {
  const { page } = analyst;
  const { events, substitutions, bookings } = feed;
  await page.addInitScript(countTouches);
  await holdTimeAt(page, KICKOFF);
  await analyst.open();
  await analyst.tap("load-sample", "retag-sample", "confirm", ...way.setUp, "clock-toggle");
  const [thumb, aim] = [await Thumb.of(analyst), new Aim(analyst)];

  let period = 1;
  for (const [at, moment] of [...events, ...substitutions, ...bookings]
    .sort(compareMoments)
    .entries()) {
    const kickoff = KICKOFF + (moment.period - 1) * HALF_APART_MS;
    if (moment.period !== period) {
      period = moment.period;
      await analyst.tap("period", `period-${period}`);
      await holdTimeAt(page, kickoff);
      await analyst.tap("clock-toggle");
    }
    await holdTimeAt(page, kickoff + moment.clockMs);
    if (at % RESTART_EVERY === RESTART_EVERY - 1) {
      await analyst.restart();
      await analyst.tap("tab-scouting");
      await expect(analyst.find(way.onShirts ? "shirts" : "recent-1")).toBeInViewport();
    }
    const shirt = (number: number) => `player-${moment.side}-${number}`;
    if (moment.action) await tagRow(thumb, aim, moment, way);
    else if (moment.card)
      await analyst.tap("quick-booking", shirt(moment.number), `card-${moment.card}`);
    else await analyst.tap("quick-substitution", shirt(moment.out), shirt(moment.in));
  }
  const touches = await page.evaluate(() => Number(sessionStorage.touches));

  // A list redraws as it scrolls only while time passes.
  await page.clock.setSystemTime(KICKOFF + 2 * HALF_APART_MS);
  await analyst.restart();
  expect(storedRows(await analyst.stored())).toEqual({
    events: events.map((row) => ({ ...row, x: near(row.x), y: near(row.y) })),
    substitutions,
    bookings,
  });
  return { thumb, touches };
}
