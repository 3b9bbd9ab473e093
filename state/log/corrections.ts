import { i18n } from "@/i18n";
import { timedTitle } from "@/i18n/describe";
import { liveTime } from "@/rules/clock/clock";
import { behindItsSecond } from "@/rules/clock/retiming";
import { selectMatch } from "@/rules/core/currentMatch";
import { findEntry } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { required, type Refusal } from "@/rules/core/refusal";
import { uncrossed } from "@/rules/log/crossing";
import type { Origin } from "@/rules/log/entryDraft";
import { sourceOf } from "@/rules/match/recording";
import { useTables } from "@/state/core/tables";
import { submitWithUndo } from "@/state/core/undo";
import { nextEntryId, offerHeir, ruleToSave } from "@/state/tagging/entries";

/** `standsForRed` if the entry is a second yellow, and its automatic red was asked for. */
export type Correction = { origin: Origin; standsForRed: boolean };

/** What the editor opens on: this entry, or with no id a missed one at the clock's time. */
export function startCorrection(entryId: number | undefined): Correction | null {
  const tables = useTables.getState();
  const match = selectMatch(tables);
  if (!match) return null;
  if (entryId === undefined) {
    const createdAt = Date.now();
    const time = liveTime(tables, createdAt);
    const origin: Origin = {
      id: nextEntryId(),
      matchId: match.id,
      ...time,
      createdAt,
      timedBy: "hand",
    };
    return { origin, standsForRed: false };
  }
  const asked = findEntry(tables, entryId);
  if (!asked) return null;
  const origin = sourceOf(tables, asked);
  return { origin, standsForRed: origin !== asked };
}

/** The entry as it is saved, and after it the substitution that it trades a player with, if any. */
function entriesToSave(tables: Tables, entry: Entry, isNew: boolean): Entry[] {
  if (isNew) return [behindItsSecond(tables, entry)];
  const original = required(findEntry(tables, entry.id));
  const placed = entry.clockMs === original.clockMs ? entry : behindItsSecond(tables, entry);
  const other = uncrossed(tables, original, placed);
  return other ? [placed, other] : [placed];
}

/** Saves an edit or a missed entry, with a toast that undoes it. */
export async function saveCorrection(entry: Entry, isNew: boolean): Promise<Refusal | null> {
  const before = useTables.getState();
  const refusal = await submitWithUndo(
    (tables) => ruleToSave(...entriesToSave(tables, entry, isNew))(tables),
    ({ actionTypes }, change) => {
      const traded = change.substitutions?.put?.length === 2;
      const message = traded ? "log.savedBoth" : isNew ? "log.added" : "log.saved";
      return i18n.t(message, { entry: timedTitle(i18n.t, entry, actionTypes) });
    },
  );
  if (!refusal) offerHeir(before, entry);
  return refusal;
}
