import { i18n } from "@/i18n";
import { mergeChanges } from "@/rules/core/change";
import type { Period } from "@/rules/core/model";
import { locatedFrom, swapEnds, turnLocations } from "@/rules/match/ends";
import { useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { currentStep, eventOfStep, isOpen, openStep } from "./sheet";

/** Turns the view and, with `turning`, the places entered so far, as one change with its Undo. */
function swap(period: Period, turning: boolean): void {
  const placed = locatedFrom(useTables.getState(), period);
  const earlier = new Set(placed.map(({ id }) => id));
  const count = turning ? placed.length : 0;
  performWithUndo(
    (tables) =>
      mergeChanges(swapEnds(tables, period, turning), turnLocations(turning ? placed : [])),
    count > 0 ? i18n.t("tagging.swappedTurning", { count }) : i18n.t("tagging.swapped"),
    (tables) => turnLocations(locatedFrom(tables, period).filter(({ id }) => !earlier.has(id))),
  );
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
