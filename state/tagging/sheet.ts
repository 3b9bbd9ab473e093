import { create } from "zustand";
import { findRow } from "@/rules/core/change";
import type { HalfEntry, MatchEvent, Side, Tables } from "@/rules/core/model";
import type { Question } from "@/rules/library/library";

/** `walking` while the unfinished chip leads from one entry to the next. */
type About = { id: number; walking?: boolean };

/** A question about a saved event. */
export type EventStep = About & {
  kind: Question;
  later: readonly Question[];
  /** The grid button that made it. */
  cellId?: string;
  /** In Follow a question leaves the shirts in view, and gives way at this time of the phone's. */
  until?: number;
};
/** A question about a half-entered substitution or booking. */
export type HalfStep = About & { kind: "leaves" | "enters" | "booked" | "card" };
export type Menu = "default" | "period" | "clock" | "grids" | "follow" | "plan" | "score";

/** What the tagging sheet shows. At rest it holds the last five or, in Follow, the shirts. */
export type Step =
  | EventStep
  | HalfStep
  | { kind: "rest" | "note" | Menu }
  | { kind: "swap"; resume: EventStep }
  /** The analyst is swapping two shirts. `from` is the starter whose place he touched first. */
  | { kind: "move"; from?: string; resume: Step };

export type Sheet = {
  step: Step;
  /** The team whose whole squad is listed in place of the shirts. */
  tab: Side | null;
  /** Whether the last five are showing in Follow, in place of the shirts. */
  listing: boolean;
};

const REST: Step = { kind: "rest" };

export const useSheet = create<Sheet>(() => ({ step: REST, tab: null, listing: false }));

export function isEventStep(step: Step): step is EventStep {
  return step.kind === "adjective" || step.kind === "player" || step.kind === "location";
}

export function isHalfStep(step: Step): step is HalfStep {
  return ["leaves", "enters", "booked", "card"].includes(step.kind);
}

/** Whether the step is a question that Follow asks in passing. */
export function isPassing(step: Step): step is EventStep & { until: number } {
  return isEventStep(step) && step.until !== undefined;
}

/** When the open question gives way. It waits for as long as the analyst looks through a squad. */
export function givesWayAt({ step, tab }: Sheet): number | undefined {
  return isPassing(step) && tab === null ? step.until : undefined;
}

/** Whether the step asks this now or will. A tablet takes the answers in any order. */
export function isOpen(step: Step, question: Question): step is EventStep {
  return isEventStep(step) && (step.kind === question || step.later.includes(question));
}

/** The event that a step is about. */
export function eventOfStep(tables: Tables, step: Step): MatchEvent | undefined {
  const about = step.kind === "swap" ? step.resume : step;
  return isEventStep(about) ? findRow(tables.events, about.id) : undefined;
}

export function halfEntryOfStep(tables: Tables, step: Step): HalfEntry | undefined {
  return isHalfStep(step) ? findRow(tables.halfEntries, step.id) : undefined;
}

export function currentStep(): Step {
  return useSheet.getState().step;
}

export function openStep(step: Step): void {
  useSheet.setState({ step, tab: null, listing: false });
}

export function closeSheet(): void {
  const { step, tab, listing } = useSheet.getState();
  if (step.kind !== "rest" || tab || listing) openStep(REST);
}

function isOrphaned(tables: Tables, step: Step): boolean {
  if (isHalfStep(step)) return !halfEntryOfStep(tables, step);
  return (isEventStep(step) || step.kind === "swap") && !eventOfStep(tables, step);
}

/** An undo or a failed write can take away the very entry that the sheet asks about, or is to again. */
export function closeOrphanedStep(tables: Tables): void {
  const step = currentStep();
  if (isOrphaned(tables, step)) closeSheet();
  else if (step.kind === "move" && isOrphaned(tables, step.resume))
    openStep({ ...step, resume: REST });
}

/** A second tap on a top-bar control closes its menu. */
export function toggleMenu(kind: Menu): void {
  openStep(currentStep().kind === kind ? REST : { kind });
}

export function showTeamTab(tab: Side | null): void {
  useSheet.setState({ tab });
}

export function showLastFive(): void {
  useSheet.setState({ step: REST, listing: true, tab: null });
}
