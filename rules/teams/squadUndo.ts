import { applyChange, difference, mergeChanges, type Change, type Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { undoOf } from "@/rules/core/undo";
import { checkHistory } from "@/rules/match/lineup";
import { removePlayer } from "./players";

/** Takes back an edit of a squad. The players that it added go as deleted ones do, or not at all. */
export function undoSquadEdit(before: Tables, after: Tables): Rule {
  const undo = undoOf(before, difference(before, after));
  return (tables) => {
    const added = undo(tables).players?.remove ?? [];
    const removal = tables.players
      .filter(({ id }) => added.includes(id))
      .reduce<Change>(
        (done, { id }) => mergeChanges(done, removePlayer(applyChange(tables, done), id)),
        {},
      );
    return checkHistory(tables, mergeChanges(removal, undo(applyChange(tables, removal))));
  };
}
