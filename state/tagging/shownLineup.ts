import { useSyncExternalStore } from "react";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { lineupAt, type Lineup } from "@/rules/match/lineup";
import { shownMoment, useShownTime } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";

function subscribe(onChange: () => void): () => void {
  const stops = [useTables.subscribe(onChange), useShownTime.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

function read(): Lineup {
  return lineupAt(useTables.getState(), shownMoment());
}

/** The lineup by the end of the second on the clock. It redraws only when that lineup changes. */
export function useShownLineup(): Lineup {
  return useSyncExternalStore(subscribe, read);
}

/** Whether the analyst sees home attack to the left in this period, or else in the clock's. */
export function useTurned(period?: Period): boolean {
  const shown = useShownTime((time) => time.period);
  return useTables(
    (tables) => selectMatch(tables)?.homeAttacksLeft.includes(period ?? shown) ?? false,
  );
}
