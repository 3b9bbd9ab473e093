import { haptics } from "@/device/haptics";
import { findEntry } from "@/rules/core/entries";
import { perform, useTables } from "@/state/core/tables";
import { deleteEntry, ruleToSave, stampEntry } from "./entries";

/** Marks this moment, with no question. */
export function starMoment(): void {
  const stamp = stampEntry();
  if (stamp && perform(ruleToSave({ ...stamp, kind: "note", text: "", starred: true })))
    haptics.tagged();
}

/** A moment that is nothing but its star goes with it. */
export function toggleStar(entryId: number): void {
  const found = findEntry(useTables.getState(), entryId);
  if (!found) return;
  const { starred, ...entry } = found;
  if (starred && found.kind === "note" && found.text === "") deleteEntry(found);
  else perform(ruleToSave(starred ? entry : { ...entry, starred: true }));
}
