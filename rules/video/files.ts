import { entriesMovedBy } from "@/rules/clock/retiming";
import { findRow, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { selectEntries } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import { Refusal, required } from "@/rules/core/refusal";
import { isWellPastEnd } from "@/rules/core/time";
import { selectFootage, selectVideo, timeIn, type Footage, type Sync } from "./footage";
import { changeVideo, rearrange, taggedAt } from "./keepingFrames";
import { fileAt, findFile, positionOf, type ReelFile, type VideoFile } from "./reel";
import { startAt } from "./syncing";

/** The app's copy of a video. */
export type Copy = Pick<VideoFile, "localUri" | "name" | "durationMs">;

/** Copies in the order chosen, with when they were made and the match that they were chosen for. */
export type Picked = { copies: readonly Copy[]; matchId: string; attachedAt: number };

export const MOST_FILES = 99;

export function playable({ localUri, name, durationMs }: Copy): Copy {
  if (!Number.isFinite(durationMs) || durationMs < 1) throw new Refusal("video.notPlayable");
  return { localUri, ...(name && { name }), durationMs: Math.round(durationMs) };
}

function newFiles(tables: Tables, { copies, attachedAt }: Picked): VideoFile[] {
  const lastId = Math.max(0, ...selectFootage(tables).files.map(({ id }) => id));
  return copies.map((copy, at) => ({ id: lastId + 1 + at, ...playable(copy), attachedAt }));
}

function withinLimit(files: VideoFile[]): VideoFile[] {
  if (files.length > MOST_FILES) throw new Refusal("video.tooManyFiles", { limit: MOST_FILES });
  return files;
}

/** A new reel in place of any that the match had, whose kickoffs mean nothing in it. */
export function attachVideo(tables: Tables, picked: Picked): Change {
  if (selectMatch(tables)?.id !== picked.matchId) throw new Refusal("refusal.gone");
  const files = withinLimit(newFiles(tables, picked));
  return { videos: { put: [{ id: picked.matchId, files, syncs: [] }] } };
}

/** More files at the end of the reel. The player goes on from the first of them. */
export function addFiles(tables: Tables, picked: Picked): Change {
  const video = required(findRow(tables.videos, picked.matchId));
  const added = newFiles(tables, picked);
  return changeVideo(tables, {
    files: withinLimit([...video.files, ...added]),
    leftAt: { fileId: required(added[0]).id, atMs: 0 },
  });
}

/** Has a file change places with its neighbour. Its kickoffs go with it. */
export function shiftFile(tables: Tables, fileId: number, shift: Shift): Change {
  const files = [...required(selectVideo(tables)).files];
  const at = files.findIndex(({ id }) => id === fileId);
  [files[at], files[at + shift]] = [required(files[at + shift]), required(files[at])];
  return rearrange(tables, { files });
}

/** The syncs without a file. A period that runs on out of it stays synced in the next. */
function syncsWithout(footage: Footage, { id, endMs }: ReelFile): Sync[] {
  return footage.anchors.flatMap(({ sync }) => {
    if (sync.fileId !== id) return sync;
    const stretch = footage.stretches.find((other) => other.sync === sync);
    const runsOn =
      stretch && stretch.toMs > endMs && !isWellPastEnd(timeIn(stretch, endMs), footage.format);
    return runsOn ? startAt(footage, sync.period, endMs) : [];
  });
}

/** Takes a file out of the reel, which closes up, and the video with its last file. */
export function removeFile(tables: Tables, fileId: number): Change {
  const [video, footage] = [required(selectVideo(tables)), selectFootage(tables)];
  const file = required(findFile(footage, fileId));
  const files = video.files.filter(({ id }) => id !== fileId);
  if (files.length === 0) return { videos: { remove: [video.id] } };
  const change = rearrange(tables, { files, syncs: syncsWithout(footage, file) });
  const count = selectEntries(tables).filter((entry) => {
    const atMs = taggedAt(footage, entry);
    return atMs !== undefined && fileAt(footage, atMs) === file;
  }).length;
  // The file shows play, so closing up would give the entries after it times that are wrong.
  if (count > 0 && entriesMovedBy(tables, change) > 0)
    throw new Refusal("video.fileInUse", { count });
  return change;
}

/** Where the player opens: where it was left, if that is still on the reel. */
export function resumePosition(tables: Tables): number {
  const leftAt = selectVideo(tables)?.leftAt;
  return (leftAt && positionOf(selectFootage(tables), leftAt)) ?? 0;
}
