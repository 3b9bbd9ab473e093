import { createSelector } from "reselect";
import type { MatchEvent, Side, Tables } from "@/rules/core/model";
import { selectGoals } from "@/rules/match/score";
import { selectSquads } from "@/rules/match/squads";

/** `side` is the team that it counts for. */
export type ScoredGoal = MatchEvent & { side: Side; isOwnGoal: boolean };

/** The goals of the score, in match order. */
export const selectScored: (tables: Tables) => ScoredGoal[] = createSelector(
  [selectGoals, selectSquads],
  (goals, squads) =>
    goals.map(({ event, side }) => ({
      ...event,
      side,
      isOwnGoal: event.teamId !== squads?.[side].team.id,
    })),
);
