import { group, sort } from "d3-array";
import { createSelector } from "reselect";
import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { MessageKey } from "@/rules/core/messages";
import { LIMITS, schemas, type Player, type Tables, type Team } from "@/rules/core/model";
import { withChoicesCleared } from "@/rules/core/references";
import { Refusal, required } from "@/rules/core/refusal";
import { fold, matcher } from "@/rules/core/text";
import { bundledPlayerId } from "./bundled";
import { playersOf } from "./players";
import { typedLine } from "./typedText";

export const teamForm = z.object({
  name: typedLine(LIMITS.teamName, "teams.error.teamNameLong", "teams.error.nameBlank"),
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
    const squads = group(players, ({ teamId }) => teamId);
    const listings = teams.map((team) => ({
      team,
      playerCount: squads.get(team.id)?.length ?? 0,
      folded: fold(`${team.name} ${team.code}`),
    }));
    return sort(listings, ({ folded }) => folded);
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
  const playerIds = playersOf(tables, id).map((player) => player.id);
  return withChoicesCleared(tables, { teams: { remove: [id] }, players: { remove: playerIds } });
}
