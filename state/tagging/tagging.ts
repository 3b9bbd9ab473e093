import { haptics } from "@/device/haptics";
import { findRow } from "@/rules/core/change";
import type { MatchEvent, Outcome } from "@/rules/core/model";
import { orient, type Point } from "@/rules/core/pitch";
import type { Credit } from "@/rules/core/settings";
import { adjectiveFor, type GridButton, type Question } from "@/rules/library/library";
import { isFollowing } from "@/rules/tagging/follow";
import {
  awaitingPlace,
  eventFromTap,
  openQuestions,
  withPlace,
  type Stamp,
} from "@/rules/tagging/tagging";
import { perform, useTables } from "@/state/core/tables";
import { deleteEntry, ruleToSave, stampEntry } from "./entries";
import { ask, deadline, moveOn } from "./questions";
import { currentStep, eventOfStep, isEventStep, isOpen } from "./sheet";
import { isTurned } from "./shownLineup";

/** The first touch is the event: it takes the time and saves. */
export function recordEvent(make: (stamp: Stamp) => MatchEvent): MatchEvent | undefined {
  const stamp = stampEntry();
  const event = stamp && make(stamp);
  if (!event || !perform(ruleToSave(event))) return undefined;
  haptics.tagged();
  return event;
}

/** Returns whether the event was amended. */
function amendEvent(id: number, amend: (event: MatchEvent) => MatchEvent): boolean {
  const event = findRow(useTables.getState().events, id);
  return event !== undefined && perform(ruleToSave(amend(event))) !== null;
}

/** What a flick on the cell says from now on; `null` takes the flick back. */
export type Flick = (outcome: Outcome | null) => void;

/** Records the button's event, and asks for the rest. Returns what a flick of that finger does. */
export function tag(button: GridButton): Flick | undefined {
  const { action, cell } = button;
  const following = isFollowing(useTables.getState());
  const event = recordEvent((stamp) => {
    const tapped = eventFromTap(useTables.getState(), button, stamp);
    return following && !cell.skipsLocation ? awaitingPlace(tapped, action) : tapped;
  });
  if (!event) return undefined;
  const about = { id: event.id, cellId: cell.id, until: following ? deadline() : undefined };
  const questionsLeft = (now: MatchEvent): Question[] =>
    openQuestions(now, action).filter((question) => question !== "location" || !cell.skipsLocation);
  ask(about, questionsLeft(event));

  // It answers as the thumb crosses over, not as it lifts, so the other thumb finds the shirts up.
  return (outcome) => {
    const adjective = (outcome && adjectiveFor(action, outcome)?.key) ?? event.adjective;
    if (!amendEvent(event.id, (now) => ({ ...now, adjective }))) return;
    haptics[outcome ?? "answered"]();
    const { events } = useTables.getState();
    const latest = events.at(-1);
    if (latest?.id === event.id) ask(about, questionsLeft(latest));
  };
}

function answer(question: Question, amend: (event: MatchEvent) => MatchEvent): void {
  const step = currentStep();
  if (!isOpen(step, question) || !amendEvent(step.id, amend)) return;
  haptics.answered();
  ask(
    step,
    [step.kind, ...step.later].filter((open) => open !== question),
  );
}

export function answerAdjective(adjective: string): void {
  answer("adjective", (event) => ({ ...event, adjective }));
}

export function answerCredit(credit: Credit): void {
  answer("player", (event) => ({ ...event, ...credit }));
}

/**
 * `seen` is the point on the pitch as the analyst sees it. A slide names its event, since the other
 * thumb may have begun the next one by the time it lifts.
 */
export function answerLocation(seen: Point, eventId: number): void {
  const [tables, step] = [useTables.getState(), currentStep()];
  const event = findRow(tables.events, eventId);
  if (!event) return;
  const place = orient(seen, isTurned(tables, event.period));
  const amend = (now: MatchEvent): MatchEvent => withPlace(now, place);
  if (isOpen(step, "location") && step.id === eventId) answer("location", amend);
  else if (amendEvent(event.id, amend)) haptics.answered();
}

export function discardEvent(): void {
  const step = currentStep();
  const event = eventOfStep(useTables.getState(), step);
  if (event && deleteEntry(event)) moveOn(isEventStep(step) && step.walking, event);
}
