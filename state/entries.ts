import { i18n } from "@/i18n";
import { creditName, timedTitle } from "@/i18n/describe";
import type { Change, Rule } from "@/rules/core/change";
import type { Entry, Tables } from "@/rules/core/model";
import { changeSettings, defaultFields, selectSettings, type Credit } from "@/rules/core/settings";
import { findMember, selectSquads, shirtLabel } from "@/rules/match/squads";
import { lastEntryId } from "@/rules/tagging/entries";
import { putEntries, removedBy, removeEntry } from "@/rules/tagging/recording";
import { offerRestore } from "./restore";
import { perform, useTables } from "./tables";
import { showToast } from "./toast";

let issued = 0;

/** Never an id that an undone entry had, since that entry can still be restored. */
export function nextEntryId(): number {
  issued = Math.max(issued, lastEntryId(useTables.getState())) + 1;
  return issued;
}

/** The rule that adds an entry or replaces the one with its id. */
export function ruleToSave(...entries: Entry[]): Rule {
  const lastUsedId = issued;
  return (tables) => putEntries(tables, entries, lastUsedId);
}

export function setDefault(credit: Credit | null): void {
  perform((tables) => changeSettings(tables, defaultFields(credit)));
}

/** If saving `entry` cleared the default player, says so and offers his replacement. */
export function announceClearedDefault(before: Tables, entry: Entry): void {
  const squads = selectSquads(before);
  const { defaultPlayerId } = selectSettings(before);
  const cleared = defaultPlayerId !== selectSettings(useTables.getState()).defaultPlayerId;
  if (!squads || !cleared) return;
  const heir = entry.kind === "substitution" ? findMember(squads, entry.inPlayerId) : undefined;
  showToast({
    text: i18n.t("tagging.defaultLeft", { who: creditName(squads, null, defaultPlayerId) }),
    action: heir && {
      label: i18n.t("tagging.useAsDefault", { who: shirtLabel(squads, heir) }),
      run: () => setDefault({ teamId: heir.teamId, playerId: heir.id }),
    },
  });
}

export function saveEntry(entry: Entry): Change | null {
  const before = useTables.getState();
  const change = perform(ruleToSave(entry));
  announceClearedDefault(before, entry);
  return change;
}

/** Removes an entry, with a toast that restores it. */
export function deleteEntry(entry: Entry): Change | null {
  const before = useTables.getState();
  const lastUsedId = (issued = Math.max(issued, lastEntryId(before)));
  const change = perform((tables) => removeEntry(tables, entry, lastUsedId));
  const removed = change ? removedBy(before, change) : [];
  if (removed.length === 0) return null;
  const title = timedTitle(i18n.t, entry, before.actionTypes);
  offerRestore(i18n.t("tagging.removed", { entry: title }), ruleToSave(...removed));
  return change;
}
