import { z } from "zod";
import type { MessageKey } from "./messages";
import type { ActionType, Adjective, Category, Grid } from "./model";
import { FieldRefusal } from "./refusal";
import { sameName, tidy } from "./text";

export const NAME_LENGTH = 40;

type Named = { name: string | null };
type Shown<R> = (row: R) => string;

/** What each row is called on screen. An unedited preset's name depends on the language. */
export type Names = {
  category: Shown<Category>;
  action: Shown<ActionType>;
  adjective: Shown<Adjective>;
  grid: Shown<Grid>;
};

/** The name of a category, an action, an adjective or a grid, as typed in a form. */
export const typedName = z
  .string()
  .overwrite(tidy)
  .min(1, "library.refusal.nameEmpty" satisfies MessageKey)
  .max(NAME_LENGTH, "library.refusal.nameTooLong" satisfies MessageKey);

/** The row under a typed name. A preset under its own name goes on following the language. */
export function renamed<R extends Named>(row: R, typed: string, shown: Shown<R>): R {
  if (typed === shown(row)) return row;
  return { ...row, name: typed === shown({ ...row, name: null }) ? null : typed };
}

/**
 * Refuses a new name that one of `others` has. A name that stays is let through, since a change of
 * language can make two alike, and that must not block every other edit.
 */
export function checkNameFree(
  typed: string,
  before: string | undefined,
  others: readonly string[],
  key: MessageKey,
  field = "name",
): void {
  if (before !== undefined && sameName(typed, before)) return;
  const rival = others.find((other) => sameName(other, typed));
  if (rival !== undefined) throw new FieldRefusal(field, key, { name: rival });
}

function unnumbered(name: string): string {
  return name.replace(/ \(\d+\)$/, "");
}

/** Whether a preset has been given a name of the user's own, beyond its case or a number. */
export function hasOwnName<R extends Named>(preset: R, shown: Shown<R>): boolean {
  return !sameName(unnumbered(shown(preset)), shown({ ...preset, name: null }));
}

/** `wanted` or, if that is taken, the first free one of `wanted (2)`, `wanted (3)` and so on. */
export function freeName(wanted: string, taken: readonly string[], longest = NAME_LENGTH): string {
  const stem = unnumbered(wanted);
  let name = wanted;
  for (let number = 2; taken.some((other) => sameName(other, name)); number += 1) {
    const suffix = ` (${number})`;
    const letters = [...stem];
    while (letters.join("").length + suffix.length > longest) letters.pop();
    name = tidy(letters.join("") + suffix);
  }
  return name;
}

/** The row under its name or, if one of `others` has that, under a numbered one. */
export function freelyNamed<R extends Named>(row: R, others: readonly R[], shown: Shown<R>): R {
  return renamed(row, freeName(shown(row), others.map(shown)), shown);
}
