import type { VideoAttachment } from "@/rules/core/model";

export type VideoFile = VideoAttachment["files"][number];
/** A frame as it is stored, which stays the same frame whatever the order of the files. */
export type Spot = NonNullable<VideoAttachment["leftAt"]>;

export type ReelFile = VideoFile & { startMs: number; endMs: number };

/** The files end to end. A position is the time from the start of the first. */
export type Reel = { files: readonly ReelFile[]; durationMs: number };

export function reelOf(stored: readonly VideoFile[]): Reel {
  let durationMs = 0;
  const files = stored.map((file) => {
    const startMs = durationMs;
    durationMs += file.durationMs;
    return { ...file, startMs, endMs: durationMs };
  });
  return { files, durationMs };
}

export function findFile({ files }: Reel, fileId: number): ReelFile | undefined {
  return files.find(({ id }) => id === fileId);
}

/** The file that plays at a position. Where two meet, it is the later. */
export function fileAt({ files }: Reel, positionMs: number): ReelFile | undefined {
  return files.find(({ endMs }) => positionMs < endMs) ?? files.at(-1);
}

export function spotAt(reel: Reel, positionMs: number): Spot | undefined {
  const file = fileAt(reel, positionMs);
  return file && { fileId: file.id, atMs: positionMs - file.startMs };
}

/** Where a frame is on the reel, unless its file has gone. */
export function positionOf(reel: Reel, { fileId, atMs }: Spot): number | undefined {
  const file = findFile(reel, fileId);
  return file && file.startMs + Math.min(atMs, file.durationMs);
}

/** Where a position of one reel is on another that has the same file. */
export function carriedOver(from: Reel, to: Reel, positionMs: number): number | undefined {
  const spot = spotAt(from, positionMs);
  return spot && positionOf(to, spot);
}
