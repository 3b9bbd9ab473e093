import { useState } from "react";
import type { Grid, GridCell } from "@/rules/core/model";
import {
  nextEmptyPlace,
  samePlace,
  type CellContent,
  type CellPosition,
} from "@/rules/library/cellEdits";
import { moveButton, saveButton } from "@/state/library/grids";

type Selection = {
  /** `null` while the grid is full and no button has been tapped. */
  place: CellPosition | null;
  /** The next cell tapped is where the selected button goes. */
  moving: boolean;
  setMoving: (moving: boolean) => void;
  tap: (place: CellPosition) => void;
  /** Fills the selected cell, and selects the next empty one. */
  fill: (content: CellContent) => void;
};

/** The cell being edited: the one last tapped or, failing that, the first empty one. */
export function useChosenCell(grid: Grid, cells: readonly GridCell[]): Selection {
  const [picked, setPicked] = useState<CellPosition | null>(null);
  const [lifted, setLifted] = useState<CellPosition | null>(null);
  const fits = picked !== null && picked.row <= grid.rows && picked.col <= grid.cols;
  const place = fits ? picked : nextEmptyPlace(grid, cells);
  const moving = lifted === place && cells.some((cell) => samePlace(cell, place));
  return {
    place,
    moving,
    setMoving: (lifts) => setLifted(lifts ? place : null),
    tap: (target) => {
      if (place && moving) moveButton(grid.id, place, target);
      setLifted(null);
      setPicked(target);
    },
    fill: (content) => {
      if (!place) return;
      saveButton(grid.id, place, content);
      setPicked(nextEmptyPlace(grid, cells, place));
    },
  };
}
