import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import type { Change, Rule } from "@/rules/core/change";
import type { Player, Tables, Team } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import { findCopy, importTeam, type BundledTeam } from "@/rules/teams/bundled";
import {
  fillShirts,
  putPlayer,
  removePlayer,
  restorePlayer,
  type PlayerFields,
} from "@/rules/teams/players";
import { putTeam, removeTeam, restoreTeam, type TeamFields } from "@/rules/teams/teams";
import { offerRestore } from "./restore";
import { perform, submit, useTables } from "./tables";

export { readLeague } from "@/storage/bundled";

export function importClub(club: BundledTeam): void {
  if (findCopy(useTables.getState(), club)) return;
  const creation = newCreation();
  perform((tables) => importTeam(tables, club, creation));
}

export function saveTeam(id: string, fields: TeamFields): Promise<Refusal | null> {
  const now = Date.now();
  return submit((tables) => putTeam(tables, id, fields, now));
}

export function savePlayer(
  player: PlayerFields & Pick<Player, "id" | "teamId">,
): Promise<Refusal | null> {
  return submit((tables) => putPlayer(tables, player));
}

export function addShirts(teamId: string): void {
  const nameFor = (number: number): string => i18n.t("teams.unnamedPlayer", { number });
  const creation = newCreation();
  perform((tables) => fillShirts(tables, teamId, nameFor, creation));
}

function deleteRestorably(
  name: string,
  remove: Rule,
  restore: (tables: Tables, before: Tables) => Change,
): void {
  const before = useTables.getState();
  if (!perform(remove)) return;
  offerRestore(i18n.t("teams.deleted", { name }), (tables) => restore(tables, before));
}

export function deleteTeam({ id, name }: Team): void {
  deleteRestorably(
    name,
    (tables) => removeTeam(tables, id),
    (tables, before) => restoreTeam(tables, before, id),
  );
}

export function deletePlayer({ id, name }: Player): void {
  deleteRestorably(
    name,
    (tables) => removePlayer(tables, id),
    (tables, before) => restorePlayer(tables, before, id),
  );
}
