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
import { addToTally, emptyTally, type Tally } from "./tally";

/** `players` has every member of the squad; with `noPlayer` they add up to `team`. */
export type TeamTallies = {
  team: Tally;
  thirds: Record<Third, Tally>;
  players: Map<string, Tally>;
  noPlayer: Tally;
};
export type Statistics = Record<Owner, TeamTallies> & { all: Tally };

function emptyTeam(when: Partial<Selection>, side: Owner, members: Squad["members"]): TeamTallies {
  const third = (at: Third): Tally =>
    emptyTally({ ...when, side, zone: { third: at, lane: null } });
  return {
    team: emptyTally({ ...when, side }),
    thirds: { 1: third(1), 2: third(2), 3: third(3) },
    players: new Map(members.map(({ id }) => [id, emptyTally({ ...when, playerId: id })])),
    noPlayer: emptyTally({ ...when, side, playerId: NONE }),
  };
}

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
    return entries.flatMap((event) => {
      const action = event.kind === "event" && actions.get(event.actionTypeId);
      if (!action) return [];
      const owner = ownerOf(event, squads);
      const variant = findAdjective(action, event.adjective);
      const place = attackingPlace(event, owner);
      return { event, action, variant, owner, place, figures: figures.get(event.id) ?? [] };
    });
  },
);
export type Counted = ReturnType<typeof selectCounted>[number];

const selectKnown = createSelector([selectCounted], () => new Map<string, Statistics>());

/** The tallies behind every figure of a span, from one pass over the events. There must be a match. */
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
  const statistics: Statistics = {
    all: emptyTally(when),
    home: emptyTeam(when, "home", squads.home.members),
    away: emptyTeam(when, "away", squads.away.members),
    none: emptyTeam(when, "none", []),
  };
  for (const { event, action, variant, owner, place, figures } of selectCounted(tables)) {
    if ((range && !isWithin(event, range)) || periods?.includes(event.period) === false) continue;
    const { team, thirds, players, noPlayer } = statistics[owner];
    addToTally(statistics.all, action, variant, figures);
    addToTally(team, action, variant, figures);
    addToTally(players.get(event.playerId ?? NONE) ?? noPlayer, action, variant, figures);
    if (place) addToTally(thirds[thirdOf(place.x)], action, variant, figures);
  }
  known.set(key, statistics);
  return statistics;
}

/** One player's events. */
export function playerTally({ home, away }: Statistics, playerId: string): Tally {
  return home.players.get(playerId) ?? away.players.get(playerId) ?? emptyTally({ playerId });
}
