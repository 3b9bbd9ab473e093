import type { TFunction } from "i18next";
import { kitsOf } from "@/component/ui/kits";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import type { ActionType, Adjective, GridCell, Outcome, Tables } from "@/rules/core/model";
import { isBound } from "@/rules/library/cellEdits";
import { offeredAdjectives, type GridButton } from "@/rules/library/library";
import type { Lineup } from "@/rules/match/lineup";
import { sideOfTeam, type Squads } from "@/rules/match/squads";
import { creditOf } from "@/rules/tagging/attribution";
import { fitsSmallestCell, shortLabel } from "./shortLabel";

/** `variant` and `binding` are empty when the cell has none. A `dead` binding credits nobody. */
export type CellText = {
  action: string;
  variant: string;
  /** What stands for the variant in a cell that has no room for all of it. */
  shortVariant?: string;
  outcome?: Outcome;
  binding: string;
  dead: boolean;
  /** The bound player or team no longer exists. */
  deleted?: boolean;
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
): Pick<CellText, "binding" | "teamColor" | "deleted"> {
  const player = findRow(players, boundPlayerId);
  const team = boundSide ? squads?.[boundSide].team : findRow(teams, player?.teamId ?? boundTeamId);
  if (!team) {
    const binding = t(boundSide ? `common.side.${boundSide}` : "library.grids.deletedBinding");
    return { binding, teamColor: undefined, deleted: !boundSide };
  }
  const side = squads && sideOfTeam(squads, team.id);
  const { code } = side ? squads[side].team : team;
  const teamColor = side ? kitsOf(squads)[side] : team.color;
  return { binding: player ? `${code} ${player.number}` : code, teamColor };
}

/** The text of a button that credits nobody. */
export function unboundText(t: TFunction, action: ActionType, variant?: Adjective): CellText {
  const text = { action: nameOf.action(t, action), binding: "", dead: false, teamColor: undefined };
  if (!variant) return { ...text, variant: "" };
  const name = nameOf.adjective(t, variant);
  const others = (): string[] =>
    offeredAdjectives(action).flatMap((each) =>
      each === variant ? [] : nameOf.adjective(t, each),
    );
  const shortVariant = fitsSmallestCell(name) ? name : shortLabel(name, others());
  return { ...text, variant: name, shortVariant, outcome: variant.outcome ?? undefined };
}

export function cellText(t: TFunction, button: GridButton, context: CellContext): CellText {
  const { cell, action, variant } = button;
  const { squads, lineup } = context;
  const text = unboundText(t, action, variant);
  if (!isBound(cell)) return text;
  const binding = bindingOf(t, cell, context);
  const dead = squads ? creditOf(cell, squads, lineup) === null : binding.deleted === true;
  return { ...text, ...binding, dead };
}

/** Why a dead binding asks for the player. */
export function deadReason(t: TFunction, { binding, deleted }: CellText): string {
  return deleted ? t("library.grids.deletedHint") : t("tagging.deadBinding", { who: binding });
}

/** What a screen reader says. It starts with the action's name. */
export function cellLabel(t: TFunction, text: CellText): string {
  const who = text.dead ? deadReason(t, text) : text.binding;
  return [text.action, text.variant, who].filter(Boolean).join(", ");
}
