import { retimeWithEnds, type Move } from "@/rules/clock/retiming";
import { mergeChanges, type Change } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Entry, Tables, VideoAttachment } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import {
  anchorOf,
  footageOf,
  frameOf,
  selectFootage,
  selectVideo,
  stretchAt,
  timeAt,
  type Footage,
  type Marked,
} from "./footage";
import { carriedOver, fileAt } from "./reel";

/** What says where a moment of the match is. */
type Layout = Pick<VideoAttachment, "files" | "syncs">;

export function changeVideo(tables: Tables, fields: Partial<VideoAttachment>): Change {
  return { videos: { put: [{ ...required(selectVideo(tables)), ...fields }] } };
}

/** The position at which an entry was tagged, if that was from a file that is on this reel. */
export function taggedAt(
  footage: Footage,
  timed: Marked & Pick<Entry, "createdAt">,
): number | undefined {
  const atMs = timed.timedBy === "video" && frameOf(footage, timed);
  if (typeof atMs !== "number") return undefined;
  const attachedAt = fileAt(footage, atMs)?.attachedAt ?? 0;
  return (timed.createdAt ?? Infinity) >= attachedAt ? atMs : undefined;
}

/** Gives each entry that was tagged from the reel the time that its frame has now. */
export function keepingFrames(before: Footage, after: Footage): Move {
  return (timed) => {
    const { period, clockMs, earlyMs = 0 } = timed;
    const wasMs = taggedAt(before, timed);
    const atMs = wasMs === undefined ? undefined : carriedOver(before, after, wasMs);
    const own = anchorOf(after, period);
    if (wasMs === undefined || atMs === undefined || !own) return null;
    const holder = stretchAt(after, atMs) ?? own;
    const isBeforeKickoff = clockMs === 0 && atMs <= own.kickoffMs;
    const staysOwn = isBeforeKickoff || own.sync.cleared || timeAt(after, atMs)?.period === period;
    const sameHolder = holder.period === stretchAt(before, wasMs)?.period;
    const sameKickoff = atMs - own.kickoffMs === clockMs - earlyMs;
    if (sameHolder && sameKickoff) return null;
    const home = staysOwn || atMs < holder.kickoffMs ? own : holder;
    return { period: home.period, clockMs: atMs - home.kickoffMs };
  };
}

/** Changes the files or the syncs. Entries tagged from the video keep their frames, others their times. */
export function rearrange(tables: Tables, layout: Partial<Layout>): Change {
  const { files, syncs } = { ...selectVideo(tables), ...layout };
  const move = keepingFrames(selectFootage(tables), footageOf(files, syncs, selectFormat(tables)));
  return mergeChanges(retimeWithEnds(tables, move), changeVideo(tables, layout));
}
