import { createSelector, lruMemoize } from "reselect";
import { findRow } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import {
  SIDES,
  type MatchPlayer,
  type Player,
  type Side,
  type Tables,
  type Team,
} from "@/rules/core/model";
import { awayCode } from "@/rules/teams/codes";
import { shirtNamesOf } from "@/rules/teams/shirtNames";

/** A player of the match, with the status and role that he had at kickoff. */
export type Member = Player &
  Pick<MatchPlayer, "status" | "role" | "place"> & { side: Side; shirtName: string };
/** For showing, never for storing: equal codes and shirt names are told apart. In shirt order. */
export type Squad = { side: Side; team: Team; members: readonly Member[] };
export type Squads = Record<Side, Squad>;

export function otherSide(side: Side): Side {
  return side === "home" ? "away" : "home";
}

function sameLineup(some: readonly MatchPlayer[], others: readonly MatchPlayer[]): boolean {
  const fields = ["id", "status", "role", "place"] as const;
  return (
    some.length === others.length &&
    some.every((row, at) => fields.every((field) => row[field] === others[at]?.[field]))
  );
}

/** The same rows while only cards change, so that typing a judgment works no figure out again. */
const keepLineup = lruMemoize((rows: readonly MatchPlayer[]) => rows, sameLineup);

/** The two squads of the match; `null` when there is no match. */
export const selectSquads: (tables: Tables) => Squads | null = createSelector(
  [
    (tables: Tables) => findRow(tables.teams, selectMatch(tables)?.homeTeamId ?? null),
    (tables: Tables) => findRow(tables.teams, selectMatch(tables)?.awayTeamId ?? null),
    (tables: Tables) => tables.players,
    (tables: Tables) => keepLineup(tables.matchPlayers),
  ],
  (home, away, players, matchPlayers) => {
    const squad = (side: Side, team: Team): Squad => {
      const own = players.filter((player) => player.teamId === team.id);
      const shirtNames = shirtNamesOf(own);
      const members = own
        .sort((a, b) => a.number - b.number)
        .map((player): Member => {
          const { status = "out", role = "", place } = findRow(matchPlayers, player.id) ?? {};
          const shirtName = shirtNames.get(player.id) ?? player.name;
          return { ...player, shirtName, side, status, role, place };
        });
      return { side, team, members };
    };
    if (!home || !away) return null;
    const code = awayCode(home, away);
    return {
      home: squad("home", home),
      away: squad("away", code === away.code ? away : { ...away, code }),
    };
  },
);

export function sideOfTeam(squads: Squads, teamId: string | null): Side | undefined {
  return SIDES.find((side) => squads[side].team.id === teamId);
}

export function findMember(squads: Squads, playerId: string | null): Member | undefined {
  return findRow(squads.home.members, playerId) ?? findRow(squads.away.members, playerId);
}

/** A player in few characters, such as `FRA 10`. */
export function shirtLabel(squads: Squads, member: Member): string {
  return `${squads[member.side].team.code} ${member.number}`;
}

/** The teams that a button can be bound to: the two of the match, then the others by name. */
export function bindableTeams(tables: Tables): Team[] {
  const squads = selectSquads(tables);
  const playing = squads ? [squads.home.team, squads.away.team] : [];
  const others = tables.teams.filter((team) => !findRow(playing, team.id));
  return [...playing, ...others.sort((a, b) => a.name.localeCompare(b.name))];
}
