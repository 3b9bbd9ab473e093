import { createSelector } from "reselect";
import type { MatchEvent, Side, Tables } from "@/rules/core/model";
import { locationOf, type Point } from "@/rules/core/pitch";
import { selectFormat } from "@/rules/match/match";
import { goalOf } from "@/rules/match/score";
import { selectSquads, type Squad } from "@/rules/match/squads";
import { addToTally, emptyTally, type Tally } from "./tally";
import {
  addToTimeline,
  emptyTimeline,
  trimTimeline,
  type Owner,
  type PeriodBins,
} from "./timeline";

/** `total` and `goals` include the shots that have no location, and so no mark. */
export type Shots = { total: number; goals: number; goalMarks: Point[]; otherMarks: Point[] };
/** `players` has every member of the squad; with `noPlayer` they add up to `tally`. */
export type Figures = { tally: Tally; players: Map<string, Tally>; noPlayer: Tally; shots: Shots };
export type Statistics = Record<Owner, Figures> & { all: Tally; timeline: PeriodBins[] };

export const OWNERS: readonly Owner[] = ["home", "away", "none"];

function emptyFigures(members: Squad["members"]): Figures {
  return {
    tally: emptyTally(),
    players: new Map(members.map(({ id }) => [id, emptyTally()])),
    noPlayer: emptyTally(),
    shots: { total: 0, goals: 0, goalMarks: [], otherMarks: [] },
  };
}

function addShot(shots: Shots, location: Point | null, isGoal: boolean): void {
  shots.total += 1;
  if (isGoal) shots.goals += 1;
  if (location) (isGoal ? shots.goalMarks : shots.otherMarks).push(location);
}

export function unlocatedShots({ total, goalMarks, otherMarks }: Shots): number {
  return total - goalMarks.length - otherMarks.length;
}

/** Every figure of the match, from one pass over its events; `null` when there is no match. */
export const selectStatistics: (tables: Tables) => Statistics | null = createSelector(
  [
    (tables: Tables) => tables.events,
    (tables: Tables) => tables.actionTypes,
    selectSquads,
    selectFormat,
  ],
  (events, actions, squads, format) => {
    if (!squads) return null;
    const shotActions = new Map(
      actions.filter(({ kind }) => kind === "shot").map((a) => [a.id, a]),
    );
    const sides = new Map<string | null, Side>([
      [squads.home.team.id, "home"],
      [squads.away.team.id, "away"],
    ]);
    const figures = {
      home: emptyFigures(squads.home.members),
      away: emptyFigures(squads.away.members),
      none: emptyFigures([]),
    };
    const all = emptyTally();
    const timeline = emptyTimeline(format);
    for (const event of events) {
      const owner = sides.get(event.teamId) ?? "none";
      const { tally, players, noPlayer, shots } = figures[owner];
      addToTally(all, event);
      addToTally(tally, event);
      addToTally(players.get(event.playerId ?? "") ?? noPlayer, event);
      addToTimeline(timeline, event, owner);
      const shot = shotActions.get(event.actionTypeId);
      if (shot) addShot(shots, locationOf(event), goalOf(event, shot) === "for");
    }
    return { ...figures, all, timeline: trimTimeline(timeline) };
  },
);

/** One player's events by action and adjective. */
export function playerTally(events: readonly MatchEvent[], playerId: string): Tally {
  const tally = emptyTally();
  for (const event of events) if (event.playerId === playerId) addToTally(tally, event);
  return tally;
}
