import { useSyncExternalStore } from "react";
import { SECOND } from "@/rules/clock/time";
import { lineupAt, type Lineup } from "@/rules/match/lineup";
import { useShownTime } from "@/state/clock";
import { useTables } from "@/state/tables";

function subscribe(onChange: () => void): () => void {
  const stops = [useTables.subscribe(onChange), useShownTime.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

function read(): Lineup {
  const { period, clockMs } = useShownTime.getState();
  return lineupAt(useTables.getState(), { period, clockMs: clockMs + SECOND - 1 });
}

/** The lineup by the end of the second on the clock. It redraws only when that lineup changes. */
export function useShownLineup(): Lineup {
  return useSyncExternalStore(subscribe, read);
}
