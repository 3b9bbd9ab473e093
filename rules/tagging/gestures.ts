import type { Outcome } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";

/** How far a thumb may roll and still be tapping, in points. */
const ROLL = 12;
/** How far it must go to flick or to slide: twice that. */
export const REACH = 2 * ROLL;

/**
 * What a thumb that landed on a cell at `from` says at `to`: up is a success and down a failure.
 * It keeps the `last` answer until it is back where it landed, so that a tremble changes nothing.
 */
export function readFlick(from: Point, to: Point, last: Outcome | null): Outcome | null {
  const [across, down] = [to.x - from.x, to.y - from.y];
  if (Math.abs(down) >= REACH && Math.abs(down) >= Math.abs(across) / 2)
    return down < 0 ? "success" : "failure";
  return Math.hypot(across, down) <= ROLL ? null : last;
}

export function isSlide(from: Point, to: Point): boolean {
  return Math.hypot(to.x - from.x, to.y - from.y) >= REACH;
}
