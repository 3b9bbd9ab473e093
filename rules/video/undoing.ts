import { retime, type Move, type Timed } from "@/rules/clock/retiming";
import { applyChange, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import { selectEntries, findEntry } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { footageOf, selectFootage, selectVideo, type Footage, type Sync } from "./footage";
import { changeVideo, keepingFrames, taggedAt } from "./keepingFrames";

/** Whether `tables` has this row, tagged from the video at the same time. */
function isAsIn(tables: Tables, { id, period, clockMs }: Timed): boolean {
  const row =
    typeof id === "string"
      ? findRow(tables.noteDrafts, id)
      : (findEntry(tables, id) ?? findRow(tables.halfEntries, id));
  return row?.timedBy === "video" && row.period === period && row.clockMs === clockMs;
}

/** A first sync that is undone stays as a cleared one, if entries have been tagged by it. */
function clearedSyncs(undone: Tables, now: Footage, syncs: readonly Sync[]): Sync[] {
  return now.anchors
    .filter(({ period }) => !syncs.some((sync) => sync.period === period))
    .filter(({ period }) =>
      selectEntries(undone).some(
        (one) => one.period === period && taggedAt(now, one) !== undefined,
      ),
    )
    .map(({ sync }) => ({ ...sync, cleared: true }));
}

/**
 * Completes `back`, which undoes a change that was made to `before`, so that every entry tagged from
 * the video keeps its frame: one that returns after a kickoff has moved, and one that was tagged by
 * the kickoff that is being taken back.
 */
export function keepingFramesOnUndo(before: Tables, tables: Tables, back: Change): Change {
  const undone = applyChange(tables, back);
  const video = selectVideo(undone);
  const [then, now] = [selectFootage(before), selectFootage(tables)];
  const movesFootage = selectFootage(undone) !== now;
  if (!video || (!movesFootage && then === now)) return back;
  const cleared = clearedSyncs(undone, now, video.syncs);
  const syncs = [...video.syncs, ...cleared];
  const after = footageOf(video.files, syncs, selectFootage(undone).format);
  const move: Move = (timed) => {
    if (timed.timedBy !== "video" || (!movesFootage && isAsIn(tables, timed))) return null;
    return keepingFrames(isAsIn(before, timed) ? then : now, after)(timed);
  };
  // The ends may go back too, and a place that changes period was tapped by the present ones.
  const moved = retime(undone, move, (event) => {
    const leaves = (move(event) ?? event).period !== event.period;
    return requireMatch(leaves ? tables : undone).homeAttacksLeft.includes(event.period);
  });
  return mergeChanges(back, moved, cleared.length > 0 ? changeVideo(undone, { syncs }) : {});
}
