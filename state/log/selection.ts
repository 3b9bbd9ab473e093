import { create } from "zustand";
import { liveTime } from "@/rules/clock/clock";
import type { Tables } from "@/rules/core/model";
import type { MatchTime } from "@/rules/core/time";
import { EVERYTHING, selectionOf, stillValid, type Selection } from "@/rules/log/selection";
import type { Span } from "@/rules/log/span";
import { useTables } from "@/state/core/tables";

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

/** The match clock's reading. */
export function matchTimeNow(): MatchTime {
  return liveTime(useTables.getState(), Date.now());
}

/** The last 15 minutes, as of now. */
export function lastMinutes(): Span {
  return { kind: "last", now: matchTimeNow() };
}

export function keepFilterValid(tables: Tables): void {
  useSelection.setState((selection) => stillValid(tables, selection), true);
}
