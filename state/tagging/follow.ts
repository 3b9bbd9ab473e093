import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import { timedTitle } from "@/i18n/describe";
import { findRow } from "@/rules/core/change";
import { isEvent, latestEntries } from "@/rules/core/entries";
import type { MatchEvent, Settings, Tables } from "@/rules/core/model";
import { changeSettings, type Credit } from "@/rules/core/settings";
import { selectScore } from "@/rules/match/score";
import { isFollowing, oppositeOf, selectFollowed, type Board } from "@/rules/tagging/follow";
import { awaitingPlace, newEvent, openQuestions, type Tag } from "@/rules/tagging/tagging";
import { useShownTime } from "@/state/clock/clock";
import { perform, useTables } from "@/state/core/tables";
import { offerUndo } from "@/state/core/undo";
import { deleteEntry, ruleToSave } from "./entries";
import { learn } from "./hints";
import { ask, deadline, PATIENCE_MS } from "./questions";
import { closeSheet, currentStep, isPassing } from "./sheet";
import { recordEvent } from "./tagging";

function setFollow(fields: Partial<Settings>): void {
  perform((tables) => changeSettings(tables, { following: true, ...fields }));
  learn("follow");
}

export function toggleFollow(): void {
  const [following, step] = [!isFollowing(useTables.getState()), currentStep()];
  setFollow({ following });
  if (following || isPassing(step) || ["rest", "follow"].includes(step.kind)) closeSheet();
}

export function chooseBoard(board: Board): void {
  setFollow({ followBoard: board === "both" ? undefined : board });
  closeSheet();
}

/** With no tag, the shirts record receptions again. */
export function chooseFollowed(followed: Tag | undefined): void {
  setFollow({ followed });
}

/** In Follow a touch on a shirt is a whole event. Returns its id, if a slide may place it. */
export function follow(credit: Credit): number | undefined {
  const followed = selectFollowed(useTables.getState());
  if (!followed) return undefined;
  const { action, variant } = followed;
  const tag = { actionTypeId: action.id, adjective: variant?.key ?? null };
  const event = recordEvent((stamp) => awaitingPlace(newEvent(tag, credit, stamp), action));
  if (!event) return undefined;
  ask({ id: event.id, until: deadline() }, openQuestions(event, action));
  return action.asksLocation ? event.id : undefined;
}

/** The event that a tap on a tablet's pitch places in Follow: the last entry, if new and unplaced. */
export function eventToPlace(tables: Tables): MatchEvent | undefined {
  const [last] = isFollowing(tables) ? latestEntries(tables, 1) : [];
  if (!last || !isEvent(last) || last.x !== null) return undefined;
  const { period, clockMs } = useShownTime.getState();
  if (period !== last.period || clockMs - last.clockMs > PATIENCE_MS) return undefined;
  return findRow(tables.actionTypes, last.actionTypeId)?.asksLocation ? last : undefined;
}

/** Turns the last entry into its opposite. If that changes the score, it offers Undo. */
export function failLastEntry(): void {
  const before = useTables.getState();
  const [last] = latestEntries(before, 1);
  const opposite = oppositeOf(last, before.actionTypes);
  if (!last || !isEvent(last) || !opposite) return;
  const { tag, says } = opposite;
  // A team's button may have been touched a minute ago, and the team had the ball until now.
  if (says === "lost" && last.teamId !== null && last.playerId === null) {
    const team = { teamId: last.teamId, playerId: null };
    return void recordEvent((stamp) => newEvent(tag, team, stamp));
  }
  const score = selectScore(before);
  const change = perform(ruleToSave({ ...last, ...tag }));
  if (!change) return;
  const failed = typeof says === "string" ? says === "lost" : says.outcome === "failure";
  haptics[failed ? "failure" : "success"]();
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
