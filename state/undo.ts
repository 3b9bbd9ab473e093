import { i18n } from "@/i18n";
import type { Change, Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import { undoOf } from "@/rules/core/undo";
import { withConsequences } from "@/rules/tagging/recording";
import { perform, submit, useTables } from "./tables";
import { showToast } from "./toast";

/** A toast that says what `change` did to `before`, and takes all of it back. */
export function offerUndo(text: string, before: Tables, change: Change): void {
  const undo = undoOf(before, change);
  const run = (): void => void perform((tables) => withConsequences(tables, undo(tables)));
  showToast({ text, action: { label: i18n.t("common.undo"), run } });
}

/** As `submit`. Once the change is saved, a toast undoes it, if `describe` has anything to say. */
export async function submitWithUndo(
  rule: Rule,
  describe: (before: Tables, change: Change) => string | false,
): Promise<Refusal | null> {
  // The last run counts: a failed write before this one has the rule run again.
  let [before, change]: [Tables, Change] = [useTables.getState(), {}];
  const refusal = await submit((tables) => (change = rule((before = tables))));
  const text = !refusal && describe(before, change);
  if (text) offerUndo(text, before, change);
  return refusal;
}

/** As `perform`, with a toast that says `text` and undoes the change. */
export function performWithUndo(rule: Rule, text: string): Change | null {
  const before = useTables.getState();
  const change = perform(rule);
  if (change) offerUndo(text, before, change);
  return change;
}
