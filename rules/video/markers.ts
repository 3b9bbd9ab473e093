import { minIndex } from "d3-array";
import { frameOf, type Footage, type Marked } from "./footage";

/** Which of `count` equal slices of the reel hold a marker, in order. */
export function markedSlices(
  footage: Footage,
  moments: readonly Marked[],
  count: number,
): number[] {
  const marked = new Uint8Array(count);
  for (const moment of moments) {
    const atMs = frameOf(footage, moment);
    if (typeof atMs === "string") continue;
    marked[Math.min(count - 1, Math.floor((atMs / footage.durationMs) * count))] = 1;
  }
  return [...marked.keys()].filter((slice) => marked[slice]);
}

/** The marker closest to a position: its place among `moments`, and where it is. */
export function nearestMarker(
  footage: Footage,
  moments: readonly Marked[],
  toMs: number,
): { index: number; atMs: number } | null {
  const frames = moments.map((moment) => frameOf(footage, moment));
  const index = minIndex(frames, (ms) => (typeof ms === "number" ? Math.abs(ms - toMs) : null));
  const atMs = frames[index];
  return typeof atMs === "number" ? { index, atMs } : null;
}
