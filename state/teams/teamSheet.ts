import { newCreation } from "@/device/ids";
import { i18n } from "@/i18n";
import { findRow, inTurn, type Rule } from "@/rules/core/change";
import type { Refusal } from "@/rules/core/refusal";
import { pasteIntoLineup, pasteIntoTeam } from "@/rules/match/pasting";
import type { EditedTeam, PastedSheet } from "@/rules/teams/sheet/form";
import { readSheet } from "@/rules/teams/sheet/sheet";
import { putTeam } from "@/rules/teams/teams";
import { submit } from "@/state/core/tables";
import { submitWithUndo } from "@/state/core/undo";

/** A sheet that makes a new team overwrites nothing, so only the others offer Undo. */
function submitSheet(teamId: string, count: number, rule: Rule): Promise<Refusal | null> {
  const text = i18n.t("teams.sheet.saved", { count });
  return submitWithUndo(rule, (before) => findRow(before.teams, teamId) !== undefined && text);
}

export function saveTeamWithSheet(teamId: string, edited: EditedTeam): Promise<Refusal | null> {
  const { sheet: text, firstElevenStart, ...fields } = edited;
  const sheet = readSheet(text, firstElevenStart);
  const creation = newCreation();
  const details: Rule = (tables) => putTeam(tables, teamId, fields, creation.now);
  if (text.trim() === "") return submit(details);
  return submitSheet(teamId, sheet.players.length, (tables) =>
    inTurn(tables, [details, (now) => pasteIntoTeam(now, teamId, sheet, creation)]),
  );
}

export function saveLineupSheet(teamId: string, pasted: PastedSheet): Promise<Refusal | null> {
  const sheet = readSheet(pasted.sheet, pasted.firstElevenStart);
  const creation = newCreation();
  return submitSheet(teamId, sheet.players.length, (tables) =>
    pasteIntoLineup(tables, teamId, sheet, creation),
  );
}
