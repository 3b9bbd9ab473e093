import { z } from "zod";
import { inTurn, type Change } from "@/rules/core/change";
import { newId, type Creation } from "@/rules/core/creation";
import { schemas, type Player, type Tables, type Team } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";

const bundledPlayerSchema = schemas.players.pick({ number: true, name: true, position: true });
export const bundledTeamSchema = schemas.teams
  .pick({ name: true, code: true, color: true })
  .extend({ formation: z.string().optional(), players: z.array(bundledPlayerSchema) });
export type BundledTeam = z.infer<typeof bundledTeamSchema>;

export const leagueSchema = z.object({
  season: z.string(),
  divisions: z.array(z.object({ name: z.string(), teams: z.array(bundledTeamSchema) })).min(1),
});
export type League = z.infer<typeof leagueSchema>;

/** Names a bundled player by his shirt in the asset, whatever the user changes in the copy. */
export function bundledPlayerId(team: Pick<BundledTeam, "name">, number: number): string {
  return `${team.name}:${number}`;
}

export function findCopy(tables: Tables, bundled: Pick<BundledTeam, "name">): Team | undefined {
  return tables.teams.find((team) => team.bundledId === bundled.name);
}

/** Copies a bundled team into the user's records. An earlier copy stays as the user left it. */
export function importTeam(tables: Tables, bundled: BundledTeam, creation: Creation): Change {
  if (findCopy(tables, bundled)) return {};
  const { name, code, color, formation = "" } = bundled;
  const team: Team = {
    id: newId(creation, name),
    name,
    code,
    color,
    source: "bundled",
    bundledId: name,
    createdAt: creation.now,
    formation,
    savedLineup: [],
  };
  const players = bundled.players.map((player): Player => {
    const bundledId = bundledPlayerId(bundled, player.number);
    return { ...player, id: newId(creation, bundledId), teamId: team.id, notes: "", bundledId };
  });
  return { teams: { put: [team] }, players: { put: players } };
}

/** A fresh copy of a club. The earlier one stays, as a team of the user's own. */
export function importAgain(tables: Tables, bundled: BundledTeam, creation: Creation): Change {
  const earlier = required(findCopy(tables, bundled));
  const players = tables.players.filter(({ teamId }) => teamId === earlier.id);
  const released: Change = {
    teams: { put: [{ ...earlier, bundledId: null }] },
    players: { put: players.map((player) => ({ ...player, bundledId: null })) },
  };
  return inTurn(tables, [() => released, (now) => importTeam(now, bundled, creation)]);
}
