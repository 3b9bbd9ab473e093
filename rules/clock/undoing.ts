import {
  applyChange,
  fieldsChanged,
  findRow,
  mergeChanges,
  type Change,
} from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { findEntry } from "@/rules/core/entries";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { movesUpTo } from "./moves";
import { clockOf, readingAt } from "./reading";
import { retime, type Move, type Timed } from "./retiming";
import { timelineOf } from "./witnessed";

/** A change to the clock, the data that it was made to, and the steady time then. */
export type ClockChange = { before: Tables; change: Change; at: number };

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
 * Completes the undoing of a change to the clock: the clock reads what it would have, and what was
 * entered since takes the time that it would have had. It is refused while a later change stands.
 */
export function realignWithClock(reverted: Tables, { before, change, at }: ClockChange): Change {
  const [was, is] = [requireMatch(before), requireMatch(reverted)];
  const { clockMs, runningSince } = was;
  if (fieldsChanged(clockOf(was), { ...clockOf(is), clockMs, runningSince }).length > 0) {
    throw new Refusal("refusal.changedSince", { part: "matches" });
  }
  const moveBack = movesUpTo(applyChange(before, change), timelineOf(before));
  const move: Move = (timed) => {
    if (timed.timedBy || ("kind" in timed && findEntry(before, timed.id))) return null;
    const begun = begunAs(before, timed);
    if (begun) return begun;
    // One from before the change was deleted then, and has been restored.
    if (timed.createdAt === undefined || timed.createdAt < at) return moveBack(timed);
    return { period: was.currentPeriod, clockMs: readingAt(was, timed.createdAt) };
  };
  const then = (change.matches?.put?.[0] ?? was).homeAttacksLeft;
  const ends = then.join() === was.homeAttacksLeft.join() ? is.homeAttacksLeft : then;
  const sawLeft = ({ id, period, x }: MatchEvent): boolean => {
    if (findRow(before.events, id)?.x === x) return is.homeAttacksLeft.includes(period);
    const moved = findRow(change.events?.put ?? [], id);
    return ends.includes(moved?.period ?? period);
  };
  return mergeChanges(retime(reverted, move, sawLeft), changeMatch(reverted, clockOf(was)));
}
