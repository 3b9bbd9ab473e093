import { extent, groups, pairs } from "d3-array";
import type { Point } from "@/rules/core/pitch";

/** In points, as are the results. What goes in is in fractions of it. */
type Field = { width: number; height: number };

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MOST_TRIES = 4000;

/** Each item at its place or, if that is taken, at the nearest that is `gap` from all the earlier. */
export function placeApart<T extends Point>(
  items: readonly T[],
  { width, height }: Field,
  gap: number,
): (Point & { item: T })[] {
  const placed: (Point & { item: T })[] = [];
  const isFree = (x: number, y: number): boolean =>
    x >= 0 &&
    x <= width &&
    y >= 0 &&
    y <= height &&
    placed.every((other) => (other.x - x) ** 2 + (other.y - y) ** 2 >= gap ** 2);
  for (const item of items) {
    const home = { x: item.x * width, y: item.y * height };
    let found = home;
    // A sunflower's spiral visits the spots around a place evenly, the nearest first.
    for (let step = 0; step < MOST_TRIES; step += 1) {
      const reach = (gap / 4) * Math.sqrt(step);
      const x = home.x + reach * Math.cos(step * GOLDEN_ANGLE);
      const y = home.y + reach * Math.sin(step * GOLDEN_ANGLE);
      if (!isFree(x, y)) continue;
      found = { x, y };
      break;
    }
    placed.push({ ...found, item });
  }
  return placed;
}

/** For too many to spread: the items of each square of about `side` points, at its centre. */
export function gather<T extends Point>(
  items: readonly T[],
  { width, height }: Field,
  side: number,
): (Point & { items: T[] })[] {
  const columns = Math.max(1, Math.floor(width / side));
  const rows = Math.max(1, Math.floor(height / side));
  const slot = (fraction: number, slots: number): number =>
    Math.min(slots - 1, Math.floor(fraction * slots));
  return groups(items, ({ x, y }) => slot(y, rows) * columns + slot(x, columns)).map(
    ([square, inside]) => ({
      x: (((square % columns) + 0.5) * width) / columns,
      y: ((Math.floor(square / columns) + 0.5) * height) / rows,
      items: inside,
    }),
  );
}

const [LEAST_ZOOM, MOST_ZOOM] = [1.3, 2];
/** How much of a close-up its places may fill. */
const FILLED = 0.8;

/**
 * The part of the field to show, for a path that ends at the goal on the right. That is all of it,
 * unless two steps in a row are closer than `gap`. `top` is a fraction of the field's height.
 */
export function closeUp(
  path: readonly Point[],
  { width, height }: Field,
  gap: number,
): { zoom: number; top: number } {
  const isCrowded = pairs(path).some(
    ([a, b]) => Math.hypot((a.x - b.x) * width, (a.y - b.y) * height) < gap,
  );
  const left = Math.min(...path.map(({ x }) => x));
  const [high = 0, low = 1] = extent([0.5, ...path.map(({ y }) => y)]);
  const zoom = Math.min(MOST_ZOOM, FILLED / Math.max(1 - left, low - high));
  if (!isCrowded || zoom < LEAST_ZOOM) return { zoom: 1, top: 0 };
  return { zoom, top: Math.max(0, Math.min(1 - 1 / zoom, (high + low - 1 / zoom) / 2)) };
}
