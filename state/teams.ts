import { mint } from "@/device/mint";
import { i18n } from "@/i18n";
import { findCopy, importTeam, type BundledTeam } from "@/rules/bundled";
import type { Change, Rule } from "@/rules/change";
import type { Player, Tables, Team } from "@/rules/model";
import {
  fillShirts,
  putPlayer,
  removePlayer,
  restorePlayer,
  type PlayerFields,
} from "@/rules/players";
import type { Refusal } from "@/rules/refusal";
import { putTeam, removeTeam, restoreTeam, type TeamFields } from "@/rules/teams";
import { offerRestore } from "./restore";
import { perform, submit, useTables } from "./tables";

export { readLeague } from "@/storage/bundled";

export function importClub(club: BundledTeam): void {
  if (findCopy(useTables.getState(), club)) return;
  perform((tables) => importTeam(tables, club, mint()));
}

export function saveTeam(id: string, fields: TeamFields): Promise<Refusal | null> {
  return submit((tables) => putTeam(tables, id, fields, mint().now));
}

export function savePlayer(
  player: PlayerFields & Pick<Player, "id" | "teamId">,
): Promise<Refusal | null> {
  return submit((tables) => putPlayer(tables, player));
}

export function addShirts(teamId: string): void {
  const nameFor = (number: number): string => i18n.t("teams.unnamedPlayer", { number });
  perform((tables) => fillShirts(tables, teamId, nameFor, mint().newId));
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
