import { applyChange, mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import type { Match, Tables } from "@/rules/core/model";
import { FieldRefusal } from "@/rules/core/refusal";
import { lengthOf, type MatchTime } from "@/rules/core/time";
import { endsOnceMoved } from "@/rules/match/ends";
import { wasPlayed } from "@/rules/match/played";
import { LEEWAY_MS, retime, type Move, type Timed } from "./retiming";
import {
  ended,
  isLive,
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

/** The steady time at which an entry was made, if the live clock timed it. */
export function whenMade(tables: Tables): (timed: Timed) => number | null {
  const spans = spansOf(tables, timelineOf(tables));
  return (timed) => {
    if (!isLive(tables, timed)) return null;
    if (timed.createdAt !== undefined) return timed.createdAt;
    // Format 1 kept it only for events.
    const span = spans.find(({ period }) => period === timed.period);
    if (!span || timed.clockMs === 0) return null;
    return span.stops.reduce(
      (at, { from, to = from }) => (from < at ? at + to - from : at),
      span.from + timed.clockMs,
    );
  };
}

/** What was entered ahead of kickoff, on a clock at 00:00, stays there. */
export function timeIn(span: Span, timed: Timed, madeAt: number): MatchTime {
  const clockMs = readingIn(span, madeAt);
  return { period: span.period, clockMs: timed.clockMs === 0 ? Math.max(0, clockMs) : clockMs };
}

export function mendedTimeline(tables: Tables, { starts, resumed = {} }: Mend): Timeline {
  const timeline = withStarts(timelineOf(tables), starts);
  const stops = timeline.stops.map((stop) => ({ ...stop, to: resumed[stop.from] ?? stop.to }));
  return { ...timeline, stops };
}

/** Only the entries of the periods that were spoken of move, and those that belong in them. */
export function moveTo(tables: Tables, spans: Span[], isSaid: (period: number) => boolean): Move {
  const madeAt = whenMade(tables);
  return (timed) => {
    const at = madeAt(timed);
    if (at === null) return null;
    const own = spans.find(({ period }) => period === timed.period);
    const span = spans.findLast(({ from }) => from <= at) ?? own;
    if (!span || !(isSaid(span.period) || isSaid(timed.period))) return null;
    const endedBy = span.lastStop && span.lastStop.from <= at ? span.lastStop : undefined;
    if (timed.period < span.period) {
      // He went back to it from a later period's break.
      if (endedBy && endedBy.period > timed.period && endedBy.to === undefined) return null;
    } else if (timed.period > span.period && (endedBy || (own && own.from - at <= LEEWAY_MS))) {
      const isEvent = "actionTypeId" in timed;
      if (own) return isEvent ? timeIn(own, timed, at) : { period: own.period, clockMs: 0 };
      if (timed.clockMs === 0) return null;
    }
    return timeIn(span, timed, at);
  };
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
  const match = requireMatch(tables);
  const timeline = { ...mendedTimeline(tables, mend), mendedAt: now };
  const spans = spansOf(tables, timeline);
  for (const [at, { period, from }] of spans.entries()) {
    if (from > now) throw new FieldRefusal(String(period), "clock.starts.ahead");
    if (from <= (spans[at - 1]?.from ?? -Infinity)) {
      throw new FieldRefusal(String(period), "clock.starts.outOfOrder");
    }
  }
  const paused = spans.filter(({ stops }) => stops.some(({ from }) => mend.resumed?.[from]));
  const isSaid = (period: number): boolean =>
    period in mend.starts || paused.some((span) => span.period === period);
  const move = moveTo(tables, spans, isSaid);
  const { sawLeft, ...ends } = endsOnceMoved(tables, (event) => (move(event) ?? event).period);
  const moved = retime(applyChange(tables, changeMatch(tables, ends)), move, sawLeft);

  const after = applyChange(tables, moved);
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
    changeMatch(tables, {
      ...ends,
      timeline,
      periodsLeft: [...untimed, ...periodsLeft],
      ...(isAffected && clockIn(match, timeline, last, now)),
    }),
  );
}
