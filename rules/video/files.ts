import { findRow, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Tables, type VideoAttachment } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import { selectVideo, type Spot, type VideoFile } from "./footage";

/** The app's copy of a video. */
export type Copy = Pick<VideoFile, "localUri" | "durationMs">;

/** A copy, with when it was made and the match that it was chosen for. */
export type Picked = Copy & { matchId: string; attachedAt: number };

/** One for each period. */
export const MOST_FILES = PERIODS.length;

export function changeVideo(video: VideoAttachment, fields: Partial<VideoAttachment>): Change {
  return { videos: { put: [{ ...video, ...fields }] } };
}

function playable({ localUri, durationMs }: Copy): Copy {
  if (!Number.isFinite(durationMs) || durationMs < 1) throw new Refusal("video.notPlayable");
  return { localUri, durationMs: Math.round(durationMs) };
}

function newFile(tables: Tables, picked: Picked): VideoFile {
  const id = (selectVideo(tables)?.files.at(-1)?.id ?? 0) + 1;
  return { id, ...playable(picked), attachedAt: picked.attachedAt };
}

/** A new video in place of any that the match had, whose kickoffs mean nothing in it. */
export function attachVideo(tables: Tables, picked: Picked): Change {
  if (selectMatch(tables)?.id !== picked.matchId) throw new Refusal("refusal.gone");
  return { videos: { put: [{ id: picked.matchId, files: [newFile(tables, picked)], syncs: [] }] } };
}

/** One more file, for a period that was recorded apart. The player goes on from its start. */
export function addFile(tables: Tables, picked: Picked): Change {
  const video = required(findRow(tables.videos, picked.matchId));
  if (video.files.length >= MOST_FILES) {
    throw new Refusal("video.tooManyFiles", { limit: MOST_FILES });
  }
  const file = newFile(tables, picked);
  return changeVideo(video, {
    files: [...video.files, file],
    leftAt: { fileId: file.id, atMs: 0 },
  });
}

/** Another copy of the same file, which keeps its kickoffs. */
export function reattachFile(tables: Tables, picked: Picked, fileId: number): Change {
  const video = required(findRow(tables.videos, picked.matchId));
  const file = { ...required(findRow(video.files, fileId)), ...playable(picked) };
  const outside = video.syncs.find(
    (sync) => sync.fileId === fileId && sync.atMs >= file.durationMs,
  );
  if (outside) {
    throw new Refusal("video.tooShort", {
      end: formatClock(file.durationMs),
      time: formatClock(outside.atMs),
    });
  }
  return changeVideo(video, { files: video.files.map((old) => (old.id === fileId ? file : old)) });
}

/** Takes a file away with its kickoffs, and the video with its last file. Entries keep their times. */
export function removeFile(tables: Tables, fileId: number): Change {
  const video = required(selectVideo(tables));
  const files = video.files.filter(({ id }) => id !== fileId);
  if (files.length === 0) return { videos: { remove: [video.id] } };
  return changeVideo(video, { files, syncs: video.syncs.filter((sync) => sync.fileId !== fileId) });
}

/** Where the player opens: where it was left, if that is still in the video. */
export function resumeSpot({ files, leftAt }: VideoAttachment): Spot {
  const file = findRow(files, leftAt?.fileId ?? null);
  if (!file || !leftAt) return { fileId: files[0]?.id ?? 1, atMs: 0 };
  return { fileId: file.id, atMs: Math.min(leftAt.atMs, file.durationMs) };
}

export function rememberSpot(tables: Tables, leftAt: Spot): Change {
  const video = selectVideo(tables);
  return video && findRow(video.files, leftAt.fileId) ? changeVideo(video, { leftAt }) : {};
}
