import type { ReactElement } from "react";

/** Whether `ClockPrompt` has something to show. */
export function useClockPrompt(): boolean {
  return false;
}

export function ClockPrompt(): ReactElement | null {
  return null;
}
