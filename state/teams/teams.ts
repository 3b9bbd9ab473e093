import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import { findRow, type Rule } from "@/rules/core/change";
import type { Player, Team } from "@/rules/core/model";
import type { Refusal } from "@/rules/core/refusal";
import { keepingShirts } from "@/rules/match/lineupEdits";
import { importAgain, importTeam, type BundledTeam } from "@/rules/teams/bundled";
import {
  fillShirts,
  freeShirts,
  MATCHDAY_SHIRTS,
  playersOf,
  putPlayer,
  removePlayer,
  swapNumbers,
  wearerOf,
  type EditedPlayer,
} from "@/rules/teams/players";
import { isPlainCopy, removeTeam } from "@/rules/teams/teams";
import { confirm } from "@/state/core/confirm";
import { confirmConsequences, tellCredit } from "@/state/core/consequences";
import { perform, useTables } from "@/state/core/tables";
import { performWithUndo, submitWithUndo } from "@/state/core/undo";

export { readLeague } from "@/storage/bundled";

export function importClub(club: BundledTeam): void {
  perform((tables) => importTeam(tables, club, newCreation()));
}

export function importClubAgain(club: BundledTeam): void {
  perform((tables) => importAgain(tables, club, newCreation()));
}

export function nameForShirt(number: number): string {
  return i18n.t("teams.unnamedPlayer", { number });
}

/** An edit that gives his entries to another name says so, and offers Undo. */
function submitPlayer(player: EditedPlayer, put: typeof putPlayer): Promise<Refusal | null> {
  return submitWithUndo(
    (tables) => keepingShirts(tables, put(tables, player)),
    (before, change) => tellCredit(before, change).join(" ") || false,
  );
}

/** A player of the squad may take a teammate's number, once the analyst agrees that they swap. */
export async function savePlayer(typed: EditedPlayer): Promise<Refusal | "declined" | null> {
  const player = { ...typed, name: typed.name || nameForShirt(typed.number) };
  const now = useTables.getState();
  const [was, wearer] = [findRow(now.players, player.id), wearerOf(now, player)];
  if (!was || !wearer) return submitPlayer(player, putPlayer);
  const agreed = await confirm({
    title: i18n.t("teams.swapTitle"),
    message: i18n.t("teams.swapMessage", {
      name: wearer.name,
      number: wearer.number,
      other: was.number,
    }),
    confirmLabel: i18n.t("teams.swap"),
  });
  return agreed ? submitPlayer(player, swapNumbers) : "declined";
}

export function addShirts(teamId: string): void {
  const count = freeShirts(playersOf(useTables.getState(), teamId), MATCHDAY_SHIRTS).length;
  if (count === 0) return;
  const text = i18n.t("teams.shirtsAdded", { count });
  performWithUndo((tables) => fillShirts(tables, teamId, nameForShirt, newCreation()), text);
}

/** It asks first, unless it is `harmless`: nothing of the analyst's own can go with it. */
async function deleteNamed(name: string, remove: Rule, harmless = false): Promise<void> {
  const question = {
    title: i18n.t("teams.deleteTitle", { name }),
    confirmLabel: i18n.t("common.delete"),
  };
  if (!harmless && !(await confirmConsequences(remove, question))) return;
  performWithUndo(remove, i18n.t("teams.deleted", { name }));
}

export function deleteTeam(team: Team): Promise<void> {
  const harmless = isPlainCopy(useTables.getState(), team);
  return deleteNamed(team.name, (tables) => removeTeam(tables, team.id), harmless);
}

export function deletePlayer({ id, name }: Player): Promise<void> {
  return deleteNamed(name, (tables) => removePlayer(tables, id));
}
