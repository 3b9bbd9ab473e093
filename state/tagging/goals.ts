import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import type { Team } from "@/rules/core/model";
import { GOAL } from "@/rules/library/presets";
import { scoreText } from "@/rules/match/score";
import { newEvent } from "@/rules/tagging/tagging";
import { useTables } from "@/state/core/tables";
import { performWithUndo } from "@/state/core/undo";
import { ruleToSave, stampEntry } from "./entries";
import { closeSheet } from "./sheet";

/** A goal from the score's menu. It is no shot, and never the default player's. */
export function addGoal(team: Team): void {
  const stamp = stampEntry();
  if (!stamp) return;
  const tag = { actionTypeId: GOAL, adjective: null };
  const add = ruleToSave(newEvent(tag, { teamId: team.id, playerId: null }, stamp));
  const say = (): string =>
    i18n.t("tagging.goalAdded", { team: team.name, score: scoreText(useTables.getState()) });
  if (!performWithUndo(add, say)) return;
  haptics.tagged();
  closeSheet();
}
