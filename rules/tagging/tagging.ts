import type { ActionType, MatchEvent, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import type { Credit } from "@/rules/core/settings";
import { isShot } from "@/rules/library/kinds";
import { questionsFor, type GridButton, type Question } from "@/rules/library/library";
import { attribute } from "./attribution";

/** What a grid button, or a shirt in Follow, records. */
export type Tag = Pick<MatchEvent, "actionTypeId" | "adjective">;
export type Stamp = Pick<
  MatchEvent,
  "id" | "matchId" | "period" | "clockMs" | "createdAt" | "timedBy"
>;

/** The event that a first touch makes. With no `credit`, its player is yet to be asked. */
export function newEvent(tag: Tag, credit: Credit | null, stamp: Stamp): MatchEvent {
  return {
    kind: "event",
    ...stamp,
    ...tag,
    teamId: null,
    playerId: null,
    ...credit,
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
  return newEvent(tag, attribute(tables, cell, stamp), stamp);
}

/** The questions that this event has no answer to yet. */
export function openQuestions(event: MatchEvent, action: ActionType): Question[] {
  const answers = { adjective: event.adjective, player: event.teamId, location: event.x };
  return questionsFor(action).filter((question) => answers[question] === null);
}

/** Follow never stops play for a place, so a shot that is tagged in it remembers to ask later. */
export function awaitingPlace(event: MatchEvent, action: ActionType): MatchEvent {
  return isShot(action.kind) && action.asksLocation ? { ...event, awaitsPlace: true } : event;
}

/** The event with its place settled: at `place` or, with none, as it is. */
export function withPlace({ awaitsPlace: _, ...event }: MatchEvent, place?: Point): MatchEvent {
  return { ...event, ...place };
}
