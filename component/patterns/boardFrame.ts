import type { Size } from "@/component/ui/box";
import { PITCH, type Point } from "@/rules/core/pitch";
import { VIEWS, type BoardView } from "@/rules/patterns/views";

/** How a view lies on the screen. The attack runs upwards if it is `upright`, or else to the right. */
export type BoardFrame = Size & {
  view: BoardView;
  upright: boolean;
  /** In points per metre. */
  scale: number;
  /** In points: the grass around the lines, where a token that stands on one still shows whole. */
  margin: number;
};

/** In metres. */
const MARGIN = { pitch: 3.4, box: 2.5 };

function fit(room: Size, view: BoardView, upright: boolean): BoardFrame {
  const across = PITCH.width + 2 * MARGIN[view];
  const along = VIEWS[view].depth + 2 * MARGIN[view];
  const [width, height] = upright ? [across, along] : [along, across];
  const scale = Math.max(0.1, Math.min(room.width / width, room.height / height));
  const margin = MARGIN[view] * scale;
  return { width: width * scale, height: height * scale, view, upright, scale, margin };
}

/**
 * The whole pitch stands upright. The penalty area keeps both corner flags, so it is only a closer
 * view if its goal line lies along the longer side of the room.
 */
export function fitBoard(room: Size, view: BoardView): BoardFrame {
  return fit(room, view, view === "pitch" || room.width >= room.height);
}

/** A touch on the board as fractions of the pitch, which pass 0 and 1 outside its lines. */
export function touchedPoint({ view, upright, scale, margin }: BoardFrame, touch: Point): Point {
  const [left, top] = [(touch.x - margin) / scale, (touch.y - margin) / scale];
  const [fromGoal, across] = upright ? [top, left] : [VIEWS[view].depth - left, top];
  return { x: 1 - fromGoal / PITCH.length, y: across / PITCH.width };
}

/** Metres from the view's top left corner. Marks are drawn in these, so they scale with the pitch. */
export function inMetres({ view, upright }: BoardFrame, { x, y }: Point): Point {
  const [fromGoal, across] = [(1 - x) * PITCH.length, y * PITCH.width];
  return upright ? { x: across, y: fromGoal } : { x: VIEWS[view].depth - fromGoal, y: across };
}
