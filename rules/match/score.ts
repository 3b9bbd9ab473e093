import { createSelector, lruMemoize } from "reselect";
import { selectMatch } from "@/rules/core/currentMatch";
import type { ActionType, MatchEvent, Side, Tables } from "@/rules/core/model";
import { findAdjective } from "@/rules/library/library";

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

/** The kicks that each side scored in the shoot-out, or `null` if none has been taken. */
export const selectShootoutScore: (tables: Tables) => Score | null = createSelector(
  [(tables: Tables) => tables.kicks],
  (kicks) => {
    const scored = (by: Side): number =>
      kicks.filter((kick) => kick.side === by && kick.scored).length;
    return kicks.length === 0 ? null : { home: scored("home"), away: scored("away") };
  },
);

export function formatScore({ home, away }: Score): string {
  return `${home}–${away}`;
}

/** `4–2`, or `2–2 (3–4)` with a shoot-out. */
export function scoreText(tables: Tables): string {
  const shootout = selectShootoutScore(tables);
  const score = formatScore(selectScore(tables));
  return shootout ? `${score} (${formatScore(shootout)})` : score;
}
