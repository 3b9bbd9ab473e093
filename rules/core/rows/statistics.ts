import { z } from "zod";
import { id } from "./fields";

export const statisticsSettings = {
  /** The actions that Summary always shows. One that has been deleted is passed over. */
  pinnedActions: z.array(id).optional(),
};
