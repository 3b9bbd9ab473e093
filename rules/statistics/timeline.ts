import { createSelector } from "reselect";
import { selectFormat } from "@/rules/core/currentMatch";
import { PERIODS, type Period, type Side, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import {
  MINUTE,
  PERIOD_END,
  periodSpan,
  SECOND,
  type MatchFormat,
  type MatchTime,
} from "@/rules/core/time";
import type { Span } from "@/rules/log/span";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { selectSquads } from "@/rules/match/squads";
import { selectScored } from "./goals";

const BIN_MINUTES = 5;
/** The last of these is open-ended, so a clock that was left running adds no more. */
const ADDED_BINS = 3;

/** `from` and `to` are match minutes or, if `added`, minutes of added time; both are included. */
export type Bin = {
  from: number;
  to: number | null;
  added: boolean;
  counts: Record<Owner, number>;
  /** The goals that count for each team. */
  goals: Record<Side, number>;
};
/** `end` is the match minute at which the period's regular time ends. */
export type PeriodBins = { period: Period; length: number; end: number; bins: Bin[] };

function bin(from: number, to: number | null, added: boolean): Bin {
  return { from, to, added, counts: { home: 0, away: 0, none: 0 }, goals: { home: 0, away: 0 } };
}

export function emptyTimeline(format: MatchFormat): PeriodBins[] {
  return PERIODS.map((period) => {
    const { start, length } = periodSpan(period, format);
    const regular = Array.from({ length: Math.ceil(length / BIN_MINUTES) }, (_, at) =>
      bin(start + at * BIN_MINUTES + 1, start + Math.min(length, (at + 1) * BIN_MINUTES), false),
    );
    const added = Array.from({ length: ADDED_BINS }, (_, at) =>
      bin(at * BIN_MINUTES + 1, at + 1 < ADDED_BINS ? (at + 1) * BIN_MINUTES : null, true),
    );
    return { period, length, end: start + length, bins: [...regular, ...added] };
  });
}

/** A bin holds the second on which it ends, as the match minute does: 05:00 is 5′, 45:00 is 45′. */
function binsBefore(seconds: number): number {
  return Math.max(0, Math.ceil(seconds / (BIN_MINUTES * 60)) - 1);
}

export function binAt(timeline: PeriodBins[], time: MatchTime): Bin | undefined {
  const period = timeline[time.period - 1];
  if (!period) return undefined;
  const seconds = Math.floor(time.clockMs / SECOND);
  const over = seconds - period.length * 60;
  const at =
    over > 0
      ? period.bins.length - ADDED_BINS + Math.min(ADDED_BINS - 1, binsBefore(over))
      : binsBefore(seconds);
  return period.bins[at];
}

function isUsed({ counts }: Bin): boolean {
  return counts.home + counts.away + counts.none > 0;
}

/** Without the added time, and the periods, that come after the last event. */
export function trimTimeline(timeline: PeriodBins[]): PeriodBins[] {
  return timeline
    .filter((_, at) => timeline.slice(at).some(({ bins }) => bins.some(isUsed)))
    .map(({ bins, ...period }) => ({
      ...period,
      bins: bins.filter(({ added }, at) => !added || bins.slice(at).some(isUsed)),
    }));
}

/** The stretch of the match that holds exactly a bin's events. */
export function spanOfBin({ period, length, end }: PeriodBins, { from, to, added }: Bin): Span {
  const offset = added ? length : length - end;
  const first = offset + from - 1;
  return {
    kind: "range",
    from: { period, clockMs: first === 0 ? 0 : first * MINUTE + SECOND },
    to: { period, clockMs: to === null ? PERIOD_END : (offset + to) * MINUTE + SECOND - 1 },
  };
}

/** Events per 5 minutes, period by period. */
export const selectTimeline: (tables: Tables) => PeriodBins[] = createSelector(
  [
    (tables: Tables) => tables.events,
    (tables: Tables) => required(selectSquads(tables)),
    selectFormat,
    selectScored,
  ],
  (events, squads, format, goals) => {
    const timeline = emptyTimeline(format);
    for (const event of events) {
      const found = binAt(timeline, event);
      if (found) found.counts[ownerOf(event, squads)] += 1;
    }
    for (const goal of goals) {
      const found = binAt(timeline, goal);
      if (found) found.goals[goal.side] += 1;
    }
    return trimTimeline(timeline);
  },
);
