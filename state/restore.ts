import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import { checkReferences } from "@/rules/core/references";
import { perform } from "./tables";
import { showToast, useToast, type Toast } from "./toast";

/** How many deletions each offer holds: its own, and those that it covered. */
const held = new WeakMap<Toast, number>();

/** A toast that takes a deletion back. Of several in a row, each Restore takes back the latest. */
export function offerRestore(text: string, restore: Rule): void {
  const covered = useToast.getState().toast;
  const earlier = (covered && held.get(covered)) ?? 0;
  const run = (): void => {
    const restored = perform((tables) => checkReferences(tables, restore(tables)));
    if (restored && covered && earlier > 0) showToast(covered);
  };
  const toast = {
    text: earlier > 0 ? i18n.t("common.andEarlier", { text, number: earlier }) : text,
    action: { label: i18n.t("common.restore"), run },
  };
  held.set(toast, earlier + 1);
  showToast(toast);
}
