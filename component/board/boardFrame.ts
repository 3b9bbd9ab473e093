import { fitPitch, type PitchFrame, type Size } from "@/component/pitch/PitchLines";
import { PITCH, type Point } from "@/rules/core/pitch";

/**
 * The board stands the pitch upright, attacking upwards, to fill a phone. `pitch` is the frame before
 * it is turned, and `scale` is in points per metre.
 */
export type BoardFrame = Size & { pitch: PitchFrame; scale: number };

/** Of the board's width: room for a token that stands on a line. */
const MARGIN = 0.05;

export function fitBoard(room: Size): BoardFrame {
  const turned = { width: room.height, height: room.width };
  const pitch = fitPitch(turned, MARGIN * fitPitch(turned, 0).height);
  return {
    width: pitch.height + 2 * pitch.margin,
    height: pitch.width + 2 * pitch.margin,
    pitch,
    scale: pitch.width / PITCH.length,
  };
}

/** A touch on the board as fractions of the pitch, which pass 0 and 1 outside its lines. */
export function touchedPoint({ pitch }: BoardFrame, touch: Point): Point {
  return {
    x: 1 - (touch.y - pitch.margin) / pitch.width,
    y: (touch.x - pitch.margin) / pitch.height,
  };
}

/** Metres from the top left corner flag. Marks are drawn in these, so they scale with the pitch. */
export function inMetres({ x, y }: Point): Point {
  return { x: y * PITCH.width, y: (1 - x) * PITCH.length };
}
