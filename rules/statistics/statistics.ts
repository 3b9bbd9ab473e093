import { createSelector } from "reselect";
import type { Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { isWithin } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { rangeOf, type Span } from "@/rules/log/span";
import { NONE } from "@/rules/log/subject";
import { attackingPlace, thirdOf, type Third } from "@/rules/log/zones";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { selectSquads, type Squad } from "@/rules/match/squads";
import { addToTally, emptyTally, type Tally } from "./tally";

/** `players` has every member of the squad; with `noPlayer` they add up to `team`. */
export type TeamTallies = {
  team: Tally;
  thirds: Record<Third, Tally>;
  players: Map<string, Tally>;
  noPlayer: Tally;
};
export type Statistics = Record<Owner, TeamTallies> & { all: Tally };

function emptyTeam(span: Span | null, side: Owner, members: Squad["members"]): TeamTallies {
  const third = (at: Third): Tally => emptyTally({ span, side, zone: { third: at, lane: null } });
  return {
    team: emptyTally({ span, side }),
    thirds: { 1: third(1), 2: third(2), 3: third(3) },
    players: new Map(members.map(({ id }) => [id, emptyTally({ span, playerId: id })])),
    noPlayer: emptyTally({ span, side, playerId: NONE }),
  };
}

const selectCounter = createSelector(
  [
    (tables: Tables) => tables.events,
    (tables: Tables) => tables.actionTypes,
    (tables: Tables) => required(selectSquads(tables)),
  ],
  (events, actionTypes, squads) => {
    const actions = new Map(actionTypes.map((action) => [action.id, action]));
    const counted = new Map<string, Statistics>();
    return { events, actions, squads, counted };
  },
);

/** The tallies behind every figure of a span, from one pass over the events. There must be a match. */
export function selectStatistics(tables: Tables, span: Span | null): Statistics {
  const { events, actions, squads, counted } = selectCounter(tables);
  const range = span && rangeOf(tables, span);
  const key = JSON.stringify([span, range]);
  const known = counted.get(key);
  if (known) return known;

  const statistics: Statistics = {
    all: emptyTally({ span }),
    home: emptyTeam(span, "home", squads.home.members),
    away: emptyTeam(span, "away", squads.away.members),
    none: emptyTeam(span, "none", []),
  };
  for (const event of events) {
    const action = actions.get(event.actionTypeId);
    if (!action || (range && !isWithin(event, range))) continue;
    const variant = findAdjective(action, event.adjective);
    const owner = ownerOf(event, squads);
    const { team, thirds, players, noPlayer } = statistics[owner];
    const place = attackingPlace(event, owner);
    addToTally(statistics.all, action, variant);
    addToTally(team, action, variant);
    addToTally(players.get(event.playerId ?? NONE) ?? noPlayer, action, variant);
    if (place) addToTally(thirds[thirdOf(place.x)], action, variant);
  }
  counted.set(key, statistics);
  return statistics;
}

/** One player's events. */
export function playerTally({ home, away }: Statistics, playerId: string): Tally {
  return home.players.get(playerId) ?? away.players.get(playerId) ?? emptyTally({ playerId });
}
