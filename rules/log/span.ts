import type { Period, Tables } from "@/rules/core/model";
import { MINUTE, PERIOD_END, type MatchTime, type Range } from "@/rules/core/time";
import { endOf, periodBefore, reachedTime } from "@/rules/match/played";

export const LAST_MINUTES = 15;
/** A stretch of the match. The last minutes end at `now`, or at the latest entry if that is later. */
export type Span =
  | { kind: "period"; period: Period }
  | { kind: "last"; now: MatchTime }
  | ({ kind: "range" } & Range);

/** Goes back through the play, over any break, and stops at kickoff. */
function rewind(tables: Tables, { period, clockMs }: MatchTime, ms: number): MatchTime {
  const earlier = periodBefore(period);
  if (clockMs >= ms || !earlier) return { period, clockMs: Math.max(0, clockMs - ms) };
  return rewind(tables, endOf(tables, earlier), ms - clockMs);
}

function minutesUntil(tables: Tables, to: MatchTime): Range {
  return { from: rewind(tables, to, LAST_MINUTES * MINUTE), to };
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
