import { create } from "zustand";
import type { Prompt } from "@/rules/clock/prompts";
import { requireMatch } from "@/rules/core/currentMatch";
import type { Match } from "@/rules/core/model";
import { keepStoppedTimes } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { currentStep, toggleMenu } from "./sheet";

/** The prompts that the analyst has waved away, by `promptKey`. */
export const useDismissed = create<{ keys: readonly string[] }>(() => ({ keys: [] }));

/** Whether the period menu is asking when the next period kicked off. */
export const useKickoffAsked = create<{ asked: boolean }>(() => ({ asked: false }));

export function promptKey({ id, currentPeriod }: Match, prompt: Prompt): string {
  return `${id} ${currentPeriod} ${prompt}`;
}

export function dismissPrompt(prompt: Prompt): void {
  if (prompt === "trueTimes") return keepStoppedTimes();
  const key = promptKey(requireMatch(useTables.getState()), prompt);
  useDismissed.setState(({ keys }) => ({ keys: [...keys, key] }));
}

export function askForMissedKickoff(): void {
  useKickoffAsked.setState({ asked: true });
  if (currentStep().kind !== "period") toggleMenu("period");
}

export function stopAskingForKickoff(): void {
  useKickoffAsked.setState({ asked: false });
}
