import { selectFormat } from "@/rules/core/currentMatch";
import { selectEntries } from "@/rules/core/entries";
import { PERIODS, type Period, type Tables } from "@/rules/core/model";
import { compareTimes, MINUTE, periodSpan, type MatchTime } from "@/rules/core/time";

/** A period lasted its regular length, or until its last entry. */
export function endOf(tables: Tables, period: Period): MatchTime {
  const regular = periodSpan(period, selectFormat(tables)).length * MINUTE;
  const last = selectEntries(tables).findLast((entry) => entry.period === period);
  return { period, clockMs: Math.max(regular, last?.clockMs ?? 0) };
}

export function periodBefore(period: Period): Period | undefined {
  return PERIODS[period - 2];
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

/** The periods to offer as spans: those of regular time, and extra time once it has an entry. */
export function playedPeriods(tables: Tables): Period[] {
  const regular = selectFormat(tables).playedIn === "quarters" ? 4 : 2;
  const last = Math.max(regular, selectEntries(tables).at(-1)?.period ?? 0);
  return PERIODS.filter((period) => period <= last);
}
