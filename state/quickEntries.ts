import { haptics } from "@/device/haptics";
import type { MatchTime } from "@/rules/clock/time";
import { mergeChanges, type Change } from "@/rules/core/change";
import type { Booking, Entry, Row, Tables } from "@/rules/core/model";
import { required, type Refusal } from "@/rules/core/refusal";
import type { Credit } from "@/rules/core/settings";
import { requireMatch } from "@/rules/match/match";
import { cleanNote } from "@/rules/tagging/recording";
import { stampTime } from "./clock";
import { nextEntryId, ruleToSave, saveEntry, setDefault } from "./entries";
import { closeSheet, currentStep, openStep } from "./sheet";
import { perform, submit, useTables } from "./tables";
import { answerCredit } from "./tagging";

function newEntry(time: MatchTime): Pick<Entry, "id" | "matchId" | "period" | "clockMs"> {
  return { id: nextEntryId(), matchId: requireMatch(useTables.getState()).id, ...time };
}

function record(entry: Entry): void {
  if (!saveEntry(entry)) return;
  haptics.tagged();
  closeSheet();
}

/** Starts a substitution or a booking, timed at this tap. */
export function startQuickEntry(kind: "leaves" | "booked"): void {
  const time = stampTime();
  if (time) openStep({ kind, time });
}

/** A tap in the picker, whichever question it is showing. */
export function pick(credit: Credit): void {
  const step = currentStep();
  const { teamId, playerId } = credit;
  if (step.kind === "player") answerCredit(credit);
  if (step.kind === "default") chooseDefault(credit);
  if (playerId === null) return;
  if (step.kind === "leaves") openStep({ kind: "enters", time: step.time, playerId });
  if (step.kind === "booked") openStep({ kind: "card", time: step.time, playerId });
  if (step.kind === "enters") {
    record({
      kind: "substitution",
      ...newEntry(step.time),
      teamId,
      outPlayerId: step.playerId,
      inPlayerId: playerId,
    });
  }
}

export function chooseDefault(credit: Credit | null): void {
  setDefault(credit);
  closeSheet();
}

export function showCard(card: Booking["card"]): void {
  const step = currentStep();
  if (step.kind !== "card") return;
  record({
    kind: "booking",
    ...newEntry(step.time),
    playerId: step.playerId,
    card,
    automatic: false,
  });
}

export function selectNoteDraft(tables: Tables): Row<"noteDrafts"> | undefined {
  return tables.noteDrafts[0];
}

function withoutDraft(tables: Tables): Change {
  return { noteDrafts: { remove: [requireMatch(tables).id] } };
}

/** A half-typed note carries on, with the time of its first tap. */
export function startNote(): void {
  if (!selectNoteDraft(useTables.getState())?.text.trim()) {
    const time = stampTime();
    if (!time) return;
    perform((tables) => ({
      noteDrafts: { put: [{ id: requireMatch(tables).id, ...time, text: "" }] },
    }));
  }
  openStep({ kind: "note" });
}

export function typeNote(text: string): void {
  perform((tables) => ({ noteDrafts: { put: [{ ...required(selectNoteDraft(tables)), text }] } }));
}

export function discardNote(): void {
  perform(withoutDraft);
  closeSheet();
}

export async function saveNote(typed: string): Promise<Refusal | null> {
  const id = nextEntryId();
  const refusal = await submit((tables) => {
    const { id: matchId, period, clockMs } = required(selectNoteDraft(tables));
    const note: Entry = { kind: "note", id, matchId, period, clockMs, text: cleanNote(typed) };
    return mergeChanges(ruleToSave(note)(tables), withoutDraft(tables));
  });
  if (!refusal && currentStep().kind === "note") closeSheet();
  return refusal;
}
