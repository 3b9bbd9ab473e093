import { MINUTE, periodSpan, type MatchTime } from "@/rules/clock/time";
import { PERIODS, type Period, type Tables } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { selectEntries } from "./entries";

export const LAST_MINUTES = 15;

/** Both ends are included. */
export type Range = { from: MatchTime; to: MatchTime };
/** A stretch of the match. The last minutes end at `now`, or at the latest entry if that is later. */
export type Span =
  | { kind: "period"; period: Period }
  | { kind: "last"; now: MatchTime }
  | ({ kind: "range" } & Range);

export const KICKOFF: MatchTime = { period: 1, clockMs: 0 };
export const PERIOD_END = Number.MAX_SAFE_INTEGER;

export function compareTimes(a: MatchTime, b: MatchTime): number {
  return a.period - b.period || a.clockMs - b.clockMs;
}

export function isWithin(time: MatchTime, { from, to }: Range): boolean {
  return compareTimes(from, time) <= 0 && compareTimes(time, to) <= 0;
}

/** A period lasted its regular length, or until its last entry. */
function endOf(tables: Tables, period: Period): MatchTime {
  const regular = periodSpan(period, selectFormat(tables)).length * MINUTE;
  const last = selectEntries(tables).findLast((entry) => entry.period === period);
  return { period, clockMs: Math.max(regular, last?.clockMs ?? 0) };
}

function periodBefore(period: Period): Period | undefined {
  return PERIODS[period - 2];
}

/** Goes back through the play, over any break, and stops at kickoff. */
function rewind(tables: Tables, { period, clockMs }: MatchTime, ms: number): MatchTime {
  const earlier = periodBefore(period);
  if (clockMs >= ms || !earlier) return { period, clockMs: Math.max(0, clockMs - ms) };
  return rewind(tables, endOf(tables, earlier), ms - clockMs);
}

function minutesUntil(tables: Tables, to: MatchTime): Range {
  return { from: rewind(tables, to, LAST_MINUTES * MINUTE), to };
}

/** How far the play has got: the clock or the latest entry. A period not yet begun adds nothing. */
export function reachedTime(tables: Tables, now: MatchTime): MatchTime {
  const latest = selectEntries(tables).at(-1);
  if (latest && compareTimes(latest, now) >= 0) {
    return { period: latest.period, clockMs: latest.clockMs };
  }
  const earlier = now.clockMs === 0 && periodBefore(now.period);
  return earlier ? endOf(tables, earlier) : now;
}

export function rangeOf(tables: Tables, span: Span): Range {
  if (span.kind === "range") return span;
  if (span.kind === "period") {
    const { period } = span;
    return { from: { period, clockMs: 0 }, to: { period, clockMs: PERIOD_END } };
  }
  return minutesUntil(tables, reachedTime(tables, span.now));
}

/** The minutes before the last ones, to compare them with; `null` if the match is too young. */
export function spanBefore(tables: Tables, span: Span): Span | null {
  const start = rangeOf(tables, span).from;
  const { period, clockMs } = start;
  const earlier = periodBefore(period);
  const to = clockMs > 0 ? { period, clockMs: clockMs - 1 } : earlier && endOf(tables, earlier);
  return to ? { kind: "range", from: minutesUntil(tables, start).from, to } : null;
}

/** The periods to offer as spans: those of regular time, and extra time once it has an entry. */
export function playedPeriods(tables: Tables): Period[] {
  const regular = selectFormat(tables).playedIn === "quarters" ? 4 : 2;
  const last = Math.max(regular, selectEntries(tables).at(-1)?.period ?? 0);
  return PERIODS.filter((period) => period <= last);
}
