import { z } from "zod";
import { id } from "./fields";

export const GESTURES = ["follow", "flick", "slide"] as const;

export const taggingSettings = {
  /** The substitutes who take over as the default, each for as long as his substitution stands. */
  defaultHeirs: z.array(z.object({ substitutionId: z.int(), playerId: id })).optional(),
  /** Whether the sheet rests on the shirts. */
  following: z.boolean().optional(),
  /** The shirts that Follow shows: one team's, or none but the two team buttons. Else both teams'. */
  followBoard: z.enum(["home", "away", "teams"]).optional(),
  /** What a shirt then records, if not a reception. With no adjective, that is asked each time. */
  followed: z.object({ actionTypeId: id, adjective: id.nullable() }).optional(),
  /** The gestures that have been used, and need no more hints. */
  learned: z.array(z.enum(GESTURES)).optional(),
};
