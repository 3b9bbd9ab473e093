import { createSelector } from "reselect";
import { findRow } from "@/rules/core/change";
import {
  SIDES,
  type MatchPlayer,
  type Player,
  type Side,
  type Tables,
  type Team,
} from "@/rules/core/model";
import { surname } from "@/rules/core/text";
import { selectMatch } from "./match";

/** A player of the match, with the status and role that he had at kickoff. */
export type Member = Player &
  Pick<MatchPlayer, "status" | "role" | "place"> & { side: Side; shirtName: string };
/** `members` is in shirt order. */
export type Squad = { side: Side; team: Team; members: readonly Member[] };
export type Squads = Record<Side, Squad>;

export function otherSide(side: Side): Side {
  return side === "home" ? "away" : "home";
}

/** The two squads of the match; `null` when there is no match. */
export const selectSquads: (tables: Tables) => Squads | null = createSelector(
  [
    (tables: Tables) => findRow(tables.teams, selectMatch(tables)?.homeTeamId ?? null),
    (tables: Tables) => findRow(tables.teams, selectMatch(tables)?.awayTeamId ?? null),
    (tables: Tables) => tables.players,
    (tables: Tables) => tables.matchPlayers,
  ],
  (home, away, players, matchPlayers) => {
    const squad = (side: Side, team: Team): Squad => ({
      side,
      team,
      members: players
        .filter((player) => player.teamId === team.id)
        .sort((a, b) => a.number - b.number)
        .map((player) => {
          const row = findRow(matchPlayers, player.id);
          const shirtName = player.shirtName ?? surname(player.name);
          return {
            ...player,
            shirtName,
            side,
            status: row?.status ?? "out",
            role: row?.role ?? "",
            place: row?.place,
          };
        }),
    });
    return home && away ? { home: squad("home", home), away: squad("away", away) } : null;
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
