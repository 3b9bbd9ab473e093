import { format } from "date-fns";
import { compareMoments, USUAL_FORMAT } from "@/rules/clock/time";
import { applyChange, findRow } from "@/rules/core/change";
import type { ActionType, Entry, Match, MatchPlayer, Tables, Team } from "@/rules/core/model";
import { findAdjective } from "@/rules/library/library";
import { PRESET_CATEGORIES } from "@/rules/library/presets";
import { blankMatchPlayer, selectMatch } from "@/rules/match/match";
import { ENTRY_COLLECTIONS } from "@/rules/tagging/entries";

/** Names the nth row that stands in for a lost one, until the user renames it. */
export type Namer = (kind: "team" | "action" | "adjective", number: number) => string;

function distinct(ids: readonly (string | null)[]): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

/** Rebuilds a lost match around its entries, if they tell which two teams played. */
export function withStandInMatch(tables: Tables, now: number): Tables {
  const rows = [...tables.matchPlayers, ...tables.events, ...tables.substitutions];
  const [homeTeamId, awayTeamId] = distinct(rows.map(({ teamId }) => teamId));
  if (selectMatch(tables) || !rows[0] || !homeTeamId || !awayTeamId) return tables;
  const entries = ENTRY_COLLECTIONS.flatMap((collection): readonly Entry[] => tables[collection]);
  const latest = entries.sort(compareMoments).at(-1);
  const match: Match = {
    id: rows[0].matchId,
    homeTeamId,
    awayTeamId,
    date: format(tables.events[0]?.createdAt ?? now, "yyyy-MM-dd"),
    competition: "",
    ...USUAL_FORMAT,
    status: latest ? "paused" : "setup",
    currentPeriod: latest?.period ?? 1,
    clockMs: latest?.clockMs ?? 0,
    runningSince: null,
    homeAttacksLeft: [2, 4],
    isSample: false,
  };
  return { ...tables, matches: [match] };
}

/** Gives the players and the match of a lost team a team to belong to. */
export function withStandInTeams(tables: Tables, now: number, name: Namer): Tables {
  const lost = distinct([
    ...tables.matches.flatMap((match) => [match.homeTeamId, match.awayTeamId]),
    ...tables.players.map(({ teamId }) => teamId),
  ]).filter((id) => !findRow(tables.teams, id));
  const teams = lost.map((id, at): Team => {
    const letters = [Math.floor(at / 26) % 26, at % 26].map((place) => 65 + place);
    return {
      id,
      name: name("team", at + 1),
      code: `T${String.fromCharCode(...letters)}`,
      color: PRESET_CATEGORIES[at % PRESET_CATEGORIES.length]?.color ?? "",
      source: "user",
      bundledId: null,
      createdAt: now,
      formation: "",
      savedLineup: [],
    };
  });
  // They are no longer the copy of a bundled team, which can be imported anew.
  const players = tables.players
    .filter(({ teamId }) => lost.includes(teamId))
    .map((player) => ({ ...player, bundledId: null }));
  return applyChange(tables, { teams: { put: teams }, players: { put: players } });
}

/** Gives every event its action and adjective, so that none is lost with the library. */
export function withStandInActions(tables: Tables, name: Namer): Tables {
  const actions = new Map(tables.actionTypes.map((action) => [action.id, action]));
  for (const { actionTypeId: id, adjective: key } of tables.events) {
    const action: ActionType = actions.get(id) ?? {
      id,
      categoryId: tables.categories[0]?.id ?? "",
      name: name("action", actions.size - tables.actionTypes.length + 1),
      adjectives: [],
      asksLocation: true,
      kind: null,
      goal: null,
      hidden: false,
      preset: false,
      sortIndex: actions.size,
    };
    if (key === null || findAdjective(action, key)) {
      actions.set(id, action);
      continue;
    }
    const number = action.adjectives.length + 1;
    const adjective = {
      key,
      name: name("adjective", number),
      outcome: null,
      goal: null,
      hidden: false,
    };
    actions.set(id, { ...action, adjectives: [...action.adjectives, adjective] });
  }
  return { ...tables, actionTypes: [...actions.values()] };
}

/** Without a lineup no substitution is possible: who first left had started, who entered had not. */
export function withStandInLineup(tables: Tables): Tables {
  const rows = new Map(tables.matchPlayers.map((row) => [row.id, row]));
  function add(matchId: string, playerId: string, status: MatchPlayer["status"]): void {
    const player = findRow(tables.players, playerId);
    if (!player || rows.has(playerId)) return;
    rows.set(playerId, { ...blankMatchPlayer(matchId, player), status });
  }
  for (const swap of [...tables.substitutions].sort(compareMoments)) {
    add(swap.matchId, swap.outPlayerId, "starter");
    add(swap.matchId, swap.inPlayerId, "reserve");
  }
  return { ...tables, matchPlayers: [...rows.values()] };
}
