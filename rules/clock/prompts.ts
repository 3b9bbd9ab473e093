import type { Match } from "@/rules/core/model";
import { isAtBreak } from "./clock";
import { mayEndMatch, type Guess, type Slip } from "./guess";

/** What the clock has to ask, with no tap held up. */
export type Prompt = Slip | "missedEnd" | "break" | "fullTime";

/** The prompts that apply, the most pressing first. `overrun`: the clock is well past the end. */
export function promptsFor(match: Match, guess: Guess | null, overrun: boolean): Prompt[] {
  if (match.status === "finished") return [];
  const prompts: Prompt[] = guess ? [guess.slip] : [];
  const mayEnd = mayEndMatch(match.currentPeriod, match);
  if (overrun && mayEnd && match.runningSince !== null) prompts.push("missedEnd");
  if (isAtBreak(match)) prompts.push(mayEnd ? "fullTime" : "break");
  return prompts;
}
