import { createSelector, lruMemoize } from "reselect";
import type { ActionType, MatchEvent, Side, Tables } from "@/rules/core/model";
import { findAdjective } from "@/rules/library/library";
import { selectMatch } from "./match";

export type Score = Record<Side, number>;

/** Whether an event is a goal, and for whom. It comes from the flags, never from a name. */
export function goalOf(event: MatchEvent, action: ActionType): ActionType["goal"] {
  return findAdjective(action, event.adjective)?.goal ?? action.goal;
}

const selectScoringActions = createSelector(
  [(tables: Tables) => tables.actionTypes],
  (actions) =>
    new Map(
      actions
        .filter((action) => action.goal ?? action.adjectives.some(({ goal }) => goal))
        .map((action) => [action.id, action]),
    ),
);

/** The same score is the same object, so a tag that is no goal redraws nothing. */
const scoreOf = lruMemoize((home: number, away: number): Score => ({ home, away }));

export const selectScore: (tables: Tables) => Score = createSelector(
  [
    (tables: Tables) => tables.events,
    selectScoringActions,
    (tables: Tables) => selectMatch(tables)?.homeTeamId,
  ],
  (events, scoring, homeTeamId) => {
    let home = 0;
    let away = 0;
    for (const event of events) {
      const action = scoring.get(event.actionTypeId);
      const goal = action && event.teamId !== null && goalOf(event, action);
      if (!goal) continue;
      if ((event.teamId === homeTeamId) === (goal === "for")) home += 1;
      else away += 1;
    }
    return scoreOf(home, away);
  },
);
