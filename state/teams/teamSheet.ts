import { newCreation } from "@/device/ids";
import { explain, i18n } from "@/i18n";
import { findRow, inTurn, type Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { mistakeIn, pasteSheet, type Mistake } from "@/rules/match/pasting";
import { planSheet, type Paste, type Plan } from "@/rules/match/sheetPlan";
import type { EditedTeam, PastedSheet } from "@/rules/teams/sheet/form";
import { putTeam } from "@/rules/teams/teams";
import { confirm } from "@/state/core/confirm";
import { tellCredit, withCredit } from "@/state/core/consequences";
import { submit, useTables } from "@/state/core/tables";
import { submitWithUndo } from "@/state/core/undo";
import { nameForShirt } from "./teams";

export type SheetTarget = Pick<Paste, "teamId" | "teamName" | "into">;

export type Preview = {
  plan: Plan;
  /** Why it seems to be another team's sheet, with the opponent if it is theirs. */
  mistake: (Mistake & { text: string }) | null;
  /** What it does to the record of the match, or why it cannot be saved. */
  warnings: string[];
};

type Saved = Refusal | "declined" | null;

export function previewSheet(tables: Tables, target: SheetTarget, pasted: PastedSheet): Preview {
  const { teamId, teamName } = target;
  const creation = newCreation();
  const plan = planSheet(tables, { ...target, ...pasted, nameFor: nameForShirt, creation });
  const found = mistakeIn(tables, teamId, plan);
  const mistake = found && {
    ...found,
    text: i18n.t(found.opponent ? "teams.sheet.opponents" : "teams.sheet.strangers", {
      names: found.names,
      known: found.known,
      team: found.opponent?.name ?? teamName,
    }),
  };
  if (plan.players.size === 0 || !findRow(tables.teams, teamId))
    return { plan, mistake, warnings: [] };
  const change = outcomeOf(() => pasteSheet(tables, teamId, plan));
  const warnings = change instanceof Refusal ? [explain(change)] : tellCredit(tables, change);
  return { plan, mistake, warnings };
}

/** It asks about another team's sheet. One that makes a new team overwrites nothing, so has no Undo. */
export async function saveSheet(
  target: SheetTarget,
  pasted: PastedSheet,
  first: Rule[] = [],
): Promise<Saved> {
  const { teamId, teamName: team } = target;
  const { plan, mistake } = previewSheet(useTables.getState(), target, pasted);
  if (mistake) {
    const title = i18n.t("teams.sheet.mistakeTitle", { team });
    const confirmLabel = i18n.t("common.save");
    if (!(await confirm({ title, message: mistake.text, confirmLabel }))) return "declined";
  }
  const say = withCredit(i18n.t("teams.sheet.saved", { count: plan.players.size }));
  return submitWithUndo(
    (tables) => inTurn(tables, [...first, (now) => pasteSheet(now, teamId, plan)]),
    (before, change) => findRow(before.teams, teamId) !== undefined && say(before, change),
  );
}

export function saveTeamWithSheet(teamId: string, edited: EditedTeam): Promise<Saved> {
  const { name, code, color, ...pasted } = edited;
  const details: Rule = (tables) => putTeam(tables, teamId, { name, code, color }, Date.now());
  if (pasted.sheet.trim() === "") return submit(details);
  return saveSheet({ teamId, teamName: name, into: "team" }, pasted, [details]);
}
