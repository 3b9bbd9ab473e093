import type { Settings, Tables } from "@/rules/core/model";
import { selectSettings, type Credit } from "@/rules/core/settings";
import type { MatchTime } from "@/rules/core/time";
import { isBound, type Binding } from "@/rules/library/cellEdits";
import { isAbsent, lineupAt, type Lineup } from "@/rules/match/lineup";
import { findMember, selectSquads, sideOfTeam, type Squads } from "@/rules/match/squads";

/** Whom a binding credits; `null` if it is dead: not in this match, or absent from the pitch. */
export function creditOf(binding: Binding, squads: Squads, lineup: Lineup): Credit | null {
  if (binding.boundPlayerId !== null) {
    const member = findMember(squads, binding.boundPlayerId);
    if (!member || isAbsent(lineup, member.id)) return null;
    return { teamId: member.teamId, playerId: member.id };
  }
  const side = binding.boundSide ?? sideOfTeam(squads, binding.boundTeamId);
  return side ? { teamId: squads[side].team.id, playerId: null } : null;
}

/** The default while this lineup plays: the one that was set, or the substitute who took over. */
export function defaultIn(settings: Settings, lineup: Lineup): Binding {
  const { defaultPlayerId, defaultTeamId, defaultHeirs = [] } = settings;
  const boundPlayerId = lineup.substitutions.reduce((holder, { id, outPlayerId, inPlayerId }) => {
    const inherits = defaultHeirs.some(
      (heir) => heir.substitutionId === id && heir.playerId === inPlayerId,
    );
    return inherits && outPlayerId === holder ? inPlayerId : holder;
  }, defaultPlayerId);
  return { boundPlayerId, boundTeamId: defaultTeamId, boundSide: null };
}

/** The cell's binding first, then the default; `null` asks the picker, as a dead binding does. */
export function attribute(tables: Tables, cell: Binding, time: MatchTime): Credit | null {
  const [squads, lineup] = [selectSquads(tables), lineupAt(tables, time)];
  const binding = isBound(cell) ? cell : defaultIn(selectSettings(tables), lineup);
  return squads && creditOf(binding, squads, lineup);
}

/** The default after every substitution so far. */
export function selectDefault(tables: Tables): Binding {
  return defaultIn(selectSettings(tables), lineupAt(tables));
}
