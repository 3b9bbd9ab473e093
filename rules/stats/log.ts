import type { ActionType, Entry, Side } from "@/rules/core/model";
import { type Squads } from "@/rules/match/squads";
import { isEvent, isUnfinished, playersIn } from "@/rules/tagging/entries";
import { teamOf } from "./entries";

export { countEvents, selectEntries, teamOf } from "./entries";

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


export function isFiltering({ side, playerId, categoryIds, unfinished }: LogFilter): boolean {
  return side !== null || playerId !== null || categoryIds.length > 0 || unfinished;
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

