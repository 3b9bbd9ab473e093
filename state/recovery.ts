import { i18n } from "@/i18n";
import type { Change } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { repair } from "@/rules/recovery/repair";
import { partsOf, type Part } from "@/rules/recovery/unreadable";
import { removedBy } from "@/rules/tagging/recording";
import { confirm } from "./confirm";
import { openApp, useStartup } from "./startup";
import { useTables, whenWritten } from "./tables";
import { dismissToast, showRefusal } from "./toast";

function unreadableParts(): Part[] {
  return partsOf(useStartup.getState().unreadable);
}

async function reopen(): Promise<void> {
  dismissToast();
  await whenWritten();
  await openApp();
}

/** Reads the store again, and resolves to whether all of it can now be read. */
export async function readAgain(): Promise<boolean> {
  await reopen();
  if (unreadableParts().length === 0) return true;
  showRefusal(new Refusal("safety.stillUnreadable"));
  return false;
}

function repairing(tables: Tables): Change {
  return repair(tables, Date.now(), (kind, number) => i18n.t(`safety.standIn.${kind}`, { number }));
}

function confirmLosing(lost: readonly Part[]): Promise<boolean> {
  const tables = useTables.getState();
  const count = removedBy(tables, repairing(tables)).length;
  const lines = [
    i18n.t("safety.startOverMessage"),
    ...lost.map((part) => `${i18n.t(`safety.part.${part}`)}: ${i18n.t(`safety.loss.${part}`)}`),
    ...(count > 0 ? [i18n.t("safety.entriesGo", { count })] : []),
  ];
  return confirm({
    title: i18n.t("safety.startOverTitle"),
    message: lines.join("\n\n"),
    confirmLabel: i18n.t("common.delete"),
  });
}

/** On the user's word, gives up what cannot be read. Resolves to whether all can now be read. */
export async function startOver(): Promise<boolean> {
  const agreed = unreadableParts();
  if (!(await confirmLosing(agreed))) return false;
  // A last try: what can be read after all is kept, and the user is asked again about the rest.
  await reopen();
  const lost = unreadableParts();
  if (lost.length === 0) return true;
  if (lost.join() !== agreed.join()) return startOver();
  try {
    await useStartup.getState().repository.startOver(lost, repairing(useTables.getState()));
  } catch {
    showRefusal(new Refusal("safety.startOverFailed"));
    return false;
  }
  return readAgain();
}
