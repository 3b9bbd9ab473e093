import { createSelector } from "reselect";
import { selectFormat } from "@/rules/core/currentMatch";
import {
  PERIODS,
  type Entry,
  type Period,
  type Tables,
  type VideoAttachment,
} from "@/rules/core/model";
import {
  isWellPastEnd,
  MINUTE,
  periodSpan,
  type MatchFormat,
  type MatchTime,
} from "@/rules/core/time";

export type VideoFile = VideoAttachment["files"][number];
export type Sync = VideoAttachment["syncs"][number];
/** A frame of one of the files. */
export type Spot = Pick<Sync, "fileId" | "atMs">;

/** The part of a file that shows one period. Its kickoff is before 0 if the recording began late. */
export type Stretch = {
  sync: Sync;
  file: VideoFile;
  kickoffMs: number;
  fromMs: number;
  toMs: number;
};

/** The files, and the periods that have been found in them, in order. */
export type Footage = {
  files: readonly VideoFile[];
  stretches: readonly Stretch[];
  format: MatchFormat;
};

/** A file that runs this share of a period before a kickoff holds more than the break. */
const LONGEST_BREAK_SHARE = 1 / 2;
/** The end of a break, when the teams line up, belongs to the period about to start. */
const LINING_UP_MS = MINUTE;

export function selectVideo(tables: Tables): VideoAttachment | undefined {
  return tables.videos[0];
}

function lengthOf(period: Period, format: MatchFormat): number {
  return periodSpan(period, format).length * MINUTE;
}

export function footageOf(
  files: readonly VideoFile[] = [],
  syncs: readonly Sync[] = [],
  format: MatchFormat,
): Footage {
  const stretches: Stretch[] = [];
  for (const sync of [...syncs].sort((a, b) => a.period - b.period)) {
    const file = files.find(({ id }) => id === sync.fileId);
    if (!file) continue;
    const kickoffMs = sync.atMs - sync.clockMs;
    let fromMs = Math.max(0, kickoffMs);
    const previous = stretches.findLast((stretch) => stretch.file === file);
    if (previous) {
      // A camera that was restarted late puts this kickoff among the frames of the period before.
      const previousEnd = previous.kickoffMs + lengthOf(previous.sync.period, format);
      fromMs = Math.min(sync.atMs, Math.max(kickoffMs, previousEnd, previous.sync.atMs + 1));
      previous.toMs = fromMs - 1;
    }
    stretches.push({ sync, file, kickoffMs, fromMs, toMs: file.durationMs });
  }
  return { files, stretches, format };
}

/** It stays the same object while only the remembered position changes. */
export const selectFootage: (tables: Tables) => Footage = createSelector(
  [
    (tables: Tables) => selectVideo(tables)?.files,
    (tables: Tables) => selectVideo(tables)?.syncs,
    selectFormat,
  ],
  footageOf,
);

export function findFile({ files }: Footage, fileId: number): VideoFile | undefined {
  return files.find(({ id }) => id === fileId);
}

/** The id of the next file, which after the last is the first. */
export function fileAfter({ files }: Footage, fileId: number): number {
  return (files.find(({ id }) => id > fileId) ?? files[0])?.id ?? fileId;
}

export function stretchOf({ stretches }: Footage, period: Period): Stretch | undefined {
  return stretches.find(({ sync }) => sync.period === period);
}

export function stretchesIn({ stretches }: Footage, fileId: number): Stretch[] {
  return stretches.filter(({ file }) => file.id === fileId);
}

/** The period that a frame is in. What comes before a file's first period counts with it. */
export function stretchAt(footage: Footage, { fileId, atMs }: Spot): Stretch | undefined {
  const inFile = stretchesIn(footage, fileId);
  return inFile.findLast(({ fromMs }) => fromMs <= atMs) ?? inFile[0];
}

export function timeIn({ sync, kickoffMs }: Stretch, atMs: number): MatchTime {
  return { period: sync.period, clockMs: Math.max(0, atMs - kickoffMs) };
}

export type Marked = MatchTime & Pick<Entry, "timedBy">;

/** Why a moment of the match has no frame. */
export type Absence = "unsynced" | "before" | "after";

/** The frame that shows a moment. One tagged from the video may lie past its period's part of it. */
export function spotOf(footage: Footage, { period, clockMs, timedBy }: Marked): Spot | Absence {
  const stretch = stretchOf(footage, period);
  if (!stretch) return "unsynced";
  const { file, kickoffMs, fromMs, toMs } = stretch;
  const atMs = kickoffMs + clockMs;
  if (atMs < fromMs) return "before";
  return atMs > (timedBy === "video" ? file.durationMs : toMs)
    ? "after"
    : { fileId: file.id, atMs };
}

/** The match time in a frame, which is 0 before kickoff; `null` in a file with nothing synced. */
export function timeAt(footage: Footage, spot: Spot): MatchTime | null {
  const stretch = stretchAt(footage, spot);
  if (!stretch) return null;
  const time = timeIn(stretch, spot.atMs);
  if (!isWellPastEnd(time, footage.format)) return time;
  const next = stretchAt(footage, { ...spot, atMs: spot.atMs + LINING_UP_MS });
  return timeIn(next ?? stretch, spot.atMs);
}

/** The period that a file most likely starts with, going by the files before it. */
export function likelyPeriod(footage: Footage, fileId: number): Period {
  const place = footage.files.findIndex(({ id }) => id === fileId);
  const earlier = footage.stretches.filter(({ file }) => footage.files.indexOf(file) < place);
  const after = Math.max(place, ...earlier.map(({ sync }) => sync.period));
  const open = PERIODS.filter((period) => !stretchOf(footage, period));
  return open.find((period) => period > after) ?? open[0] ?? 1;
}

/** A period that must be synced before tagging. `overrun` is the one that seems to run on into it. */
export type MissingSync = { period: Period; overrun: Period | null };

/** The period that a frame seems to show, if that has not been synced. */
export function missingSync(footage: Footage, spot: Spot): MissingSync | null {
  const stretch = stretchAt(footage, spot);
  if (!stretch) return { period: likelyPeriod(footage, spot.fileId), overrun: null };
  const time = timeIn(stretch, spot.atMs);
  const unsynced = (step: number): Period | undefined =>
    PERIODS.find((period) => period === time.period + step && !stretchOf(footage, period));
  const [previous, next] = [unsynced(-1), unsynced(1)];
  const longestBreak = lengthOf(time.period, footage.format) * LONGEST_BREAK_SHARE;
  if (previous && stretch.kickoffMs - spot.atMs > longestBreak) {
    return { period: previous, overrun: null };
  }
  return next && isWellPastEnd(time, footage.format)
    ? { period: next, overrun: time.period }
    : null;
}
