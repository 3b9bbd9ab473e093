import { requireMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Match, type MatchEvent, type Period, type Tables } from "@/rules/core/model";
import { lengthOf, MINUTE } from "@/rules/core/time";
import type { Timed } from "./retiming";

export type Timeline = NonNullable<Match["timeline"]>;
export type Stop = Timeline["stops"][number];
export type Retiming = NonNullable<Timeline["retimings"]>[number];
/** When periods began; `null` for one that was not played. */
export type Starts = Partial<Record<Period, number | null>>;

/** A period, from its start `to` the next one's, with the stops that count in it. */
export type Span = { period: Period; from: number; to: number; stops: Stop[]; lastStop?: Stop };

/** Whether the live clock timed it. The sample's entries were all made at once. */
export function isLive(tables: Tables, { timedBy, createdAt }: Timed): boolean {
  const loadedAt = requireMatch(tables).isSample && tables.events[0]?.createdAt;
  return !timedBy && (!loadedAt || (createdAt ?? loadedAt) > loadedAt);
}

export function liveEvents(tables: Tables): MatchEvent[] {
  return tables.events.filter((event) => isLive(tables, event));
}

export function eventsIn(tables: Tables, { from, to = Infinity }: Stop | Span): MatchEvent[] {
  return liveEvents(tables).filter(({ createdAt }) => createdAt >= from && createdAt < to);
}

export function startOf({ starts }: Timeline, period: Period): number | undefined {
  return starts.find((start) => start.period === period)?.at;
}

/** A start that is not given goes if an earlier period is given as beginning then, or later. */
export function withStarts(timeline: Timeline, given: Starts): Timeline {
  let earliest = -Infinity;
  const starts = PERIODS.flatMap((period) => {
    const [said, known] = [given[period], startOf(timeline, period)];
    if (typeof said === "number") earliest = said + MINUTE;
    const at = said === undefined && known !== undefined && known >= earliest ? known : said;
    return typeof at === "number" ? { period, at } : [];
  });
  return { ...timeline, starts };
}

/** The period's own time at the steady time `at`. It is negative before kickoff. */
export function readingIn(span: Span, at: number): number {
  return span.stops.reduce(
    (ms, { from, to = at }) => ms - Math.max(0, Math.min(to, at) - from),
    at - span.from,
  );
}

/** When `period` began, if its clock should read `ms` at the steady time `at`. */
export function startFrom(stops: readonly Stop[], period: Period, ms: number, at: number): number {
  return stops.reduceRight((start, stop) => {
    const to = Math.min(stop.to ?? at, at);
    const isInPeriod = stop.from >= start || (stop.period === period && to > start);
    return isInPeriod ? start - Math.max(0, to - stop.from) : start;
  }, at - ms);
}

/** A stop that came with a change of period was a slip, unless the period was really over. */
export function spansOf(tables: Tables, { starts, stops }: Timeline): Span[] {
  return starts.map(({ period, at }, index) => {
    const span: Span = { period, from: at, to: starts[index + 1]?.at ?? Infinity, stops: [] };
    for (const stop of stops.filter(({ from }) => from >= span.from && from < span.to)) {
      const { from, to = Infinity } = stop;
      const isLate = readingIn(span, from) >= lengthOf(period, requireMatch(tables));
      const isBreak = (): boolean =>
        to >= span.to &&
        stop.period === period &&
        eventsIn(tables, { ...span, from }).every((event) => event.period === period);
      if (stop.switched && !isLate && !isBreak()) continue;
      span.stops.push(stop);
      if (to >= span.to || (isLate && to - from > MINUTE)) span.lastStop ??= stop;
    }
    return span;
  });
}

/** `stops` with the one that stands ended at `now`. */
export function ended(stops: readonly Stop[], now: number): Stop[] {
  return stops.map((stop) => ({ ...stop, to: stop.to ?? now }));
}
