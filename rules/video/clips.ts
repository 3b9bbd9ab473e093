import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { Entry, Settings, Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { compareMoments, SECOND } from "@/rules/core/time";
import { isShot } from "@/rules/library/kinds";
import { selectPlay } from "@/rules/tagging/play";
import { frameOf, selectFootage, stretchOf, type Footage } from "./footage";
import { nearestMarker } from "./markers";
import { fileAt } from "./reel";

/** How long a clip runs before and after its moment. */
export type ClipLength = { beforeMs: number; afterMs: number };

export const CLIP_SIDE_MS = { least: SECOND, most: 30 * SECOND };
export const BUILD_UP_MS = { least: 15 * SECOND, most: 30 * SECOND };

/** A part of the reel, and the entries that it shows, in match order. */
export type Clip = { fromMs: number; toMs: number; entries: [Entry, ...Entry[]] };

export function clipLengthOf({ clipBeforeMs, clipAfterMs }: Settings): ClipLength {
  return { beforeMs: clipBeforeMs ?? 5 * SECOND, afterMs: clipAfterMs ?? 3 * SECOND };
}

/** How much play before an entry is part of it: a shot has its move, and a star what led to it. */
function buildUpOf(tables: Tables, entry: Entry): number {
  const kind = isEvent(entry) ? findRow(tables.actionTypes, entry.actionTypeId)?.kind : null;
  if (!entry.starred && !isShot(kind ?? null)) return 0;
  const [first = entry] = selectPlay(tables).shots.get(entry.id)?.move ?? [];
  return Math.min(BUILD_UP_MS.most, Math.max(BUILD_UP_MS.least, entry.clockMs - first.clockMs));
}

/** An entry's own clip, which takes in neither the next period nor the files before its own. */
export function clipOf(tables: Tables, entry: Entry): Clip | undefined {
  const footage = selectFootage(tables);
  const atMs = frameOf(footage, entry);
  if (typeof atMs === "string") return undefined;
  const { beforeMs, afterMs } = clipLengthOf(selectSettings(tables));
  const stretch = stretchOf(footage, entry.period);
  const firstMs = fileAt(footage, Math.min(atMs, stretch?.earliestMs ?? 0))?.startMs ?? 0;
  const endMs = stretch && stretch.toMs >= atMs ? stretch.toMs : footage.durationMs;
  return {
    fromMs: Math.max(firstMs, atMs - Math.max(beforeMs, buildUpOf(tables, entry))),
    toMs: Math.min(atMs + afterMs, endMs),
    entries: [entry],
  };
}

/** The clips of entries that are in match order, with those that overlap as one. */
export function clipsOf(tables: Tables, entries: readonly Entry[]): Clip[] {
  const clips: Clip[] = [];
  for (const entry of entries) {
    let clip = clipOf(tables, entry);
    if (!clip) continue;
    // A long build-up can reach back over several clips.
    for (let last = clips.at(-1); last; last = clips.at(-1)) {
      if (clip.fromMs > last.toMs || clip.toMs < last.fromMs) break;
      last.fromMs = Math.min(last.fromMs, clip.fromMs);
      last.toMs = Math.max(last.toMs, clip.toMs);
      for (const shown of clip.entries) last.entries.push(shown);
      clip = last;
      clips.pop();
    }
    clips.push(clip);
  }
  return clips;
}

export function clipWith(clips: readonly Clip[], entryId: number): Clip | undefined {
  return clips.find(({ entries }) => entries.some(({ id }) => id === entryId));
}

/** The entry of a clip that is nearest to the playhead. */
export function entryAt(footage: Footage, { entries }: Clip, atMs: number): Entry {
  return entries[nearestMarker(footage, entries, atMs)?.index ?? 0] ?? entries[0];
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
