import { difference, findRow, type Change } from "@/rules/core/change";
import type { Entry, Tables } from "@/rules/core/model";
import { findAdjective } from "@/rules/library/library";
import { selectMatch } from "@/rules/match/match";
import { playersIn } from "@/rules/tagging/entries";
import {
  withStandInActions,
  withStandInLineup,
  withStandInMatch,
  withStandInTeams,
  type Namer,
} from "./placeholders";
import { withPresets } from "./startup";

/** The row with these fields, or the same row if it has them already. */
function updated<R extends object>(row: R, fields: Partial<R>): R {
  const same = Object.entries(fields).every(([name, value]) => row[name as keyof R] === value);
  return same ? row : { ...row, ...fields };
}

function existing(rows: readonly { id: string }[], id: string | null): string | null {
  return findRow(rows, id)?.id ?? null;
}

/** Drops the rows of another match, and those about nothing but a lost player. */
function withSoundMatch(tables: Tables): Tables {
  const matchId = selectMatch(tables)?.id;
  const players = new Set(tables.players.map(({ id }) => id));
  const stands = (entry: Entry): boolean =>
    entry.matchId === matchId && playersIn(entry).every((id) => players.has(id));
  return {
    ...tables,
    matchPlayers: tables.matchPlayers.filter(
      (row) => row.matchId === matchId && players.has(row.id),
    ),
    events: tables.events
      .map((event) => updated(event, { playerId: existing(tables.players, event.playerId) }))
      .filter(stands),
    substitutions: tables.substitutions.filter(stands),
    bookings: tables.bookings.filter(stands),
    notes: tables.notes.filter(stands),
    noteDrafts: tables.noteDrafts.filter(({ id }) => id === matchId),
    videos: tables.videos.filter(({ id }) => id === matchId),
  };
}

/** Clears what teams, cells and settings say about rows that are gone. */
function withSoundLinks(tables: Tables): Tables {
  const { teams, players, grids } = tables;
  return {
    ...tables,
    teams: teams.map((team) => {
      const lineup = team.savedLineup.filter(({ playerId }) => findRow(players, playerId));
      return updated(team, {
        savedLineup: lineup.length === team.savedLineup.length ? team.savedLineup : lineup,
        // An import reuses its earlier copy, which is of no use without a squad.
        bundledId: players.some(({ teamId }) => teamId === team.id) ? team.bundledId : null,
      });
    }),
    gridCells: tables.gridCells.flatMap((cell) => {
      const grid = findRow(grids, cell.gridId);
      const action = findRow(tables.actionTypes, cell.actionTypeId);
      if (!grid || !action || cell.row > grid.rows || cell.col > grid.cols) return [];
      return updated(cell, {
        adjective: findAdjective(action, cell.adjective)?.key ?? null,
        boundPlayerId: existing(players, cell.boundPlayerId),
        boundTeamId: existing(teams, cell.boundTeamId),
      });
    }),
    settings: tables.settings.map((settings) =>
      updated(settings, {
        defaultPlayerId: existing(players, settings.defaultPlayerId),
        defaultTeamId: existing(teams, settings.defaultTeamId),
        activeGridId: existing(grids, settings.activeGridId),
      }),
    ),
  };
}

/**
 * Makes what is left after a loss whole again, and keeps as much of it as can be kept: presets come
 * back, stand-ins replace what others depend on, and no reference is left dangling.
 */
export function repair(tables: Tables, now: number, name: Namer): Change {
  const steps: ((left: Tables) => Tables)[] = [
    withPresets,
    (left) => withStandInMatch(left, now),
    (left) => withStandInTeams(left, now, name),
    withSoundMatch,
    (left) => withStandInActions(left, name),
    withStandInLineup,
    withSoundLinks,
  ];
  return difference(
    tables,
    steps.reduce((left, step) => step(left), tables),
  );
}
