import type { Tables, VideoAttachment } from "@/rules/core/model";

/** The match with a two-hour video whose first half kicks off at 60 s. */
export function withVideo(tables: Tables, fields: Partial<VideoAttachment> = {}): Tables {
  const video: VideoAttachment = {
    id: tables.matches[0]!.id,
    localUri: "match-first.mp4",
    durationMs: 7_200_000,
    kickoffOffsetMs: 60_000,
    laterOffsetsMs: [null, null, null],
    ...fields,
  };
  return { ...tables, videos: [video] };
}
