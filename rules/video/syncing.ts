import type { Change } from "@/rules/core/change";
import type { Period, Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { formatClock, lengthOf, parseClock } from "@/rules/core/time";
import {
  regularEnd,
  selectFootage,
  selectVideo,
  stretchOf,
  type Footage,
  type Sync,
} from "./footage";
import { changeVideo, rearrange } from "./keepingFrames";
import { findFile, spotAt, type ReelFile } from "./reel";

/** Reads `60`, `60 s`, `1:00` or `1:02:30` as a time in the video. */
export function parseOffset(typed: string): number {
  return parseClock(typed.replace(/s\s*$/i, ""), { bareSeconds: true });
}

/**
 * The file whose own time a typed kickoff may be: as a time of the reel it would cut the period
 * before it short, and this file starts nearest to that period's end.
 */
export function fileMeant(footage: Footage, period: Period, typedMs: number): ReelFile | undefined {
  if (period === 1) return undefined;
  const { files, stretches, format } = footage;
  const previous = stretches.findLast((stretch) => stretch.period < period);
  const endMs = previous ? regularEnd(previous, format) : lengthOf(1, format);
  const [file] = files
    .filter(({ startMs }) => startMs > (previous?.syncMs ?? 0))
    .sort((a, b) => Math.abs(a.startMs - endMs) - Math.abs(b.startMs - endMs));
  return file && typedMs < Math.min(endMs, file.startMs, file.durationMs) ? file : undefined;
}

/** The sync that says "at this position, the period's clock reads `clockMs`". */
export function syncAt(footage: Footage, period: Period, atMs: number, clockMs = 0): Sync {
  return { period, ...required(spotAt(footage, atMs)), clockMs };
}

/** The sync that says "the period's recording starts at this position", and leaves its kickoff. */
export function startAt(footage: Footage, period: Period, atMs: number): Sync {
  const { kickoffMs } = required(stretchOf(footage, period));
  if (atMs < kickoffMs) throw new Refusal("video.startTooEarly", { time: formatClock(kickoffMs) });
  return { ...syncAt(footage, period, atMs, atMs - kickoffMs), first: true };
}

/** The syncs with this one. Those of one file lie within it, in the order of their periods. */
function syncsWith(tables: Tables, sync: Sync): Sync[] {
  const footage = selectFootage(tables);
  if (sync.atMs >= required(findFile(footage, sync.fileId)).durationMs) {
    throw new Refusal("video.kickoffPastEnd", { end: formatClock(footage.durationMs) });
  }
  for (const { sync: other, syncMs } of footage.stretches) {
    if (other.fileId !== sync.fileId) continue;
    const values = { time: formatClock(syncMs) };
    if (other.period < sync.period && other.atMs >= sync.atMs) {
      throw new Refusal("video.kickoffTooEarly", values);
    }
    if (other.period > sync.period && other.atMs <= sync.atMs) {
      throw new Refusal("video.kickoffTooLate", values);
    }
  }
  const others = required(selectVideo(tables)).syncs.filter(({ period }) => period !== sync.period);
  return [...others, sync].sort((a, b) => a.period - b.period);
}

/** Syncs a period, and leaves every entry at its time. */
export function setSync(tables: Tables, sync: Sync): Change {
  return changeVideo(tables, { syncs: syncsWith(tables, sync) });
}

/** Syncs a period. Entries tagged from the video keep their frames, and all others their times. */
export function resync(tables: Tables, sync: Sync): Change {
  return rearrange(tables, { syncs: syncsWith(tables, sync) });
}

export function clearSync(tables: Tables, period: Period): Change {
  const video = required(selectVideo(tables));
  const syncs = video.syncs.map((sync) =>
    sync.period === period ? { ...sync, cleared: true as const } : sync,
  );
  return changeVideo(tables, { syncs });
}
