import type { Entry, HalfEntry, Tables } from "@/rules/core/model";
import { compareMoments, isWithin } from "@/rules/core/time";
import { isNarrowed, type Selection } from "./selection";
import { rangeOf } from "./span";

/** A row of the log: an entry, or a substitution or booking that was only begun. */
export type Listed = Entry | HalfEntry;

export function isHalf(row: Listed): row is HalfEntry {
  if (row.kind === "substitution") return !("inPlayerId" in row);
  return row.kind === "booking" && !("card" in row);
}

/** The selected `entries`, and among them the half entries, unless more than a time is asked for. */
export function withHalfEntries(
  tables: Tables,
  selection: Selection,
  entries: readonly Entry[],
): readonly Listed[] {
  const { span } = selection;
  if (isNarrowed({ ...selection, span: null, unfinished: false })) return entries;
  const halves = tables.halfEntries.filter(
    (half) => !span || isWithin(half, rangeOf(tables, span)),
  );
  return halves.length === 0 ? entries : [...entries, ...halves].sort(compareMoments);
}
