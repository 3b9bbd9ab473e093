import { findRow, inTurn, type Change, type Rule } from "@/rules/core/change";
import { newId, type Creation } from "@/rules/core/creation";
import type { ActionType, Category, Grid, Tables } from "@/rules/core/model";
import { freelyNamed, type Names } from "@/rules/core/naming";
import { required } from "@/rules/core/refusal";
import { findAdjective } from "./library";
import { PRESET_ACTIONS, PRESET_CATEGORIES, PRESET_GRIDS } from "./presets";
import { keepActionAsOwn, restoredAction, staysAsOwn } from "./restoredAction";
import { holdsOwnWork, keepGridAsOwn, presetCellsOf } from "./restoredGrid";

export type PresetId = { of: "categories" | "actionTypes" | "grids"; id: string };

function others<R extends { id: string }>(rows: readonly R[], { id }: R): R[] {
  return rows.filter((row) => row.id !== id);
}

export function restoredCategory(tables: Tables, preset: Category, names: Names): Category {
  return freelyNamed(preset, others(tables.categories, preset), names.category);
}

/** Sets the user's version of a preset aside, if he has made it his own. */
function keeping({ of, id }: PresetId, names: Names, creation: Creation): Rule {
  return (tables) => {
    const ownId = newId(creation, `${of} ${id}`);
    const action = of === "actionTypes" && findRow(tables.actionTypes, id);
    if (action && staysAsOwn(action, names)) return keepActionAsOwn(tables, action, ownId);
    const grid = of === "grids" && findRow(tables.grids, id);
    if (grid && holdsOwnWork(tables, required(findRow(PRESET_GRIDS, id)), names)) {
      return keepGridAsOwn(tables, grid, ownId, names);
    }
    return {};
  };
}

function puttingAction(preset: ActionType, names: Names): Rule {
  return (tables) => ({ actionTypes: { put: [restoredAction(tables, preset, names)] } });
}

/** The preset grid with its buttons. One whose adjective has been removed asks for another. */
function puttingGrid(preset: Grid, names: Names): Rule {
  return (tables) => {
    const { sortIndex } = findRow(tables.grids, preset.id) ?? preset;
    const grid = freelyNamed({ ...preset, sortIndex }, others(tables.grids, preset), names.grid);
    const cells = presetCellsOf(preset.id).map((cell) => {
      const action = required(findRow(tables.actionTypes, cell.actionTypeId));
      return findAdjective(action, cell.adjective) ? cell : { ...cell, adjective: null };
    });
    return { grids: { put: [grid] }, gridCells: { put: cells } };
  };
}

/** A deleted action's buttons, in those preset grids that the user has not rebuilt. */
function puttingButtons(actionId: string, names: Names): Rule {
  return (tables) => {
    const put = PRESET_GRIDS.filter(
      (grid) => findRow(tables.grids, grid.id) && !holdsOwnWork(tables, grid, names),
    ).flatMap(({ id }) => presetCellsOf(id).filter((cell) => cell.actionTypeId === actionId));
    return { gridCells: { put } };
  };
}

/** Brings one preset back. It erases nothing of the user's, and every event means what it did. */
export function restorePreset(
  tables: Tables,
  preset: PresetId,
  names: Names,
  creation: Creation,
): Change {
  const { of, id } = preset;
  const isDeleted = (action: ActionType): boolean => !findRow(tables.actionTypes, action.id);
  const keep = keeping(preset, names, creation);
  if (of === "categories") {
    const category = restoredCategory(tables, required(findRow(PRESET_CATEGORIES, id)), names);
    return { categories: { put: [category] } };
  }
  if (of === "actionTypes") {
    const action = required(findRow(PRESET_ACTIONS, id));
    const buttons = isDeleted(action) ? [puttingButtons(id, names)] : [];
    return inTurn(tables, [keep, puttingAction(action, names), ...buttons]);
  }
  const needed = new Set(presetCellsOf(id).map((cell) => cell.actionTypeId));
  const actions = PRESET_ACTIONS.filter((action) => needed.has(action.id) && isDeleted(action));
  return inTurn(tables, [
    keep,
    ...actions.map((action) => puttingAction(action, names)),
    puttingGrid(required(findRow(PRESET_GRIDS, id)), names),
  ]);
}

/** The presets in their first order, in the places that the user's own leave free. */
function inFirstOrder<R extends { id: string; sortIndex: number }>(
  presets: readonly R[],
  rows: readonly R[],
): R[] {
  const taken = new Set(rows.filter(({ id }) => !findRow(presets, id)).map((row) => row.sortIndex));
  let sortIndex = -1;
  return presets.map(({ id }) => {
    do sortIndex += 1;
    while (taken.has(sortIndex));
    return { ...required(findRow(rows, id)), sortIndex };
  });
}

/** As `restorePreset`, for all of them, and in their first order. */
export function restorePresets(tables: Tables, names: Names, creation: Creation): Change {
  return inTurn(tables, [
    // Grids first: only a rebuilt one follows a renamed action to its new id.
    ...PRESET_GRIDS.map(({ id }) => keeping({ of: "grids", id }, names, creation)),
    ...PRESET_ACTIONS.map(({ id }) => keeping({ of: "actionTypes", id }, names, creation)),
    ...PRESET_ACTIONS.map((action) => puttingAction(action, names)),
    ...PRESET_GRIDS.map((grid) => puttingGrid(grid, names)),
    (now) => ({
      categories: { put: PRESET_CATEGORIES },
      actionTypes: { put: inFirstOrder(PRESET_ACTIONS, now.actionTypes) },
      grids: { put: inFirstOrder(PRESET_GRIDS, now.grids) },
    }),
  ]);
}
