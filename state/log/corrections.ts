import { i18n } from "@/i18n";
import { timedTitle } from "@/i18n/describe";
import { liveTime } from "@/rules/clock/clock";
import { behindItsSecond } from "@/rules/clock/retiming";
import { findRow, mergeChanges, type Change } from "@/rules/core/change";
import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { findEntry, isEvent } from "@/rules/core/entries";
import type { Entry, HalfEntry, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { formatMinute } from "@/rules/core/time";
import { uncrossed } from "@/rules/log/crossing";
import type { Edit } from "@/rules/log/draftSchema";
import type { Origin } from "@/rules/log/entryDraft";
import { isHalf, type Listed } from "@/rules/log/listed";
import { readingOf } from "@/rules/log/reading";
import { putEntries, sourceOf } from "@/rules/match/recording";
import { displacedBy, returnOf } from "@/rules/match/recordingConflicts";
import { withCredit } from "@/state/core/consequences";
import { useTables } from "@/state/core/tables";
import { performWithUndo, submitWithUndo } from "@/state/core/undo";
import { confirmRemoval } from "@/state/tagging/conflicts";
import { deleteEntry, nextEntryId, offerHeir } from "@/state/tagging/entries";

/** An entry to edit, or a half entry to finish. With neither, a missed entry is added. */
export type ToCorrect = { entryId?: number; halfId?: number };

/** `standsForRed` if the entry is a second yellow, and its automatic red was asked for. */
export type Correction = { origin: Origin; half?: HalfEntry; standsForRed?: boolean };

/** What the editor opens on; `null` if that has gone. A missed entry starts at the clock's time. */
export function startCorrection({ entryId, halfId }: ToCorrect): Correction | null {
  const tables = useTables.getState();
  const matchId = selectMatch(tables)?.id;
  if (!matchId) return null;
  // Taken for an edit too: it may remove an automatic red, whose id must not be issued again.
  const id = nextEntryId();
  if (entryId !== undefined) {
    const asked = findEntry(tables, entryId);
    if (!asked) return null;
    const origin = sourceOf(tables, asked);
    return { origin, standsForRed: origin !== asked };
  }
  const now = Date.now();
  if (halfId === undefined) {
    return { origin: { id, matchId, ...liveTime(tables, now), createdAt: now, timedBy: "hand" } };
  }
  const half = findRow(tables.halfEntries, halfId);
  if (!half) return null;
  const { kind, playerId, createdAt = now, ...stamp } = half;
  return { origin: { ...stamp, id, createdAt }, half };
}

/** The entry as it is saved, then its return, or the substitution that it trades a player with. */
function entriesToSave(
  tables: Tables,
  { entry, returnAt }: Edit,
  was?: Listed,
): [Entry, ...Entry[]] {
  const placed = entry.clockMs === was?.clockMs ? entry : behindItsSecond(tables, entry);
  if (returnAt && placed.kind === "substitution") {
    return [placed, behindItsSecond(tables, returnOf(placed, nextEntryId(), returnAt))];
  }
  const other = was && !isHalf(was) && uncrossed(tables, was, placed);
  return other ? [placed, other] : [placed];
}

function savedText(tables: Tables, [entry, other]: [Entry, ...Entry[]], isNew: boolean): string {
  if (other) return i18n.t(isNew ? "log.addedPair" : "log.savedBoth");
  const shown = (isEvent(entry) && readingOf(tables, entry)?.read) || entry;
  const title = timedTitle(i18n.t, shown, tables.actionTypes);
  return i18n.t(isNew ? "log.added" : "log.saved", { entry: title });
}

const withoutHalf = ({ id }: HalfEntry): Change => ({ halfEntries: { remove: [id] } });

/** Saves an edit or a new entry, with a toast that undoes it. It asks before other entries go. */
export async function saveCorrection(
  edit: Edit,
  { origin, half }: Correction,
): Promise<Refusal | "declined" | null> {
  const before = useTables.getState();
  const isNew = !("kind" in origin);
  const was = isNew ? half : findEntry(before, origin.id);
  if (!isNew && !was) return new Refusal("refusal.gone");
  const entries = entriesToSave(before, edit, was);
  const displaced = displacedBy(before, entries);
  const [first] = displaced;
  if (first && isNew && edit.entry.kind === "substitution" && !edit.returnAt) {
    return new Refusal("log.needsReturn", { minute: formatMinute(first, selectFormat(before)) });
  }
  if (first && !(await confirmRemoval(edit.entry, displaced))) return "declined";
  const removal = first && i18n.t("log.alsoRemove.done", { count: displaced.length });
  const text = [savedText(before, entries, isNew), removal].filter(Boolean).join(". ");
  const refusal = await submitWithUndo(
    (tables) => mergeChanges(putEntries(tables, entries, displaced), half ? withoutHalf(half) : {}),
    edit.entry.kind === "substitution" || edit.entry.kind === "booking"
      ? withCredit(text)
      : () => text,
  );
  if (!refusal && !edit.returnAt) offerHeir(before, edit.entry);
  return refusal;
}

export function deleteListed(row: Listed): void {
  if (!isHalf(row)) return void deleteEntry(row);
  const entry = i18n.t(`log.kind.${row.kind}`);
  performWithUndo(() => withoutHalf(row), i18n.t("tagging.removed", { entry }));
}
