import type { MatchEvent } from "./model";

/** In metres. */
export const PITCH = {
  length: 105,
  width: 68,
  box: { depth: 16.5, width: 40.32 },
  goalArea: { depth: 5.5, width: 18.32 },
  spot: 11,
  circleRadius: 9.15,
  goalWidth: 7.32,
} as const;

/** Fractions of the pitch's length and width. */
export type Point = { x: number; y: number };

/** To a thousandth of the pitch (about 10 cm); a point outside the lines counts as on them. */
export function clampToPitch({ x, y }: Point): Point {
  const snap = (value: number): number => Math.round(Math.min(1, Math.max(0, value)) * 1000) / 1000;
  return { x: snap(x), y: snap(y) };
}

/** Converts between the stored frame and the analyst's view, in either direction. */
export function orient(point: Point, turned: boolean): Point {
  return clampToPitch(turned ? { x: 1 - point.x, y: 1 - point.y } : point);
}

export function locationOf({ x, y }: MatchEvent): Point | null {
  return x === null || y === null ? null : { x, y };
}
