import { create } from "zustand";
import { i18n } from "@/i18n";
import { entriesMovedBy } from "@/rules/clock/retiming";
import { applyChange, difference, type Change, type Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import { isDeletion, undoableParts, undoOf } from "@/rules/safety/undo";
import { perform, submit, useTables } from "./tables";
import { dismissToast, showToast, useToast, type Toast } from "./toast";

export type RecentChange = {
  text: string;
  /** The phone's time. */
  at: number;
  before: Tables;
  change: Change;
  realign?: Rule;
  toast: Toast;
  /** How many deletions had their toasts covered by this one's. */
  covers: number;
};

/** Every change that can be undone, the newest first. They are kept until the app closes. */
export const useRecentChanges = create<{ changes: readonly RecentChange[] }>(() => ({
  changes: [],
}));

function keepOnly(stays: (recent: RecentChange) => boolean): void {
  useRecentChanges.setState(({ changes }) => ({ changes: changes.filter(stays) }));
}

/** The one way back. Returns whether it was undone; if not, a toast says why and it stays listed. */
export function undo(recent: RecentChange): boolean {
  if (!useRecentChanges.getState().changes.includes(recent)) return false;
  const tables = useTables.getState();
  const { before, change, realign } = recent;
  const back = perform(undoOf(before, change, realign));
  if (!back) return false;
  keepOnly((other) => other !== recent);
  if (useToast.getState().toast === recent.toast) dismissToast();
  const count = entriesMovedBy(tables, back);
  // Moving back only what the change itself moved is no news.
  if (
    count > 0 &&
    count > entriesMovedBy(tables, difference(applyChange(before, change), before))
  ) {
    showToast({ text: `${i18n.t("clock.done.undone")} ${i18n.t("clock.done.moved", { count })}` });
  }
  return true;
}

/** Lists `change`, which was made to `before`, and shows a toast that says `text` and undoes it. */
export function offerUndo(text: string, before: Tables, change: Change, realign?: Rule): void {
  const { changes } = useRecentChanges.getState();
  const [last] = changes;
  const deletes = isDeletion(before, change);
  const isInARow =
    deletes && last?.toast === useToast.getState().toast && isDeletion(last.before, last.change);
  const covers = isInARow ? last.covers + 1 : 0;
  const run = (): void => void (undo(recent) && isInARow && showToast(last.toast));
  const toast = {
    text: isInARow ? i18n.t("common.andEarlier", { text, number: covers }) : text,
    action: { label: i18n.t(deletes ? "common.restore" : "common.undo"), run },
  };
  const recent: RecentChange = { text, at: Date.now(), before, change, realign, toast, covers };
  useRecentChanges.setState({ changes: [recent, ...changes] });
  showToast(toast);
}

/** What to say of a change once it is made, or `false` if it needs no way back. */
type Describe = (before: Tables, change: Change) => string | false;

/** As `perform`, and lists the change with a toast that undoes it. */
export function performWithUndo(rule: Rule, say: string | Describe, realign?: Rule): Change | null {
  const before = useTables.getState();
  const change = perform(rule);
  const text = change && (typeof say === "string" ? say : say(before, change));
  if (change && text) offerUndo(text, before, change, realign);
  return change;
}

/** As `submit`, and once the change is saved lists it with a toast that undoes it. */
export async function submitWithUndo(rule: Rule, say: Describe): Promise<Refusal | null> {
  const before = useTables.getState();
  let change: Change = {};
  const refusal = await submit((tables) => (change = rule(tables)));
  const text = !refusal && say(before, change);
  if (text) offerUndo(text, before, change);
  return refusal;
}

/** Call once the match has been replaced. */
export function forgetChangesToOldMatch(): void {
  keepOnly(({ before, change }) => undoableParts(useTables.getState(), before, change).length > 0);
}

/** Call for changes that were never saved. */
export function forgetChanges(discarded: readonly Change[]): void {
  keepOnly(({ change }) => !discarded.includes(change));
}
