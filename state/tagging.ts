import { haptics } from "@/device/haptics";
import { findRow } from "@/rules/core/change";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { locatedIn, orient, swapEnds, turnLocations, type Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import type { Credit } from "@/rules/core/settings";
import type { GridButton } from "@/rules/library/library";
import { requireMatch } from "@/rules/match/match";
import { isUnfinished } from "@/rules/tagging/entries";
import { eventFromTap, openQuestions, questionsFor, type Question } from "@/rules/tagging/tagging";
import { stampTime } from "./clock";
import { deleteEntry, nextEntryId, ruleToSave } from "./entries";
import { closeSheet, currentStep, openStep, type Step } from "./sheet";
import { perform, useTables } from "./tables";

/** The event that a step is about. */
export function eventOfStep(tables: Tables, step: Step): MatchEvent | undefined {
  const about = step.kind === "swap" ? step.resume : step;
  return "eventId" in about ? findRow(tables.events, about.eventId) : undefined;
}

/** A failed write can take back the very event that the sheet is asking about. */
export function closeOrphanedStep(tables: Tables): void {
  const step = currentStep();
  if ("eventId" in step && !eventOfStep(tables, step)) closeSheet();
}

function ask(eventId: number, [kind, ...later]: readonly Question[], cellId: string | null): void {
  if (kind) openStep({ kind, eventId, later, cellId });
  else closeSheet();
}

/** The first tap is the event: it takes the time and saves, and the sheet asks for the rest. */
export function tag(button: GridButton): void {
  const time = stampTime();
  if (!time) return;
  const stamp = { ...time, id: nextEntryId(), createdAt: Date.now() };
  const change = perform((tables) => ruleToSave(eventFromTap(tables, button, stamp))(tables));
  const event = change?.events?.put?.[0];
  if (!event) return;
  haptics.tagged();
  const questions = openQuestions(event, button.action).filter(
    (question) => question !== "location" || !button.cell.skipsLocation,
  );
  ask(event.id, questions, button.cell.id);
}

export function skipQuestion(): void {
  const step = currentStep();
  if ("eventId" in step) ask(step.eventId, step.later, step.cellId);
}

function answer(question: Question, fields: Partial<MatchEvent>): void {
  const step = currentStep();
  if (step.kind !== question) return;
  const amended = perform((tables) =>
    ruleToSave({ ...required(eventOfStep(tables, step)), ...fields })(tables),
  );
  if (!amended) return;
  haptics.answered();
  skipQuestion();
}

export function answerAdjective(adjective: string): void {
  answer("adjective", { adjective });
}

export function answerCredit(credit: Credit): void {
  answer("player", credit);
}

/** `seen` is the point on the pitch as the analyst sees it. */
export function answerLocation(seen: Point): void {
  const tables = useTables.getState();
  const event = eventOfStep(tables, currentStep());
  if (!event) return;
  answer("location", orient(seen, requireMatch(tables).homeAttacksLeft.includes(event.period)));
}

export function discardEvent(): void {
  const event = eventOfStep(useTables.getState(), currentStep());
  if (event) deleteEntry(event);
}

/** An unfinished event is asked what it lacks; a finished one is asked everything again. */
export function reopenEvent(event: MatchEvent): void {
  const action = findRow(useTables.getState().actionTypes, event.actionTypeId);
  if (!action) return;
  ask(event.id, isUnfinished(event) ? openQuestions(event, action) : questionsFor(action), null);
}

/** Turns the pitch, then asks about the period's locations if it has any. */
export function swapPitchEnds(): void {
  const step = currentStep();
  const event = eventOfStep(useTables.getState(), step);
  if (step.kind !== "location" || !event) return;
  const swapped = perform((tables) => swapEnds(tables, event.period));
  if (swapped && locatedIn(useTables.getState(), event.period).length > 0) {
    openStep({ kind: "swap", resume: step });
  }
}

export function answerSwap(wrongWayRound: boolean): void {
  const step = currentStep();
  const event = eventOfStep(useTables.getState(), step);
  if (step.kind !== "swap" || !event) return;
  if (wrongWayRound) perform((tables) => turnLocations(tables, event.period));
  openStep(step.resume);
}
