import { create } from "zustand";
import { i18n } from "@/i18n";
import { findRow, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { LIMITS, type Entry, type Row, type Tables } from "@/rules/core/model";
import { FieldRefusal, outcomeOf, Refusal, required } from "@/rules/core/refusal";
import { UNBOUND } from "@/rules/library/cellEdits";
import { cleanNote } from "@/rules/match/recording";
import { attribute } from "@/rules/tagging/attribution";
import { stampTime } from "@/state/clock/clock";
import { submit, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { nextEntryId, ruleToSave } from "./entries";
import { closeSheet, currentStep, openStep } from "./sheet";

type NoteDraft = Row<"noteDrafts">;

/** Room to shorten an overlong note after a restart, but not for a paste that would fill the store. */
const LONGEST_STORED_DRAFT = 10 * LIMITS.noteLength;

/** The draft until it is on disk, so that a failed write takes back neither its text nor its time. */
const useUnwritten = create<{ draft?: NoteDraft; failed?: boolean }>(() => ({}));

function draftOf(tables: Tables, unwritten: NoteDraft | undefined): NoteDraft | undefined {
  return unwritten && unwritten.id === selectMatch(tables)?.id ? unwritten : tables.noteDrafts[0];
}

/** The note being typed. */
export function selectNoteDraft(tables: Tables): NoteDraft | undefined {
  return draftOf(tables, useUnwritten.getState().draft);
}

export function useNoteDraft(): NoteDraft | undefined {
  const unwritten = useUnwritten(({ draft }) => draft);
  return useTables((tables) => draftOf(tables, unwritten));
}

/** Whether the draft's last write failed, so that a restart would lose it. */
export function useDraftAtRisk(): boolean {
  return useUnwritten(({ failed }) => failed === true);
}

function forget(draft: NoteDraft | undefined): void {
  if (useUnwritten.getState().draft === draft) useUnwritten.setState({}, true);
}

function putDraft(tables: Tables, draft: NoteDraft): Change {
  if (draft.id !== selectMatch(tables)?.id) throw new Refusal("refusal.gone");
  // Its player may have been deleted while the draft was not on disk.
  const playerId = findRow(tables.players, draft.playerId ?? null)?.id;
  return { noteDrafts: { put: [{ ...draft, playerId }] } };
}

function withoutDraft({ id }: NoteDraft): Change {
  return { noteDrafts: { remove: [id] } };
}

// Submitted, not performed: a Retry of old keystrokes would bring back a draft that has since gone.
async function keep(draft: NoteDraft): Promise<void> {
  useUnwritten.setState({ draft });
  if (draft.text.length > LONGEST_STORED_DRAFT) return;
  const refusal = await submit((tables) => putDraft(tables, draft));
  if (!refusal) forget(draft);
  else if (useUnwritten.getState().draft === draft) useUnwritten.setState({ failed: true });
}

/** A new note is about the default player. A half-typed one carries on, with its first tap's time. */
export function startNote(): void {
  const tables = useTables.getState();
  if (!selectNoteDraft(tables)?.text.trim()) {
    const [match, time] = [selectMatch(tables), stampTime()];
    if (!match || !time) return;
    const playerId = attribute(tables, UNBOUND, time)?.playerId ?? undefined;
    void keep({ id: match.id, ...time, playerId, text: "" });
  }
  openStep({ kind: "note" });
}

export function changeNote(fields: Partial<Pick<NoteDraft, "text" | "playerId">>): void {
  const draft = selectNoteDraft(useTables.getState());
  if (draft) void keep({ ...draft, ...fields });
}

export function closeNote(): void {
  if (currentStep().kind === "note") closeSheet();
}

/** Deletes the draft. If anything was typed, a toast restores it. */
export function discardNote(): void {
  const draft = selectNoteDraft(useTables.getState());
  closeNote();
  if (!draft) return;
  forget(draft);
  performWithUndo(
    () => withoutDraft(draft),
    () => draft.text.trim() !== "" && i18n.t("log.draftRemoved"),
  );
}

export async function saveNote(): Promise<Refusal | null> {
  const draft = selectNoteDraft(useTables.getState());
  const text = outcomeOf(() => cleanNote(draft?.text ?? ""));
  if (text instanceof Refusal) return new FieldRefusal("text", text.key, text.values);
  const begun = required(draft);
  const note: Entry = { ...begun, kind: "note", id: nextEntryId(), matchId: begun.id, text };
  const save = ruleToSave(note);
  const refusal = await submit((tables) => mergeChanges(save(tables), withoutDraft(begun)));
  if (!refusal) forget(draft);
  return refusal;
}
