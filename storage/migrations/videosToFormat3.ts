import { z } from "zod";
import type { Migration, OldRow } from "./migration";

const oldSyncs = z.array(z.looseObject({ fileId: z.int(), atMs: z.int(), clockMs: z.int() }));

/**
 * In format 2 no period reached into another file. One that began late and was the first of its file
 * started with the file, or at its kickoff; it is now synced by that frame, which it says is its first.
 */
function onOneReel(video: OldRow): OldRow {
  const syncs = oldSyncs.parse(video.syncs).map((sync, _, all) => {
    const opensFile = !all.some(({ fileId, atMs }) => fileId === sync.fileId && atMs < sync.atMs);
    if (!opensFile || sync.clockMs === 0) return sync;
    const byMs = Math.min(sync.atMs, sync.clockMs);
    return { ...sync, atMs: sync.atMs - byMs, clockMs: sync.clockMs - byMs, first: true };
  });
  return { ...video, syncs };
}

export const videosToFormat3: Migration = { videos: onOneReel };
