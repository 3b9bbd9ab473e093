import { readFileSync } from "node:fs";
import { presets } from "@/i18n/en/presets";
import { compareMoments, type MatchTime } from "@/rules/clock/time";
import { findRow } from "@/rules/core/change";
import type { Side, Tables } from "@/rules/core/model";
import { PRESET_ACTIONS, PRESET_CELLS } from "@/rules/library/presets";
import type { Analyst } from "./support/analyst";
import { KICKOFF } from "./support/matches";
import { expectTotalsToAddUp } from "./support/readStatistics";
import { expect, test } from "./support/test";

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

async function tagRow(analyst: Analyst, { side, number, action, adjective, x, y, period }: Row) {
  const preset = PRESET_ACTIONS.find(({ id }) => presets.action[id] === action)!;
  const cell = PRESET_CELLS.find((at) => at.gridId === "full" && at.actionTypeId === preset.id)!;
  await analyst.tap(`cell-${cell.row}-${cell.col}`);
  if (preset.adjectives.length > 0)
    await analyst.tap(adjective ? `adjective-${adjective}` : "sheet-skip");
  await analyst.tap(`player-${side}-${number}`);
  if (!preset.asksLocation) return;
  if (x === null || y === null) await analyst.tap("sheet-skip");
  // The teams change ends, so the analyst sees the second half turned round.
  else if (period === 2) await analyst.tapPitch(1 - x, 1 - y);
  else await analyst.tapPitch(x, y);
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

async function expectStatistics(analyst: Analyst, side: Side, counts: Record<string, number>) {
  const totals = new Map<string, number>();
  for (const [key, count] of Object.entries(counts)) {
    const [action, adjective] = key.split(":");
    totals.set(action, (totals.get(action) ?? 0) + count);
    const { adjectives } = PRESET_ACTIONS.find(({ id }) => presets.action[id] === action)!;
    if (adjectives.length === 0) continue;
    await expect(analyst.find(`count-${side}-${action}:${adjective ?? "none"}`)).toHaveText(
      `${count}`,
    );
  }
  for (const [action, total] of totals) {
    await expect(analyst.find(`count-${side}-${action}`)).toHaveText(`${total}`);
  }
}

test("a real match, tapped through the screens, is stored as its feed says", async ({
  analyst,
  page,
}) => {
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
    }
    const shirt = (number: number) => `player-${moment.side}-${number}`;
    if (moment.action) await tagRow(analyst, moment);
    else if (moment.card)
      await analyst.tap("quick-booking", shirt(moment.number), `card-${moment.card}`);
    else await analyst.tap("quick-substitution", shirt(moment.out), shirt(moment.in));
  }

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
  await analyst.tap("tab-log");
  await expect(analyst.find("log-count")).toHaveText(`${rows.length}`);
  await analyst.tap("tab-statistics");
  await expectStatistics(analyst, "home", home);
  await expectStatistics(analyst, "away", away);
  const total = (side: Side) => rows.filter((row) => row.side === side).length;
  await expectTotalsToAddUp(analyst, { home: total("home"), away: total("away") });
});
