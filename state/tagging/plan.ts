import { create } from "zustand";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Credit } from "@/rules/core/settings";
import { applyPlan, isBeforeKickoff, type Plan } from "@/rules/tagging/plan";
import { perform, useTables } from "@/state/core/tables";
import { closeSheet } from "./sheet";

const useAnswered = create<{ matchId?: string }>(() => ({}));

/** Whether Scouting asks "What will you tag?" by itself: until it is answered, or play begins. */
export function useAsksPlan(): boolean {
  const answered = useAnswered(({ matchId }) => matchId);
  return useTables((tables) => isBeforeKickoff(tables) && selectMatch(tables)?.id !== answered);
}

export function choosePlan(plan: Plan, player?: Credit): void {
  if (!perform((tables) => applyPlan(tables, plan, player))) return;
  useAnswered.setState({ matchId: selectMatch(useTables.getState())?.id });
  closeSheet();
}
