import type { Period, Tables, VideoAttachment } from "@/rules/core/model";
import { frameOf, selectFootage, type Sync } from "@/rules/video/footage";
import { spotAt, type VideoFile } from "@/rules/video/reel";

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

/** A camera's chapters of 12 minutes, with ids from 1. */
export function chapters(count = 8): VideoFile[] {
  return Array.from({ length: count }, (_, at) => videoFile(at + 1, { durationMs: 720_000 }));
}

export const timesOf = ({ events }: Tables) =>
  events.map(({ period, clockMs }) => [period, clockMs]);

/** For each event, the file and the time in it that its marker seeks to, or why there is none. */
export function framesOf(tables: Tables) {
  const footage = selectFootage(tables);
  return tables.events.map((event) => {
    const atMs = frameOf(footage, event);
    return typeof atMs === "string" ? atMs : spotAt(footage, atMs);
  });
}
