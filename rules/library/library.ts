import { createSelector } from "reselect";
import { findRow } from "@/rules/core/change";
import type {
  ActionType,
  Adjective,
  Category,
  Grid,
  GridCell,
  Outcome,
  Tables,
} from "@/rules/core/model";
import { bySortIndex } from "@/rules/core/ordering";
import { selectSettings } from "@/rules/core/settings";

/** A grid cell with what it refers to looked up. */
export type GridButton = {
  cell: GridCell;
  action: ActionType;
  category: Category;
  /** The adjective that the cell fixes, if it is a variant button. */
  variant: Adjective | undefined;
};

export function offeredAdjectives(action: Pick<ActionType, "adjectives">): Adjective[] {
  return action.adjectives.filter((adjective) => !adjective.hidden);
}

export function findAdjective(action: ActionType, key: string | null): Adjective | undefined {
  return action.adjectives.find((adjective) => adjective.key === key);
}

export function cellId(gridId: string, row: number, col: number): string {
  return `${gridId}:${row}:${col}`;
}

/** A cell that asks for everything: no binding, no fixed adjective. */
export function plainCell(
  gridId: string,
  row: number,
  col: number,
  actionTypeId: string,
): GridCell {
  return {
    id: cellId(gridId, row, col),
    gridId,
    row,
    col,
    actionTypeId,
    boundPlayerId: null,
    boundTeamId: null,
    boundSide: null,
    adjective: null,
    skipsLocation: false,
  };
}

export const selectGrids: (tables: Tables) => Grid[] = createSelector(
  [(tables: Tables) => tables.grids],
  (grids) => [...grids].sort(bySortIndex),
);

export function selectActiveGrid(tables: Tables): Grid | undefined {
  return findRow(tables.grids, selectSettings(tables).activeGridId) ?? selectGrids(tables)[0];
}

/** The buttons of these cells. A hidden action leaves its cell empty; a hidden variant is asked. */
export function buttonsOf(
  cells: readonly GridCell[],
  { actionTypes, categories }: Pick<Tables, "actionTypes" | "categories">,
): GridButton[] {
  return cells.flatMap((cell) => {
    const action = findRow(actionTypes, cell.actionTypeId);
    const category = action && findRow(categories, action.categoryId);
    if (!action || action.hidden || !category) return [];
    const variant = offeredAdjectives(action).find(({ key }) => key === cell.adjective);
    return [{ cell, action, category, variant }];
  });
}

export const selectActiveButtons: (tables: Tables) => GridButton[] = createSelector(
  [
    selectActiveGrid,
    (tables: Tables) => tables.gridCells,
    (tables: Tables) => tables.actionTypes,
    (tables: Tables) => tables.categories,
  ],
  (grid, cells, actionTypes, categories) =>
    buttonsOf(
      cells.filter((cell) => cell.gridId === grid?.id),
      { actionTypes, categories },
    ),
);

/** The adjective that a flick answers with: the first with this outcome that is no goal. */
export function adjectiveFor(
  action: Pick<ActionType, "adjectives" | "goal">,
  outcome: Outcome,
): Adjective | undefined {
  if (action.goal !== null) return undefined;
  return offeredAdjectives(action).find((each) => each.outcome === outcome && each.goal === null);
}

/** What the sheet asks about an event, in this order. */
export type Question = "adjective" | "player" | "location";

/** Every question that applies to an action. */
export function questionsFor(action: ActionType): Question[] {
  const questions: Question[] = offeredAdjectives(action).length > 0 ? ["adjective"] : [];
  return action.asksLocation ? [...questions, "player", "location"] : [...questions, "player"];
}
