import type { EdgeInsets } from "react-native-safe-area-context";
import type { Size } from "@/component/pitch/PitchLines";
import { LIMITS } from "@/rules/model";
import { TOUCH } from "@/theme/tokens";

export type Box = Size & { left: number; top: number };

/** Where each part of a tagging screen goes. `sheet` runs to the foot of the screen. */
export type DeskLayout = { bars: Box; grid: Box; sheet: Box };

/** Two rows of controls. */
export const BARS_HEIGHT = 2 * (TOUCH + 4) + 4;
const GAP = 3;
const SMALLEST_GRID = { width: LIMITS.gridCols * TOUCH, height: LIMITS.gridRows * TOUCH };
/** A header, the team tabs and five rows of shirts. */
const SHEET_HEIGHT = 7 * (TOUCH + 6);

/**
 * Depends only on the screen, never on the grid or the step, so that no button moves while tagging.
 * Upright the sheet is below the grid; in landscape it is beside it. `footer` is the tab bar.
 */
export function deskLayout(screen: Size, insets: EdgeInsets, footer: number): DeskLayout {
  const { top, left } = insets;
  const width = screen.width - left - insets.right;
  const gridTop = top + BARS_HEIGHT;

  if (screen.width > screen.height) {
    const column = Math.max(SMALLEST_GRID.width + 2 * GAP, Math.round(width * 0.52));
    const foot = Math.max(footer, insets.bottom) + GAP;
    return {
      bars: { left, top, width: column, height: BARS_HEIGHT },
      grid: {
        left: left + GAP,
        top: gridTop,
        width: column - 2 * GAP,
        height: screen.height - gridTop - foot,
      },
      sheet: { left: left + column, top, width: width - column, height: screen.height - top },
    };
  }

  const room = screen.height - gridTop - GAP - insets.bottom;
  const sheet = Math.min(
    room - SMALLEST_GRID.height,
    Math.max(SHEET_HEIGHT, Math.round(room * 0.58)),
  );
  return {
    bars: { left, top, width, height: BARS_HEIGHT },
    grid: { left: left + GAP, top: gridTop, width: width - 2 * GAP, height: room - sheet },
    sheet: { left, top: gridTop + room - sheet + GAP, width, height: sheet + insets.bottom },
  };
}
