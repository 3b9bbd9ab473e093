import type { MatchTime } from "@/rules/clock/time";
import type { VideoAttachment } from "@/rules/core/model";
import { positionOf } from "./video";

/** Which of `count` equal slices of the video hold a marker, in order. */
export function markedSlices(
  video: VideoAttachment,
  moments: readonly MatchTime[],
  count: number,
): number[] {
  const marked = new Uint8Array(count);
  for (const moment of moments) {
    const position = positionOf(video, moment);
    if (position === null || position > video.durationMs) continue;
    marked[Math.min(count - 1, Math.floor((position / video.durationMs) * count))] = 1;
  }
  return [...marked.keys()].filter((slice) => marked[slice]);
}

/** The marker closest to a position: its place among `moments`, and where it is in the video. */
export function nearestMarker(
  video: VideoAttachment,
  moments: readonly MatchTime[],
  positionMs: number,
): { index: number; atMs: number } | null {
  let nearest = null;
  let least = Infinity;
  for (const [index, moment] of moments.entries()) {
    const atMs = positionOf(video, moment);
    if (atMs === null || atMs > video.durationMs || Math.abs(atMs - positionMs) >= least) continue;
    nearest = { index, atMs };
    least = Math.abs(atMs - positionMs);
  }
  return nearest;
}
