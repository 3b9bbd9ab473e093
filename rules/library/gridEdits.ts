import { z } from "zod";
import { findRow, mergeChanges, type Change } from "@/rules/core/change";
import { LIMITS, type Grid, type GridCell, type Tables } from "@/rules/core/model";
import { checkNameFree, freeName, renamed, typedName, type Names } from "@/rules/core/naming";
import { nextSortIndex, shifted, type Shift } from "@/rules/core/ordering";
import { Refusal, required } from "@/rules/core/refusal";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { cellId, selectGrids } from "./library";

export const gridNameForm = z.object({ name: typedName });

export const newGridForm = gridNameForm.extend({ rows: z.int(), cols: z.int() });

export type GridNameDraft = z.infer<typeof gridNameForm>;
export type Shape = Pick<Grid, "rows" | "cols">;

export const FIRST_SHAPE: Shape = { rows: 3, cols: 4 };

/** Why a grid cannot have this shape; `null` if it can. */
export function shapeRefusal({ rows, cols }: Shape): Refusal | null {
  if (rows < 1 || rows > LIMITS.gridRows) {
    return new Refusal("library.grids.refusal.rows", { rows, limit: LIMITS.gridRows });
  }
  if (cols < 1 || cols > LIMITS.gridCols) {
    return new Refusal("library.grids.refusal.cols", { cols, limit: LIMITS.gridCols });
  }
  if (rows * cols < LIMITS.gridMinCells) {
    return new Refusal("library.grids.refusal.tooSmall", { limit: LIMITS.gridMinCells });
  }
  return null;
}

function checkedShape({ rows, cols }: Shape): Shape {
  const refusal = shapeRefusal({ rows, cols });
  if (refusal) throw refusal;
  return { rows, cols };
}

function checkGridName(tables: Tables, name: string, names: Names, grid?: Grid): void {
  const others = tables.grids.filter((other) => other !== grid).map(names.grid);
  checkNameFree(name, grid && names.grid(grid), others, "library.grids.refusal.nameTaken");
}

export function cellsOf(tables: Tables, gridId: string): GridCell[] {
  return tables.gridCells.filter((cell) => cell.gridId === gridId);
}

/** The cells that a smaller shape has no room for. */
export function cellsOutside(tables: Tables, gridId: string, { rows, cols }: Shape): GridCell[] {
  return cellsOf(tables, gridId).filter((cell) => cell.row > rows || cell.col > cols);
}

export function addGrid(
  tables: Tables,
  id: string,
  { name, ...shape }: GridNameDraft & Shape,
  names: Names,
): Change {
  checkGridName(tables, name, names, findRow(tables.grids, id));
  const sortIndex = nextSortIndex(tables.grids);
  return { grids: { put: [{ id, name, ...checkedShape(shape), sortIndex }] } };
}

export function renameGrid(tables: Tables, id: string, name: string, names: Names): Change {
  const grid = required(findRow(tables.grids, id));
  checkGridName(tables, name, names, grid);
  return { grids: { put: [renamed(grid, name, names.grid)] } };
}

export function resizeGrid(tables: Tables, id: string, shape: Shape): Change {
  return {
    grids: { put: [{ ...required(findRow(tables.grids, id)), ...checkedShape(shape) }] },
    gridCells: { remove: cellsOutside(tables, id, shape).map((cell) => cell.id) },
  };
}

/** A grid's cells, made over to the grid `copyId`. */
export function copiedCells(tables: Tables, id: string, copyId: string): GridCell[] {
  return cellsOf(tables, id).map((cell) => ({
    ...cell,
    id: cellId(copyId, cell.row, cell.col),
    gridId: copyId,
  }));
}

/** The copy comes right after its original. */
export function copyGrid(tables: Tables, id: string, copyId: string, names: Names): Change {
  const original = required(findRow(tables.grids, id));
  const name = freeName(names.grid(original), tables.grids.map(names.grid));
  const grids = selectGrids(tables)
    .flatMap((grid) => (grid === original ? [grid, { ...grid, id: copyId, name }] : [grid]))
    .map((grid, sortIndex) => ({ ...grid, sortIndex }));
  return { grids: { put: grids }, gridCells: { put: copiedCells(tables, id, copyId) } };
}

export function shiftGrid(tables: Tables, id: string, shift: Shift): Change {
  const grid = required(findRow(tables.grids, id));
  return { grids: { put: shifted(tables.grids, tables.grids, grid, shift) } };
}

/** One grid always remains. If this one was in use, the first of the others takes over. */
export function removeGrid(tables: Tables, id: string): Change {
  const heir = selectGrids(tables).find((grid) => grid.id !== id);
  if (!heir) throw new Refusal("library.grids.refusal.lastGrid");
  const inUse = selectSettings(tables).activeGridId === id;
  return mergeChanges(
    { grids: { remove: [id] }, gridCells: { remove: cellsOf(tables, id).map((cell) => cell.id) } },
    inUse ? changeSettings(tables, { activeGridId: heir.id }) : {},
  );
}
