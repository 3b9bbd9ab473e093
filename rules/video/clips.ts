import type { Entry, Settings } from "@/rules/core/model";
import { compareMoments, SECOND } from "@/rules/core/time";
import { findFile, spotOf, type Footage } from "./footage";

/** How long a clip runs before and after its moment. */
export type ClipLength = { beforeMs: number; afterMs: number };

export const CLIP_SIDE_MS = { least: SECOND, most: 30 * SECOND };

/** A part of a file, and the entries that it shows, in match order. */
export type Clip = { fileId: number; fromMs: number; toMs: number; entries: [Entry, ...Entry[]] };

export function clipLengthOf({ clipBeforeMs, clipAfterMs }: Settings): ClipLength {
  return { beforeMs: clipBeforeMs ?? 5 * SECOND, afterMs: clipAfterMs ?? 3 * SECOND };
}

/** The clips of entries that are in match order, with those that overlap as one. */
export function clipsOf(
  footage: Footage,
  entries: readonly Entry[],
  { beforeMs, afterMs }: ClipLength,
): Clip[] {
  const clips: Clip[] = [];
  for (const entry of entries) {
    const spot = spotOf(footage, entry);
    if (typeof spot === "string") continue;
    const { fileId, atMs } = spot;
    const fromMs = Math.max(0, atMs - beforeMs);
    const toMs = Math.min(findFile(footage, fileId)?.durationMs ?? atMs, atMs + afterMs);
    const last = clips.at(-1);
    if (last?.fileId === fileId && fromMs >= last.fromMs && fromMs <= last.toMs) {
      last.toMs = Math.max(last.toMs, toMs);
      last.entries.push(entry);
    } else {
      clips.push({ fileId, fromMs, toMs, entries: [entry] });
    }
  }
  return clips;
}

export function clipWith(clips: readonly Clip[], entryId: number): Clip | undefined {
  return clips.find(({ entries }) => entries.some(({ id }) => id === entryId));
}

/** The clip after or before `clip`, which a correction may have taken out of `clips`. */
export function clipBeside(
  clips: readonly Clip[],
  clip: Clip,
  way: "next" | "previous",
): Clip | undefined {
  const order = (other: Clip): number => compareMoments(other.entries[0], clip.entries[0]);
  return way === "next"
    ? clips.find((other) => order(other) > 0)
    : clips.findLast((other) => order(other) < 0);
}
