import { i18n } from "@/i18n";
import { timedTitle } from "@/i18n/describe";
import { readingAt } from "@/rules/clock/clock";
import type { Entry } from "@/rules/core/model";
import { required, type Refusal } from "@/rules/core/refusal";
import { selectMatch } from "@/rules/match/match";
import { findEntry } from "@/rules/tagging/entries";
import type { Origin } from "@/rules/tagging/entryDraft";
import { sourceOf } from "@/rules/tagging/recording";
import { announceClearedDefault, deleteEntry, nextEntryId, ruleToSave, saveEntry } from "./entries";
import { submit, useTables } from "./tables";
import { showToast } from "./toast";

/** `entry` is left out for a missed one. `standsForRed` if its automatic red was asked for. */
export type Correction = { origin: Origin; entry?: Entry; standsForRed: boolean };

/** What the editor opens on: this entry, or with no id a new one at the clock's time. */
export function startCorrection(entryId: number | undefined): Correction | null {
  const tables = useTables.getState();
  const match = selectMatch(tables);
  const createdAt = Date.now();
  if (!match) return null;
  if (entryId === undefined) {
    const time = { period: match.currentPeriod, clockMs: readingAt(match, createdAt) };
    const origin = { id: nextEntryId(), matchId: match.id, ...time, createdAt };
    return { origin, standsForRed: false };
  }
  const asked = findEntry(tables, entryId);
  if (!asked) return null;
  const entry = sourceOf(tables, asked);
  return { origin: { createdAt, ...entry }, entry, standsForRed: entry !== asked };
}

/** Saves an edit of `original`, or a missed entry if there is none, with a toast that undoes it. */
export async function saveCorrection(entry: Entry, original?: Entry): Promise<Refusal | null> {
  const before = useTables.getState();
  const refusal = await submit((tables) => {
    if (original) required(findEntry(tables, original.id));
    return ruleToSave(entry)(tables);
  });
  if (refusal) return refusal;
  const title = timedTitle(i18n.t, entry, before.actionTypes);
  showToast({
    text: i18n.t(original ? "log.saved" : "log.added", { entry: title }),
    action: {
      label: i18n.t("common.undo"),
      run: () => (original ? saveEntry(original) : deleteEntry(entry)),
    },
  });
  announceClearedDefault(before, entry);
  return null;
}
