import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import type { Rule } from "@/rules/core/change";
import type { Team } from "@/rules/core/model";
import { GOAL } from "@/rules/library/presets";
import { putEntries } from "@/rules/match/recording";
import { scoreText } from "@/rules/match/score";
import { newEvent } from "@/rules/tagging/tagging";
import { stampTime } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { nextEntryId } from "./entries";
import { closeSheet } from "./sheet";

/** A goal from the score's menu. It is no shot, and never the default player's. */
export function addGoal(team: Team): void {
  const time = stampTime();
  if (!time) return;
  const tag = { actionTypeId: GOAL, adjective: null };
  const stamp = { ...time, id: nextEntryId() };
  const add: Rule = (tables) =>
    putEntries(tables, [newEvent(tables, tag, { teamId: team.id, playerId: null }, stamp)]);
  const say = (): string =>
    i18n.t("tagging.goalAdded", { team: team.name, score: scoreText(useTables.getState()) });
  if (!performWithUndo(add, say)) return;
  haptics.tagged();
  closeSheet();
}
