import { create } from "zustand";
import type { Moment } from "@/rules/core/time";

// The list is drawn anew after another screen has covered it, so its order and place live here.
export const useLogOrder = create(() => ({ latestFirst: false }));
let topEntry: Moment | undefined;

/** The entry at the top of the log as it was left; nothing if the log was at its very start. */
export function logPlace(): Moment | undefined {
  return topEntry;
}

export function keepLogPlace(entry: Moment | undefined): void {
  topEntry = entry;
}

export function toggleOrder(): void {
  topEntry = undefined;
  useLogOrder.setState(({ latestFirst }) => ({ latestFirst: !latestFirst }));
}
