import { findRow } from "@/rules/core/change";
import type { HalfEntry, MatchEvent } from "@/rules/core/model";
import { compareMoments, SECOND } from "@/rules/core/time";
import { questionsFor, type Question } from "@/rules/library/library";
import { openQuestions, withPlace } from "@/rules/tagging/tagging";
import { selectUnfinished, type Unfinished } from "@/rules/tagging/unfinished";
import { perform, useTables } from "@/state/core/tables";
import { ruleToSave } from "./entries";
import {
  closeSheet,
  currentStep,
  eventOfStep,
  halfEntryOfStep,
  isEventStep,
  openStep,
  type EventStep,
} from "./sheet";

/** How long a question stands in Follow. */
export const PATIENCE_MS = 10 * SECOND;

/** When a question that Follow asks now gives way. */
export function deadline(): number {
  return Date.now() + PATIENCE_MS;
}

/** Asks the first of these questions about an event. With none left, the sheet moves on. */
export function ask(
  about: Omit<EventStep, "kind" | "later">,
  [kind, ...later]: readonly Question[],
): void {
  // In Follow the pitch never waits for a tap.
  const waits = kind !== "location" || about.until === undefined;
  if (kind && waits) openStep({ ...about, kind, later });
  else moveOn(about.walking, findRow(useTables.getState().events, about.id));
}

export function askAboutHalfEntry({ id, kind, playerId }: HalfEntry, walking?: boolean): void {
  const [first, second] =
    kind === "booking" ? (["booked", "card"] as const) : (["leaves", "enters"] as const);
  openStep({ kind: playerId === null ? first : second, id, walking });
}

/** Opens the oldest unfinished entry, or the oldest that is later than `after`. */
function walk(after?: Unfinished): void {
  const tables = useTables.getState();
  const next = selectUnfinished(tables).find((entry) => !after || compareMoments(entry, after) > 0);
  if (!next) return closeSheet();
  if (next.kind !== "event") return askAboutHalfEntry(next, true);
  const action = findRow(tables.actionTypes, next.actionTypeId);
  ask({ id: next.id, walking: true }, action ? openQuestions(next, action) : []);
}

/** Once an entry is `done` with, the sheet rests, or the walk goes on to the next. */
export function moveOn(walking: boolean | undefined, done: Unfinished | undefined): void {
  if (walking) walk(done);
  else closeSheet();
}

/** The unfinished chip: it starts the walk through what is unfinished, or takes its next step. */
export function catchUp(): void {
  const [tables, step] = [useTables.getState(), currentStep()];
  const walking = "walking" in step && step.walking;
  const current = walking
    ? (eventOfStep(tables, step) ?? halfEntryOfStep(tables, step))
    : undefined;
  walk(
    current && selectUnfinished(tables).some((entry) => compareMoments(entry, current) > 0)
      ? current
      : undefined,
  );
}

/** Skipping the place settles it as unknown. */
export function skipQuestion(): void {
  const step = currentStep();
  if (!isEventStep(step)) return;
  const event = eventOfStep(useTables.getState(), step);
  if (step.kind === "location" && event?.awaitsPlace && !perform(ruleToSave(withPlace(event))))
    return;
  ask(step, step.later);
}

/** Asks everything about an event again, with its present answers marked. */
export function reopenEvent({ id, actionTypeId }: MatchEvent): void {
  const action = findRow(useTables.getState().actionTypes, actionTypeId);
  if (action) ask({ id }, questionsFor(action));
}
