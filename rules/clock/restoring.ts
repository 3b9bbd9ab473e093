import { applyChange, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { MatchEvent, Period, Tables } from "@/rules/core/model";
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
  const timeline = timelineOf(tables);
  const move = movesUpTo(before, timeline);
  const periodAfter = (count: number, event: MatchEvent): Period => {
    const retimings = timeline.retimings?.slice(0, count);
    return (movesUpTo(before, { ...timeline, retimings })(event) ?? event).period;
  };

  // A place stays where it was on screen, but for a swap that left the earlier places unturned.
  const then = swapsOf(before, (event) => (move(event) ?? event).period);
  const now = is.swaps ?? [];
  const sawLeft = (event: MatchEvent): boolean => {
    if (!restored.has(event)) return is.homeAttacksLeft.includes(event.period);
    const gone = then.filter(
      (swap) => !now.includes(swap) && swap.period <= event.period && event.id <= swap.afterId,
    );
    const made = now.filter(
      (swap) => !then.includes(swap) && swap.period <= periodAfter(swap.afterRetimings ?? 0, event),
    );
    return [...gone, ...made]
      .filter(({ turned }) => !turned)
      .reduce((left) => !left, was.homeAttacksLeft.includes(event.period));
  };
  return mergeChanges(
    back,
    retime(undone, (timed) => (restored.has(timed) ? move(timed) : null), sawLeft),
  );
}
