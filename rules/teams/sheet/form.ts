import { z } from "zod";
import type { MessageKey } from "@/rules/core/messages";
import { teamForm } from "@/rules/teams/teams";
import { MOST_LINES } from "./scan";
import { LONGEST_SHEET } from "./sheet";

/** What the analyst said of one line. `playerId` is who it is, or `null` for a new player. */
const choice = z.object({
  key: z.string(),
  ticked: z.boolean(),
  playerId: z.string().nullish(),
});
export type Choice = z.infer<typeof choice>;

export const sheetForm = z.object({
  sheet: z.string().max(LONGEST_SHEET, "teams.sheet.tooLong" satisfies MessageKey),
  choices: z.array(choice),
  /** `null` until the analyst says. */
  setsLineup: z.boolean().nullable(),
});
export type PastedSheet = z.infer<typeof sheetForm>;

export const NO_SHEET: PastedSheet = { sheet: "", choices: [], setsLineup: null };

/** A text field is slow to lay out so many lines, even if they are empty. */
export function hasTooManyLines(text: string): boolean {
  return text.split("\n", MOST_LINES + 1).length > MOST_LINES;
}

/** What the field takes of a text: all of it, less its empty lines if need be, or else `null`. */
export function fittedSheet(text: string): string | null {
  if (text.length > LONGEST_SHEET) return null;
  if (!hasTooManyLines(text)) return text;
  const filled = text.split("\n").filter((line) => /[\p{L}\d]/u.test(line));
  return filled.length > MOST_LINES ? null : filled.join("\n");
}

/** The choices with one more. A player is only one line, so an earlier claim to him goes. */
export function withChoice(choices: readonly Choice[], made: Choice): Choice[] {
  const earlier = choices.find(({ key }) => key === made.key);
  const isClaimed = ({ playerId }: Choice): boolean => !!playerId && playerId === made.playerId;
  const others = choices.filter((other) => other !== earlier && !isClaimed(other));
  return [...others, { ...earlier, ...made }];
}

/** The team editor saves a team together with the sheet that was pasted into it, if any. */
export const teamEditorForm = teamForm.extend(sheetForm.shape);
export type EditedTeam = z.infer<typeof teamEditorForm>;
