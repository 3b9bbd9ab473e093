import { createSelector } from "reselect";
import { compareMoments } from "@/rules/clock/time";
import type { Entry, Side, Tables } from "@/rules/core/model";
import { findMember, type Squads } from "@/rules/match/squads";
import { isEvent } from "@/rules/tagging/entries";

/** Whose an entry is: a side's, or `none` while it has no team. */
export type Owner = Side | "none";
export const OWNERS: readonly Owner[] = ["home", "away", "none"];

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

/** The team that an entry is about. An event may have none yet, and a note names a player or none. */
export function teamOf(entry: Entry, squads: Squads): string | null {
  if (entry.kind === "event" || entry.kind === "substitution") return entry.teamId;
  return findMember(squads, entry.playerId ?? null)?.teamId ?? null;
}

export function ownerOf(entry: Entry, squads: Squads): Owner {
  const teamId = teamOf(entry, squads);
  if (teamId === squads.home.team.id) return "home";
  return teamId === squads.away.team.id ? "away" : "none";
}

export function countEvents(entries: readonly Entry[]): number {
  return entries.reduce((count, entry) => (isEvent(entry) ? count + 1 : count), 0);
}
