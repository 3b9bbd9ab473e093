import { findRow, type Change } from "@/rules/core/change";
import type { Grid, GridCell, Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import type { Shape } from "./gridEdits";
import { cellId, findAdjective, questionsFor, type GridButton, type Question } from "./library";

export type CellPosition = Pick<GridCell, "row" | "col">;
/** What a button records, wherever it is. */
export type CellContent = Omit<GridCell, "id" | "gridId" | keyof CellPosition>;

export const UNBOUND: Binding = { boundPlayerId: null, boundTeamId: null, boundSide: null };

export function samePlace(a: CellPosition, b: CellPosition | null): boolean {
  return a.row === b?.row && a.col === b.col;
}

/** Every place of a grid, in reading order. */
export function placesOf({ rows, cols }: Shape): CellPosition[] {
  return Array.from({ length: rows * cols }, (_, at) => ({
    row: Math.floor(at / cols) + 1,
    col: (at % cols) + 1,
  }));
}

/** The first empty place, or the first one past `from`, going round. `null` if there is no other. */
export function nextEmptyPlace(
  shape: Shape,
  cells: readonly CellPosition[],
  from: CellPosition | null = null,
): CellPosition | null {
  const places = placesOf(shape);
  const at = places.findIndex((place) => samePlace(place, from));
  const round = [...places.slice(at + 1), ...places.slice(0, Math.max(0, at))];
  return round.find((place) => !cells.some((cell) => samePlace(cell, place))) ?? null;
}

function placed(grid: Grid, { row, col }: CellPosition, content: CellContent): GridCell {
  if (row > grid.rows || col > grid.cols) throw new Refusal("refusal.gone");
  return { ...content, id: cellId(grid.id, row, col), gridId: grid.id, row, col };
}

export function putCell(
  tables: Tables,
  gridId: string,
  place: CellPosition,
  content: CellContent,
): Change {
  const grid = required(findRow(tables.grids, gridId));
  const action = required(findRow(tables.actionTypes, content.actionTypeId));
  if (content.adjective !== null) required(findAdjective(action, content.adjective));
  return { gridCells: { put: [placed(grid, place, content)] } };
}

export function clearCell(gridId: string, { row, col }: CellPosition): Change {
  return { gridCells: { remove: [cellId(gridId, row, col)] } };
}

/** Moves a button to an empty place, or swaps it with the button that is there. */
export function moveCell(
  tables: Tables,
  gridId: string,
  from: CellPosition,
  to: CellPosition,
): Change {
  const grid = required(findRow(tables.grids, gridId));
  const moving = required(findRow(tables.gridCells, cellId(gridId, from.row, from.col)));
  const other = findRow(tables.gridCells, cellId(gridId, to.row, to.col));
  const moved = placed(grid, to, moving);
  return other
    ? { gridCells: { put: [moved, placed(grid, from, other)] } }
    : { gridCells: { remove: [moving.id], put: [moved] } };
}

/** What a tap on this button leaves to be asked, when there is no default player or team. */
export function questionsLeft({ cell, action, variant }: GridButton): Question[] {
  const settled = { adjective: variant, player: isBound(cell), location: cell.skipsLocation };
  return questionsFor(action).filter((question) => !settled[question]);
}

export type Binding = Pick<GridCell, "boundPlayerId" | "boundTeamId" | "boundSide">;

export function isBound({ boundPlayerId, boundTeamId, boundSide }: Binding): boolean {
  return (boundPlayerId ?? boundTeamId ?? boundSide) !== null;
}
