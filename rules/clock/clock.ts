import { mergeChanges, type Change } from "@/rules/core/change";
import type { Match, Period, Tables } from "@/rules/core/model";
import { checkHistory } from "@/rules/match/lineup";
import { changeMatch, requireMatch } from "@/rules/match/match";
import { ENTRY_COLLECTIONS } from "@/rules/tagging/entries";
import { SECOND } from "./time";

/** The fields of a match that make up its clock. */
export type Clock = Pick<Match, "status" | "currentPeriod" | "clockMs" | "runningSince">;

export function clockOf({ status, currentPeriod, clockMs, runningSince }: Clock): Clock {
  return { status, currentPeriod, clockMs, runningSince };
}

export function readingAt({ clockMs, runningSince }: Clock, now: number): number {
  return runningSince === null ? clockMs : clockMs + Math.max(0, now - runningSince);
}

function stop(tables: Tables, status: Match["status"], now: number): Change {
  const clockMs = readingAt(requireMatch(tables), now);
  return changeMatch(tables, { status, clockMs, runningSince: null });
}

export function startClock(tables: Tables, now: number): Change {
  const clockMs = readingAt(requireMatch(tables), now);
  return changeMatch(tables, { status: "live", clockMs, runningSince: now });
}

export function pauseClock(tables: Tables, now: number): Change {
  return stop(tables, "paused", now);
}

export function finishMatch(tables: Tables, now: number): Change {
  return stop(tables, "finished", now);
}

export function switchPeriod(tables: Tables, currentPeriod: Period): Change {
  return changeMatch(tables, { status: "paused", currentPeriod, clockMs: 0, runningSince: null });
}

/** Makes the clock read `clockMs` at `now`, running or stopped as it was. */
export function setClock(tables: Tables, clockMs: number, now: number): Change {
  const running = requireMatch(tables).runningSince !== null;
  return changeMatch(tables, { clockMs: Math.max(0, clockMs), runningSince: running ? now : null });
}

/** Sets the clock, and moves this period's entries by as much as the clock moves. */
export function setClockAndShift(tables: Tables, clockMs: number, now: number): Change {
  const match = requireMatch(tables);
  const by = Math.max(0, clockMs) - readingAt(match, now);
  const shifted: Change = Object.fromEntries(
    ENTRY_COLLECTIONS.map((collection) => {
      const put = tables[collection]
        .filter((entry) => entry.period === match.currentPeriod)
        .map((entry) => ({ ...entry, clockMs: Math.max(0, entry.clockMs + by) }));
      return [collection, { put }];
    }),
  );
  return checkHistory(tables, mergeChanges(setClock(tables, clockMs, now), shifted));
}

/** The latest wall-clock time that the stored data proves the running clock to have reached. */
export function lastWitnessed({ matches: [match], events }: Tables): number {
  if (!match || match.runningSince === null) return 0;
  // An event's two times are read a moment apart, and one that was edited since proves nothing.
  const witness = events.findLast(
    ({ period, clockMs, createdAt }) =>
      period === match.currentPeriod && Math.abs(clockMs - readingAt(match, createdAt)) < SECOND,
  );
  return Math.max(match.runningSince, witness?.createdAt ?? 0);
}
