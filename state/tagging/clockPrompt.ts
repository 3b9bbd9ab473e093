import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { guessMend, type Guess } from "@/rules/clock/guess";
import { promptsFor, type Prompt } from "@/rules/clock/prompts";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Match, Tables } from "@/rules/core/model";
import { isWellPastEnd } from "@/rules/core/time";
import { timeToDraw } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";

/** The prompts that the analyst has waved away, by `keyOf`. */
export const useDismissed = create<{ keys: readonly string[] }>(() => ({ keys: [] }));

let guessed: { basis: unknown[]; guess: Guess | null } | undefined;

/** A guess reads every event, so a tag makes no new one unless it is the first that is very late. */
function guessFor(tables: Tables, match: Match, overrun: boolean): Guess | null {
  const last = tables.events.at(-1);
  const basis = [match, overrun, last && isWellPastEnd(last, match)];
  if (!guessed || !shallow(guessed.basis, basis)) {
    guessed = { basis, guess: guessMend(tables, timeToDraw()) };
  }
  return guessed.guess;
}

/** A guess that has been waved away stays away in later periods. */
function keyOf({ id, currentPeriod }: Match, prompt: Prompt): string {
  const isSteady = prompt === guessed?.guess?.slip && prompt !== "missedKickoff";
  return `${id} ${prompt} ${JSON.stringify(isSteady ? guessed?.guess : currentPeriod)}`;
}

export function promptToShow(
  tables: Tables,
  overrun: boolean,
  dismissed: readonly string[],
): Prompt | undefined {
  const match = selectMatch(tables);
  if (!match) return undefined;
  const prompts = promptsFor(match, guessFor(tables, match, overrun), overrun);
  return prompts.find((prompt) => !dismissed.includes(keyOf(match, prompt)));
}

export function dismissPrompt(prompt: Prompt): void {
  const match = selectMatch(useTables.getState());
  if (match) useDismissed.setState(({ keys }) => ({ keys: [...keys, keyOf(match, prompt)] }));
}
