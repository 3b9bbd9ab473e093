import { format } from "date-fns/format";
import { findRow, type Fields } from "@/rules/core/change";
import { LIMITS, type Tables } from "@/rules/core/model";
import type { Dangling, Target } from "@/rules/core/references";
import { compareMoments, USUAL_FORMAT, type Moment } from "@/rules/core/time";
import { PRESET_ACTIONS, PRESET_CATEGORIES, PRESET_GRIDS } from "@/rules/library/presets";
import { firstEnds } from "@/rules/match/ends";

type Need = {
  tables: Tables;
  /** The lost row's id, and the rows that refer to it. */
  id: string;
  users: Dangling["row"][];
  /** Counts the placeholders of this kind, from 1. */
  number: number;
  name: string;
  now: number;
};

const teamsOf = (rows: readonly Fields[]): unknown[] => [
  ...new Set(rows.flatMap(({ teamId }) => teamId ?? [])),
];

function match({ id, users, now }: Need): Fields {
  const [homeTeamId = `${id}-home`, awayTeamId = `${id}-away`] = teamsOf(users);
  const timed = users.filter((row): row is Dangling["row"] & Moment => "period" in row);
  const latest = timed.sort(compareMoments).at(-1);
  return {
    homeTeamId,
    awayTeamId,
    date: format(Number(timed[0]?.createdAt ?? now), "yyyy-MM-dd"),
    competition: "",
    ...USUAL_FORMAT,
    status: latest ? "paused" : "setup",
    currentPeriod: latest?.period ?? 1,
    clockMs: latest?.clockMs ?? 0,
    runningSince: null,
    homeAttacksLeft: firstEnds(USUAL_FORMAT),
    isSample: false,
  };
}

function player({ tables, users, name }: Need): Fields {
  const [teamId = tables.matches[0]?.homeTeamId] = teamsOf(users);
  const worn = tables.players.filter((mate) => mate.teamId === teamId).map(({ number }) => number);
  let number = LIMITS.shirtNumber as number;
  while (number > 1 && worn.includes(number)) number -= 1;
  return { teamId, number, name, position: "MF", notes: "", bundledId: null };
}

const team = ({ number, name, now }: Need): Fields => ({
  name,
  code: `T${String.fromCharCode(65 + (Math.floor(number / 26) % 26), 65 + (number % 26))}`,
  color: PRESET_CATEGORIES[number % PRESET_CATEGORIES.length]?.color,
  source: "user",
  bundledId: null,
  createdAt: now,
  formation: "",
  savedLineup: [],
});

const action = ({ tables, id, name }: Need): Fields =>
  findRow(PRESET_ACTIONS, id) ?? {
    categoryId: tables.categories[0]?.id,
    name,
    adjectives: [],
    asksLocation: true,
    kind: null,
    goal: null,
    hidden: false,
    preset: false,
    sortIndex: tables.actionTypes.length,
  };

const grid = ({ tables, id, users, name }: Need): Fields => ({
  name: findRow(PRESET_GRIDS, id) ? null : name,
  rows: Math.max(1, ...users.map(({ row }) => Number(row))),
  cols: Math.max(LIMITS.gridMinCells, ...users.map(({ col }) => Number(col))),
  sortIndex: tables.grids.length,
});

/** The fields of a row that stands in for a lost one. Each kind may need those after it. */
export const PLACEHOLDERS = {
  matches: match,
  players: player,
  teams: team,
  actionTypes: action,
  grids: grid,
} satisfies Partial<Record<Target, (need: Need) => Fields>>;
