import { randomId } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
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
import { confirm } from "@/state/core/confirm";
import { perform, submit, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { deleteAsked } from "./library";
import { shownNames } from "./shownNames";

export function createGrid(id: string, draft: GridNameDraft & Shape): Promise<Refusal | null> {
  return submit((tables) => addGrid(tables, id, draft, shownNames));
}

export function saveGridName(id: string, { name }: GridNameDraft): Promise<Refusal | null> {
  return submit((tables) => renameGrid(tables, id, name, shownNames));
}

/** Asks first if the new shape drops any buttons. */
export async function changeShape(id: string, shape: Shape): Promise<void> {
  const count = cellsOutside(useTables.getState(), id, shape).length;
  const resize: Rule = (tables) => resizeGrid(tables, id, shape);
  if (count === 0) return void perform(resize);
  const agreed = await confirm({
    title: i18n.t("library.grids.shrinkTitle", shape),
    message: i18n.t("library.grids.shrinkMessage", { count }),
    confirmLabel: i18n.t("library.grids.shrink"),
  });
  if (agreed) performWithUndo(resize, i18n.t("library.grids.removed", { count }));
}

export function duplicateGrid(id: string): void {
  perform((tables) => copyGrid(tables, id, randomId(), shownNames));
}

export function reorderGrid(id: string, shift: Shift): void {
  perform((tables) => shiftGrid(tables, id, shift));
}

export async function deleteGrid(grid: Grid): Promise<void> {
  const remove: Rule = (tables) => removeGrid(tables, grid.id);
  await deleteAsked(shownNames.grid(grid), remove, i18n.t("library.grids.deleteMessage"));
}

export function saveButton(gridId: string, place: CellPosition, content: CellContent): void {
  perform((tables) => putCell(tables, gridId, place, content));
}

export function moveButton(gridId: string, from: CellPosition, to: CellPosition): void {
  perform((tables) => moveCell(tables, gridId, from, to));
}

export function removeButton(gridId: string, place: CellPosition): void {
  performWithUndo(() => clearCell(gridId, place), i18n.t("library.grids.removed", { count: 1 }));
}
