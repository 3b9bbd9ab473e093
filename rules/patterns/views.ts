import type { Pattern } from "@/rules/core/model";
import { clampToPitch, PITCH, type Point } from "@/rules/core/pitch";

export type BoardView = NonNullable<Pattern["view"]>;

/** In metres: how far from the goal line each view reaches, and how large its marks are drawn. */
export const VIEWS = {
  pitch: { depth: PITCH.length, tokenRadius: 3 },
  box: { depth: 40, tokenRadius: 1.6 },
} as const satisfies Record<BoardView, object>;

/** In metres beyond the edge of the view. */
const OFF_BOARD = 5;

export function viewOf({ view = "pitch" }: Pick<Pattern, "view">): BoardView {
  return view;
}

export function metresBetween(a: Point, b: Point): number {
  return Math.hypot((a.x - b.x) * PITCH.length, (a.y - b.y) * PITCH.width);
}

/** The nearest point that the view shows. */
export function clampToView({ x, y }: Point, view: BoardView): Point {
  return clampToPitch({ x: Math.max(x, 1 - VIEWS[view].depth / PITCH.length), y });
}

/** Whether a token dropped here leaves the board. Just outside the lines counts as on them. */
export function isOffBoard(at: Point, view: BoardView): boolean {
  return metresBetween(at, clampToView(at, view)) > OFF_BOARD;
}
