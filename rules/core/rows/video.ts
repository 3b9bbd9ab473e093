import { z } from "zod";
import { id, millis, period } from "./fields";

const fileId = z.int().min(1);
/** A frame of one of the files. */
const spot = { fileId, atMs: millis };

export const videoRows = {
  /** `id` is the match's id. */
  videos: z.object({
    id,
    /** In the order in which they play. */
    files: z
      .array(
        z.object({
          id: fileId,
          localUri: z.string().min(1),
          /** What the phone's library calls it. */
          name: z.string().min(1).optional(),
          durationMs: millis,
          /** The phone's time. Entries made before it were not tagged from this file. */
          attachedAt: z.int(),
        }),
      )
      .min(1),
    /** For each period that is synced, one frame and the period's time in it. */
    syncs: z.array(
      z.object({
        period,
        ...spot,
        clockMs: millis,
        /** The recording of the period is known to start with this frame. */
        first: z.literal(true).optional(),
        /** It syncs nothing any more, and only says where the entries tagged by it are. */
        cleared: z.literal(true).optional(),
      }),
    ),
    /** Where the player was left. */
    leftAt: z.object(spot).optional(),
  }),
};
