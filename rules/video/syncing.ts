import { entriesMovedBy, retime, type Move } from "@/rules/clock/retiming";
import { mergeChanges, type Change } from "@/rules/core/change";
import type { Period, Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { formatClock, parseClock } from "@/rules/core/time";
import { changeVideo } from "./files";
import {
  findFile,
  footageOf,
  selectFootage,
  selectVideo,
  stretchAt,
  stretchOf,
  timeAt,
  type Footage,
  type Sync,
} from "./footage";

/** Reads `60`, `60 s`, `1:00` or `1:02:30` as a time in the video. */
export function parseOffset(typed: string): number {
  return parseClock(typed.replace(/s\s*$/i, ""), { bareSeconds: true });
}

function syncsBut(tables: Tables, period: Period): Sync[] {
  return required(selectVideo(tables)).syncs.filter((sync) => sync.period !== period);
}

/** The syncs with this one. Those of one file lie within it, in the order of their periods. */
function syncsWith(tables: Tables, sync: Sync): Sync[] {
  const { durationMs } = required(findFile(selectFootage(tables), sync.fileId));
  if (sync.atMs >= durationMs) {
    throw new Refusal("video.kickoffPastEnd", { end: formatClock(durationMs) });
  }
  const others = syncsBut(tables, sync.period);
  for (const other of others.filter(({ fileId }) => fileId === sync.fileId)) {
    const values = { time: formatClock(other.atMs) };
    if (other.period < sync.period && other.atMs >= sync.atMs) {
      throw new Refusal("video.kickoffTooEarly", values);
    }
    if (other.period > sync.period && other.atMs <= sync.atMs) {
      throw new Refusal("video.kickoffTooLate", values);
    }
  }
  return [...others, sync].sort((a, b) => a.period - b.period);
}

/** Syncs a period, and leaves every entry at its time. */
export function setSync(tables: Tables, sync: Sync): Change {
  return changeVideo(required(selectVideo(tables)), { syncs: syncsWith(tables, sync) });
}

export function clearSync(tables: Tables, period: Period): Change {
  return changeVideo(required(selectVideo(tables)), { syncs: syncsBut(tables, period) });
}

/** Gives each entry that was tagged from a file the time that its frame has now. */
function keepingFrames(before: Footage, after: Footage): Move {
  return ({ period, clockMs, timedBy, createdAt = Infinity }) => {
    const [was, own] = [stretchOf(before, period), stretchOf(after, period)];
    if (timedBy !== "video" || !was || was.file !== own?.file) return null;
    if (createdAt < was.file.attachedAt) return null;
    const frame = { fileId: was.file.id, atMs: was.kickoffMs + clockMs };
    const holder = stretchAt(after, frame) ?? own;
    const sameHolder = holder.sync.period === stretchAt(before, frame)?.sync.period;
    if (sameHolder && own.kickoffMs === was.kickoffMs) return null;
    const home = timeAt(after, frame)?.period === period ? own : holder;
    const time = { period: home.sync.period, clockMs: frame.atMs - home.kickoffMs };
    // A tag made before kickoff was saved as 0, and stays there.
    return clockMs === 0 && (home !== own || time.clockMs < 0) ? null : time;
  };
}

function retiming(tables: Tables, sync: Sync): Change {
  const before = selectFootage(tables);
  const after = footageOf(before.files, syncsWith(tables, sync), before.format);
  return retime(tables, keepingFrames(before, after));
}

/** Syncs a period. Entries tagged from the video keep their frames, and all others their times. */
export function resync(tables: Tables, sync: Sync): Change {
  return mergeChanges(retiming(tables, sync), setSync(tables, sync));
}

/** How many entries `resync` moves. */
export function movedByResync(tables: Tables, sync: Sync): number {
  return entriesMovedBy(retiming(tables, sync));
}
