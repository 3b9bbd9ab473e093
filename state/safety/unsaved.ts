import { i18n } from "@/i18n";
import { patchesOf, type Change } from "@/rules/core/change";
import { Refusal } from "@/rules/core/refusal";
import { SECOND } from "@/rules/core/time";
import { confirm } from "@/state/core/confirm";
import { retryUnsaved, useUnsaved, whenWritten } from "@/state/core/tables";
import { showRefusal } from "@/state/core/toast";
import { forgetChanges } from "@/state/core/undo";

const RETRY_EVERY_MS = 5 * SECOND;

/** A tag with its answers is one change to the analyst, as are the keystrokes in one field. */
export function countUnsaved(changes: readonly Change[]): number {
  const subjects = changes.flatMap((change) =>
    patchesOf(change)
      .slice(0, 1)
      .map(([collection, { put, remove }]) => `${collection} ${put?.[0]?.id ?? remove?.[0]}`),
  );
  return new Set(subjects).size;
}

/** Retries by itself until the returned function is called. */
export function keepRetrying(): () => void {
  const timer = setInterval(() => void retryUnsaved(), RETRY_EVERY_MS);
  return () => clearInterval(timer);
}

export async function retryNow(): Promise<void> {
  if (!(await retryUnsaved())) showRefusal(new Refusal("safety.unsaved.still"));
}

export async function discardUnsaved(): Promise<void> {
  const { changes } = useUnsaved.getState();
  const agreed = await confirm({
    title: i18n.t("safety.unsaved.discardTitle", { count: countUnsaved(changes) }),
    message: i18n.t("safety.startOverMessage"),
    confirmLabel: i18n.t("common.discard"),
  });
  // A retry may have saved them meanwhile.
  if (!agreed || (await whenWritten())) return;
  useUnsaved.setState({ changes: [] });
  forgetChanges(changes);
}
