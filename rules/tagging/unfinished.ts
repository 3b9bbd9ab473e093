import { createSelector } from "reselect";
import { compareMoments } from "@/rules/clock/time";
import type { HalfEntry, MatchEvent, Tables } from "@/rules/core/model";
import { isUnfinished } from "./entries";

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
