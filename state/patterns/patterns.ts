import { randomId } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Pattern } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import {
  changeDraft,
  copyPattern,
  copyTitle,
  discardDraft,
  removePattern,
  renamePattern,
  savePattern,
  selectNewDraft,
} from "@/rules/patterns/patterns";
import { confirm } from "@/state/core/confirm";
import { perform, submit, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";

/** The id under which to draw a new pattern. One that was left unsaved carries on. */
export function newPatternId(): string {
  return selectNewDraft(useTables.getState())?.id ?? randomId();
}

export function typeTitle(id: string, title: string): boolean {
  return perform((tables) => changeDraft(tables, id, { title })) !== null;
}

export function saveBoard(id: string, title: string): Promise<Refusal | null> {
  return submit((tables) => savePattern(tables, id, title, Date.now()));
}

export function saveTitle(id: string, title: string): Promise<Refusal | null> {
  return submit((tables) => renamePattern(tables, id, title));
}

export function duplicatePattern(pattern: Pattern): void {
  const title = copyTitle(useTables.getState(), pattern.title);
  const copy = { id: randomId(), title, updatedAt: Date.now() };
  performWithUndo(
    (tables) => copyPattern(tables, pattern.id, copy),
    i18n.t("patterns.duplicated", { title }),
  );
}

/** Asks first, and resolves to whether the unsaved work is gone. */
export async function discardChanges(id: string): Promise<boolean> {
  const agreed = await confirm({
    title: i18n.t("common.leaveTitle"),
    message: i18n.t("common.leaveMessage"),
    confirmLabel: i18n.t("common.discard"),
  });
  return agreed && performWithUndo(() => discardDraft(id), i18n.t("patterns.discarded")) !== null;
}

/** Removes a pattern, with a toast that restores it and its unsaved changes. */
export function deletePattern(pattern: Pattern): void {
  performWithUndo(
    () => removePattern(pattern.id),
    i18n.t("patterns.deleted", { title: pattern.title }),
  );
}
