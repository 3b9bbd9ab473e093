import { cutLeft, type Box } from "@/component/ui/box";
import type { Side } from "@/rules/core/model";
import type { Board } from "@/rules/tagging/follow";
import { HALF, type Half, type Shirt } from "@/rules/tagging/picker";

/** The two halves, and between them the teams' buttons, on the halfway line. */
const COLUMNS = 2 * HALF.cols + 1;
/** The rows that each of those takes. A thumb that misses a forward falls between them. */
const BUTTON_ROWS = 2;
/** The share of the board that a team's button has beside the other team's shirts. */
const LONE_BUTTON = 0.28;

/** Where a team's shirts stand and where its button lies, on a board that has them. */
export type TeamPlace = { onLeft: boolean; shirts?: Box; button?: Box };

/** Each team keeps to the end that it defends, as the analyst sees it. */
export function teamPlace(room: Box, board: Board, side: Side, turned: boolean): TeamPlace {
  const onLeft = (side === "home") !== turned;
  const ownEnd = (share: number): Box =>
    onLeft ? cutLeft(room, room.width * share)[0] : cutLeft(room, room.width * (1 - share))[1];
  if (board === "teams") return { onLeft, button: ownEnd(1 / 2) };
  if (board === side) return { onLeft, shirts: ownEnd(1 - LONE_BUTTON) };
  if (board !== "both") return { onLeft, button: ownEnd(LONE_BUTTON) };
  const [width, height] = [room.width / COLUMNS, (room.height * BUTTON_ROWS) / HALF.rows];
  const top = room.top + (onLeft ? 0 : room.height - height);
  const button = { left: room.left + HALF.cols * width, top, width, height };
  return { onLeft, shirts: ownEnd(HALF.cols / COLUMNS), button };
}

/** A formation on the right is turned half round, to face the other. A list reads as lists do. */
export function shirtBox(
  half: Box,
  { rows }: Half,
  { col, row, slot }: Omit<Shirt, "member">,
  onLeft: boolean,
): Box {
  const [width, height] = [half.width / HALF.cols, half.height / rows];
  const [across, down] = slot && !onLeft ? [HALF.cols - 1 - col, rows - 1 - row] : [col, row];
  return { left: half.left + across * width, top: half.top + down * height, width, height };
}
