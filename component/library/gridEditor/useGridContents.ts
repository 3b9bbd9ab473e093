import { useShallow } from "zustand/react/shallow";
import type { GridCell } from "@/rules/core/model";
import { cellsOf } from "@/rules/library/gridEdits";
import { buttonsOf, type GridButton } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";

/** A cell whose action is hidden is among `cells`, but has no button. */
export type GridContents = { cells: GridCell[]; buttons: GridButton[] };

export function useGridContents(gridId: string): GridContents {
  const cells = useTables(useShallow((tables) => cellsOf(tables, gridId)));
  const actionTypes = useTables((tables) => tables.actionTypes);
  const categories = useTables((tables) => tables.categories);
  return { cells, buttons: buttonsOf(cells, { actionTypes, categories }) };
}
