import type { MatchTime } from "@/rules/clock/time";
import type { GridCell, Tables } from "@/rules/core/model";
import { selectSettings, type Credit } from "@/rules/core/settings";
import { hasLeft, lineupAt, type Lineup } from "@/rules/match/lineup";
import { findMember, selectSquads, sideOfTeam, type Squads } from "@/rules/match/squads";

export type Binding = Pick<GridCell, "boundPlayerId" | "boundTeamId" | "boundSide">;

export function isBound({ boundPlayerId, boundTeamId, boundSide }: Binding): boolean {
  return (boundPlayerId ?? boundTeamId ?? boundSide) !== null;
}

/** Whom a binding credits; `null` if it is dead: not in this match, or gone from the pitch. */
export function creditOf(binding: Binding, squads: Squads, lineup: Lineup): Credit | null {
  if (binding.boundPlayerId !== null) {
    const member = findMember(squads, binding.boundPlayerId);
    if (!member || hasLeft(lineup, member.id)) return null;
    return { teamId: member.teamId, playerId: member.id };
  }
  const side = binding.boundSide ?? sideOfTeam(squads, binding.boundTeamId);
  return side ? { teamId: squads[side].team.id, playerId: null } : null;
}

/** The cell's binding first, then the default; `null` asks the picker, as a dead binding does. */
export function attribute(tables: Tables, cell: Binding, time: MatchTime): Credit | null {
  const squads = selectSquads(tables);
  const { defaultPlayerId, defaultTeamId } = selectSettings(tables);
  const binding = isBound(cell)
    ? cell
    : { boundPlayerId: defaultPlayerId, boundTeamId: defaultTeamId, boundSide: null };
  return squads && creditOf(binding, squads, lineupAt(tables, time));
}
