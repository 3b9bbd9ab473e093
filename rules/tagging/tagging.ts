import { requireMatch } from "@/rules/core/currentMatch";
import type { ActionType, MatchEvent, Tables } from "@/rules/core/model";
import type { Credit } from "@/rules/core/settings";
import { questionsFor, type GridButton, type Question } from "@/rules/library/library";
import { attribute } from "./attribution";

/** What a grid button, or a shirt while following, records. */
export type Tag = Pick<MatchEvent, "actionTypeId" | "adjective">;
export type Stamp = Pick<MatchEvent, "id" | "period" | "clockMs" | "createdAt" | "timedBy">;

/** The event that a first touch makes. With no `credit`, its player is yet to be asked. */
export function newEvent(
  tables: Tables,
  tag: Tag,
  credit: Credit | null,
  stamp: Stamp,
): MatchEvent {
  return {
    kind: "event",
    ...stamp,
    matchId: requireMatch(tables).id,
    actionTypeId: tag.actionTypeId,
    adjective: tag.adjective,
    teamId: credit?.teamId ?? null,
    playerId: credit?.playerId ?? null,
    x: null,
    y: null,
  };
}

/** The event that a grid tap makes. It is complete as far as the button can tell. */
export function eventFromTap(
  tables: Tables,
  { cell, action, variant }: GridButton,
  stamp: Stamp,
): MatchEvent {
  const tag = { actionTypeId: action.id, adjective: variant?.key ?? null };
  return newEvent(tables, tag, attribute(tables, cell, stamp), stamp);
}

/** The questions that this event has no answer to yet. */
export function openQuestions(event: MatchEvent, action: ActionType): Question[] {
  const answers = { adjective: event.adjective, player: event.teamId, location: event.x };
  return questionsFor(action).filter((question) => answers[question] === null);
}
