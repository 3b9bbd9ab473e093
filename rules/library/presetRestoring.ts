import { findRow, type Change } from "@/rules/core/change";
import type { ActionType, Tables } from "@/rules/core/model";
import { freeName, renamed, type Names } from "@/rules/core/naming";
import { findAdjective } from "./library";
import { PRESET_ACTIONS, PRESET_CATEGORIES, PRESET_CELLS, PRESET_GRIDS } from "./presets";

/** Where one of the user's own has taken a preset's name, it is the preset that gets a number. */
function namedAround<R extends { name: string | null }>(
  presets: readonly R[],
  own: readonly R[],
  shown: (row: R) => string,
): R[] {
  const taken = own.map(shown);
  return presets.map((preset) => renamed(preset, freeName(shown(preset), taken), shown));
}

/** The presets in their first order, in the places that the user's own leave free. */
function fittedAround<R extends { id: string; name: string | null; sortIndex: number }>(
  presets: readonly R[],
  rows: readonly R[],
  shown: (row: R) => string,
): R[] {
  const own = rows.filter((row) => !findRow(presets, row.id));
  const taken = new Set(own.map((row) => row.sortIndex));
  let sortIndex = -1;
  return namedAround(presets, own, shown).map((preset) => {
    do sortIndex += 1;
    while (taken.has(sortIndex));
    return { ...preset, sortIndex };
  });
}

function withOwnAdjectives(tables: Tables, preset: ActionType, names: Names): ActionType {
  const current = findRow(tables.actionTypes, preset.id)?.adjectives ?? [];
  const own = current.filter(({ key }) => !findAdjective(preset, key));
  const adjectives = [...namedAround(preset.adjectives, own, names.adjective), ...own];
  return { ...preset, adjectives };
}

/** Every preset as it was installed. The user's own actions, adjectives and grids stay as they are. */
export function restorePresets(tables: Tables, names: Names): Change {
  const actions = fittedAround(PRESET_ACTIONS, tables.actionTypes, names.action);
  const oldCells = tables.gridCells.filter((cell) => findRow(PRESET_GRIDS, cell.gridId));
  return {
    categories: { put: PRESET_CATEGORIES },
    actionTypes: { put: actions.map((action) => withOwnAdjectives(tables, action, names)) },
    grids: { put: fittedAround(PRESET_GRIDS, tables.grids, names.grid) },
    gridCells: { remove: oldCells.map((cell) => cell.id), put: PRESET_CELLS },
  };
}
