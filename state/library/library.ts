import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import type { ActionType } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import type { Refusal } from "@/rules/core/refusal";
import { changedPresets, type ChangedPreset } from "@/rules/library/changedPresets";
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
import { restorePreset, restorePresets } from "@/rules/library/presetRestoring";
import { confirm } from "@/state/core/confirm";
import { confirmConsequences, submitConfirmed } from "@/state/core/consequences";
import { perform, submit, useTables } from "@/state/core/tables";
import { showToast } from "@/state/core/toast";
import { performWithUndo } from "@/state/core/undo";
import { shownNames } from "./shownNames";

export function saveCategory(id: string, draft: CategoryDraft): Promise<Refusal | null> {
  return submit((tables) => putCategory(tables, id, draft, shownNames));
}

/** Asks first if the new marks change the score, or how events already tagged count. */
export function saveAction(id: string, draft: ActionDraft): Promise<Refusal | "declined" | null> {
  return submitConfirmed((tables) => putAction(tables, id, draft, shownNames), {
    title: i18n.t("library.saveTitle", { name: draft.name }),
    confirmLabel: i18n.t("common.save"),
    cancelLabel: i18n.t("common.keepEditing"),
  });
}

export function reorderAction(id: string, shift: Shift): void {
  perform((tables) => shiftAction(tables, id, shift));
}

export function toggleHidden({ id, hidden }: ActionType): void {
  perform((tables) => setActionHidden(tables, id, !hidden));
}

async function offerHiding({ id }: ActionType, name: string, count: number): Promise<boolean> {
  const agreed = await confirm({
    title: i18n.t("library.inUseTitle", { name }),
    message: i18n.t("library.inUseMessage", { count }),
    confirmLabel: i18n.t("library.hide"),
  });
  return agreed && perform((tables) => setActionHidden(tables, id, true)) !== null;
}

/** Asks first, and offers Hide while events use the action. Resolves to what became of it. */
export async function deleteAction(action: ActionType): Promise<"deleted" | "hidden" | "kept"> {
  const tables = useTables.getState();
  const name = shownNames.action(action);
  const events = countEventsUsing(tables, action.id);
  if (events > 0 && !action.hidden) {
    return (await offerHiding(action, name, events)) ? "hidden" : "kept";
  }
  const count = cellsUsing(tables, action.id).length;
  const remove: Rule = (now) => removeAction(now, action.id);
  const agreed = await confirmConsequences(remove, {
    title: i18n.t("library.deleteTitle", { name }),
    message: count > 0 ? i18n.t("library.deleteMessage", { count }) : undefined,
    confirmLabel: i18n.t("common.delete"),
    always: true,
  });
  const deleted = agreed && performWithUndo(remove, i18n.t("library.deleted", { name }));
  return deleted ? "deleted" : "kept";
}

/** Asks first, naming what is kept as the user's own. Without `only`, it restores every preset. */
export async function offerRestoringPresets(only?: ChangedPreset): Promise<void> {
  const creation = newCreation();
  const restore: Rule = (tables) =>
    only
      ? restorePreset(tables, only, shownNames, creation)
      : restorePresets(tables, shownNames, creation);
  const changed = only ? [only] : changedPresets(useTables.getState(), shownNames);
  const list = (pick: (preset: ChangedPreset) => string | false | undefined): string =>
    changed.map(pick).filter(Boolean).join(", ");
  const own = list(({ keptAs }) => keptAs);
  const held = list(({ heldByEvents, name }) => heldByEvents && name);
  const agreed = await confirmConsequences(restore, {
    title: only
      ? i18n.t("library.restoreOneTitle", { name: only.name })
      : i18n.t("library.restoreTitle"),
    message: [
      i18n.t(only ? "library.restoreOneMessage" : "library.restoreMessage"),
      own && i18n.t(only ? "library.restoreOneKeeps" : "library.restoreKeeps", { list: own }),
      held && i18n.t("library.restoreHolds", { list: held }),
    ]
      .filter(Boolean)
      .join("\n\n"),
    confirmLabel: i18n.t("common.restore"),
    always: true,
  });
  if (!agreed || !perform(restore)) return;
  showToast({
    text: only ? i18n.t("library.restoredOne", { name: only.name }) : i18n.t("library.restored"),
  });
}
