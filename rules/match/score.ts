import { createSelector, lruMemoize } from "reselect";
import { selectMatch } from "@/rules/core/currentMatch";
import type { ActionType, MatchEvent, Side, Tables } from "@/rules/core/model";
import { sieve } from "@/rules/core/sieve";
import { compareMoments } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";

export type Score = Record<Side, number>;

/** Whether an event is a goal, and for whom. It comes from the flags, never from a name. */
export function goalOf(event: MatchEvent, action: ActionType): ActionType["goal"] {
  return findAdjective(action, event.adjective)?.goal ?? action.goal;
}

/** An event that counts in the score, and the side that it counts for. */
export type Goal = { event: MatchEvent; side: Side };

function goalAmong(actions: readonly ActionType[]): (event: MatchEvent) => ActionType["goal"] {
  const byId = new Map(actions.map((action) => [action.id, action]));
  return (event) => {
    const action = byId.get(event.actionTypeId);
    return action && event.teamId !== null ? goalOf(event, action) : null;
  };
}

const selectGoalReader = createSelector([(tables: Tables) => tables.actionTypes], goalAmong);
const selectGoalSieve = createSelector([selectGoalReader], (goalIn) =>
  sieve((event: MatchEvent) => goalIn(event) !== null),
);

/** In match order. */
export const selectGoals: (tables: Tables) => Goal[] = createSelector(
  [
    (tables: Tables) => selectGoalSieve(tables)(tables.events),
    selectGoalReader,
    (tables: Tables) => selectMatch(tables)?.homeTeamId,
  ],
  (events, goalIn, homeTeamId) =>
    [...events].sort(compareMoments).map((event): Goal => {
      const forHome = (event.teamId === homeTeamId) === (goalIn(event) === "for");
      return { event, side: forHome ? "home" : "away" };
    }),
);

/** The same score is the same object, so a tag that is no goal redraws nothing. */
const scoreOf = lruMemoize((home: number, away: number): Score => ({ home, away }));

export const selectScore: (tables: Tables) => Score = createSelector([selectGoals], (goals) => {
  const home = goals.filter(({ side }) => side === "home").length;
  return scoreOf(home, goals.length - home);
});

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
