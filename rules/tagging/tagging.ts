import type { MatchTime } from "@/rules/clock/time";
import type { ActionType, MatchEvent, Tables } from "@/rules/core/model";
import { offeredAdjectives, type GridButton } from "@/rules/library/library";
import { requireMatch } from "@/rules/match/match";
import { attribute } from "./attribution";

/** What the sheet asks about an event, in this order. */
export type Question = "adjective" | "player" | "location";

/** The event that a grid tap makes. It is complete as far as the button can tell. */
export function eventFromTap(
  tables: Tables,
  { cell, action, variant }: GridButton,
  stamp: MatchTime & { id: number; createdAt: number },
): MatchEvent {
  const { id, period, clockMs, createdAt } = stamp;
  const credit = attribute(tables, cell, stamp);
  return {
    kind: "event",
    id,
    matchId: requireMatch(tables).id,
    period,
    clockMs,
    actionTypeId: action.id,
    adjective: variant?.key ?? null,
    teamId: credit?.teamId ?? null,
    playerId: credit?.playerId ?? null,
    x: null,
    y: null,
    createdAt,
  };
}

/** Every question that applies to an action. */
export function questionsFor(action: ActionType): Question[] {
  const questions: Question[] = offeredAdjectives(action).length > 0 ? ["adjective"] : [];
  return action.asksLocation ? [...questions, "player", "location"] : [...questions, "player"];
}

/** The questions that this event has no answer to yet. */
export function openQuestions(event: MatchEvent, action: ActionType): Question[] {
  const answers = { adjective: event.adjective, player: event.teamId, location: event.x };
  return questionsFor(action).filter((question) => answers[question] === null);
}
