import type { GridCell, Tables } from "@/rules/core/model";
import { receptionOutcomes } from "./kinds";

export type Use = Pick<GridCell, "actionTypeId" | "adjective">;

/** What the players' receptions can be read as. Nothing, while there are none. */
export function receptionUses({ actionTypes, events }: Tables): Use[] {
  const ids = actionTypes.filter(({ kind }) => kind === "reception").map(({ id }) => id);
  if (!events.some(({ actionTypeId, playerId }) => playerId && ids.includes(actionTypeId)))
    return [];
  const { passed, lost } = receptionOutcomes(actionTypes);
  return [passed, lost].filter((use) => use !== undefined);
}

/** Every action and adjective that the match's events depend on, as tagged or as read. */
export function recordedUses(tables: Tables): Use[] {
  return [...tables.events, ...receptionUses(tables)];
}

export function usesOf<U extends Use>(uses: readonly U[], actionId: string): U[] {
  return uses.filter(({ actionTypeId }) => actionTypeId === actionId);
}

/** The adjective keys that these events or cells hold for an action, with `null` for none. */
export function keysUsed(uses: readonly Use[], actionId: string): Set<string | null> {
  return new Set(usesOf(uses, actionId).map(({ adjective }) => adjective));
}
