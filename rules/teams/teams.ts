import { createSelector } from "reselect";
import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { MessageKey } from "@/rules/core/messages";
import { LIMITS, schemas, type Player, type Tables, type Team } from "@/rules/core/model";
import { withChoicesCleared } from "@/rules/core/references";
import { Refusal, required } from "@/rules/core/refusal";
import { fold, matcher, tidy } from "@/rules/core/text";
import { bundledPlayerId } from "./bundled";

export const teamForm = z.object({
  name: z
    .string()
    .overwrite(tidy)
    .min(1, "teams.error.nameBlank" satisfies MessageKey)
    .max(LIMITS.teamName, "teams.error.teamNameLong" satisfies MessageKey),
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, "").toUpperCase().normalize("NFC"))
    .refine(
      (code) => code.length === 3 && /^\p{L}{3}$/u.test(code),
      "teams.error.code" satisfies MessageKey,
    ),
  color: schemas.teams.shape.color,
});
export type TeamFields = z.infer<typeof teamForm>;

export type TeamListing = { team: Team; playerCount: number; folded: string };

/** Every team with the size of its squad, in alphabetical order. */
export const selectTeamListings: (tables: Tables) => readonly TeamListing[] = createSelector(
  [(tables: Tables) => tables.teams, (tables: Tables) => tables.players],
  (teams, players) => {
    const counts = new Map<string, number>();
    for (const { teamId } of players) counts.set(teamId, (counts.get(teamId) ?? 0) + 1);
    return teams
      .map((team) => ({
        team,
        playerCount: counts.get(team.id) ?? 0,
        folded: fold(`${team.name} ${team.code}`),
      }))
      .sort((a, b) => Number(a.folded > b.folded) - Number(a.folded < b.folded));
  },
);

/** The teams whose name or code holds every word of the query. */
export function searchTeams(listings: readonly TeamListing[], query: string): TeamListing[] {
  const matches = matcher(query);
  return listings.filter(({ folded }) => matches(folded));
}

export function isInMatch(tables: Tables, teamId: string): boolean {
  const match = selectMatch(tables);
  return match?.homeTeamId === teamId || match?.awayTeamId === teamId;
}

/** Whether a team is an imported club with nothing added, which importing it again would replace. */
export function isPlainCopy(tables: Tables, team: Team): boolean {
  const isPlain = ({ bundledId, notes, shirtName, number }: Player): boolean =>
    bundledId === bundledPlayerId(team, number) && notes === "" && !shirtName;
  return (
    team.bundledId === team.name &&
    team.savedLineup.length === 0 &&
    tables.players.every((player) => player.teamId !== team.id || isPlain(player))
  );
}

/** Edits the team with this id, or creates it, so that saving twice makes one team. */
export function putTeam(tables: Tables, id: string, fields: TeamFields, now: number): Change {
  const team: Omit<Team, keyof TeamFields> = findRow(tables.teams, id) ?? {
    id,
    source: "user",
    bundledId: null,
    createdAt: now,
    formation: "",
    savedLineup: [],
  };
  return { teams: { put: [{ ...team, ...fields }] } };
}

/** Grid cells that are bound to the team or its players stay, as dead bindings. */
export function removeTeam(tables: Tables, id: string): Change {
  const team = required(findRow(tables.teams, id));
  if (isInMatch(tables, id)) throw new Refusal("teams.error.teamInMatch", { name: team.name });
  const playerIds = tables.players.filter(({ teamId }) => teamId === id).map((player) => player.id);
  return withChoicesCleared(tables, { teams: { remove: [id] }, players: { remove: playerIds } });
}
