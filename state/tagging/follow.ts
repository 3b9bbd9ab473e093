import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import { timedTitle } from "@/i18n/describe";
import { isEvent, latestEntries } from "@/rules/core/entries";
import { changeSettings, type Credit } from "@/rules/core/settings";
import { selectScore } from "@/rules/match/score";
import {
  isFollowing,
  oppositeOf,
  selectFollowChoice,
  selectFollowed,
  type FollowChoice,
} from "@/rules/tagging/follow";
import { newEvent, openQuestions } from "@/rules/tagging/tagging";
import { perform, useTables } from "@/state/core/tables";
import { offerUndo } from "@/state/core/undo";
import { deleteEntry, ruleToSave } from "./entries";
import { learn } from "./hints";
import { ask } from "./questions";
import { closeSheet, currentStep, toggleMenu } from "./sheet";
import { recordEvent } from "./tagging";

/** With nothing to follow, because its action is gone, it asks what to follow. */
export function toggleFollow(): void {
  const now = useTables.getState();
  if (!selectFollowed(now)) return toggleMenu("follow");
  const following = !isFollowing(now);
  perform((tables) => changeSettings(tables, { following }));
  learn("follow");
  if (["rest", "follow"].includes(currentStep().kind)) closeSheet();
}

export function chooseFollowed(choice: Partial<FollowChoice>): void {
  perform((tables) =>
    changeSettings(tables, {
      following: true,
      followed: { ...selectFollowChoice(tables), ...choice },
    }),
  );
  learn("follow");
}

/** A touch on a resting shirt is a whole event of the followed button. */
export function follow(credit: Credit): void {
  const followed = selectFollowed(useTables.getState());
  if (!followed) return;
  const { action, variant, asksPlace } = followed;
  const tag = { actionTypeId: action.id, adjective: variant?.key ?? null };
  const event = recordEvent((tables, stamp) => newEvent(tables, tag, credit, stamp));
  if (!event) return;
  // The place comes first, since the thumb is already on its way there.
  const adjective = openQuestions(event, action).filter((question) => question === "adjective");
  ask({ id: event.id }, asksPlace ? ["location", ...adjective] : adjective);
}

/** Turns the last entry into its failure, or back. If that changes the score, it offers Undo. */
export function failLastEntry(): void {
  const before = useTables.getState();
  const [last] = latestEntries(before, 1);
  const opposite = oppositeOf(last, before.actionTypes);
  if (!last || !isEvent(last) || !opposite) return;
  const turned = { ...last, adjective: opposite.key };
  const score = selectScore(before);
  const change = perform(ruleToSave(turned));
  if (!change) return;
  haptics[opposite.outcome ?? "answered"]();
  if (selectScore(useTables.getState()) === score) return;
  offerUndo(
    i18n.t("tagging.follow.noLongerGoal", { entry: timedTitle(i18n.t, last, before.actionTypes) }),
    before,
    change,
  );
}

export function undoLastEntry(): void {
  const [last] = latestEntries(useTables.getState(), 1);
  if (last) deleteEntry(last);
}
