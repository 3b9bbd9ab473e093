import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import { mergeChanges } from "@/rules/core/change";
import type { Booking, Entry, HalfEntry } from "@/rules/core/model";
import { perform, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { nextEntryId, offerHeir, ruleToSave, stampEntry } from "./entries";
import { askAboutHalfEntry, moveOn } from "./questions";
import { currentStep, halfEntryOfStep, isHalfStep } from "./sheet";

function keep(half: HalfEntry, walking?: boolean): void {
  if (perform(() => ({ halfEntries: { put: [half] } }))) askAboutHalfEntry(half, walking);
}

/** The half entry that the sheet is asking about. */
function asked(): { half: HalfEntry; walking?: boolean } | undefined {
  const step = currentStep();
  const half = halfEntryOfStep(useTables.getState(), step);
  return half && isHalfStep(step) ? { half, walking: step.walking } : undefined;
}

/** Starts a substitution or a booking. It is timed at this tap, and waits if play restarts. */
export function startQuickEntry(kind: HalfEntry["kind"]): void {
  const stamp = stampEntry();
  if (stamp) keep({ kind, ...stamp, playerId: null });
}

/** Who leaves, or who is booked. `null` asks that again. */
export function answerFirstPlayer(playerId: string | null): void {
  const { half, walking } = asked() ?? {};
  if (half) keep({ ...half, playerId }, walking);
}

type Begun = Omit<HalfEntry, "playerId"> & { playerId: string };

function finish(complete: (begun: Begun) => Entry): void {
  const { half, walking } = asked() ?? {};
  if (!half?.playerId) return;
  // A new id puts it at the head of the last five, however long it has waited.
  const entry = complete({ ...half, id: nextEntryId(), playerId: half.playerId });
  const [before, save] = [useTables.getState(), ruleToSave(entry)];
  if (!perform((tables) => mergeChanges(save(tables), { halfEntries: { remove: [half.id] } })))
    return;
  haptics.tagged();
  offerHeir(before, entry);
  moveOn(walking, half);
}

export function answerEntering(teamId: string, inPlayerId: string): void {
  finish(({ playerId, ...begun }) => ({
    ...begun,
    kind: "substitution",
    teamId,
    outPlayerId: playerId,
    inPlayerId,
  }));
}

export function showCard(card: Booking["card"]): void {
  finish((begun) => ({ ...begun, kind: "booking", card, automatic: false }));
}

export function discardHalfEntry(): void {
  const { half, walking } = asked() ?? {};
  if (!half) return;
  const text = i18n.t("tagging.removed", { entry: i18n.t(`tagging.${half.kind}`) });
  if (performWithUndo(() => ({ halfEntries: { remove: [half.id] } }), text)) moveOn(walking, half);
}
