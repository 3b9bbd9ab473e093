import { applyChange, mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Match, type Tables } from "@/rules/core/model";
import { FieldRefusal } from "@/rules/core/refusal";
import { lengthOf } from "@/rules/core/time";
import { wasPlayed } from "@/rules/match/played";
import { movesUpTo, withRetiming } from "./moves";
import { retimeWithEnds } from "./retiming";
import {
  ended,
  readingIn,
  spansOf,
  startOf,
  withStarts,
  type Span,
  type Starts,
  type Timeline,
} from "./timeline";
import { timelineOf } from "./witnessed";

/** What the analyst says: when periods began, and when pauses really ended, by their `from`. */
export type Mend = { starts: Starts; resumed?: Record<number, number> };

export function mendedTimeline(tables: Tables, { starts, resumed = {} }: Mend): Timeline {
  const timeline = withStarts(timelineOf(tables), starts);
  const stops = timeline.stops.map((stop) => ({ ...stop, to: resumed[stop.from] ?? stop.to }));
  return { ...timeline, stops };
}

/** The clock as it should be at `now`, in the period that began last. */
function clockIn(match: Match, timeline: Timeline, span: Span, now: number): Partial<Match> {
  const stands = span.stops.some(({ to }) => to === undefined);
  const runs = !stands && match.status !== "finished";
  const stop = runs || stands ? [] : [{ period: span.period, from: now }];
  return {
    status: runs ? "live" : match.status === "finished" ? "finished" : "paused",
    currentPeriod: span.period,
    clockMs: readingIn(span, now),
    runningSince: runs ? now : null,
    timeline: stands ? timeline : { ...timeline, stops: [...ended(timeline.stops, now), ...stop] },
  };
}

/** The one mend: what the live clock timed takes its period, time and place from the true starts. */
export function giveStartTimes(tables: Tables, mend: Mend, now: number): Change {
  const given = { ...mendedTimeline(tables, mend), mendedAt: now };
  const spans = spansOf(tables, given);
  for (const [at, { period, from }] of spans.entries()) {
    if (from > now) throw new FieldRefusal(String(period), "clock.starts.ahead");
    if (from <= (spans[at - 1]?.from ?? -Infinity)) {
      throw new FieldRefusal(String(period), "clock.starts.outOfOrder");
    }
  }
  const paused = spans.filter(({ stops }) => stops.some(({ from }) => mend.resumed?.[from]));
  const isSaid = (period: number): boolean =>
    period in mend.starts || paused.some((span) => span.period === period);
  const timeline = withRetiming(given, PERIODS.filter(isSaid), false);
  const moved = retimeWithEnds(tables, movesUpTo(tables, timeline));

  const after = applyChange(tables, moved);
  const match = requireMatch(after);
  const periodsLeft = spans.map((span) => {
    const { period, lastStop, to } = span;
    const left = match.periodsLeft?.find((each) => each.period === period);
    if (left && !isSaid(period) && !isSaid(period + 1)) return left;
    const ranMs = Math.max(0, readingIn(span, Math.min(lastStop?.from ?? to, now)));
    // With no stop to tell when it ended, it ran to its length or its last event.
    const cap = lastStop ? ranMs : Math.min(ranMs, lengthOf(period, match));
    const own = after.events.filter((event) => event.period === period);
    return { period, clockMs: own.reduce((ms, event) => Math.max(ms, event.clockMs), cap) };
  });
  const untimed = (match.periodsLeft ?? []).filter(
    ({ period }) =>
      startOf(timeline, period) === undefined && wasPlayed(after, { period, clockMs: 0 }),
  );
  const last = spans.at(-1);
  const waits = last?.lastStop && match.currentPeriod === last.period + 1 && match.clockMs === 0;
  const isAffected = last && !waits && (isSaid(last.period) || isSaid(match.currentPeriod));
  return mergeChanges(
    moved,
    changeMatch(after, {
      timeline,
      periodsLeft: [...untimed, ...periodsLeft],
      ...(isAffected && clockIn(match, timeline, last, now)),
    }),
  );
}
