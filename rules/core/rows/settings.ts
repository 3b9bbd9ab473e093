import { z } from "zod";
import { id, LOCALES, millis } from "./fields";

export const GESTURES = ["follow", "flick", "slide"] as const;

export const settingsRows = {
  settings: z.object({
    id: z.literal("settings"),
    defaultPlayerId: id.nullable(),
    defaultTeamId: id.nullable(),
    /** `null` follows the device. */
    locale: z.enum(LOCALES).nullable(),
    sampleLoaded: z.boolean(),
    activeGridId: id.nullable(),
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
    /** The actions that Summary always shows. One that has been deleted is passed over. */
    pinnedActions: z.array(id).optional(),
    /** How long before and after its moment a clip runs. */
    clipBeforeMs: millis.optional(),
    clipAfterMs: millis.optional(),
    /** Whether the video being tagged pauses while the sheet asks. */
    pausesToAsk: z.boolean().optional(),
  }),
};
