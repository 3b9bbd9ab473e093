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
import { perform, submit, useTables } from "./tables";
import { showToast, useToast, type Toast } from "./toast";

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

type Deletion = { name: string; restore: Rule };

const NAMES_IN_TOAST = 3;
const restorable = new WeakMap<Toast, Deletion[]>();

/** Deletions in quick succession share one toast, so that a slip of the thumb loses none of them. */
function deleteRestorably(
  name: string,
  remove: Rule,
  restore: (tables: Tables, before: Tables) => Change,
): void {
  const before = useTables.getState();
  if (!perform(remove)) return;
  const shown = useToast.getState().toast;
  const deletions: Deletion[] = [
    { name, restore: (tables) => restore(tables, before) },
    ...((shown && restorable.get(shown)) ?? []),
  ];
  const names = deletions.slice(0, NAMES_IN_TOAST).map((deletion) => deletion.name);
  if (deletions.length > NAMES_IN_TOAST) names.push(`+${deletions.length - NAMES_IN_TOAST}`);
  const toast: Toast = {
    text: i18n.t("teams.deleted", { names: names.join(", ") }),
    action: {
      label: i18n.t("common.restore"),
      run: () => deletions.forEach((deletion) => perform(deletion.restore)),
    },
  };
  restorable.set(toast, deletions);
  showToast(toast);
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
