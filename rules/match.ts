import { emptying, findRow, mergeChanges, type Change } from "./change";
import type { Collection, Match, MatchPlayer, Mint, Player, Tables } from "./model";
import { Refusal, required } from "./refusal";
import { changeSettings, defaultFields, selectSettings } from "./settings";

/** Everything that goes when the match is replaced. Teams, the library and patterns stay. */
export const MATCH_COLLECTIONS: readonly Collection[] = [
  "matches",
  "matchPlayers",
  "events",
  "substitutions",
  "bookings",
  "notes",
  "noteDrafts",
  "videos",
];

export type Fixture = Pick<
  Match,
  "homeTeamId" | "awayTeamId" | "date" | "competition" | "periodLengthMin"
>;
export type Selection = Pick<MatchPlayer, "status" | "role"> & { playerId: string };

export function selectMatch(tables: Tables): Match | undefined {
  return tables.matches[0];
}

export function requireMatch(tables: Tables): Match {
  return required(selectMatch(tables));
}

export function changeMatch(tables: Tables, fields: Partial<Match>): Change {
  return { matches: { put: [{ ...requireMatch(tables), ...fields }] } };
}

/** The lineup row of a player about whom nothing has been said yet. */
export function blankMatchPlayer(matchId: string, player: Player): MatchPlayer {
  return {
    id: player.id,
    matchId,
    teamId: player.teamId,
    status: "out",
    role: "",
    notes: "",
    conclusion: "",
    rating: null,
    judgment: "",
  };
}

/** A new match in place of the old one. It clears a default who does not play in it. */
export function replaceMatch(
  tables: Tables,
  fixture: Fixture,
  lineup: readonly Selection[],
  mint: Mint,
): Change {
  const { homeTeamId, awayTeamId, date, competition, periodLengthMin } = fixture;
  if (homeTeamId === awayTeamId) throw new Refusal("refusal.sameTeam");
  const teamIds = [homeTeamId, awayTeamId].map((id) => required(findRow(tables.teams, id)).id);
  const match: Match = {
    id: mint.newId(),
    homeTeamId,
    awayTeamId,
    date,
    competition,
    periodLengthMin,
    status: "setup",
    currentPeriod: 1,
    clockMs: 0,
    runningSince: null,
    homeAttacksLeft: [2, 4],
    isSample: false,
  };
  const matchPlayers = lineup.flatMap(({ playerId, status, role }) => {
    const player = findRow(tables.players, playerId);
    return player ? [{ ...blankMatchPlayer(match.id, player), status, role }] : [];
  });
  const { defaultPlayerId, defaultTeamId } = selectSettings(tables);
  const defaultTeam = findRow(tables.players, defaultPlayerId)?.teamId ?? defaultTeamId;
  return mergeChanges(
    emptying(tables, MATCH_COLLECTIONS),
    { matches: { put: [match] }, matchPlayers: { put: matchPlayers } },
    defaultTeam === null || teamIds.includes(defaultTeam)
      ? {}
      : changeSettings(tables, defaultFields(null)),
  );
}

/** A fresh match with the current one's teams and starting lineups. */
export function restartMatch(tables: Tables, mint: Mint): Change {
  const lineup = tables.matchPlayers.map(({ id, status, role }) => ({
    playerId: id,
    status,
    role,
  }));
  return replaceMatch(tables, requireMatch(tables), lineup, mint);
}
