import type { TFunction } from "i18next";
import { kitsOf } from "@/component/ui/kits";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import type { GridCell, Tables } from "@/rules/core/model";
import type { GridButton } from "@/rules/library/library";
import type { Lineup } from "@/rules/match/lineup";
import { sideOfTeam, type Squads } from "@/rules/match/squads";
import { creditOf, isBound } from "@/rules/tagging/attribution";

/** `variant` and `binding` are empty when the cell has none. A `dead` binding credits nobody. */
export type CellText = {
  action: string;
  variant: string;
  binding: string;
  dead: boolean;
  /** The bound team's colour, if that team is known. */
  teamColor: string | undefined;
};

export type CellContext = Pick<Tables, "teams" | "players"> & {
  squads: Squads | null;
  lineup: Lineup;
};

function bindingOf(
  t: TFunction,
  { boundSide, boundPlayerId, boundTeamId }: GridCell,
  { teams, players, squads }: CellContext,
): Pick<CellText, "binding" | "teamColor"> {
  const player = findRow(players, boundPlayerId);
  const team = boundSide ? squads?.[boundSide].team : findRow(teams, player?.teamId ?? boundTeamId);
  const code = team?.code ?? (boundSide ? t(`common.side.${boundSide}`) : "?");
  const side = squads && sideOfTeam(squads, team?.id ?? null);
  const teamColor = side ? kitsOf(squads)[side] : team?.color;
  return { binding: player ? `${code} ${player.number}` : code, teamColor };
}

export function cellText(t: TFunction, button: GridButton, context: CellContext): CellText {
  const { cell, action, variant } = button;
  const { squads, lineup } = context;
  const bound = isBound(cell);
  return {
    action: nameOf.action(t, action),
    variant: variant ? nameOf.adjective(t, variant) : "",
    ...(bound ? bindingOf(t, cell, context) : { binding: "", teamColor: undefined }),
    dead: bound && squads !== null && creditOf(cell, squads, lineup) === null,
  };
}

/** What a screen reader says. It starts with the action's name. */
export function cellLabel(t: TFunction, { action, variant, binding, dead }: CellText): string {
  const who = dead ? t("tagging.deadBinding", { who: binding }) : binding;
  return [action, variant, who].filter(Boolean).join(", ");
}
