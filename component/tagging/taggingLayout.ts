import type { EdgeInsets } from "react-native-safe-area-context";
import type { Size } from "@/component/pitch/PitchLines";
import { LIMITS } from "@/rules/core/model";
import { TOUCH } from "@/theme/tokens";

export type Box = Size & { left: number; top: number };

/** The two rows of controls. The toast lies over the chips, and grows away from the grid. */
type Bars = { clock: Box; chips: Box; toast: Box & { justifyContent: "flex-start" | "flex-end" } };

/** Where each part of a tagging screen goes. `sheet` runs to the foot of the screen. */
export type TaggingLayout = Bars & { grid: Box; sheet: Box; media?: Box };

const MARGIN = 4;
const ROW_HEIGHT = TOUCH + 2 * MARGIN;
const BARS_HEIGHT = 2 * TOUCH + 3 * MARGIN;
const GAP = 3;
const SMALLEST_GRID = { width: LIMITS.gridCols * TOUCH, height: LIMITS.gridRows * TOUCH };
/** A header, the team tabs and five rows of shirts. */
const SHEET_HEIGHT = 7 * (TOUCH + 6);
/** The same, with no shirt lower than a touch target. */
const SMALLEST_SHEET = 5 * TOUCH + 106;
/** The video's own two rows of controls. */
const SMALLEST_MEDIA = 2 * TOUCH + MARGIN;
const PICTURE_SHAPE = 9 / 16;

function row(left: number, top: number, width: number): Box {
  return { left, top: top + MARGIN, width, height: TOUCH };
}

function stackedBars(left: number, top: number, width: number): Bars {
  return {
    clock: row(left, top, width),
    chips: row(left, top + TOUCH + MARGIN, width),
    toast: { left, top, width, height: BARS_HEIGHT - MARGIN, justifyContent: "flex-end" },
  };
}

/** The width of the grid's column in landscape. */
function columnOf(width: number): number {
  return Math.max(SMALLEST_GRID.width + 2 * GAP, Math.round(width * 0.52));
}

/** From the top inset down: the bars, the grid, the sheet. */
function upright(screen: Size, { top, left, right, bottom }: EdgeInsets): TaggingLayout {
  const width = screen.width - left - right;
  const gridTop = top + BARS_HEIGHT;
  const room = screen.height - gridTop - GAP - bottom;
  const sheet = Math.min(
    room - SMALLEST_GRID.height,
    Math.max(SHEET_HEIGHT, Math.round(room * 0.58)),
  );
  return {
    ...stackedBars(left, top, width),
    grid: { left: left + GAP, top: gridTop, width: width - 2 * GAP, height: room - sheet },
    sheet: { left, top: gridTop + room - sheet + GAP, width, height: sheet + bottom },
  };
}

/**
 * Depends only on the screen, never on the grid or the step, so that no button moves while tagging.
 * Upright the sheet is below the grid; in landscape it is beside it. `footer` is the tab bar.
 */
export function taggingLayout(screen: Size, insets: EdgeInsets, footer: number): TaggingLayout {
  if (screen.width <= screen.height) return upright(screen, insets);
  const { top, left } = insets;
  const width = screen.width - left - insets.right;
  const column = columnOf(width);
  const gridTop = top + BARS_HEIGHT;
  const height = screen.height - gridTop - Math.max(footer, insets.bottom) - GAP;
  return {
    ...stackedBars(left, top, column),
    grid: { left: left + GAP, top: gridTop, width: column - 2 * GAP, height },
    sheet: { left: left + column, top, width: width - column, height: screen.height - top },
  };
}

/**
 * The desk with a video, which gets the height that the grid and the sheet can spare. Upright it is
 * above the bars. In landscape the bars share one row, and it is between them and the grid.
 */
export function videoTaggingLayout(screen: Size, insets: EdgeInsets): TaggingLayout {
  const { top, left } = insets;
  const width = screen.width - left - insets.right;
  const spare = screen.height - top - insets.bottom - SMALLEST_GRID.height - GAP;
  const heightOf = (across: number, room: number): number =>
    Math.max(SMALLEST_MEDIA, Math.min(Math.round(across * PICTURE_SHAPE), room));

  if (screen.width <= screen.height) {
    const height = heightOf(width, spare - BARS_HEIGHT - SMALLEST_SHEET);
    return {
      ...upright(screen, { ...insets, top: top + height }),
      media: { left, top, width, height },
    };
  }

  const column = columnOf(width);
  const below = top + ROW_HEIGHT;
  const height = heightOf(column, spare - ROW_HEIGHT - GAP);
  const gridTop = below + height + GAP;
  const chips = row(left + column, top, width - column);
  return {
    clock: row(left, top, column),
    chips,
    toast: { ...chips, height: BARS_HEIGHT, justifyContent: "flex-start" },
    media: { left, top: below, width: column, height },
    grid: {
      left: left + GAP,
      top: gridTop,
      width: column - 2 * GAP,
      height: screen.height - gridTop - insets.bottom - GAP,
    },
    sheet: { left: chips.left, top: below, width: chips.width, height: screen.height - below },
  };
}
