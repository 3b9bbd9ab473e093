import type { Box, Size } from "@/component/ui/box";
import type { CellPosition } from "@/rules/library/cellEdits";
import type { Shape } from "@/rules/library/gridEdits";

/** The dark edge around the cells. */
export const FRAME = 4;

/** Where a cell lies in a picture of its grid. */
export function cellBox({ row, col }: CellPosition, { rows, cols }: Shape, picture: Size): Box {
  const width = (picture.width - 2 * FRAME) / cols;
  const height = (picture.height - 2 * FRAME) / rows;
  return { left: FRAME + (col - 1) * width, top: FRAME + (row - 1) * height, width, height };
}
