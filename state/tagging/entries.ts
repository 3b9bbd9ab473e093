import { i18n } from "@/i18n";
import { creditName, timedTitle } from "@/i18n/describe";
import type { Change, Rule } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import { lastEntryId, playersIn } from "@/rules/core/entries";
import type { Entry, Substitution, Tables } from "@/rules/core/model";
import { changeSettings, defaultFields, selectSettings, type Credit } from "@/rules/core/settings";
import { hasLeft, lineupAt } from "@/rules/match/lineup";
import { putEntries, removedBy, removeEntry } from "@/rules/match/recording";
import { goingWith } from "@/rules/match/recordingConflicts";
import { findMember, selectSquads, shirtLabel } from "@/rules/match/squads";
import { defaultIn } from "@/rules/tagging/attribution";
import type { Stamp } from "@/rules/tagging/tagging";
import { stampTime } from "@/state/clock/clock";
import { withCredit } from "@/state/core/consequences";
import { perform, useTables } from "@/state/core/tables";
import { showToast } from "@/state/core/toast";
import { performWithUndo } from "@/state/core/undo";
import { confirmRemoval } from "./conflicts";

let issued = 0;

function noteIds(): number {
  const tables = useTables.getState();
  return (issued = Math.max(issued, lastEntryId(tables), tables.halfEntries.at(-1)?.id ?? 0));
}

/** Never an id that an undone entry had, since that entry can still be restored. */
export function nextEntryId(): number {
  return (issued = noteIds() + 1);
}

/** What an entry that is made now starts from; `null` if the video must first ask something. */
export function stampEntry(): Stamp | null {
  const time = stampTime();
  return time && { ...time, id: nextEntryId(), matchId: requireMatch(useTables.getState()).id };
}

/** The rule that adds an entry or replaces the one with its id. */
export function ruleToSave(...entries: Entry[]): Rule {
  // It may take away an automatic red, which an Undo then brings back.
  noteIds();
  return (tables) => putEntries(tables, entries);
}

export function setDefault(credit: Credit | null): void {
  perform((tables) => changeSettings(tables, defaultFields(credit)));
}

/** If `entry` takes the default player off, says so, and offers his replacement if he has one. */
export function offerHeir(before: Tables, entry: Entry): void {
  const now = useTables.getState();
  const squads = selectSquads(now);
  const { boundPlayerId: holder } = defaultIn(selectSettings(before), lineupAt(before, entry));
  if (!squads || holder === null || !playersIn(entry).includes(holder)) return;
  const justAfter = { period: entry.period, clockMs: entry.clockMs };
  if (hasLeft(lineupAt(before, justAfter), holder) || !hasLeft(lineupAt(now, justAfter), holder))
    return;
  const heir = entry.kind === "substitution" ? findMember(squads, entry.inPlayerId) : undefined;
  function inherit(tables: Tables, playerId: string): Change {
    const { defaultHeirs = [] } = selectSettings(tables);
    const added = { substitutionId: entry.id, playerId };
    return changeSettings(tables, { defaultHeirs: [...defaultHeirs, added] });
  }
  showToast({
    text: i18n.t("tagging.defaultLeft", { who: creditName(squads, null, holder) }),
    action: heir && {
      label: i18n.t("tagging.useAsDefault", { who: shirtLabel(squads, heir) }),
      run: () => perform((tables) => inherit(tables, heir.id)),
    },
  });
}

function remove(entry: Entry, along: readonly Substitution[]): Change | null {
  noteIds();
  return performWithUndo(
    (tables) => removeEntry(tables, entry, along),
    (before, change) => {
      const removed = removedBy(before, change);
      const titles = removed.map((each) => timedTitle(i18n.t, each, before.actionTypes));
      const key = removed.length > 1 ? "tagging.removedSeveral" : "tagging.removed";
      const text = i18n.t(key, { entry: titles.join(", "), number: removed.length });
      if (removed.length === 0) return false;
      return entry.kind === "substitution" ? withCredit(text)(before, change) : text;
    },
  );
}

/** Removes an entry, with a toast that restores it. It asks first if other substitutions must go too. */
export function deleteEntry(entry: Entry): Change | null {
  const along = goingWith(useTables.getState(), entry);
  if (along.length === 0) return remove(entry, along);
  void confirmRemoval(entry, along).then((agreed) => agreed && remove(entry, along));
  return null;
}
