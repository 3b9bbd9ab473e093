import { selectMatch } from "@/rules/core/currentMatch";
import type { Match, Tables } from "@/rules/core/model";
import { isAtBreak } from "./clock";
import { hasLateEvents } from "./missedKickoff";
import { countCovered } from "./trueTimes";

/** What the clock has to ask, with no tap held up. */
export type Prompt = "missedKickoff" | "missedEnd" | "trueTimes" | "break" | "fullTime";

/** Whether a match often ends with this period. */
function mayEndMatch({ currentPeriod, playedIn }: Match): boolean {
  return currentPeriod === 4 || (currentPeriod === 2 && playedIn === "halves");
}

/** The prompts that apply, the most pressing first. `overrun`: the clock is well past the end. */
export function promptsFor(tables: Tables, overrun: boolean): Prompt[] {
  const match = selectMatch(tables);
  if (!match || match.status === "finished") return [];
  const running = match.runningSince !== null;
  const offered = match.trueTimes && countCovered(tables, match.trueTimes) > 0;
  const prompts: Prompt[] = offered ? ["trueTimes"] : [];
  if (overrun) {
    const playedOn = match.currentPeriod < 4 && hasLateEvents(tables);
    if (playedOn || (running && !mayEndMatch(match))) prompts.unshift("missedKickoff");
    else if (running) prompts.unshift("missedEnd");
  }
  if (isAtBreak(match)) prompts.push(mayEndMatch(match) ? "fullTime" : "break");
  return prompts;
}
