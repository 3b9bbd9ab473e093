import { haptics } from "@/device/haptics";
import { requireMatch } from "@/rules/core/currentMatch";
import { findEntry } from "@/rules/core/entries";
import { stampTime } from "@/state/clock/clock";
import { perform, useTables } from "@/state/core/tables";
import { deleteEntry, nextEntryId, ruleToSave } from "./entries";

/** Marks this moment, with no question. */
export function starMoment(): void {
  const time = stampTime();
  if (!time) return;
  const entry = { ...time, id: nextEntryId(), matchId: requireMatch(useTables.getState()).id };
  if (perform(ruleToSave({ ...entry, kind: "note", text: "", starred: true }))) haptics.tagged();
}

/** A moment that is nothing but its star goes with it. */
export function toggleStar(entryId: number): void {
  const found = findEntry(useTables.getState(), entryId);
  if (!found) return;
  const { starred, ...entry } = found;
  if (starred && found.kind === "note" && found.text === "") deleteEntry(found);
  else perform(ruleToSave(starred ? entry : { ...entry, starred: true }));
}
