import { spotOf, type Footage, type Marked, type Spot, type VideoFile } from "./footage";

/** Which of `count` equal slices of a file hold a marker, in order. */
export function markedSlices(
  footage: Footage,
  file: VideoFile,
  moments: readonly Marked[],
  count: number,
): number[] {
  const marked = new Uint8Array(count);
  for (const moment of moments) {
    const spot = spotOf(footage, moment);
    if (typeof spot === "string" || spot.fileId !== file.id) continue;
    marked[Math.min(count - 1, Math.floor((spot.atMs / file.durationMs) * count))] = 1;
  }
  return [...marked.keys()].filter((slice) => marked[slice]);
}

/** The marker closest to a frame in its file: its place among `moments`, and where it is. */
export function nearestMarker(
  footage: Footage,
  moments: readonly Marked[],
  { fileId, atMs }: Spot,
): { index: number; atMs: number } | null {
  let nearest = null;
  let least = Infinity;
  for (const [index, moment] of moments.entries()) {
    const spot = spotOf(footage, moment);
    if (typeof spot === "string" || spot.fileId !== fileId) continue;
    if (Math.abs(spot.atMs - atMs) >= least) continue;
    nearest = { index, atMs: spot.atMs };
    least = Math.abs(spot.atMs - atMs);
  }
  return nearest;
}
