import { randomId } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Grid } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import type { Refusal } from "@/rules/core/refusal";
import {
  clearCell,
  moveCell,
  putCell,
  type CellContent,
  type CellPosition,
} from "@/rules/library/cellEdits";
import {
  addGrid,
  cellsOutside,
  copyGrid,
  removeGrid,
  renameGrid,
  resizeGrid,
  shiftGrid,
  type GridNameDraft,
  type Shape,
} from "@/rules/library/gridEdits";
import { confirm } from "./confirm";
import { shownNames } from "./shownNames";
import { perform, submit, useTables } from "./tables";

export function createGrid(id: string, draft: GridNameDraft & Shape): Promise<Refusal | null> {
  return submit((tables) => addGrid(tables, id, draft, shownNames));
}

export function saveGridName(id: string, { name }: GridNameDraft): Promise<Refusal | null> {
  return submit((tables) => renameGrid(tables, id, name, shownNames));
}

/** Asks first if the new shape drops any buttons. */
export async function changeShape(id: string, shape: Shape): Promise<void> {
  const count = cellsOutside(useTables.getState(), id, shape).length;
  const agreed =
    count === 0 ||
    (await confirm({
      title: i18n.t("grids.shrinkTitle", shape),
      message: i18n.t("grids.shrinkMessage", { count }),
      confirmLabel: i18n.t("grids.shrink"),
    }));
  if (agreed) perform((tables) => resizeGrid(tables, id, shape));
}

export function duplicateGrid(id: string): void {
  const copyId = randomId();
  perform((tables) => copyGrid(tables, id, copyId, shownNames));
}

export function reorderGrid(id: string, shift: Shift): void {
  perform((tables) => shiftGrid(tables, id, shift));
}

export async function deleteGrid(grid: Grid): Promise<void> {
  // For the only grid there is nothing to ask: the rule refuses, and says why.
  const agreed =
    useTables.getState().grids.length === 1 ||
    (await confirm({
      title: i18n.t("library.deleteTitle", { name: shownNames.grid(grid) }),
      message: i18n.t("grids.deleteMessage"),
      confirmLabel: i18n.t("common.delete"),
    }));
  if (agreed) perform((tables) => removeGrid(tables, grid.id));
}

export function saveButton(gridId: string, place: CellPosition, content: CellContent): void {
  perform((tables) => putCell(tables, gridId, place, content));
}

export function moveButton(gridId: string, from: CellPosition, to: CellPosition): void {
  perform((tables) => moveCell(tables, gridId, from, to));
}

export function removeButton(gridId: string, place: CellPosition): void {
  perform(() => clearCell(gridId, place));
}
