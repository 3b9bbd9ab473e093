import { sum } from "d3-array";
import type { Change } from "@/rules/core/change";
import { ENTRY_COLLECTIONS, findEntry } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { selectionOf } from "@/rules/log/selection";
import { putEntries } from "@/rules/match/recording";

/** The starred entries. */
export const PLAYLIST = selectionOf({ starred: true });

/** Quicker than selecting them, since it does not read the play. */
export function countStars(tables: Tables): number {
  return sum(ENTRY_COLLECTIONS, (name) => tables[name].filter(({ starred }) => starred).length);
}

/** Gives an entry the line that goes with its clip, or takes the line away if nothing is typed. */
export function setCaption(tables: Tables, entryId: number, typed: string): Change {
  const { caption: _, ...entry } = required(findEntry(tables, entryId));
  const caption = typed.trim();
  return putEntries(tables, [caption === "" ? entry : { ...entry, caption }]);
}
