import { z } from "zod";
import type { MessageKey } from "@/rules/core/messages";
import { teamForm } from "@/rules/teams/teams";
import { LONGEST_SHEET } from "./sheet";

export const sheetForm = z.object({
  sheet: z.string().max(LONGEST_SHEET, "teams.sheet.tooLong" satisfies MessageKey),
  firstElevenStart: z.boolean(),
});
export type PastedSheet = z.infer<typeof sheetForm>;

/** The team editor saves a team together with the sheet that was pasted into it, if any. */
export const teamEditorForm = teamForm.extend(sheetForm.shape);
export type EditedTeam = z.infer<typeof teamEditorForm>;
