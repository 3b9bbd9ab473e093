import { createSelector, weakMapMemoize } from "reselect";
import { isEvent } from "@/rules/core/entries";
import type { ActionType, Entry, HalfEntry, MatchEvent, Tables } from "@/rules/core/model";
import { compareMoments } from "@/rules/core/time";
import { isShot } from "@/rules/library/kinds";

export type Unfinished = MatchEvent | HalfEntry;

/** What waits to be finished, oldest first. */
export const selectUnfinished: (tables: Tables) => Unfinished[] = createSelector(
  [
    (tables: Tables) => tables.events,
    (tables: Tables) => tables.halfEntries,
    (tables: Tables) => tables.actionTypes,
  ],
  (events, halfEntries, actions) =>
    [...events.filter((event) => isUnfinished(event, actions)), ...halfEntries].sort(
      compareMoments,
    ),
);

const shotsAsking = weakMapMemoize(
  (actions: readonly ActionType[]) =>
    new Set(
      actions
        .filter(({ kind, adjectives }) => isShot(kind) && adjectives.some(({ hidden }) => !hidden))
        .map(({ id }) => id),
    ),
);

/** An event with no team, or a shot that could have an adjective and has none. */
export function isUnfinished(entry: Entry, actions: readonly ActionType[]): boolean {
  if (!isEvent(entry)) return false;
  return (
    entry.teamId === null ||
    (entry.adjective === null && shotsAsking(actions).has(entry.actionTypeId))
  );
}
