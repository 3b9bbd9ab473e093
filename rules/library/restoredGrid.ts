import { findRow, mergeChanges, type Change } from "@/rules/core/change";
import type { Grid, GridCell, Tables } from "@/rules/core/model";
import { freeName, hasOwnName, type Names } from "@/rules/core/naming";
import { nextSortIndex } from "@/rules/core/ordering";
import { changeSettings } from "@/rules/core/settings";
import { cellsOf, copiedCells } from "./gridEdits";
import { selectActiveGrid } from "./library";
import { PRESET_CELLS } from "./presets";

export function presetCellsOf(gridId: string): GridCell[] {
  return PRESET_CELLS.filter((cell) => cell.gridId === gridId);
}

function isPresetCell(cell: GridCell): boolean {
  const preset = findRow(PRESET_CELLS, cell.id);
  const fields = Object.keys(cell) as (keyof GridCell)[];
  return preset !== undefined && fields.every((field) => cell[field] === preset[field]);
}

/** Whether a preset grid has a name, a shape or a button of the user's. Empty cells are no loss. */
export function holdsOwnWork(tables: Tables, preset: Grid, names: Names): boolean {
  const grid = findRow(tables.grids, preset.id);
  if (!grid) return false;
  const reshaped = grid.rows !== preset.rows || grid.cols !== preset.cols;
  return reshaped || hasOwnName(grid, names.grid) || !cellsOf(tables, grid.id).every(isPresetCell);
}

/** The name that a rebuilt preset keeps. It gives the preset's own name back. */
export function ownGridName(tables: Tables, grid: Grid, names: Names): string {
  const name = names.grid(grid);
  return grid.name === null ? freeName(name, tables.grids.map(names.grid)) : name;
}

/** Makes a rebuilt preset a grid of the user's own, under `ownId`. If it was in use, it still is. */
export function keepGridAsOwn(tables: Tables, grid: Grid, ownId: string, names: Names): Change {
  const name = ownGridName(tables, grid, names);
  const own = { ...grid, id: ownId, name, sortIndex: nextSortIndex(tables.grids) };
  const remove = cellsOf(tables, grid.id).map(({ id }) => id);
  return mergeChanges(
    {
      grids: { remove: [grid.id], put: [own] },
      gridCells: { remove, put: copiedCells(tables, grid.id, ownId) },
    },
    selectActiveGrid(tables) === grid ? changeSettings(tables, { activeGridId: ownId }) : {},
  );
}
