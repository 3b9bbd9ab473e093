import { i18n } from "@/i18n";
import type { ActionType } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import type { Refusal } from "@/rules/core/refusal";
import {
  cellsUsing,
  countEventsUsing,
  putAction,
  putCategory,
  removeAction,
  setActionHidden,
  shiftAction,
  type ActionDraft,
  type CategoryDraft,
} from "@/rules/library/libraryEdits";
import { restorePresets } from "@/rules/library/presetRestoring";
import { confirm } from "./confirm";
import { shownNames } from "./shownNames";
import { perform, submit, useTables } from "./tables";
import { showToast } from "./toast";

export function saveCategory(id: string, draft: CategoryDraft): Promise<Refusal | null> {
  return submit((tables) => putCategory(tables, id, draft, shownNames));
}

export function saveAction(id: string, draft: ActionDraft): Promise<Refusal | null> {
  return submit((tables) => putAction(tables, id, draft, shownNames));
}

export function reorderAction(id: string, shift: Shift): void {
  perform((tables) => shiftAction(tables, id, shift));
}

export function toggleHidden({ id, hidden }: ActionType): void {
  perform((tables) => setActionHidden(tables, id, !hidden));
}

async function offerHiding(action: ActionType, count: number): Promise<void> {
  const agreed = await confirm({
    title: i18n.t("library.inUseTitle", { name: shownNames.action(action) }),
    message: i18n.t("library.inUseMessage", { count }),
    confirmLabel: i18n.t("library.hide"),
  });
  if (agreed) toggleHidden(action);
}

/** Asks first, and offers Hide while events use the action. Resolves to whether it was deleted. */
export async function deleteAction(action: ActionType): Promise<boolean> {
  const tables = useTables.getState();
  const events = countEventsUsing(tables, action.id);
  if (events > 0 && !action.hidden) {
    await offerHiding(action, events);
    return false;
  }
  const count = cellsUsing(tables, action.id).length;
  // With events there is nothing to ask: the rule refuses, and says why.
  const agreed =
    events > 0 ||
    (await confirm({
      title: i18n.t("library.deleteTitle", { name: shownNames.action(action) }),
      message: count > 0 ? i18n.t("library.deleteMessage", { count }) : undefined,
      confirmLabel: i18n.t("common.delete"),
    }));
  return agreed && perform((now) => removeAction(now, action.id)) !== null;
}

export async function offerRestoringPresets(): Promise<void> {
  const agreed = await confirm({
    title: i18n.t("library.restoreTitle"),
    message: i18n.t("library.restoreMessage"),
    confirmLabel: i18n.t("common.restore"),
  });
  if (agreed && perform((tables) => restorePresets(tables, shownNames))) {
    showToast({ text: i18n.t("library.restored") });
  }
}
