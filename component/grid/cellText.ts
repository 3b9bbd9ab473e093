import type { TFunction } from "i18next";
import { nameOf } from "@/i18n/names";
import { creditOf, isBound } from "@/rules/attribution";
import { findRow } from "@/rules/change";
import type { GridButton } from "@/rules/library";
import type { Lineup } from "@/rules/lineup";
import type { GridCell, Tables } from "@/rules/model";
import type { Squads } from "@/rules/squads";

/** `variant` and `binding` are empty when the cell has none. A `dead` binding credits nobody. */
export type CellText = { action: string; variant: string; binding: string; dead: boolean };

export type CellContext = Pick<Tables, "teams" | "players"> & {
  squads: Squads | null;
  lineup: Lineup;
};

function bindingText(
  t: TFunction,
  cell: GridCell,
  { teams, players, squads }: CellContext,
): string {
  if (cell.boundSide)
    return squads?.[cell.boundSide].team.code ?? t(`common.side.${cell.boundSide}`);
  const player = findRow(players, cell.boundPlayerId);
  const code = findRow(teams, player?.teamId ?? cell.boundTeamId)?.code ?? "?";
  return player ? `${code} ${player.number}` : code;
}

export function cellText(t: TFunction, button: GridButton, context: CellContext): CellText {
  const { cell, action, variant } = button;
  const { squads, lineup } = context;
  const bound = isBound(cell);
  return {
    action: nameOf.action(t, action),
    variant: variant ? nameOf.adjective(t, variant) : "",
    binding: bound ? bindingText(t, cell, context) : "",
    dead: bound && squads !== null && creditOf(cell, squads, lineup) === null,
  };
}

/** What a screen reader says. It starts with the action's name. */
export function cellLabel(t: TFunction, { action, variant, binding, dead }: CellText): string {
  const who = dead ? t("tagging.deadBinding", { who: binding }) : binding;
  return [action, variant, who].filter(Boolean).join(", ");
}
