import { applyChange, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { swapsOf } from "@/rules/match/ends";
import { movesUpTo } from "./moves";
import { entriesPutBy, retime } from "./retiming";
import { timelineOf } from "./witnessed";

/**
 * Completes `back`, which undoes a change that was made to `before`: an entry that it restores, or
 * gives back to the clock, takes the period, time and place that it would have had after the mends
 * and swaps of ends made since.
 */
export function mendingRestored(before: Tables, tables: Tables, back: Change): Change {
  const [was, is] = [selectMatch(before), selectMatch(tables)];
  const restored = new Set(
    entriesPutBy(tables, back).flatMap(({ row, was }) =>
      was && was.timedBy === row.timedBy ? [] : row,
    ),
  );
  if (!was || was.id !== is?.id || was === is || restored.size === 0) return back;
  const undone = applyChange(tables, back);
  const move = movesUpTo(before, timelineOf(tables));

  // A place stays where it was on screen, but for a swap that left the earlier places unturned.
  const then = swapsOf(before, (event) => (move(event) ?? event).period);
  const now = is.swaps ?? [];
  const isNew = was.timeline?.mendedAt === is.timeline?.mendedAt;
  const sawLeft = (event: MatchEvent): boolean => {
    if (!restored.has(event)) return is.homeAttacksLeft.includes(event.period);
    return [...then, ...now]
      .filter((swap) => then.includes(swap) !== now.includes(swap))
      .filter((swap) => !swap.turned && swap.period <= event.period)
      .filter((swap) => event.id <= swap.afterId || (isNew && now.includes(swap)))
      .reduce((left) => !left, was.homeAttacksLeft.includes(event.period));
  };
  return mergeChanges(
    back,
    retime(undone, (timed) => (restored.has(timed) ? move(timed) : null), sawLeft),
  );
}
