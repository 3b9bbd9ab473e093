import type { VideoAttachment } from "@/rules/core/model";

/** A video of both halves, with their kickoffs set. */
export const syncedVideo = (matchId: string): VideoAttachment => ({
  id: matchId,
  localUri: "match.mp4",
  durationMs: 6_600_000,
  kickoffOffsetMs: 60_000,
  laterOffsetsMs: [3_700_000, null, null],
});
