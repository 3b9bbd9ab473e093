import type { Change } from "@/rules/core/change";
import { changeMatch, requireMatch, selectMatch } from "@/rules/core/currentMatch";
import type { Match, Period, Tables } from "@/rules/core/model";
import { MINUTE, nextPeriod, periodSpan, SECOND, type MatchTime } from "@/rules/core/time";
import { clockOf, leftAt, readingAt, withLeft } from "./reading";
import { offerOnReturn, offerOnStart } from "./trueTimes";

export { readingAt } from "./reading";

/** What the match clock reads at the phone's time `now`. */
export function liveTime(tables: Tables, now: number): MatchTime {
  const match = selectMatch(tables);
  return { period: match?.currentPeriod ?? 1, clockMs: match ? readingAt(match, now) : 0 };
}

function stop(tables: Tables, status: Match["status"], now: number): Change {
  const clockMs = readingAt(requireMatch(tables), now);
  return changeMatch(tables, { status, clockMs, runningSince: null, trueTimes: undefined });
}

function started(tables: Tables, match: Match, now: number): Change {
  return changeMatch(tables, {
    ...clockOf(match),
    status: "live",
    clockMs: readingAt(match, now),
    runningSince: now,
    trueTimes: match.trueTimes ?? offerOnStart(tables, match, now),
  });
}

/** The match in another period, stopped where that period was left, or at 00:00. */
function switched(tables: Tables, period: Period, now: number): Match {
  const match = requireMatch(tables);
  const clockMs = readingAt(match, now);
  const runningAt = match.runningSince === null ? undefined : now;
  return {
    ...match,
    status: "paused",
    currentPeriod: period,
    clockMs: leftAt(match, period)?.clockMs ?? 0,
    runningSince: null,
    periodsLeft: withLeft(match, { period: match.currentPeriod, clockMs, runningAt }),
    trueTimes: offerOnReturn(tables, period),
  };
}

export function startClock(tables: Tables, now: number): Change {
  return started(tables, requireMatch(tables), now);
}

export function pauseClock(tables: Tables, now: number): Change {
  return stop(tables, "paused", now);
}

export function finishMatch(tables: Tables, now: number): Change {
  return stop(tables, "finished", now);
}

export function switchPeriod(tables: Tables, period: Period, now: number): Change {
  return changeMatch(tables, switched(tables, period, now));
}

export function startPeriod(tables: Tables, period: Period, now: number): Change {
  return started(tables, switched(tables, period, now), now);
}

/** Whether the clock is paused at or past its period's length. */
export function isAtBreak(match: Match): boolean {
  const lengthMs = periodSpan(match.currentPeriod, match).length * MINUTE;
  return match.status !== "finished" && match.runningSince === null && match.clockMs >= lengthMs;
}

/** The period that the main button starts, if it does not start or pause this one. */
export function periodToStart(match: Match): Period | undefined {
  return isAtBreak(match) ? nextPeriod(match.currentPeriod) : undefined;
}

/** The latest wall-clock time that the stored data proves the running clock to have reached. */
export function lastWitnessed({ matches: [match], events }: Tables): number {
  if (!match || match.runningSince === null) return 0;
  // An event that was edited since proves nothing.
  const witness = events.findLast(
    ({ period, clockMs, createdAt }) =>
      period === match.currentPeriod && Math.abs(clockMs - readingAt(match, createdAt)) < SECOND,
  );
  return Math.max(match.runningSince, witness?.createdAt ?? 0);
}
