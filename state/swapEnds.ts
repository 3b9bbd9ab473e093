import { i18n } from "@/i18n";
import { mergeChanges, type Rule } from "@/rules/core/change";
import type { Period } from "@/rules/core/model";
import { locatedFrom, swapEnds, turnLocations } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import { requireMatch } from "@/rules/match/match";
import { currentStep, eventOfStep, isOpen, openStep } from "./sheet";
import { perform, useTables } from "./tables";
import { showToast } from "./toast";

/** Turns the view and, with `turning`, the places entered so far, as one change with its Undo. */
function swap(period: Period, turning: boolean): void {
  const before = useTables.getState();
  const matchId = requireMatch(before).id;
  const kept = new Set(turning ? [] : locatedFrom(before, period).map(({ id }) => id));
  // It is its own undo, and so also turns back the places that were tapped in between.
  const turn: Rule = (tables) => {
    required(tables.matches.find(({ id }) => id === matchId));
    const turned = locatedFrom(tables, period).filter(({ id }) => !kept.has(id));
    return mergeChanges(swapEnds(tables, period), turnLocations(turned));
  };
  const change = perform(turn);
  if (!change) return;
  const count = change.events?.put?.length ?? 0;
  const text = count > 0 ? i18n.t("tagging.swappedTurning", { count }) : i18n.t("tagging.swapped");
  showToast({ text, action: { label: i18n.t("common.undo"), run: () => perform(turn) } });
}

/** With places already entered, nothing changes until the analyst has said what becomes of them. */
export function swapPitchEnds(): void {
  const [tables, step] = [useTables.getState(), currentStep()];
  const event = eventOfStep(tables, step);
  if (!event || !isOpen(step, "location")) return;
  if (locatedFrom(tables, event.period).length > 0) openStep({ kind: "swap", resume: step });
  else swap(event.period, false);
}

export function answerSwap(wrongWayRound: boolean): void {
  const step = currentStep();
  const event = eventOfStep(useTables.getState(), step);
  if (step.kind !== "swap" || !event) return;
  swap(event.period, wrongWayRound);
  openStep(step.resume);
}
