import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { colors } from "@/theme/tokens";

/** The colour beside an entry in a list: its category's, or its card's. */
export function stripeOf(
  { actionTypes, categories }: Pick<Tables, "actionTypes" | "categories">,
  entry: Entry,
): string {
  if (entry.kind === "booking") return entry.card === "yellow" ? colors.amber : colors.danger;
  const action = isEvent(entry) ? findRow(actionTypes, entry.actionTypeId) : undefined;
  return findRow(categories, action?.categoryId ?? null)?.color ?? colors.muted;
}
