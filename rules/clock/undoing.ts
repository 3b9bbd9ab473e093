import { mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { findEntry } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { clockOf, reading, readingAt } from "./reading";
import { retime, type Timed } from "./retiming";

/** The data that a change to the clock was made to, and the phone's time then. */
export type ClockChange = { before: Tables; at: number };

/** The half entry or note draft that an entry was, before the change. */
function begunAs(before: Tables, timed: Timed): Timed | undefined {
  if (!("kind" in timed) || timed.kind === "note") {
    return before.noteDrafts.find(({ createdAt }) => createdAt === timed.createdAt);
  }
  // Not by id, since it is given a new one as it is finished.
  return before.halfEntries.find(
    ({ kind, createdAt }) => kind === timed.kind && createdAt === timed.createdAt,
  );
}

/**
 * Follows the undoing of a change to the clock: the clock reads what it would have, and what was
 * entered since takes the time that it would have had. `elapsedMs` have passed by `now`.
 */
export function realignWithClock(
  reverted: Tables,
  { before, at }: ClockChange,
  { now, elapsedMs }: { now: number; elapsedMs: number },
): Change {
  const was = requireMatch(before);
  const entered = retime(reverted, (timed) => {
    if ("kind" in timed && findEntry(before, timed.id)) return null;
    const begun = begunAs(before, timed);
    if (begun) return begun;
    if (timed.timedBy !== undefined || timed.createdAt === undefined) return null;
    // One from before the change was deleted then, and has been restored.
    if (timed.createdAt < Math.min(at, now - elapsedMs)) return null;
    const madeAt = Math.min(Math.max(timed.createdAt, at), at + elapsedMs);
    return { period: was.currentPeriod, clockMs: readingAt(was, madeAt) };
  });
  const jumped = now !== at + elapsedMs;
  const anchor = jumped && reading(was, readingAt(was, at + elapsedMs), now);
  return mergeChanges(entered, changeMatch(reverted, { ...clockOf(was), ...anchor }));
}
