import type { Box, Size } from "@/component/ui/box";
import type { Side } from "@/rules/core/model";
import { otherSide } from "@/rules/match/squads";
import { HALF, type Half, type Shirt } from "@/rules/tagging/picker";

/** The two halves, and between them a column of buttons, where the halfway line would be. */
const COLUMNS = 2 * HALF.cols + 1;

export function leftSide(turned: boolean): Side {
  return turned ? "away" : "home";
}

export function rightSide(turned: boolean): Side {
  return otherSide(leftSide(turned));
}

export function middleBox({ width, height }: Size, row: number): Box {
  const size = { width: width / COLUMNS, height: height / HALF.rows };
  return { left: HALF.cols * size.width, top: row * size.height, ...size };
}

export function halfBox({ width, height }: Size, onLeft: boolean): Box {
  const across = (HALF.cols * width) / COLUMNS;
  return { left: onLeft ? 0 : width - across, top: 0, width: across, height };
}

/** A formation on the right is turned half round, to face the other. A list reads as lists do. */
export function shirtBox(
  size: Size,
  { rows }: Half,
  { col, row, slot }: Omit<Shirt, "member">,
  onLeft: boolean,
): Box {
  const half = halfBox(size, onLeft);
  const [width, height] = [half.width / HALF.cols, half.height / rows];
  const [across, down] = slot && !onLeft ? [HALF.cols - 1 - col, rows - 1 - row] : [col, row];
  return { left: half.left + across * width, top: down * height, width, height };
}
