import { applyChange, type Change, type Fields, type Keyed } from "./change";
import { COLLECTIONS, schemas, type Collection, type Tables } from "./model";
import { Refusal } from "./refusal";

/** A field whose name ends in one of these refers to that collection, in any schema. */
const TARGET_BY_ENDING = {
  teamid: "teams",
  playerid: "players",
  matchid: "matches",
  categoryid: "categories",
  actiontypeid: "actionTypes",
  gridid: "grids",
} as const;

/** An adjective is known by its action's id and its key, as `action:key`. */
export type Target = (typeof TARGET_BY_ENDING)[keyof typeof TARGET_BY_ENDING] | "adjectives";

type Reference = { from: Collection; field: string; to: Target };
export type Dangling = Reference & { row: Keyed & Fields; id: string };

function namedIn(from: Collection): Reference[] {
  const fields = Object.keys(schemas[from].shape);
  return fields.flatMap((field): Reference[] => {
    if (field === "adjective") return [{ from, field, to: "adjectives" }];
    return Object.entries(TARGET_BY_ENDING)
      .filter(([ending]) => field.toLowerCase().endsWith(ending))
      .map(([, to]) => ({ from, field, to }));
  });
}

/** Every way in which one row refers to another. */
export const REFERENCES: readonly Reference[] = [
  ...COLLECTIONS.flatMap(namedIn),
  { from: "teams", field: "savedLineup", to: "players" },
  { from: "matchPlayers", field: "id", to: "players" },
  { from: "noteDrafts", field: "id", to: "matches" },
  { from: "videos", field: "id", to: "matches" },
];

export function targetsIn(tables: Tables, target: Target): Set<string> {
  if (target !== "adjectives") return new Set(tables[target].map(({ id }) => id));
  return new Set(
    tables.actionTypes.flatMap(({ id, adjectives }) => adjectives.map(({ key }) => `${id}:${key}`)),
  );
}

/** Every reference that leads nowhere. */
export function danglingIn(tables: Tables): Dangling[] {
  const found: Dangling[] = [];
  for (const reference of REFERENCES) {
    const { from, field, to } = reference;
    const targets = targetsIn(tables, to);
    const check = (row: Dangling["row"], id: string): unknown =>
      targets.has(id) || found.push({ ...reference, row, id });
    for (const row of tables[from] as readonly Dangling["row"][]) {
      const value = row[field];
      if (Array.isArray(value)) for (const { playerId } of value) check(row, playerId);
      if (typeof value !== "string") continue;
      check(row, to === "adjectives" ? `${row.actionTypeId}:${value}` : value);
    }
  }
  return found;
}

const describe = ({ from, row, field, id }: Dangling): string => `${from} ${row.id} ${field} ${id}`;

/**
 * Passes an Undo or a Restore through, or refuses it by naming what it would leave dangling. What
 * dangles already, or did in the `earlier` state that it goes back to, is no reason.
 */
export function checkReferences(tables: Tables, change: Change, earlier = tables): Change {
  const dangling = danglingIn(applyChange(tables, change));
  if (dangling.length === 0) return change;
  const known = new Set([...danglingIn(tables), ...danglingIn(earlier)].map(describe));
  const broken = dangling.find((one) => !known.has(describe(one)));
  if (!broken) return change;
  const { from, to, id } = broken;
  throw targetsIn(tables, to).has(id)
    ? new Refusal("refusal.usedSince", { part: from })
    : new Refusal("refusal.deletedSince", { part: to === "adjectives" ? "actionTypes" : to });
}
