import type { ActionType, Adjective, Category, MatchEvent, Tables } from "@/rules/core/model";
import { bySortIndex } from "@/rules/library/library";

/** Counts of events, by action id and then by adjective key. Names play no part. */
export type Tally = {
  total: number;
  actions: Map<string, { total: number; adjectives: Map<string, number> }>;
};
export type Library = Pick<Tables, "categories" | "actionTypes">;

export function emptyTally(): Tally {
  return { total: 0, actions: new Map() };
}

export function addToTally(tally: Tally, { actionTypeId, adjective }: MatchEvent): void {
  let action = tally.actions.get(actionTypeId);
  if (!action) {
    action = { total: 0, adjectives: new Map() };
    tally.actions.set(actionTypeId, action);
  }
  tally.total += 1;
  action.total += 1;
  if (adjective !== null) {
    action.adjectives.set(adjective, (action.adjectives.get(adjective) ?? 0) + 1);
  }
}

/** An action's total, which includes its events with no adjective. */
export function countAction(tally: Tally, action: ActionType): number {
  return tally.actions.get(action.id)?.total ?? 0;
}

/** The events of an action with this adjective or, for `null`, with none of its adjectives. */
export function countVariant(tally: Tally, action: ActionType, variant: Adjective | null): number {
  if (variant) return tally.actions.get(action.id)?.adjectives.get(variant.key) ?? 0;
  return action.adjectives.reduce(
    (rest, adjective) => rest - countVariant(tally, action, adjective),
    countAction(tally, action),
  );
}

/** The lines into which an action's total splits. A hidden adjective stays while it has events. */
export function variantsOf(tally: Tally, action: ActionType): (Adjective | null)[] {
  const listed = action.adjectives.filter(
    (adjective) => !adjective.hidden || countVariant(tally, action, adjective) > 0,
  );
  return listed.length > 0 ? [...listed, null] : [];
}

/** The actions that have events, hidden ones too, under their categories in the library's order. */
export function countedActions(
  tally: Tally,
  { categories, actionTypes }: Library,
): { category: Category; actions: ActionType[] }[] {
  const counted = actionTypes.filter(({ id }) => tally.actions.has(id)).sort(bySortIndex);
  return [...categories]
    .sort((a, b) => a.index - b.index)
    .map((category) => ({
      category,
      actions: counted.filter(({ categoryId }) => categoryId === category.id),
    }))
    .filter(({ actions }) => actions.length > 0);
}
