import { createSelector } from "reselect";
import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { ActionType, Adjective, Entry, Settings, Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { adjectiveFor, findAdjective, offeredAdjectives } from "@/rules/library/library";

export type FollowChoice = NonNullable<Settings["followed"]>;
/** What a shirt records while following. With no `variant`, the adjective is asked. */
export type Followed = { action: ActionType; variant: Adjective | undefined; asksPlace: boolean };

const FIRST_CHOICE: FollowChoice = {
  actionTypeId: "pass",
  adjective: "accurate",
  skipsLocation: false,
};

export function selectFollowChoice(tables: Tables): FollowChoice {
  return selectSettings(tables).followed ?? FIRST_CHOICE;
}

/** `undefined` once its action is hidden or deleted. */
export const selectFollowed: (tables: Tables) => Followed | undefined = createSelector(
  [selectFollowChoice, (tables: Tables) => tables.actionTypes],
  ({ actionTypeId, adjective, skipsLocation }, actions) => {
    const action = findRow(actions, actionTypeId);
    if (!action || action.hidden) return undefined;
    const variant = offeredAdjectives(action).find(({ key }) => key === adjective);
    return { action, variant, asksPlace: action.asksLocation && !skipsLocation };
  },
);

export function isFollowing(tables: Tables): boolean {
  return selectSettings(tables).following === true && selectFollowed(tables) !== undefined;
}

/** The adjective that turns an entry into its failure or, if it is one, back into its success. */
export function oppositeOf(
  entry: Entry | undefined,
  actions: readonly ActionType[],
): Adjective | undefined {
  if (!entry || !isEvent(entry)) return undefined;
  const action = findRow(actions, entry.actionTypeId);
  if (!action) return undefined;
  const failed = findAdjective(action, entry.adjective)?.outcome === "failure";
  return adjectiveFor(action, failed ? "success" : "failure");
}
