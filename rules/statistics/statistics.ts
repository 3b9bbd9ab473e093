import { createSelector } from "reselect";
import type { Period, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { isWithin } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import type { Selection } from "@/rules/log/selection";
import { rangeOf, type Span } from "@/rules/log/span";
import { NONE } from "@/rules/log/subject";
import { selectPlayFigures } from "@/rules/log/subjectsOfPlay";
import { attackingPlace, thirdOf, type Third } from "@/rules/log/zones";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { selectSquads, type Squad } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import { tallyOf, type Counted, type Tally } from "./tally";

/** `players` has every member of the squad; with `noPlayer` they add up to `team`. */
export type TeamTallies = {
  team: Tally;
  thirds: Record<Third, Tally>;
  players: Map<string, Tally>;
  noPlayer: Tally;
};
export type Statistics = Record<Owner, TeamTallies> & { all: Tally };

/** The events as they are read, in match order, each with what the counts ask about it. */
export const selectCounted = createSelector(
  [
    selectPlay,
    selectPlayFigures,
    (tables: Tables) => tables.actionTypes,
    (tables: Tables) => required(selectSquads(tables)),
  ],
  ({ entries }, figures, actionTypes, squads) => {
    const actions = new Map(actionTypes.map((action) => [action.id, action]));
    const counted: Counted[] = [];
    for (const event of entries) {
      const action = event.kind === "event" && actions.get(event.actionTypeId);
      if (!action) continue;
      const owner = ownerOf(event, squads);
      const variant = findAdjective(action, event.adjective);
      const place = attackingPlace(event, owner);
      counted.push({ event, action, variant, owner, place, figures: figures.get(event.id) });
    }
    return counted;
  },
);

function teamTallies(
  when: Partial<Selection>,
  side: Owner,
  events: readonly Counted[],
  members: Squad["members"],
): TeamTallies {
  const byPlayer = new Map(members.map(({ id }): [string, Counted[]] => [id, []]));
  const byThird: Record<Third, Counted[]> = { 1: [], 2: [], 3: [] };
  const [own, unnamed]: [Counted[], Counted[]] = [[], []];
  for (const one of events) {
    if (one.owner !== side) continue;
    own.push(one);
    (byPlayer.get(one.event.playerId ?? NONE) ?? unnamed).push(one);
    if (one.place) byThird[thirdOf(one.place.x)].push(one);
  }
  const third = (at: Third): Tally =>
    tallyOf({ ...when, side, zone: { third: at, lane: null } }, byThird[at]);
  return {
    team: tallyOf({ ...when, side }, own),
    thirds: { 1: third(1), 2: third(2), 3: third(3) },
    players: new Map(
      [...byPlayer].map(([playerId, his]) => [playerId, tallyOf({ ...when, playerId }, his)]),
    ),
    noPlayer: tallyOf({ ...when, side, playerId: NONE }, unnamed),
  };
}

const selectKnown = createSelector([selectCounted], () => new Map<string, Statistics>());

/** The tallies behind every figure of a span. There must be a match. */
export function selectStatistics(
  tables: Tables,
  span: Span | null,
  periods: readonly Period[] | null = null,
): Statistics {
  const known = selectKnown(tables);
  const range = span && rangeOf(tables, span);
  const key = span || periods ? JSON.stringify([span, range, periods]) : "";
  const found = known.get(key);
  if (found) return found;

  const squads = required(selectSquads(tables));
  const when = { span, ...(periods && { periods }) };
  const events = selectCounted(tables).filter(
    ({ event }) =>
      (!range || isWithin(event, range)) && (!periods || periods.includes(event.period)),
  );
  const statistics: Statistics = {
    all: tallyOf(when, events),
    home: teamTallies(when, "home", events, squads.home.members),
    away: teamTallies(when, "away", events, squads.away.members),
    none: teamTallies(when, "none", events, []),
  };
  known.set(key, statistics);
  return statistics;
}

/** One player's events. */
export function playerTally({ home, away }: Statistics, playerId: string): Tally {
  return home.players.get(playerId) ?? away.players.get(playerId) ?? tallyOf({ playerId });
}
