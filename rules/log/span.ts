import { weakMapMemoize } from "reselect";
import type { Period, Tables } from "@/rules/core/model";
import { MINUTE, nextPeriod, PERIOD_END, type MatchTime, type Range } from "@/rules/core/time";
import { endOf, periodBefore, reachedTime } from "@/rules/match/played";

export const LAST_MINUTES = 15;
const LAST_MS = LAST_MINUTES * MINUTE;

/**
 * A stretch of the match. The last minutes end at `now`, or at the latest entry if that is later.
 * The minutes after a moment are 15 too, or as many as were played on both sides of it.
 */
export type Span =
  | { kind: "period"; period: Period }
  | { kind: "last"; now: MatchTime }
  | { kind: "after"; at: MatchTime; now: MatchTime }
  | ({ kind: "range" } & Range);

const playedBefore = weakMapMemoize((tables: Tables, period: Period): number => {
  const earlier = periodBefore(period);
  return earlier ? playedMs(tables, endOf(tables, earlier)) : 0;
});

/** How much was played before a time, added time included. */
export function playedMs(tables: Tables, { period, clockMs }: MatchTime): number {
  return playedBefore(tables, period) + clockMs;
}

/** Goes back through the play, over any break, and stops at kickoff. */
function rewind(tables: Tables, { period, clockMs }: MatchTime, ms: number): MatchTime {
  const earlier = periodBefore(period);
  if (clockMs >= ms || !earlier) return { period, clockMs: Math.max(0, clockMs - ms) };
  return rewind(tables, endOf(tables, earlier), ms - clockMs);
}

/** Goes on through the play, as far as the period `last`. */
function advance(tables: Tables, time: MatchTime, ms: number, last: Period): MatchTime {
  const { period, clockMs } = time;
  const [later, left] = [nextPeriod(period), endOf(tables, period).clockMs - clockMs];
  if (ms <= left || !later || later > last) return { period, clockMs: clockMs + ms };
  return advance(tables, { period: later, clockMs: 0 }, ms - left, last);
}

/** The length of the minutes after a moment, and so of those before it. */
export function lengthAround(tables: Tables, at: MatchTime, now: MatchTime): number {
  const before = playedMs(tables, at);
  const after = playedMs(tables, reachedTime(tables, now)) - before;
  return Math.max(0, Math.min(LAST_MS, before, after));
}

/** Every figure of a page asks for the same range. */
export const rangeOf = weakMapMemoize((tables: Tables, span: Span): Range => {
  if (span.kind === "range") return span;
  if (span.kind === "period") {
    const { period } = span;
    return { from: { period, clockMs: 0 }, to: { period, clockMs: PERIOD_END } };
  }
  const reached = reachedTime(tables, span.now);
  if (span.kind === "last") return { from: rewind(tables, reached, LAST_MS), to: reached };
  const { period, clockMs } = span.at;
  const to = advance(tables, span.at, lengthAround(tables, span.at, span.now), reached.period);
  return { from: { period, clockMs: clockMs + 1 }, to };
});

/** As many minutes just before a span, to compare it with; `null` if there are not as many. */
export function spanBefore(tables: Tables, span: Span | null | undefined): Span | null {
  if (span?.kind === "after") {
    const length = lengthAround(tables, span.at, span.now);
    return length > 0
      ? { kind: "range", from: rewind(tables, span.at, length), to: span.at }
      : null;
  }
  if (span?.kind !== "last") return null;
  const start = rangeOf(tables, span).from;
  if (playedMs(tables, start) < LAST_MS) return null;
  const { period, clockMs } = start;
  const earlier = periodBefore(period);
  const to = clockMs > 0 ? { period, clockMs: clockMs - 1 } : earlier && endOf(tables, earlier);
  return to ? { kind: "range", from: rewind(tables, start, LAST_MS), to } : null;
}
