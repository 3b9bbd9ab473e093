import { createSelector } from "reselect";
import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { ActionType, Adjective, Entry, Settings, Tables } from "@/rules/core/model";
import { selectSettings, type Credit } from "@/rules/core/settings";
import { compareMoments } from "@/rules/core/time";
import { receptionOutcomes } from "@/rules/library/kinds";
import { adjectiveFor, findAdjective, offeredAdjectives } from "@/rules/library/library";
import { RECEPTION } from "@/rules/library/presets";
import { readPlay } from "./play";
import type { Tag } from "./tagging";

/** The shirts on show: both teams', one team's, or none but the two team buttons. */
export type Board = NonNullable<Settings["followBoard"]> | "both";
/** What a shirt records in Follow. With no `variant`, any adjective is asked. */
export type Followed = { action: ActionType; variant: Adjective | undefined };

/** Enough to reach the ball event before the last, past any duels and fouls between them. */
const RECENT_EVENTS = 8;

export function selectBoard(tables: Tables): Board {
  return selectSettings(tables).followBoard ?? "both";
}

/** A reception, unless another action was chosen and is still offered. */
export const selectFollowed: (tables: Tables) => Followed | undefined = createSelector(
  [(tables: Tables) => selectSettings(tables).followed, (tables: Tables) => tables.actionTypes],
  (choice, actions) => {
    const chosen = findRow(actions, choice?.actionTypeId ?? null);
    const action = chosen && !chosen.hidden ? chosen : findRow(actions, RECEPTION);
    if (!action) return undefined;
    const variant = offeredAdjectives(action).find(({ key }) => key === choice?.adjective);
    return { action, variant };
  },
);

export function isFollowing(tables: Tables): boolean {
  return selectSettings(tables).following === true && selectFollowed(tables) !== undefined;
}

/** Whom the last event names, unless it says that he lost the ball. */
export function ballHolder({ events, actionTypes }: Tables): Credit | null {
  const last = events.at(-1);
  if (!last?.teamId || findRow(actionTypes, last.actionTypeId)?.kind === "loss") return null;
  return { teamId: last.teamId, playerId: last.playerId };
}

/** How the ball came to whoever the last event names: from a teammate, or lost by the others. */
export function cameBy({
  events,
  actionTypes,
}: Tables): (Credit & { how: "pass" | "loss" }) | undefined {
  const last = events.at(-1);
  if (!last) return undefined;
  const recent = events.slice(-RECENT_EVENTS).sort(compareMoments);
  const { won, readFrom, links } = readPlay(recent, actionTypes);
  const loss = won.get(last.id);
  const from = loss ?? recent.find(({ id }) => (readFrom.get(id) ?? links.get(id))?.id === last.id);
  return from?.teamId
    ? { how: loss ? "loss" : "pass", teamId: from.teamId, playerId: from.playerId }
    : undefined;
}

/** `says` is what the strip's button then tells of the entry. */
export type Opposite = { tag: Tag; says: "lost" | "kept" | Adjective };

/** A reception as a loss, or back; any other event as its failure or, if it is one, its success. */
export function oppositeOf(
  entry: Entry | undefined,
  actions: readonly ActionType[],
): Opposite | undefined {
  if (!entry || !isEvent(entry)) return undefined;
  const action = findRow(actions, entry.actionTypeId);
  if (!action) return undefined;
  if (action.kind === "reception") {
    const { lost } = receptionOutcomes(actions);
    return lost && { tag: lost, says: "lost" };
  }
  if (action.kind === "loss" && entry.playerId !== null)
    return { tag: { actionTypeId: RECEPTION, adjective: null }, says: "kept" };
  const failed = findAdjective(action, entry.adjective)?.outcome === "failure";
  const says = adjectiveFor(action, failed ? "success" : "failure");
  return says && { tag: { actionTypeId: action.id, adjective: says.key }, says };
}
