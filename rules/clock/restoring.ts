import { applyChange, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { ENTRY_COLLECTIONS } from "@/rules/core/entries";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { compareTimes } from "@/rules/core/time";
import { retime, type Timed } from "./retiming";
import { moveTo } from "./startTimes";
import { liveEvents, spansOf, startOf } from "./timeline";
import { timelineOf } from "./witnessed";

/** The periods whose entries have been timed anew between these two states. */
function mendedSince(before: Tables, tables: Tables): Set<number> {
  const [then, now] = [timelineOf(before), timelineOf(tables)];
  const restarted = [...then.starts, ...now.starts]
    .map(({ period }) => period)
    .filter((one) => then.mendedAt !== now.mendedAt && startOf(then, one) !== startOf(now, one));
  const shifted = liveEvents(tables).flatMap((event) => {
    const was = findRow(before.events, event.id);
    return was && compareTimes(was, event) !== 0 ? [was.period, event.period] : [];
  });
  return new Set([...restarted, ...shifted]);
}

/**
 * Completes `back`, which undoes a change that was made to `before`: an entry that it restores takes
 * the period, time and place that it would have had after the mends and swaps of ends made since.
 */
export function mendingRestored(before: Tables, tables: Tables, back: Change): Change {
  const [was, is] = [selectMatch(before), selectMatch(tables)];
  const restored = new Set(
    [...ENTRY_COLLECTIONS, "halfEntries" as const].flatMap((name) =>
      (back[name]?.put ?? []).filter(({ id }) => !findRow<Timed>(tables[name], id)),
    ) as Timed[],
  );
  if (!was || was.id !== is?.id || was === is || restored.size === 0) return back;
  const undone = applyChange(tables, back);
  const mended = mendedSince(before, tables);
  const move = moveTo(before, spansOf(tables, timelineOf(tables)), (one) => mended.has(one));

  // A place stays where it was on screen, but for a swap that left the earlier places unturned.
  const [then, now] = [was.swaps ?? [], is.swaps ?? []];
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
