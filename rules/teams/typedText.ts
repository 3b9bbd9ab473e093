import { z } from "zod";
import type { MessageKey } from "@/rules/core/messages";
import { LIMITS } from "@/rules/core/rows/fields";
import { tidy } from "@/rules/core/text";

/** One line of a form, tidied. It may be left empty unless there is a message for `blank`. */
export function typedLine(longest: number, tooLong: MessageKey, blank?: MessageKey): z.ZodString {
  const line = z.string().overwrite(tidy).max(longest, tooLong);
  return blank ? line.min(1, blank) : line;
}

/** Notes and the like, which keep their line breaks. */
export function typedProse(tooLong: MessageKey): z.ZodString {
  return z.string().trim().max(LIMITS.noteLength, tooLong);
}
