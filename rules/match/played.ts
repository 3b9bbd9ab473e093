import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { isEvent, selectEntries } from "@/rules/core/entries";
import { PERIODS, type Period, type Tables } from "@/rules/core/model";
import { lengthOf, MINUTE, type MatchTime } from "@/rules/core/time";

/** What a period's clock reads, or read when it was left. `now` is the match clock's reading. */
function clockIn(tables: Tables, period: Period, now: MatchTime): number {
  if (period === now.period) return now.clockMs;
  return selectMatch(tables)?.periodsLeft?.find((left) => left.period === period)?.clockMs ?? 0;
}

/** A period that holds no entry and ran for under a minute was not played. */
export function wasPlayed(tables: Tables, { period, clockMs }: MatchTime): boolean {
  return clockMs >= MINUTE || selectEntries(tables).some((entry) => entry.period === period);
}

/** A period lasted its regular length, or until its last entry. */
export function endOf(tables: Tables, period: Period): MatchTime {
  const last = selectEntries(tables).findLast((entry) => entry.period === period);
  return { period, clockMs: Math.max(lengthOf(period, selectFormat(tables)), last?.clockMs ?? 0) };
}

export function periodBefore(period: Period): Period | undefined {
  return PERIODS[period - 2];
}

/** How far the play has got: the clock or the latest entry. A period not played adds nothing. */
export function reachedTime(tables: Tables, now: MatchTime): MatchTime {
  const reached = PERIODS.map((period) => ({ period, clockMs: clockIn(tables, period, now) }))
    .filter((time) => wasPlayed(tables, time))
    .at(-1);
  const earlier = periodBefore(now.period);
  if (!reached) return earlier ? endOf(tables, earlier) : now;
  const latest = selectEntries(tables).findLast(({ period }) => period === reached.period);
  return { period: reached.period, clockMs: Math.max(reached.clockMs, latest?.clockMs ?? 0) };
}

/**
 * How long each period has been played for, from the first to the one reached. One that is over, and
 * that the clock did not time, as when it was tagged from a video, was played in full.
 */
export function timesPlayed(tables: Tables, now: MatchTime): MatchTime[] {
  const reached = reachedTime(tables, now);
  const finished = selectMatch(tables)?.status === "finished";
  return PERIODS.filter((period) => period <= reached.period).map((period) => {
    const clockMs = clockIn(tables, period, now);
    const isOver = period < reached.period || (finished && reached.clockMs >= MINUTE);
    if (isOver && clockMs < MINUTE) return endOf(tables, period);
    if (period === reached.period) return reached;
    const last = selectEntries(tables).findLast((at) => at.period === period && isEvent(at));
    return { period, clockMs: Math.max(clockMs, last?.clockMs ?? 0) };
  });
}

/** The periods to offer as spans: those of regular time, and extra time once it has an entry. */
export function playedPeriods(tables: Tables): Period[] {
  const regular = selectFormat(tables).playedIn === "quarters" ? 4 : 2;
  const last = Math.max(regular, selectEntries(tables).at(-1)?.period ?? 0);
  return PERIODS.filter((period) => period <= last);
}
