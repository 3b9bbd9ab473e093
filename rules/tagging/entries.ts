import { weakMapMemoize } from "reselect";
import { findRow } from "@/rules/core/change";
import type { ActionType, Entry, MatchEvent, Tables } from "@/rules/core/model";

export const ENTRY_COLLECTIONS = ["events", "substitutions", "bookings", "notes"] as const;
export type EntryCollection = (typeof ENTRY_COLLECTIONS)[number];

const COLLECTION_OF: Record<Entry["kind"], EntryCollection> = {
  event: "events",
  substitution: "substitutions",
  booking: "bookings",
  note: "notes",
};

const shotsAsking = weakMapMemoize(
  (actions: readonly ActionType[]) =>
    new Set(
      actions
        .filter(
          ({ kind, adjectives }) => kind === "shot" && adjectives.some(({ hidden }) => !hidden),
        )
        .map(({ id }) => id),
    ),
);

export function isEvent(entry: Entry): entry is MatchEvent {
  return entry.kind === "event";
}

export function collectionOf(entry: Entry): EntryCollection {
  return COLLECTION_OF[entry.kind];
}

/** An event with no team, or a shot that could have an adjective and has none. */
export function isUnfinished(entry: Entry, actions: readonly ActionType[]): boolean {
  if (!isEvent(entry)) return false;
  return (
    entry.teamId === null ||
    (entry.adjective === null && shotsAsking(actions).has(entry.actionTypeId))
  );
}

export function findEntry(tables: Tables, id: number): Entry | undefined {
  return ENTRY_COLLECTIONS.flatMap((collection) => findRow<Entry>(tables[collection], id) ?? [])[0];
}

/** The entries made last, newest first. */
export function latestEntries(tables: Tables, count: number): Entry[] {
  return ENTRY_COLLECTIONS.flatMap((collection): Entry[] => tables[collection].slice(-count))
    .sort((a, b) => b.id - a.id)
    .slice(0, count);
}

export function lastEntryId(tables: Tables): number {
  return latestEntries(tables, 1)[0]?.id ?? 0;
}

/** The players that an entry is about. */
export function playersIn(entry: Entry): string[] {
  if (entry.kind === "substitution") return [entry.outPlayerId, entry.inPlayerId];
  return entry.playerId ? [entry.playerId] : [];
}
