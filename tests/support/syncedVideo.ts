import type { VideoAttachment } from "@/rules/core/model";
import { kickoff, videoFile } from "./video";

/** A video of both halves, with their kickoffs set. */
export const syncedVideo = (matchId: string): VideoAttachment => ({
  id: matchId,
  files: [videoFile(1, { localUri: "match.mp4", durationMs: 6_600_000 })],
  syncs: [kickoff(1, 60_000), kickoff(2, 3_700_000)],
});
