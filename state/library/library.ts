import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import { findRow, type Rule } from "@/rules/core/change";
import type { ActionType } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import type { Refusal } from "@/rules/core/refusal";
import { alike, changedPresets, type ChangedPreset } from "@/rules/library/changedPresets";
import {
  putAction,
  putCategory,
  removeAction,
  setActionHidden,
  shiftAction,
  type ActionDraft,
  type CategoryDraft,
} from "@/rules/library/libraryEdits";
import { restorePreset, restorePresets } from "@/rules/library/presetRestoring";
import { receptionUses, usesOf } from "@/rules/library/uses";
import { confirm } from "@/state/core/confirm";
import { confirmConsequences } from "@/state/core/consequences";
import { perform, submit, useTables } from "@/state/core/tables";
import { performWithUndo, submitWithUndo } from "@/state/core/undo";
import { shownNames } from "./shownNames";

export function saveCategory(id: string, draft: CategoryDraft): Promise<Refusal | null> {
  return submit((tables) => putCategory(tables, id, draft, shownNames));
}

/** Asks first if the new marks change the score, or how events already tagged count. */
export async function saveAction(
  id: string,
  draft: ActionDraft,
): Promise<Refusal | "declined" | null> {
  const put: Rule = (tables) => putAction(tables, id, draft, shownNames);
  const agreed = await confirmConsequences(put, {
    title: i18n.t("library.saveTitle", { name: draft.name }),
    confirmLabel: i18n.t("common.save"),
    cancelLabel: i18n.t("common.keepEditing"),
  });
  if (!agreed) return "declined";
  return submitWithUndo(put, (before, change) => {
    const was = findRow(before.actionTypes, id);
    const edited = was !== undefined && !alike(was, change.actionTypes?.put?.[0]);
    return edited && i18n.t("library.changed", { name: draft.name });
  });
}

export function reorderAction(id: string, shift: Shift): void {
  perform((tables) => shiftAction(tables, id, shift));
}

export function toggleHidden({ id, hidden }: ActionType): void {
  perform((tables) => setActionHidden(tables, id, !hidden));
}

async function offerHiding({ id }: ActionType, name: string, message: string): Promise<boolean> {
  const agreed = await confirm({
    title: i18n.t("library.inUseTitle", { name }),
    message,
    confirmLabel: i18n.t("library.hide"),
  });
  return agreed && perform((tables) => setActionHidden(tables, id, true)) !== null;
}

/** Deletes an action or a grid once the user agrees, and resolves to whether it has gone. */
export async function deleteAsked(name: string, remove: Rule, message?: string): Promise<boolean> {
  const title = i18n.t("library.deleteTitle", { name });
  const confirmLabel = i18n.t("common.delete");
  const agreed = await confirmConsequences(remove, { title, message, confirmLabel, always: true });
  return agreed && performWithUndo(remove, i18n.t("library.deleted", { name })) !== null;
}

/** Asks first, and offers Hide while events use the action. Resolves to what became of it. */
export async function deleteAction(action: ActionType): Promise<"deleted" | "hidden" | "kept"> {
  const tables = useTables.getState();
  const name = shownNames.action(action);
  const events = usesOf(tables.events, action.id).length;
  const isRead = usesOf(receptionUses(tables), action.id).length > 0;
  if ((events > 0 || isRead) && !action.hidden) {
    const why =
      events > 0
        ? i18n.t("library.inUseMessage", { count: events })
        : i18n.t("library.readMessage");
    return (await offerHiding(action, name, why)) ? "hidden" : "kept";
  }
  const count = usesOf(tables.gridCells, action.id).length;
  const remove: Rule = (now) => removeAction(now, action.id);
  const message = count > 0 ? i18n.t("library.deleteMessage", { count }) : undefined;
  return (await deleteAsked(name, remove, message)) ? "deleted" : "kept";
}

function lostLine({ name, loses = [] }: ChangedPreset): string | false {
  const edits = loses.map((edit) => i18n.t(`library.lostEdit.${edit.of}`, edit));
  return edits.length > 0 && `${name}: ${edits.join(", ")}`;
}

/** Asks first, naming what goes and what stays. Without `only`, it restores every preset. */
export async function offerRestoringPresets(only?: ChangedPreset): Promise<void> {
  const { t } = i18n;
  const creation = newCreation();
  const restore: Rule = (tables) =>
    only
      ? restorePreset(tables, only, shownNames, creation)
      : restorePresets(tables, shownNames, creation);
  const changed = only ? [only] : changedPresets(useTables.getState(), shownNames);
  const list = (pick: (preset: ChangedPreset) => string | false | undefined, by = ", "): string =>
    changed.map(pick).filter(Boolean).join(by);
  const lost = list(lostLine, "\n");
  const own = list(({ keptAs }) => keptAs);
  const held = list(({ heldByEvents, name }) => heldByEvents && name);
  const name = only?.name;
  const agreed = await confirmConsequences(restore, {
    title: name ? t("library.restoreOneTitle", { name }) : t("library.restoreTitle"),
    message: [
      t(only ? "library.restoreOneMessage" : "library.restoreMessage"),
      lost && `${t("library.restoreLoses")}\n${lost}`,
      own && t(only ? "library.restoreOneKeeps" : "library.restoreKeeps", { list: own }),
      held && t("library.restoreHolds", { list: held }),
    ]
      .filter(Boolean)
      .join("\n\n"),
    confirmLabel: t("common.restore"),
    always: true,
  });
  if (agreed)
    performWithUndo(restore, name ? t("library.restoredOne", { name }) : t("library.restored"));
}
