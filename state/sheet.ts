import { create } from "zustand";
import type { MatchTime } from "@/rules/clock/time";
import type { Side } from "@/rules/core/model";
import type { Question } from "@/rules/tagging/tagging";

/** A question about a saved event. `cellId` is the grid button that made it. */
export type EventStep = {
  kind: Question;
  eventId: number;
  later: readonly Question[];
  cellId: string | null;
};

/** What the tagging sheet shows. At rest it holds the quick buttons and the last five. */
export type Step =
  | EventStep
  | { kind: "rest" | "note" | "default" | "period" | "clock" | "grids" }
  | { kind: "leaves" | "booked"; time: MatchTime }
  | { kind: "enters" | "card"; time: MatchTime; playerId: string }
  | { kind: "swap"; resume: EventStep };

/** `tab` is the picker's team if the analyst chose one, and `more` whether it lists the rest. */
type Sheet = { step: Step; tab: Side | null; more: boolean };

export const useSheet = create<Sheet>(() => ({ step: { kind: "rest" }, tab: null, more: false }));

export function currentStep(): Step {
  return useSheet.getState().step;
}

export function openStep(step: Step): void {
  useSheet.setState({ step, tab: null, more: false });
}

export function closeSheet(): void {
  if (currentStep().kind !== "rest") openStep({ kind: "rest" });
}

/** A second tap on a top-bar control closes its menu. */
export function toggleMenu(kind: "default" | "period" | "clock" | "grids"): void {
  openStep({ kind: currentStep().kind === kind ? "rest" : kind });
}

export function showTeamTab(tab: Side): void {
  useSheet.setState({ tab, more: false });
}

export function showMorePlayers(): void {
  useSheet.setState({ more: true });
}
