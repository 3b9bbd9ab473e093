import { mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { movesUpTo, withRetiming } from "./moves";
import { reading, readingAt } from "./reading";
import { retime } from "./retiming";
import { eventsIn, spansOf, startFrom, withStarts, type Stop } from "./timeline";
import { timelineOf } from "./witnessed";

/** Time that is put on the clock comes out of its last pause, if it covers play tagged in that. */
function shortened(tables: Tables, stops: Stop[], byMs: number, now: number): Stop[] {
  const last = stops.at(-1);
  if (last?.period !== requireMatch(tables).currentPeriod) return stops;
  const to = Math.max(last.from, (last.to ?? now) - byMs);
  if (to > (eventsIn(tables, last)[0]?.createdAt ?? 0)) return stops;
  const standing = last.to === undefined ? [{ ...last, from: now }] : [];
  return [...stops.slice(0, -1), { ...last, to }, ...standing];
}

/**
 * Makes the clock read `targetMs` at `now`, which says when the period began. With `shift`, the
 * entries that it timed in this period take their times from that.
 */
export function setClock(tables: Tables, targetMs: number, shift: boolean, now: number): Change {
  const match = requireMatch(tables);
  const period = match.currentPeriod;
  const clock = reading(match, targetMs, now);
  const byMs = clock.clockMs - readingAt(match, now);
  const { starts, stops, retimings } = timelineOf(tables);
  const known = { starts, stops: shortened(tables, stops, byMs, now), retimings };
  const was = spansOf(tables, known).find((span) => span.period === period);
  const isOver = was && was.to < Infinity;
  const at = isOver ? was.from - byMs : startFrom(was?.stops ?? [], period, clock.clockMs, now);
  const set = withStarts(known, { [period]: at });
  const timeline = shift ? withRetiming(set, [period], true) : set;
  const moved = retime(tables, movesUpTo(tables, timeline));
  return mergeChanges(moved, changeMatch(tables, { ...clock, timeline }));
}
