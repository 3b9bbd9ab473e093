import { i18n } from "@/i18n";
import { Refusal } from "@/rules/core/refusal";
import { countSetAside, partsOf, type Part } from "@/rules/safety/unreadable";
import { confirm } from "@/state/core/confirm";
import { useTables, whenWritten } from "@/state/core/tables";
import { dismissToast, showRefusal } from "@/state/core/toast";
import { openApp, repairOf, useStartup } from "@/state/startup";

function unreadableParts(): Part[] {
  return partsOf(useStartup.getState().unreadable);
}

/** Resolves to whether it read the store again, which would drop any changes that wait to be saved. */
async function reopen(): Promise<boolean> {
  dismissToast();
  const isSaved = await whenWritten();
  if (isSaved) await openApp();
  else showRefusal(new Refusal("safety.unsaved.first"));
  return isSaved;
}

/** Reads the store again, and resolves to whether all of it can now be read. */
export async function readAgain(): Promise<boolean> {
  if (!(await reopen())) return false;
  if (unreadableParts().length === 0) return true;
  showRefusal(new Refusal("safety.stillUnreadable"));
  return false;
}

function confirmLosing(lost: readonly Part[]): Promise<boolean> {
  const lines = [
    i18n.t("safety.startOverMessage"),
    ...lost.map((part) => `${i18n.t(`safety.part.${part}`)}: ${i18n.t(`safety.loss.${part}`)}`),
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
  if (!(await reopen())) return false;
  const lost = unreadableParts();
  if (lost.length === 0) return true;
  if (lost.join() !== agreed.join()) return startOver();
  const { repository, setAside } = useStartup.getState();
  try {
    await repository.startOver(lost, repairOf(useTables.getState(), setAside));
  } catch {
    showRefusal(new Refusal("safety.startOverFailed"));
    return false;
  }
  return readAgain();
}

/** Keeps the rows that are set aside, and says no more of them until the next start. */
export function keepSetAside(): void {
  useStartup.setState({ setAsideKept: true });
}

/** On the user's word, deletes the rows that are set aside. Resolves to whether they are gone. */
export async function deleteSetAside(): Promise<boolean> {
  const { repository, setAside } = useStartup.getState();
  const agreed = await confirm({
    title: i18n.t("safety.setAside.deleteTitle", { count: countSetAside(setAside) }),
    message: i18n.t("safety.startOverMessage"),
    confirmLabel: i18n.t("common.delete"),
  });
  if (!agreed) return false;
  try {
    await repository.deleteSetAside();
  } catch {
    showRefusal(new Refusal("refusal.writeFailed"));
    return false;
  }
  useStartup.setState({ setAside: {} });
  return true;
}
