import { selectMatch } from "@/rules/core/currentMatch";
import type { Period, Tables } from "@/rules/core/model";
import { lineupAt, type Lineup } from "@/rules/match/lineup";
import { shownMoment } from "@/state/clock/clock";
import { useAtOnce } from "./watch";

/** The lineup by the end of the second on the clock. It redraws only when that lineup changes. */
export function useShownLineup(): Lineup {
  return useAtOnce((tables) => lineupAt(tables, shownMoment()));
}

/** Whether the analyst sees home attack to the left in this period, or else in the clock's. */
export function isTurned(tables: Tables, period: Period = shownMoment().period): boolean {
  return selectMatch(tables)?.homeAttacksLeft.includes(period) ?? false;
}
