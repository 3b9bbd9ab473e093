import { createSelector } from "reselect";
import { findRow } from "./change";
import type { Entry, MatchEvent, Tables } from "./model";
import { compareMoments } from "./time";

export const ENTRY_COLLECTIONS = ["events", "substitutions", "bookings", "notes"] as const;
export type EntryCollection = (typeof ENTRY_COLLECTIONS)[number];

const COLLECTION_OF: Record<Entry["kind"], EntryCollection> = {
  event: "events",
  substitution: "substitutions",
  booking: "bookings",
  note: "notes",
};

export function isEvent(entry: Entry): entry is MatchEvent {
  return entry.kind === "event";
}

export function collectionOf(entry: Entry): EntryCollection {
  return COLLECTION_OF[entry.kind];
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

/** Every event, substitution, booking and note, in match order. */
export const selectEntries: (tables: Tables) => readonly Entry[] = createSelector(
  [
    (tables: Tables) => tables.events,
    (tables: Tables) => tables.substitutions,
    (tables: Tables) => tables.bookings,
    (tables: Tables) => tables.notes,
  ],
  (...collections) => ([] as Entry[]).concat(...collections).sort(compareMoments),
);

export function countEvents(entries: readonly Entry[]): number {
  return entries.reduce((count, entry) => (isEvent(entry) ? count + 1 : count), 0);
}
