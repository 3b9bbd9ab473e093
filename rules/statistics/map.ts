import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { ActionType, MatchEvent, Outcome, Side, Tables } from "@/rules/core/model";
import { locationOf, type Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import { findAdjective } from "@/rules/library/library";
import { select, type Selection } from "@/rules/log/selection";
import type { Figure } from "@/rules/log/subject";
import { attackingPlace, thirdOf, THIRDS, type Third } from "@/rules/log/zones";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { goalOf } from "@/rules/match/score";
import { selectSquads } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import { supportedPart, supportOf } from "./support";
import type { Reading } from "./tally";

export type MarkKind = "goal" | "ownGoal" | Outcome | "plain";
/** `to` is where a linked pass went. */
export type Mark = Point & { id: number; owner: Owner; kind: MarkKind; to: Point | null };
export type EventMap = { selection: Partial<Selection>; events: MatchEvent[]; marks: Mark[] };

/** Figures whose marks are all alike: what a player did next says nothing of the ball that he won. */
export const ONE_KIND: Partial<Record<Figure, MarkKind>> = {
  losses: "failure",
  lossesToShots: "failure",
  ballsWon: "success",
  passesReceived: "success",
};

export function markKindOf(event: MatchEvent, action: ActionType | undefined): MarkKind {
  const goal = action && goalOf(event, action);
  if (goal) return goal === "for" ? "goal" : "ownGoal";
  return (action && findAdjective(action, event.adjective)?.outcome) ?? "plain";
}

/** A map of one team or player shows them attacking to the right. Of both teams, home does. */
export function mapOf(tables: Tables, selection: Partial<Selection>): EventMap {
  const squads = required(selectSquads(tables));
  const { links } = selectPlay(tables);
  const isLinked = supportOf(tables, "passesReceived");
  const placeOf = (selection.side ?? selection.playerId) ? attackingPlace : locationOf;
  const sameKind = selection.figure && ONE_KIND[selection.figure];
  const events = select(tables, selection).filter(isEvent);
  const marks = events.flatMap((event): Mark | [] => {
    const owner = ownerOf(event, squads);
    const place = placeOf(event, owner);
    if (!place) return [];
    const taken = !sameKind && isLinked(owner, event.period) && links.get(event.id);
    const kind = sameKind ?? markKindOf(event, findRow(tables.actionTypes, event.actionTypeId));
    return { ...place, id: event.id, owner, kind, to: taken ? placeOf(taken, owner) : null };
  });
  return { selection, events, marks };
}

export type ZoneReading = Reading & { third: Third; lane: Third };

/** The zones of one team's map, own third first and left lane first: all nine, or those selected. */
export function zonesOf({ selection, marks }: EventMap): ZoneReading[] {
  const { zone } = selection;
  return (zone ? [zone.third] : THIRDS).flatMap((third) =>
    (zone?.lane ? [zone.lane] : THIRDS).map((lane) => ({
      third,
      lane,
      count: marks.filter(({ x, y }) => thirdOf(x) === third && thirdOf(y) === lane).length,
      selection: { ...selection, zone: { third, lane } },
    })),
  );
}

/** Zones compare places, so they need most events to have one. */
export function hasZones(tables: Tables, selection: Partial<Selection>, side: Side): boolean {
  return supportedPart(tables, { ...selection, side, zone: { third: 1, lane: null } }) !== null;
}
