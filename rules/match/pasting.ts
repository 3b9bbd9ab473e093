import { applyChange, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import type { MatchPlayer, Tables, Team } from "@/rules/core/model";
import { FieldRefusal, required } from "@/rules/core/refusal";
import { isUnnamed } from "@/rules/teams/names";
import { playersOf } from "@/rules/teams/players";
import { goesBy, knownAs } from "@/rules/teams/sheet/matching";
import { isInMatch } from "@/rules/teams/teams";
import { checkHistory } from "./lineup";
import { keepingShirts, matchPlayerOf } from "./lineupEdits";
import { savedLineupOf } from "./match";
import { shapeOf } from "./shaping";
import { startersOf, type Picked } from "./sheetLineup";
import type { LineupChange, Plan } from "./sheetPlan";

function inMatchRow(tables: Tables, { id, status, role, place }: Picked): MatchPlayer {
  const { place: _had, ...row } = matchPlayerOf(tables, id);
  return { ...row, status, role, ...(place && { place }) };
}

/** A formation keeps the name that it was saved under, unless the sheet names another shape. */
function withSaved(team: Team, { before, after }: LineupChange, shape?: string): Team {
  const keepsName = !shape || (team.formation !== "" && shape === shapeOf(startersOf(before)));
  const formation = keepsName ? team.formation : shape;
  return { ...team, formation, savedLineup: savedLineupOf(after) };
}

/** Carries out a plan that was made for this team. */
export function pasteSheet(tables: Tables, teamId: string, plan: Plan): Change {
  const { players, displaced, inMatch, saved, side } = plan;
  if (players.size === 0) throw new FieldRefusal("sheet", "teams.sheet.noPlayers");
  const team = required(findRow(tables.teams, teamId));
  const squad: Change = { players: { put: [...players.values(), ...displaced] } };
  const withSquad = applyChange(tables, squad);
  const change = mergeChanges(squad, {
    matchPlayers: { put: inMatch?.after.map((one) => inMatchRow(withSquad, one)) },
    teams: { put: saved && [withSaved(team, saved, side?.shape)] },
  });
  return checkHistory(tables, keepingShirts(tables, change));
}

/** Fewer strangers than this are only new signings. */
const MANY = 5;

/** Of the sheet's `names`, `known` are in the squad: the `opponent`'s if it is given, else the team's. */
export type Mistake = { opponent?: Team; names: number; known: number };

/** Why the sheet seems to be another team's, if it does. */
export function mistakeIn(tables: Tables, teamId: string, plan: Plan): Mistake | null {
  const listed = [...plan.players.keys()].filter(({ words }) => words.length > 0);
  const knownTo = (id: string): number => {
    const squad = playersOf(tables, id).map(knownAs);
    return listed.filter(({ words }) => squad.some((known) => goesBy(known, words))).length;
  };
  const [names, known] = [listed.length, knownTo(teamId)];
  const match = isInMatch(tables, teamId) ? selectMatch(tables) : undefined;
  const opponentId = match?.homeTeamId === teamId ? match.awayTeamId : match?.homeTeamId;
  const opponent = findRow(tables.teams, opponentId ?? null);
  const theirs = opponent ? knownTo(opponent.id) : 0;
  if (theirs > Math.max(1, known, names / 2)) return { opponent, names, known: theirs };
  const ousts = plan.displaced.some((player) => !isUnnamed(player));
  return ousts && names >= MANY && known < names / 4 ? { names, known } : null;
}
