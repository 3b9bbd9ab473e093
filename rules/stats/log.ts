import { createSelector } from "reselect";
import { compareMoments } from "@/rules/clock/time";
import type { ActionType, Entry, Side, Tables } from "@/rules/core/model";
import { findMember, type Squads } from "@/rules/match/squads";
import { isEvent, isUnfinished, playersIn } from "@/rules/tagging/entries";

/** An entry must pass every filter that is set, and be in any one of the chosen categories. */
export type LogFilter = {
  side: Side | null;
  playerId: string | null;
  categoryIds: readonly string[];
  unfinished: boolean;
};

export const NO_FILTER: LogFilter = {
  side: null,
  playerId: null,
  categoryIds: [],
  unfinished: false,
};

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

export function isFiltering({ side, playerId, categoryIds, unfinished }: LogFilter): boolean {
  return side !== null || playerId !== null || categoryIds.length > 0 || unfinished;
}

/** The team that an entry is about. A note and an unfinished event have none. */
export function teamOf(entry: Entry, squads: Squads): string | null {
  if (entry.kind === "event" || entry.kind === "substitution") return entry.teamId;
  return findMember(squads, entry.playerId ?? null)?.teamId ?? null;
}

export function filterEntries(
  entries: readonly Entry[],
  filter: LogFilter,
  squads: Squads,
  actions: readonly ActionType[],
): readonly Entry[] {
  if (!isFiltering(filter)) return entries;
  const { side, playerId, categoryIds, unfinished } = filter;
  const teamId = side && squads[side].team.id;
  const actionIds = new Set(
    actions.filter(({ categoryId }) => categoryIds.includes(categoryId)).map(({ id }) => id),
  );
  return entries.filter(
    (entry) =>
      (!unfinished || isUnfinished(entry)) &&
      (teamId === null || teamOf(entry, squads) === teamId) &&
      (categoryIds.length === 0 || (isEvent(entry) && actionIds.has(entry.actionTypeId))) &&
      (playerId === null || playersIn(entry).includes(playerId)),
  );
}

export function countEvents(entries: readonly Entry[]): number {
  return entries.reduce((count, entry) => (isEvent(entry) ? count + 1 : count), 0);
}
