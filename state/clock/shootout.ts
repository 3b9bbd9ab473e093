import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import { pauseClock } from "@/rules/clock/clock";
import { putKick, type Kick, type Taker } from "@/rules/clock/shootout";
import { mergeChanges } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import { perform, useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { steadyTime } from "./phoneTime";

let issued = 0;

/** Never the id of a deleted kick, since that one can still come back. */
function noteIds(): number {
  return (issued = Math.max(issued, useTables.getState().kicks.at(-1)?.id ?? 0));
}

/** Play is over by then, so it stops the clock. */
export function recordKick(taker: Taker, scored: boolean): void {
  const matchId = requireMatch(useTables.getState()).id;
  const kick = { id: noteIds() + 1, matchId, ...taker, scored };
  const now = steadyTime();
  const made = perform((tables) => {
    const runs = requireMatch(tables).runningSince !== null;
    return mergeChanges(putKick(tables, kick), runs ? pauseClock(tables, now) : {});
  });
  if (made) haptics.tagged();
}

export function changeKick(kick: Kick): void {
  performWithUndo((tables) => putKick(tables, kick), i18n.t("clock.shootout.changed"));
}

export function deleteKick({ id }: Kick): void {
  noteIds();
  performWithUndo(() => ({ kicks: { remove: [id] } }), i18n.t("clock.shootout.deleted"));
}
