import { z } from "zod";
import { id, LOCALES } from "./fields";
import { statisticsSettings } from "./statistics";
import { taggingSettings } from "./tagging";
import { videoSettings } from "./video";

export const settingsRows = {
  settings: z.object({
    id: z.literal("settings"),
    defaultPlayerId: id.nullable(),
    defaultTeamId: id.nullable(),
    /** `null` follows the device. */
    locale: z.enum(LOCALES).nullable(),
    sampleLoaded: z.boolean(),
    activeGridId: id.nullable(),
    ...taggingSettings,
    ...statisticsSettings,
    ...videoSettings,
  }),
};
