import type { Match, Period } from "@/rules/core/model";

/** The fields of a match that make up its clock. */
export type Clock = Pick<
  Match,
  "status" | "currentPeriod" | "clockMs" | "runningSince" | "periodsLeft" | "timeline"
>;
type PeriodLeft = NonNullable<Match["periodsLeft"]>[number];

export function clockOf(match: Clock): Clock {
  const { status, currentPeriod, clockMs, runningSince, periodsLeft, timeline } = match;
  return { status, currentPeriod, clockMs, runningSince, periodsLeft, timeline };
}

export function readingAt({ clockMs, runningSince }: Clock, now: number): number {
  return runningSince === null ? clockMs : clockMs + Math.max(0, now - runningSince);
}

/** The fields that make a clock read `clockMs` at `now`, running or stopped as it was. */
export function reading(
  { runningSince }: Clock,
  clockMs: number,
  now: number,
): Pick<Clock, "clockMs" | "runningSince"> {
  return { clockMs: Math.max(0, clockMs), runningSince: runningSince === null ? null : now };
}

export function leftAt({ periodsLeft }: Clock, period: Period): PeriodLeft | undefined {
  return periodsLeft?.find((left) => left.period === period);
}

/** The phone's time `wall`, less its jumps. The clock and its entries go by this. */
export function steadyAt(match: Match | undefined, wall: number): number {
  return wall - (match?.jumpedMs ?? 0);
}
