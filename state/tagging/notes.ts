import { i18n } from "@/i18n";
import { emptying, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { LIMITS, type Entry, type Row, type Tables } from "@/rules/core/model";
import { FieldRefusal, outcomeOf, Refusal, required } from "@/rules/core/refusal";
import { UNBOUND } from "@/rules/library/cellEdits";
import { cleanNote } from "@/rules/match/recording";
import { attribute } from "@/rules/tagging/attribution";
import { stampTime } from "@/state/clock/clock";
import { perform, submit, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { nextEntryId, ruleToSave } from "./entries";
import { closeSheet, currentStep, openStep } from "./sheet";

type NoteDraft = Row<"noteDrafts">;

/** Room to shorten an overlong note after a restart, but not for a paste that would fill the store. */
const LONGEST_STORED_DRAFT = 10 * LIMITS.noteLength;

/** A note is stored from its first letter, so that opening one never blocks a Restore of the last. */
let blank: NoteDraft | undefined;

/** The note being typed. */
export function selectNoteDraft(tables: Tables): NoteDraft | undefined {
  return tables.noteDrafts[0] ?? blank;
}

export function useNoteDraft(): NoteDraft | undefined {
  return useTables(selectNoteDraft);
}

function putDraft(tables: Tables, draft: NoteDraft): Change {
  if (draft.id !== selectMatch(tables)?.id) throw new Refusal("refusal.gone");
  const playerId = findRow(tables.players, draft.playerId ?? null)?.id;
  return { noteDrafts: { put: [{ ...draft, playerId }] } };
}

const removeDraft = (tables: Tables): Change => emptying(tables, ["noteDrafts"]);

/** A new note is about the default player. A half-typed one carries on, with its first tap's time. */
export function startNote(): void {
  const tables = useTables.getState();
  const [draft] = tables.noteDrafts;
  if (!draft?.text.trim()) {
    const [match, time] = [selectMatch(tables), stampTime()];
    if (!match || !time) return;
    const playerId = attribute(tables, UNBOUND, time)?.playerId ?? undefined;
    blank = { id: match.id, ...time, playerId, text: "" };
    if (draft) perform(removeDraft);
  }
  openStep({ kind: "note" });
}

/** Returns whether all of it was kept. */
export function changeNote(fields: Partial<Pick<NoteDraft, "text" | "playerId">>): boolean {
  const begun = selectNoteDraft(useTables.getState());
  if (!begun) return false;
  const draft = { ...begun, ...fields };
  const text = draft.text.slice(0, LONGEST_STORED_DRAFT);
  return perform((tables) => putDraft(tables, { ...draft, text })) !== null && text === draft.text;
}

export function closeNote(): void {
  if (currentStep().kind === "note") closeSheet();
}

/** Deletes the draft. If anything was typed, it can be restored. */
export function discardNote(): void {
  const [draft] = useTables.getState().noteDrafts;
  closeNote();
  if (draft)
    performWithUndo(removeDraft, () => draft.text.trim() !== "" && i18n.t("log.draftRemoved"));
}

export async function saveNote(typed?: { text: string }): Promise<Refusal | null> {
  const draft = selectNoteDraft(useTables.getState());
  const text = outcomeOf(() => cleanNote((typed ?? draft)?.text ?? ""));
  if (text instanceof Refusal) return new FieldRefusal("text", text.key, text.values);
  const begun = required(draft);
  const note: Entry = { ...begun, kind: "note", id: nextEntryId(), matchId: begun.id, text };
  const save = ruleToSave(note);
  return submit((tables) => mergeChanges(save(tables), removeDraft(tables)));
}
