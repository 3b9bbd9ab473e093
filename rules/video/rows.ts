import { z } from "zod";
import { id, millis } from "@/rules/core/fields";

export const videoRows = {
  /** `id` is the match's id. Offsets are the video's time at each period's kickoff. */
  videos: z.object({
    id,
    localUri: z.string().min(1),
    durationMs: millis,
    kickoffOffsetMs: millis,
    laterOffsetsMs: z.tuple([millis.nullable(), millis.nullable(), millis.nullable()]),
  }),
};
