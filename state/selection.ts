import { create } from "zustand";
import { readingAt } from "@/rules/clock/clock";
import type { Tables } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { EVERYTHING, selectionOf, stillValid, type Selection } from "@/rules/stats/selection";
import type { Span } from "@/rules/stats/span";
import { useTables } from "./tables";

/** What the log lists and the video plays. It outlives the screens that show it. */
export const useSelection = create<Selection>(() => EVERYTHING);

/** Selects these parts and no others. */
export function setSelection(parts: Partial<Selection>): void {
  useSelection.setState(selectionOf(parts), true);
}

/** Changes these parts, and keeps the others. */
export function changeSelection(parts: Partial<Selection>): void {
  useSelection.setState(parts);
}

export function clearSelection(): void {
  useSelection.setState(EVERYTHING, true);
}

/** The last 15 minutes, as of now. */
export function lastMinutes(): Span {
  const match = selectMatch(useTables.getState());
  const clockMs = match ? readingAt(match, Date.now()) : 0;
  return { kind: "last", now: { period: match?.currentPeriod ?? 1, clockMs } };
}

export function keepFilterValid(tables: Tables, before: Tables): void {
  if (selectMatch(tables)?.id !== selectMatch(before)?.id) return clearSelection();
  useSelection.setState((selection) => stillValid(tables, selection), true);
}
