import { applyChange, findRow, type Change, type Keyed } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { isEvent } from "@/rules/core/entries";
import type { Entry, GridCell, MatchPlayer, Tables } from "@/rules/core/model";
import type { MatchTime } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { compareCredit, SAME_CREDIT, type Credit } from "./credit";
import { lineupAt } from "./lineup";
import { goalOf, selectScore, type Score } from "./score";

type Count = (before: Tables, after: Tables) => number;

function missing<R extends Keyed>(before: readonly R[], after: readonly R[]): R[] {
  if (before === after) return [];
  const kept = new Set(after.map(({ id }) => id));
  return before.filter(({ id }) => !kept.has(id));
}

function keepsMatch(before: Tables, after: Tables): boolean {
  return selectMatch(before)?.id === selectMatch(after)?.id;
}

/** A new match uses the same ids again, so nothing is kept unless the match is. */
function rowsOf(pick: (tables: Tables) => readonly Keyed[]): Count {
  return (before, after) =>
    missing(pick(before), keepsMatch(before, after) ? pick(after) : []).length;
}

function cardsWith(filled: (card: MatchPlayer) => boolean): Count {
  return rowsOf((tables) => tables.matchPlayers.filter(filled));
}

/** The players who go while their team stays. */
function leavers(before: Tables, after: Tables): Set<string> {
  const gone = missing(before.players, after.players);
  return new Set(gone.filter(({ teamId }) => findRow(after.teams, teamId)).map(({ id }) => id));
}

/** All that a change can take away, in the order in which it is told. */
const LOSSES = {
  events: rowsOf((tables) => tables.events),
  substitutions: rowsOf((tables) => tables.substitutions),
  bookings: rowsOf((tables) => tables.bookings),
  notes: rowsOf((tables) => tables.notes),
  kicks: rowsOf((tables) => tables.kicks),
  ratings: cardsWith(({ rating }) => rating !== null),
  judgments: cardsWith(({ judgment }) => judgment !== ""),
  conclusions: cardsWith(({ conclusion }) => conclusion !== ""),
  playerNotes: cardsWith(({ notes }) => notes !== ""),
  videos: rowsOf((tables) => tables.videos),
  places: (before, after) => {
    const gone = leavers(before, after);
    return before.matchPlayers.filter(({ id, status }) => status === "starter" && gone.has(id))
      .length;
  },
  savedPlaces: (before, after) => {
    const gone = leavers(before, after);
    return before.teams
      .flatMap(({ savedLineup }) => savedLineup)
      .filter(({ playerId, status }) => status === "starter" && gone.has(playerId)).length;
  },
  teams: (before, after) => missing(before.teams, after.teams).length,
  players: (before, after) =>
    missing(before.players, after.players).length - leavers(before, after).size,
  formations: (before, after) =>
    missing(before.teams, after.teams).filter(({ savedLineup }) => savedLineup.length > 0).length,
} satisfies Record<string, Count>;

export type Loss = keyof typeof LOSSES;

/** How the record is read: up to the clock's time, and with each reception as the play shows it. */
export type Reading = { now: MatchTime; entriesOf: (tables: Tables) => readonly Entry[] };

export type Consequences = Credit & {
  /** `null` if the score stays, or goes with its match. */
  score: { from: Score; to: Score } | null;
  /** Events that stay, but count as another kind, outcome or goal, or are read as another action. */
  recounted: number;
  lost: { what: Loss; count: number }[];
  /** Grid buttons whose player or team is deleted. */
  orphanedButtons: number;
  /** Grid buttons that stay, but no longer fix an adjective. */
  loosenedButtons: number;
};

function meaningsIn(tables: Tables, { entriesOf }: Reading): Map<number, string> {
  const actions = new Map(tables.actionTypes.map((action) => [action.id, action]));
  const asTagged = new Set(tables.events);
  return new Map(
    entriesOf(tables)
      .filter(isEvent)
      .map((event) => {
        const action = actions.get(event.actionTypeId);
        const outcome = action && findAdjective(action, event.adjective)?.outcome;
        const goal = action && goalOf(event, action);
        const readAs = asTagged.has(event) ? "" : action?.id;
        return [event.id, [readAs, action?.kind, outcome, goal].join()];
      }),
  );
}

function countRecounted(before: Tables, after: Tables, reading: Reading): number {
  if (before.actionTypes === after.actionTypes) return 0;
  const meant = meaningsIn(before, reading);
  return [...meaningsIn(after, reading)].filter(([id, means]) => meant.get(id) !== means).length;
}

function countOrphaned(before: Tables, after: Tables): number {
  const rows = [...missing(before.players, after.players), ...missing(before.teams, after.teams)];
  const gone = new Set<string | null>(rows.map(({ id }) => id));
  return after.gridCells.filter((cell) => gone.has(cell.boundPlayerId ?? cell.boundTeamId)).length;
}

function countLoosened(before: Tables, after: Tables): number {
  const fixes = (tables: Tables, cell: GridCell | undefined): boolean => {
    const action = cell && findRow(tables.actionTypes, cell.actionTypeId);
    return Boolean(action && findAdjective(action, cell.adjective)?.hidden === false);
  };
  if (before.actionTypes === after.actionTypes) return 0;
  return after.gridCells.filter(
    (cell) =>
      cell.adjective !== null &&
      !fixes(after, cell) &&
      fixes(before, findRow(before.gridCells, cell.id)),
  ).length;
}

/** What `change` would do to all that has been recorded. */
export function consequencesOf(before: Tables, change: Change, reading: Reading): Consequences {
  const after = applyChange(before, change);
  const kept = keepsMatch(before, after);
  const [to, from] = [selectScore(after), selectScore(before)];
  const movesPlayers =
    kept && (lineupAt(before) !== lineupAt(after) || before.events !== after.events);
  return {
    ...(movesPlayers ? compareCredit(before, after, reading.now) : SAME_CREDIT),
    score: kept && (from.home !== to.home || from.away !== to.away) ? { from, to } : null,
    recounted: kept ? countRecounted(before, after, reading) : 0,
    lost: (Object.keys(LOSSES) as Loss[])
      .map((what) => ({ what, count: LOSSES[what](before, after) }))
      .filter(({ count }) => count > 0),
    orphanedButtons: countOrphaned(before, after),
    loosenedButtons: countLoosened(before, after),
  };
}

/** Whether there is anything to ask about. A team with no players is no loss. */
export function isHarmless({ score, lost, ...counts }: Consequences): boolean {
  return (
    score === null &&
    lost.every(({ what }) => what === "teams") &&
    Object.values(counts).every((told) => (typeof told === "number" ? told : told.length) === 0)
  );
}
