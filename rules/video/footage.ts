import { createSelector } from "reselect";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Entry, Period, Tables, VideoAttachment } from "@/rules/core/model";
import {
  isWellPastEnd,
  MINUTE,
  lengthOf,
  longestOf,
  type MatchFormat,
  type MatchTime,
} from "@/rules/core/time";
import { positionOf, reelOf, type Reel, type VideoFile } from "./reel";

export type Sync = VideoAttachment["syncs"][number];

/** A sync on the reel. Its kickoff is before any frame of the period if the recording began late. */
export type Anchor = { sync: Sync; period: Period; syncMs: number; kickoffMs: number };

type Start = {
  /** From here on, frames are read as this period's. */
  fromMs: number;
  /** Its recording may begin as early as this, so its markers are looked for from here. */
  earliestMs: number;
  /** Whether the frames between the two may show either period. */
  guessed?: boolean;
};

/** The part of the reel that shows one period. */
export type Stretch = Anchor & Start & { toMs: number };

/** The reel, and the periods that have been found on it, in the order in which they play. */
export type Footage = Reel & {
  stretches: readonly Stretch[];
  /** Also those of the syncs that were cleared. */
  anchors: readonly Anchor[];
  format: MatchFormat;
};

/** The end of a break, when the teams line up, belongs to the period about to start. */
const LINING_UP_MS = MINUTE;

export function selectVideo(tables: Tables): VideoAttachment | undefined {
  return tables.videos[0];
}

/** Where the regular time of a period ends on the reel. */
export function regularEnd({ period, kickoffMs }: Anchor, format: MatchFormat): number {
  return kickoffMs + lengthOf(period, format);
}

const startingAt = (fromMs: number): Start => ({ fromMs, earliestMs: fromMs });

/**
 * A camera that was restarted late puts a kickoff among the frames of the period before. The cut is
 * where two files meet, if just one such place fits; else that period keeps its added time.
 */
function startOf(
  reel: Reel,
  own: Anchor,
  previous: Anchor | undefined,
  format: MatchFormat,
): Start {
  const { sync, syncMs, kickoffMs } = own;
  if (sync.first || sync.clockMs === 0) return startingAt(syncMs);
  const least = Math.max(0, kickoffMs, (previous?.syncMs ?? -1) + 1);
  const seams = reel.files
    .map(({ startMs }) => startMs)
    .filter((ms) => ms >= least && ms <= syncMs);
  if (!previous) return startingAt(own.period === 1 ? least : (seams[0] ?? least));

  const latestMs = previous.kickoffMs + longestOf(previous.period, format);
  const fits = (ms: number): boolean => ms <= latestMs;
  if (!fits(least)) return startingAt(least);
  const cuts = seams.filter(fits);
  const [cut] = cuts;
  if (cut !== undefined && cuts.length === 1) return startingAt(cut);
  const earliestMs = Math.min(syncMs, cut ?? Math.max(least, regularEnd(previous, format)));
  if (cut === undefined && fits(syncMs)) return { fromMs: syncMs, earliestMs };
  return { fromMs: cuts.at(-1) ?? latestMs, earliestMs, guessed: true };
}

export function footageOf(
  files: readonly VideoFile[] = [],
  syncs: readonly Sync[] = [],
  format: MatchFormat,
): Footage {
  const reel = reelOf(files);
  const anchors = syncs
    .flatMap((sync) => {
      const syncMs = positionOf(reel, sync);
      if (syncMs === undefined) return [];
      return { sync, period: sync.period, syncMs, kickoffMs: syncMs - sync.clockMs };
    })
    .sort((a, b) => a.syncMs - b.syncMs);
  const stretches: Stretch[] = [];
  for (const anchor of anchors.filter(({ sync }) => !sync.cleared)) {
    const previous = stretches.at(-1);
    const start = startOf(reel, anchor, previous, format);
    if (previous) previous.toMs = start.fromMs - 1;
    stretches.push({ ...anchor, ...start, toMs: reel.durationMs });
  }
  return { ...reel, stretches, anchors, format };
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

export function stretchOf({ stretches }: Footage, period: Period): Stretch | undefined {
  return stretches.find((stretch) => stretch.period === period);
}

export function anchorOf({ anchors }: Footage, period: Period): Anchor | undefined {
  return anchors.find((anchor) => anchor.period === period);
}

/** The period that a frame is in. What comes before the first period counts with it. */
export function stretchAt({ stretches }: Footage, atMs: number): Stretch | undefined {
  return stretches.findLast(({ fromMs }) => fromMs <= atMs) ?? stretches[0];
}

export function timeIn({ period, kickoffMs }: Anchor, atMs: number): MatchTime {
  return { period, clockMs: Math.max(0, atMs - kickoffMs) };
}

/** The match time in a frame, which is 0 before kickoff; `null` while nothing is synced. */
export function timeAt(footage: Footage, atMs: number): MatchTime | null {
  const stretch = stretchAt(footage, atMs);
  if (!stretch) return null;
  const time = timeIn(stretch, atMs);
  if (!isWellPastEnd(time, footage.format)) return time;
  return timeIn(stretchAt(footage, atMs + LINING_UP_MS) ?? stretch, atMs);
}

export type Marked = MatchTime & Pick<Entry, "timedBy" | "earlyMs">;

/** Why a moment of the match has no frame. */
export type Absence = "unsynced" | "before" | "after";

/**
 * The position that shows a moment. One tagged from the video may lie outside its period's part of the
 * reel, and outlasts the clearing of its kickoff.
 */
export function frameOf(footage: Footage, marked: Marked): number | Absence {
  const { period, clockMs, timedBy, earlyMs } = marked;
  const wasSeen = timedBy === "video";
  const stretch = stretchOf(footage, period);
  const anchor = wasSeen ? anchorOf(footage, period) : stretch;
  if (!anchor) return "unsynced";
  const atMs = anchor.kickoffMs + clockMs;
  if (wasSeen && earlyMs) return atMs < earlyMs ? "before" : atMs - earlyMs;
  if (atMs < (stretch?.earliestMs ?? 0)) return "before";
  return atMs > (stretch && !wasSeen ? stretch.toMs : footage.durationMs) ? "after" : atMs;
}
