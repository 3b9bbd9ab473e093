import type { Point } from "@/rules/core/pitch";

export type Box = Size & { left: number; top: number };

/** The top `height` of a box, and what is left below. */
export function cutTop(box: Box, height: number): [Box, Box] {
  return [
    { ...box, height },
    { ...box, top: box.top + height, height: box.height - height },
  ];
}

/** The left `width` of a box, and what is left beside it. */
export function cutLeft(box: Box, width: number): [Box, Box] {
  return [
    { ...box, width },
    { ...box, left: box.left + width, width: box.width - width },
  ];
}

export function contains({ left, top, width, height }: Box, { x, y }: Point): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

export type Size = { width: number; height: number };
