import { mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { ENTRY_COLLECTIONS } from "@/rules/core/entries";
import type { Match, MatchEvent, Period, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { MINUTE, SECOND } from "@/rules/core/time";
import { leftAt } from "./reading";
import { retime, type Move, type Timed } from "./retiming";

/** An offer to time entries by when they were made, because the clock was not running then. */
export type TrueTimes = NonNullable<Match["trueTimes"]>;

/** Tags further apart than this are not one spell of play: the earlier was a trial, say. */
const LONGEST_LULL_MS = 10 * MINUTE;
/** Tagging the kickoff and then starting the clock is no slip. */
const WORTH_MENDING_MS = 3 * SECOND;

function madeSince(timed: Timed, since: number): timed is Timed & { createdAt: number } {
  return timed.timedBy === undefined && timed.createdAt !== undefined && timed.createdAt >= since;
}

/** The events of the spell that leads up to `now`, out of those that `stalled`. */
function lastSpell(tables: Tables, now: number, stalled: (at: Timed) => boolean): MatchEvent[] {
  const events = tables.events.filter((event) => event.timedBy === undefined && stalled(event));
  const lull = events.findLastIndex(({ createdAt }, at) => {
    const gap = (events[at + 1]?.createdAt ?? now) - createdAt;
    return gap < 0 || gap > LONGEST_LULL_MS;
  });
  return events.slice(lull + 1);
}

/** The first event of those tagged on this stopped clock, or in the break before its period. */
function firstStalled(tables: Tables, match: Match, now: number): MatchEvent | undefined {
  if (match.runningSince !== null) return undefined;
  const before = match.periodsLeft?.find(({ period }) => period === match.currentPeriod - 1);
  const stops = [{ period: match.currentPeriod, clockMs: match.clockMs }];
  if (before && before.runningAt === undefined && match.clockMs === 0) stops.push(before);
  const [first] = lastSpell(tables, now, (at) =>
    stops.some(({ period, clockMs }) => at.period === period && at.clockMs === clockMs),
  );
  return first && now - first.createdAt >= WORTH_MENDING_MS ? first : undefined;
}

/** The first of several events that still share 00:00, though the clock has moved on. */
function firstPiled(tables: Tables, match: Match, now: number): MatchEvent | undefined {
  const pile = lastSpell(tables, now, (at) => at.period === match.currentPeriod && !at.clockMs);
  const [first, last] = [pile[0], pile.at(-1)];
  return first && last && last.createdAt - first.createdAt >= WORTH_MENDING_MS ? first : undefined;
}

/** On starting `match`: play is taken to have begun with the first event tagged while it stood. */
export function offerOnStart(tables: Tables, match: Match, now: number): TrueTimes | undefined {
  const since = firstStalled(tables, match, now)?.createdAt;
  return since === undefined ? undefined : { since, kickoffAt: since - match.clockMs };
}

/** On setting the clock, which says when the period kicked off. */
export function offerOnSet(tables: Tables, clockMs: number, now: number): TrueTimes | undefined {
  const match = requireMatch(tables);
  const since =
    match.trueTimes?.since ??
    (firstStalled(tables, match, now) ?? firstPiled(tables, match, now))?.createdAt;
  return since === undefined ? undefined : { since, kickoffAt: now - clockMs };
}

/** On going back to a period that was left running, from one that was never started. */
export function offerOnReturn(tables: Tables, period: Period): TrueTimes | undefined {
  const match = requireMatch(tables);
  const left = leftAt(match, period);
  if (left?.runningAt === undefined || left !== match.periodsLeft?.at(-1)) return undefined;
  if (match.runningSince !== null || match.clockMs > 0) return undefined;
  const offer = { since: left.runningAt, kickoffAt: left.runningAt - left.clockMs, restarts: true };
  return countCovered(tables, offer) > 0 ? offer : undefined;
}

/** How many entries the offer is about. */
export function countCovered(tables: Tables, { since }: TrueTimes): number {
  let count = 0;
  for (const collection of [...ENTRY_COLLECTIONS, "halfEntries"] as const) {
    for (const timed of tables[collection]) if (madeSince(timed, since)) count += 1;
  }
  return count;
}

export function toTrueTimes({ since, kickoffAt }: TrueTimes, period: Period): Move {
  return (timed) =>
    madeSince(timed, since) ? { period, clockMs: timed.createdAt - kickoffAt } : null;
}

export function declineTrueTimes(tables: Tables): Change {
  return changeMatch(tables, { trueTimes: undefined });
}

/** Moves the entries, and the clock with them unless the analyst has set it and left it stopped. */
export function acceptTrueTimes(tables: Tables, now: number): Change {
  const match = requireMatch(tables);
  const offer = required(match.trueTimes);
  const clockMs = Math.max(0, now - offer.kickoffAt);
  const runs = match.runningSince !== null || offer.restarts === true;
  return mergeChanges(
    retime(tables, toTrueTimes(offer, match.currentPeriod)),
    changeMatch(tables, {
      trueTimes: undefined,
      ...(runs && { status: "live", clockMs, runningSince: now }),
    }),
  );
}
