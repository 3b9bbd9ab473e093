import { createSelector } from "reselect";
import { findRow } from "@/rules/core/change";
import type { Booking, MatchEvent, Side, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { compareMoments } from "@/rules/core/time";
import { subjectTest } from "@/rules/log/subject";
import { ownerOf } from "@/rules/match/owner";
import { goalOf } from "@/rules/match/score";
import { otherSide, selectSquads } from "@/rules/match/squads";

export type Goal = MatchEvent & { isOwnGoal: boolean };
/** The goals that count for a team, and its cards, in match order. */
export type Incidents = { goals: Goal[]; bookings: Booking[] };

export const selectIncidents: (tables: Tables) => Record<Side, Incidents> = createSelector(
  [
    (tables: Tables) => tables.events,
    (tables: Tables) => tables.bookings,
    (tables: Tables) => tables.actionTypes,
    (tables: Tables) => required(selectSquads(tables)),
  ],
  (events, bookings, actions, squads) => {
    const goals: Record<Side, Goal[]> = { home: [], away: [] };
    const isGoal = subjectTest({ figure: "goals" }, actions);
    for (const event of events.filter(isGoal).sort(compareMoments)) {
      const owner = ownerOf(event, squads);
      if (owner === "none") continue;
      const isOwnGoal = goalOf(event, required(findRow(actions, event.actionTypeId))) === "against";
      goals[isOwnGoal ? otherSide(owner) : owner].push({ ...event, isOwnGoal });
    }
    const of = (side: Side): Incidents => ({
      goals: goals[side],
      bookings: bookings.filter((card) => ownerOf(card, squads) === side).sort(compareMoments),
    });
    return { home: of("home"), away: of("away") };
  },
);
