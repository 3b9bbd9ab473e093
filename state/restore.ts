import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import { perform } from "./tables";
import { showToast, useToast, type Toast } from "./toast";

const offers = new WeakSet<Toast>();

/**
 * A toast that takes a deletion back. The next row slides under the finger, so a double tap deletes
 * two: restoring one therefore brings back the offer that it covered.
 */
export function offerRestore(text: string, restore: Rule): void {
  const covered = useToast.getState().toast;
  const run = (): void => {
    if (perform(restore) && covered && offers.has(covered)) showToast(covered);
  };
  const toast = { text, action: { label: i18n.t("common.restore"), run } };
  offers.add(toast);
  showToast(toast);
}
