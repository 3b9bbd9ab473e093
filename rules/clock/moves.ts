import type { Period, Tables } from "@/rules/core/model";
import type { MatchTime } from "@/rules/core/time";
import { LEEWAY_MS, type Move, type Timed } from "./retiming";
import { isLive, readingIn, spansOf, type Retiming, type Span, type Timeline } from "./timeline";
import { timelineOf } from "./witnessed";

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
function timeIn(span: Span, timed: Timed, madeAt: number): MatchTime {
  const clockMs = readingIn(span, madeAt);
  return { period: span.period, clockMs: timed.clockMs === 0 ? Math.max(0, clockMs) : clockMs };
}

/** Only the entries of the periods that were spoken of move, and those that belong in them. */
function moveBy(
  { periods, isShift }: Retiming,
  spans: Span[],
): (timed: Timed, madeAt: number) => MatchTime | null {
  return (timed, at) => {
    const own = spans.find(({ period }) => period === timed.period);
    const span = isShift ? own : (spans.findLast(({ from }) => from <= at) ?? own);
    if (!span || !(periods.includes(span.period) || periods.includes(timed.period))) return null;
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

/** `timeline`, with the record that the entries of these periods take their times from it. */
export function withRetiming(timeline: Timeline, periods: Period[], isShift: boolean): Timeline {
  const { starts, retimings = [] } = timeline;
  return { ...timeline, retimings: [...retimings, { periods, starts, isShift }] };
}

/** Takes an entry of `tables` through each retiming that `timeline` has undone or added. */
export function movesUpTo(tables: Tables, timeline: Timeline): Move {
  const [then, now] = [timelineOf(tables).retimings ?? [], timeline.retimings ?? []];
  const undone = then.filter((one) => !now.includes(one));
  const moves = [
    ...undone.map((one) => ({ ...one, starts: timeline.starts })),
    ...now.filter((one) => !then.includes(one)),
  ].map((one) => moveBy(one, spansOf(tables, { ...timeline, starts: one.starts })));
  const madeAt = whenMade(tables);
  return (timed) => {
    const at = madeAt(timed);
    return at === null ? null : moves.reduce((row, move) => ({ ...row, ...move(row, at) }), timed);
  };
}
