import {
  applyChange,
  difference,
  findRow,
  type Change,
  type Fields,
  type Keyed,
} from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { schemas, type Collection, type Tables } from "@/rules/core/model";
import { clearing, danglingIn, isBinding, isChoice, type Dangling } from "@/rules/core/references";
import { compareMoments } from "@/rules/core/time";
import { blankMatchPlayer } from "@/rules/match/match";
import { PLACEHOLDERS } from "./placeholders";
import { withPresets } from "./startup";
import type { SetAside } from "./unreadable";

type Kind = keyof typeof PLACEHOLDERS;

export type Loss = {
  now: number;
  setAside: SetAside;
  /** Names the nth placeholder of a kind, until the user renames it. */
  name: (kind: Exclude<Kind, "matches"> | "adjectives", number: number) => string;
};

const put = (tables: Tables, collection: Collection, row: Fields): Tables =>
  applyChange(tables, { [collection]: { put: [row] } });

/** A mere choice or a binding is not worth a placeholder. */
const isDispensable = (dangling: Dangling): boolean => isChoice(dangling) || isBinding(dangling);

/** `row`, with every field that is sound in the row of the same id that was set aside. */
function salvaged(kind: Kind, row: Fields, setAside: SetAside): Keyed {
  const damaged = setAside[kind]?.findLast((one) => Object(one).id === row.id) ?? {};
  return Object.entries(damaged).reduce<Keyed>(
    (sound, [field, value]) => schemas[kind].safeParse({ ...sound, [field]: value }).data ?? sound,
    schemas[kind].parse(row),
  );
}

function withPlaceholders(tables: Tables, kind: Kind, { now, name, setAside }: Loss): Tables {
  const needed = danglingIn(tables).filter((one) => one.to === kind && !isDispensable(one));
  // There is one match at most. The rows of any other are left over from replacing it.
  const room = kind === "matches" ? 1 - tables.matches.length : Infinity;
  return [...new Set(needed.map(({ id }) => id))].slice(0, room).reduce((left, id, at) => {
    const users = needed.filter((one) => one.id === id).map(({ row }) => row);
    const title = kind === "matches" ? "" : name(kind, at + 1);
    const need = { tables: left, id, users, number: at + 1, name: title, now };
    return put(left, kind, salvaged(kind, { id, ...PLACEHOLDERS[kind](need) }, setAside));
  }, tables);
}

function withoutOtherMatches(tables: Tables): Tables {
  const change: Record<string, { remove: Keyed["id"][] }> = {};
  for (const { from, to, row } of danglingIn(tables)) {
    if (to === "matches") (change[from] ??= { remove: [] }).remove.push(row.id);
  }
  return applyChange(tables, change);
}

/** Gives an action back the adjectives that are in use, and clears the choices that lead nowhere. */
function withSoundReferences(tables: Tables, { name }: Loss): Tables {
  return danglingIn(tables).reduce((left, dangling) => {
    const { to, row } = dangling;
    if (to !== "adjectives" || isDispensable(dangling))
      return applyChange(left, clearing(left, dangling));
    const action = findRow(left.actionTypes, String(row.actionTypeId));
    if (!action || action.adjectives.some(({ key }) => key === row.adjective)) return left;
    const blank = { name: name(to, action.adjectives.length + 1), outcome: null, goal: null };
    const adjectives = [...action.adjectives, { key: row.adjective, ...blank, hidden: false }];
    return put(left, "actionTypes", { ...action, adjectives });
  }, tables);
}

/** A substitution needs a lineup: who first left had started, and who first entered had not. */
function withLineup(tables: Tables): Tables {
  const match = selectMatch(tables);
  const statuses = [...tables.substitutions].sort(compareMoments).flatMap((swap) => [
    { id: swap.outPlayerId, status: "starter" },
    { id: swap.inPlayerId, status: "reserve" },
  ]);
  return statuses.reduce((left, { id, status }) => {
    const player = findRow(left.players, id);
    if (!match || !player || findRow(left.matchPlayers, id)) return left;
    return put(left, "matchPlayers", { ...blankMatchPlayer(match.id, player), status });
  }, tables);
}

/** An import reuses its earlier copy, which is of no use once the team or its squad is lost. */
function withImportsFreed(tables: Tables): Tables {
  const squads = new Set(tables.players.flatMap((row) => (row.bundledId ? row.teamId : [])));
  const teams = tables.teams.map((team) =>
    team.bundledId && !squads.has(team.id) ? { ...team, bundledId: null } : team,
  );
  const copies = new Set(teams.flatMap((team) => (team.bundledId ? team.id : [])));
  const players = tables.players.map((row) =>
    row.bundledId && !copies.has(row.teamId) ? { ...row, bundledId: null } : row,
  );
  return { ...tables, teams, players };
}

/**
 * Makes what is left after a loss whole again, at the cost of no further row of the match: presets
 * come back, and a placeholder stands in for each lost row that others need.
 */
export function repair(tables: Tables, loss: Loss): Change {
  let left = withoutOtherMatches(withPlaceholders(withPresets(tables), "matches", loss));
  for (const kind of Object.keys(PLACEHOLDERS) as Kind[]) left = withPlaceholders(left, kind, loss);
  return difference(tables, withImportsFreed(withLineup(withSoundReferences(left, loss))));
}
