import { createSelector, weakMapMemoize } from "reselect";
import { isEvent } from "@/rules/core/entries";
import type { ActionType, Entry, HalfEntry, MatchEvent, Tables } from "@/rules/core/model";
import { sieve } from "@/rules/core/sieve";
import { compareMoments } from "@/rules/core/time";
import { isShot } from "@/rules/library/kinds";
import { offeredAdjectives, type Question } from "@/rules/library/library";

export type Unfinished = MatchEvent | HalfEntry;

const shotsAsking = weakMapMemoize(
  (actions: readonly ActionType[]) =>
    new Set(
      actions
        .filter((action) => isShot(action.kind) && offeredAdjectives(action).length > 0)
        .map(({ id }) => id),
    ),
);

/** What keeps an event unfinished: no team, a shot's adjective, or the place of a shot in Follow. */
export function missingFrom(entry: Entry, actions: readonly ActionType[]): Question | undefined {
  if (!isEvent(entry)) return undefined;
  if (entry.teamId === null) return "player";
  if (entry.adjective === null && shotsAsking(actions).has(entry.actionTypeId)) return "adjective";
  return entry.awaitsPlace && entry.x === null ? "location" : undefined;
}

export function isUnfinished(entry: Entry, actions: readonly ActionType[]): boolean {
  return missingFrom(entry, actions) !== undefined;
}

const selectSieve = createSelector([(tables: Tables) => tables.actionTypes], (actions) =>
  sieve((event: MatchEvent) => isUnfinished(event, actions)),
);

/** What waits to be finished, oldest first. */
export const selectUnfinished: (tables: Tables) => Unfinished[] = createSelector(
  [(tables: Tables) => selectSieve(tables)(tables.events), (tables: Tables) => tables.halfEntries],
  (events, halfEntries) => [...events, ...halfEntries].sort(compareMoments),
);
