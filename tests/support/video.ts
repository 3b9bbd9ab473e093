import type { Period, Tables, VideoAttachment } from "@/rules/core/model";
import type { Sync, VideoFile } from "@/rules/video/footage";

export function videoFile(id: number, fields: Partial<VideoFile> = {}): VideoFile {
  return { id, localUri: `match-${id}.mp4`, durationMs: 7_200_000, attachedAt: 0, ...fields };
}

/** A period that kicks off at `atMs` of a file. */
export function kickoff(period: Period, atMs: number, fileId = 1): Sync {
  return { period, fileId, atMs, clockMs: 0 };
}

/** The match with a two-hour video whose first half kicks off at 60 s. */
export function withVideo(tables: Tables, fields: Partial<VideoAttachment> = {}): Tables {
  const video = { files: [videoFile(1)], syncs: [kickoff(1, 60_000)], ...fields };
  return { ...tables, videos: [{ id: tables.matches[0]!.id, ...video }] };
}
