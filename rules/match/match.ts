import { emptying, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { newId, type Creation } from "@/rules/core/creation";
import { MATCH_COLLECTIONS, requireMatch } from "@/rules/core/currentMatch";
import type { Match, MatchPlayer, Player, Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { changeSettings, defaultFields, selectSettings } from "@/rules/core/settings";
import type { MatchFormat } from "@/rules/core/time";
import { firstEnds } from "./ends";

export type Fixture = Pick<
  Match,
  "homeTeamId" | "awayTeamId" | "date" | "competition" | "playersASide"
> &
  MatchFormat;
export type LineupChoice = Pick<MatchPlayer, "status" | "role" | "place"> & { playerId: string };

type LineupRow = Pick<MatchPlayer, "id" | "status" | "role" | "place">;

/** What carries over from a player's lineup row to another match. */
export function choiceOf({ id, status, role, place }: LineupRow): LineupChoice {
  return { playerId: id, status, role, ...(place && { place }) };
}

/** What a team keeps of a lineup: everyone who has a status or a role. */
export function savedLineupOf(rows: readonly LineupRow[]): LineupChoice[] {
  return rows.filter(({ status, role }) => status !== "out" || role !== "").map(choiceOf);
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

/** A new match in place of the old one. It clears a default whom its teams or lineups leave out. */
export function replaceMatch(
  tables: Tables,
  fixture: Fixture,
  lineup: readonly LineupChoice[],
  creation: Creation,
): Change {
  const { homeTeamId, awayTeamId, date, competition } = fixture;
  const { playedIn, periodLengthMin, extraLengthMin, playersASide } = fixture;
  if (homeTeamId === awayTeamId) throw new Refusal("refusal.sameTeam");
  const teamIds = [homeTeamId, awayTeamId].map((id) => required(findRow(tables.teams, id)).id);
  const match: Match = {
    id: newId(creation, "match"),
    homeTeamId,
    awayTeamId,
    date,
    competition,
    playedIn,
    periodLengthMin,
    extraLengthMin,
    ...(playersASide && { playersASide }),
    status: "setup",
    currentPeriod: 1,
    clockMs: 0,
    runningSince: null,
    homeAttacksLeft: firstEnds(fixture),
    isSample: false,
  };
  const matchPlayers = lineup.flatMap(({ playerId, ...choice }) => {
    const player = findRow(tables.players, playerId);
    return player ? [{ ...blankMatchPlayer(match.id, player), ...choice }] : [];
  });
  const { defaultPlayerId, defaultTeamId, defaultHeirs } = selectSettings(tables);
  const keepsDefault = defaultPlayerId
    ? (findRow(matchPlayers, defaultPlayerId)?.status ?? "out") !== "out"
    : defaultTeamId === null || teamIds.includes(defaultTeamId);
  return mergeChanges(
    emptying(tables, MATCH_COLLECTIONS),
    { matches: { put: [match] }, matchPlayers: { put: matchPlayers } },
    // The heirs go with the substitutions that made them.
    defaultHeirs ? changeSettings(tables, { defaultHeirs: undefined }) : {},
    keepsDefault ? {} : changeSettings(tables, defaultFields(null)),
  );
}

/** A fresh match with the current one's teams and starting lineups. */
export function restartMatch(tables: Tables, creation: Creation): Change {
  return replaceMatch(tables, requireMatch(tables), tables.matchPlayers.map(choiceOf), creation);
}
