import { create } from "zustand";
import type { Entry } from "@/rules/core/model";

// The log unmounts whenever another tab is chosen, so its order and its place live here.
export const useLogOrder = create(() => ({ latestFirst: false }));
let topEntry: Entry | undefined;

/** The entry at the top of the log as it was left; nothing if the log was at its very start. */
export function logPlace(): Entry | undefined {
  return topEntry;
}

export function keepLogPlace(entry: Entry | undefined): void {
  topEntry = entry;
}

export function toggleOrder(): void {
  topEntry = undefined;
  useLogOrder.setState(({ latestFirst }) => ({ latestFirst: !latestFirst }));
}
