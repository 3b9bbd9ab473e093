import type { Change } from "@/rules/core/change";
import { changeMatch, requireMatch, selectMatch } from "@/rules/core/currentMatch";
import type { Match, Period, Tables } from "@/rules/core/model";
import { lengthOf, nextPeriod, SECOND, type MatchTime } from "@/rules/core/time";
import { wasPlayed } from "@/rules/match/played";
import { leftAt, readingAt, steadyAt } from "./reading";
import { ended, startFrom, startOf, withStarts, type Starts } from "./timeline";
import { timelineOf } from "./witnessed";

/** What the match clock reads at the phone's time `wall`. Every other `now` here is steady time. */
export function liveTime(tables: Tables, wall: number): MatchTime {
  const match = selectMatch(tables);
  const clockMs = match ? readingAt(match, steadyAt(match, wall)) : 0;
  return { period: match?.currentPeriod ?? 1, clockMs };
}

function stop(tables: Tables, status: Match["status"], now: number): Change {
  const [match, timeline] = [requireMatch(tables), timelineOf(tables)];
  const stops = [...ended(timeline.stops, now), { period: match.currentPeriod, from: now }];
  const clockMs = readingAt(match, now);
  const clock = { status, clockMs, runningSince: null, timeline: { ...timeline, stops } };
  return changeMatch(tables, clock);
}

function started(tables: Tables, match: Match, now: number): Change {
  const { currentPeriod: period, timeline = timelineOf(tables) } = match;
  const clockMs = readingAt(match, now);
  const last = timeline.stops.at(-1);
  // Coming back to a period shows that it was left by mistake.
  const kept = timeline.stops
    .filter((stop) => !stop.switched || stop.period < period)
    .map((stop) =>
      stop.to !== undefined || stop.period === period ? stop : { ...stop, switched: true },
    );
  const start = startOf(timeline, period) ?? Infinity;
  const resumes = last && last.period >= period && last.from >= start;
  const pauses = kept.filter((stop) => stop.period === period && stop.from >= start);
  const starts: Starts = { [period]: resumes ? start : startFrom(pauses, period, clockMs, now) };
  // While this period is not over, a later one cannot have begun.
  if (clockMs < lengthOf(period, match)) {
    for (const later of timeline.starts) if (later.period > period) starts[later.period] = null;
  }
  return changeMatch(tables, {
    ...match,
    periodsLeft: match.periodsLeft?.filter(
      (left) => starts[left.period] !== null || wasPlayed(tables, { ...left, clockMs: 0 }),
    ),
    status: "live",
    clockMs,
    runningSince: now,
    timeline: withStarts({ ...timeline, stops: ended(kept, now) }, starts),
  });
}

/** The match in another period, stopped where that period was left, or at 00:00. */
function switched(tables: Tables, period: Period, now: number): Match {
  const match = requireMatch(tables);
  const left = { period: match.currentPeriod, clockMs: readingAt(match, now) };
  const periodsLeft = (match.periodsLeft ?? []).filter((each) => each.period !== left.period);
  let timeline = timelineOf(tables);
  if (wasPlayed(tables, left)) {
    periodsLeft.push(left);
    const stop = { period: left.period, from: now, switched: true };
    if (match.runningSince !== null) timeline = { ...timeline, stops: [...timeline.stops, stop] };
  } else {
    // It is as if the clock had stood all the while.
    const stops = timeline.stops
      .filter((stop) => stop.period !== left.period)
      .map((stop, at, all) => (at < all.length - 1 ? stop : { ...stop, to: undefined }));
    timeline = withStarts({ ...timeline, stops }, { [left.period]: null });
  }
  const clockMs = leftAt(match, period)?.clockMs ?? 0;
  const clock = { currentPeriod: period, clockMs, runningSince: null, periodsLeft, timeline };
  return { ...match, ...clock, status: "paused" };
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
  const lengthMs = lengthOf(match.currentPeriod, match);
  return match.status !== "finished" && match.runningSince === null && match.clockMs >= lengthMs;
}

/** The period that the main button starts, if it does not start or pause this one. */
export function periodToStart(match: Match): Period | undefined {
  return isAtBreak(match) ? nextPeriod(match.currentPeriod) : undefined;
}

/** The latest steady time that the stored data proves the clock to have reached. */
export function lastWitnessed({ matches: [match], events }: Tables): number {
  if (!match || match.runningSince === null) return match?.timeline?.stops.at(-1)?.from ?? 0;
  // An event that was edited since proves nothing.
  const witness = events.findLast(
    ({ period, clockMs, createdAt }) =>
      period === match.currentPeriod && Math.abs(clockMs - readingAt(match, createdAt)) < SECOND,
  );
  return Math.max(match.runningSince, witness?.createdAt ?? 0);
}
