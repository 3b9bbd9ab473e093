import { findRow, type Change } from "@/rules/core/change";
import type { ActionType, Adjective, Tables } from "@/rules/core/model";
import { freelyNamed, hasOwnName, type Names } from "@/rules/core/naming";
import { nextSortIndex } from "@/rules/core/ordering";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { findAdjective } from "./library";
import { isBuiltIn } from "./presets";
import { keysUsed, recordedUses, usesOf, type Use } from "./uses";

/** Whether a preset stays as the user's own when it is restored. A built-in one only loses its name. */
export function staysAsOwn(action: ActionType, names: Names): boolean {
  return !isBuiltIn(action.id) && hasOwnName(action, names.action);
}

/**
 * A preset action as it was installed, but for the user's own adjectives and for whatever these
 * events depend on: the action's marks, and the name and marks of each adjective that they have.
 */
export function restoredAction(
  tables: Tables,
  preset: ActionType,
  names: Names,
  events = recordedUses(tables),
): ActionType {
  const now = findRow(tables.actionTypes, preset.id);
  const others = tables.actionTypes.filter((other) => other !== now);
  const named = freelyNamed(preset, others, names.action);
  if (!now || staysAsOwn(now, names)) return named;
  if (isBuiltIn(now.id)) return { ...named, sortIndex: now.sortIndex };

  const used = keysUsed(events, preset.id);
  const own = now.adjectives.filter(({ key }) => !findAdjective(preset, key));
  const held = now.adjectives.filter(({ key }) => used.has(key));
  const presets = preset.adjectives.map((adjective): Adjective => {
    const inUse = held.find(({ key }) => key === adjective.key);
    return inUse
      ? { ...inUse, hidden: false }
      : freelyNamed(adjective, [...own, ...held], names.adjective);
  });
  const { name, kind, goal } = used.size > 0 ? now : named;
  return { ...named, name, kind, goal, sortIndex: now.sortIndex, adjectives: [...presets, ...own] };
}

/** Makes a renamed preset an action of the user's own, under `ownId`, with its events and buttons. */
export function keepActionAsOwn(tables: Tables, action: ActionType, ownId: string): Change {
  const moved = <U extends Use>(uses: readonly U[]): U[] =>
    usesOf(uses, action.id).map((use) => ({ ...use, actionTypeId: ownId }));
  const own = { ...action, id: ownId, preset: false, sortIndex: nextSortIndex(tables.actionTypes) };
  const [followed] = moved([selectSettings(tables).followed ?? []].flat());
  return {
    ...(followed && changeSettings(tables, { followed })),
    actionTypes: { remove: [action.id], put: [own] },
    events: { put: moved(tables.events) },
    gridCells: { put: moved(tables.gridCells) },
  };
}
