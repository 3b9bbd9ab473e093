import { i18n } from "@/i18n";
import type { Change, Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { undoOf } from "@/rules/core/undo";
import { checkHistory } from "@/rules/match/lineup";
import { perform, useTables } from "./tables";
import { showToast } from "./toast";

/** A toast that says what `change` did to `before`, and takes all of it back. */
export function offerUndo(text: string, before: Tables, change: Change): void {
  const undo = undoOf(before, change);
  const run = (): void => void perform((tables) => checkHistory(tables, undo(tables)));
  showToast({ text, action: { label: i18n.t("common.undo"), run } });
}

/** As `perform`, with a toast that says `text` and undoes the change. */
export function performWithUndo(rule: Rule, text: string): Change | null {
  const before = useTables.getState();
  const change = perform(rule);
  if (change) offerUndo(text, before, change);
  return change;
}
