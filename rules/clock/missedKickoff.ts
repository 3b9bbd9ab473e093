import { mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { formatClock, isWellPastEnd, MINUTE, nextPeriod, periodSpan } from "@/rules/core/time";
import { reading, readingAt, withLeft } from "./reading";
import { retime } from "./retiming";

/** Whether events were tagged so far past this period's end that they likely belong to the next. */
export function hasLateEvents(tables: Tables): boolean {
  const match = requireMatch(tables);
  return tables.events.some(
    (event) => event.period === match.currentPeriod && isWellPastEnd(event, match),
  );
}

/** The clock's reading when play likely began again: after the longest lull in added time. */
export function likelyKickoff(tables: Tables, readingMs: number): number {
  const match = requireMatch(tables);
  const endMs = periodSpan(match.currentPeriod, match).length * MINUTE;
  const times = tables.events
    .filter(({ period }) => period === match.currentPeriod)
    .map(({ clockMs }) => clockMs)
    .filter((clockMs) => clockMs > endMs && clockMs < readingMs)
    .sort((a, b) => a - b);
  const lulls = [...times, readingMs].map((to, at) => ({ to, ms: to - (times[at - 1] ?? endMs) }));
  return lulls.reduce((longest, lull) => (lull.ms > longest.ms ? lull : longest)).to;
}

/** The next period kicked off when this one's clock read `kickoffMs`: all from then on moves to it. */
export function giveMissedKickoff(tables: Tables, kickoffMs: number, now: number): Change {
  const match = requireMatch(tables);
  const from = match.currentPeriod;
  const period = required(nextPeriod(from));
  const readingMs = readingAt(match, now);
  if (kickoffMs <= 0 || kickoffMs > readingMs) {
    throw new Refusal("clock.kickoff.outside", { time: formatClock(readingMs) });
  }
  const lastPlayedMs = tables.events
    .filter((event) => event.period === from && event.clockMs < kickoffMs)
    .reduce(
      (last, { clockMs }) => Math.max(last, clockMs),
      periodSpan(from, match).length * MINUTE,
    );
  return mergeChanges(
    retime(tables, (timed) =>
      timed.period === from && timed.clockMs >= kickoffMs
        ? { period, clockMs: timed.clockMs - kickoffMs }
        : null,
    ),
    changeMatch(tables, {
      ...reading(match, readingMs - kickoffMs, now),
      currentPeriod: period,
      periodsLeft: withLeft(match, { period: from, clockMs: Math.min(kickoffMs, lastPlayedMs) }),
      trueTimes: undefined,
    }),
  );
}
