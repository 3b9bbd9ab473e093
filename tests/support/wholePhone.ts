import { findRow } from "@/rules/core/change";
import { changeMatch } from "@/rules/core/currentMatch";
import { ENTRY_COLLECTIONS, playersIn } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { findAdjective, plainCell } from "@/rules/library/library";
import { putEntries } from "@/rules/match/recording";
import { after, KICKOFF, longMatch, member } from "./matches";
import { syncedVideo } from "./syncedVideo";

/** The rule that saves entries, whose ids the caller chose. */
export const adding =
  (...entries: Entry[]) =>
  (tables: Tables) =>
    putEntries(tables, entries);

/** A phone in mid-match with rows in every collection, and the user's own action and grid. */
export function wholePhone(events = 12, seed = 7): Tables {
  const tables = longMatch(events, seed);
  const matchId = tables.matches[0]!.id;
  const [kante, nzonzi, mbappe] = [13, 15, 10].map((number) => member(tables, "home", number));
  const at = (offset: number) => ({ id: events + offset, matchId, period: 2 as const });
  const drawing = {
    strokes: [{ tool: "arrow" as const, color: "#FFFFFF", points: [[0.25, 0.5] as [0.25, 0.5]] }],
    tokens: [{ label: "10", x: 0.75, y: 0.125, color: "#2563EB" }],
  };
  const high = { key: "own-high", name: "alta", outcome: null, goal: null, hidden: false };
  const press = { ...tables.actionTypes[4]!, id: "own-press", name: "Presión", preset: false };
  const cell = { adjective: high.key, boundPlayerId: mbappe!.id };
  return after(
    tables,
    (now) => changeMatch(now, { status: "paused", currentPeriod: 2, clockMs: 2_700_000 }),
    (now) => changeSettings(now, { defaultPlayerId: mbappe!.id }),
    (now) => ({
      teams: {
        put: [
          {
            ...now.teams[0]!,
            savedLineup: [{ playerId: kante!.id, status: "starter", role: "DM" }],
          },
        ],
      },
      actionTypes: { put: [{ ...press, adjectives: [high], sortIndex: 28 }] },
      grids: { put: [{ id: "own-grid", name: "Pressing", rows: 1, cols: 2, sortIndex: 4 }] },
      gridCells: { put: [{ ...plainCell("own-grid", 1, 1, press.id), ...cell }] },
      noteDrafts: { put: [{ id: matchId, period: 2, clockMs: 900_000, text: "Back three " }] },
      kicks: { put: [{ id: 1, matchId, side: "home", playerId: mbappe!.id, scored: true }] },
      halfEntries: { put: [{ kind: "booking", ...at(4), clockMs: 800_000, playerId: kante!.id }] },
      videos: { put: [syncedVideo(matchId)] },
      patterns: { put: [{ id: "corner", title: "Near post", ...drawing, updatedAt: KICKOFF }] },
      patternDrafts: { put: [{ id: "new", title: "", ...drawing }] },
    }),
    adding(
      { ...tables.events[0]!, actionTypeId: press.id, adjective: high.key },
      { ...tables.events[1]!, adjective: null, teamId: null, playerId: null, x: null, y: null },
      {
        kind: "booking",
        ...at(1),
        clockMs: 60_000,
        playerId: mbappe!.id,
        card: "yellow",
        automatic: false,
      },
      {
        kind: "substitution",
        ...at(2),
        clockMs: 600_000,
        teamId: kante!.teamId,
        outPlayerId: kante!.id,
        inPlayerId: nzonzi!.id,
      },
      { kind: "note", ...at(3), clockMs: 700_000, text: 'Modrić "drops" deep\n⚽' },
    ),
  );
}

/** Describes every reference that leads nowhere. It shares no code with the app's own check. */
export function dangling(tables: Tables): string[] {
  const found: string[] = [];
  const check = (what: string, rows: readonly { id: string }[], ...ids: (string | null)[]) => {
    for (const id of ids) if (id !== null && !findRow(rows, id)) found.push(`${what} → ${id}`);
  };
  const { teams, players, matches, actionTypes, grids } = tables;
  for (const team of teams)
    check("lineup", players, ...team.savedLineup.map((row) => row.playerId));
  for (const player of players) check("player", teams, player.teamId);
  for (const match of matches) check("match", teams, match.homeTeamId, match.awayTeamId);
  for (const action of actionTypes) check("action", tables.categories, action.categoryId);
  for (const row of tables.matchPlayers) {
    check("lineup", players, row.id);
    check("lineup", matches, row.matchId);
  }
  for (const { id } of [...tables.videos, ...tables.noteDrafts]) check("attachment", matches, id);
  for (const draft of tables.noteDrafts) check("draft", players, draft.playerId ?? null);
  for (const entry of ENTRY_COLLECTIONS.flatMap((name): readonly Entry[] => tables[name])) {
    check("entry", matches, entry.matchId);
    check("entry", players, ...playersIn(entry));
    if (entry.kind === "event" || entry.kind === "substitution")
      check("entry", teams, entry.teamId);
  }
  for (const row of [...tables.kicks, ...tables.halfEntries]) {
    check("entry", matches, row.matchId);
    check("entry", players, row.playerId);
  }
  for (const { actionTypeId, adjective } of [...tables.events, ...tables.gridCells]) {
    const action = findRow(actionTypes, actionTypeId);
    if (!action || (adjective && !findAdjective(action, adjective))) found.push(actionTypeId);
  }
  for (const cell of tables.gridCells) {
    check("cell", grids, cell.gridId);
    check("cell", players, cell.boundPlayerId);
    check("cell", teams, cell.boundTeamId);
  }
  for (const settings of tables.settings) {
    check("settings", players, settings.defaultPlayerId);
    check("settings", teams, settings.defaultTeamId);
    check("settings", players, ...(settings.defaultHeirs ?? []).map(({ playerId }) => playerId));
    check("settings", actionTypes, settings.followed?.actionTypeId ?? null);
    check("settings", grids, settings.activeGridId);
  }
  return found;
}
