import type { Side } from "@/rules/core/model";
import { changeSelection, useSelection } from "./selection";

/** A team, a player and "unfinished" each say whose entries to show, so one replaces another. */
const ANYONE = { side: null, playerId: null, receiverId: null, unfinished: false };
/** So do a figure, categories and an action, which say what to show. */
const ANYTHING = { figure: null, categoryIds: [], actionId: null, adjective: null, rated: false };

export function toggleSide(side: Side): void {
  changeSelection({ ...ANYONE, side: useSelection.getState().side === side ? null : side });
}

export function filterByPlayer(playerId: string | null): void {
  changeSelection(playerId ? { ...ANYONE, playerId } : { playerId });
}

export function toggleUnfinished(): void {
  changeSelection({ ...ANYONE, unfinished: !useSelection.getState().unfinished });
}

export function toggleCategory(id: string): void {
  const chosen = useSelection.getState().categoryIds;
  const categoryIds = chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id];
  changeSelection({ ...ANYTHING, categoryIds });
}

export function filterByAction(actionId: string | null): void {
  changeSelection(actionId ? { ...ANYTHING, actionId } : { actionId, adjective: null });
}

export function toggleStarred(): void {
  changeSelection({ starred: !useSelection.getState().starred });
}
