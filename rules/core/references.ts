import { z } from "zod";
import { applyChange, findRow, inTurn, type Change, type Fields, type Keyed } from "./change";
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

/** `within` names the row's object, or list of objects, that has the field, if it is not the row. */
type Reference = { from: Collection; within?: string; field: string; to: Target };
export type Dangling = Reference & { row: Keyed & Fields; id: string };

function targetOf(field: string): Target | undefined {
  if (field === "adjective") return "adjectives";
  return Object.entries(TARGET_BY_ENDING).find(([ending]) =>
    field.toLowerCase().endsWith(ending),
  )?.[1];
}

/** The fields of an object, be it optional or in a list. */
function fieldsOf(schema: z.ZodType): [string, z.ZodType][] {
  if (schema instanceof z.ZodObject) return Object.entries(schema.shape);
  return "unwrap" in schema ? fieldsOf((schema as z.ZodOptional<z.ZodType>).unwrap()) : [];
}

function namedIn(from: Collection): Reference[] {
  const places = fieldsOf(schemas[from]).flatMap(([name, schema]) => [
    { field: name },
    ...fieldsOf(schema).map(([field]) => ({ within: name, field })),
  ]);
  return places.flatMap((place) => {
    const to = targetOf(place.field);
    return to ? { from, ...place, to } : [];
  });
}

/** Every way in which one row refers to another. */
export const REFERENCES: readonly Reference[] = [
  ...COLLECTIONS.flatMap(namedIn),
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
    const { from, within, field, to } = reference;
    const targets = targetsIn(tables, to);
    const check = (row: Dangling["row"], holder: Fields): void => {
      const value = holder[field];
      if (typeof value !== "string") return;
      const id = to === "adjectives" ? `${holder.actionTypeId}:${value}` : value;
      if (!targets.has(id)) found.push({ ...reference, row, id });
    };
    for (const row of tables[from] as readonly Dangling["row"][]) {
      if (!within) check(row, row);
      else for (const holder of [row[within] ?? []].flat()) check(row, holder as Fields);
    }
  }
  return found;
}

/** A button outlives the team or player that it is bound to, and then says so. */
export const isBinding = ({ field }: Reference): boolean => field.startsWith("bound");

/** A default, a saved lineup or the player of something half entered can do without its target. */
export function isChoice({ from, field }: Reference): boolean {
  const isDraft = from === "noteDrafts" || from === "halfEntries";
  return from === "settings" || from === "teams" || (isDraft && field === "playerId");
}

/** Clears one reference: a field is left empty, and an object or a list's item is dropped. */
export function clearing(tables: Tables, { from, within, field, row, id }: Dangling): Change {
  const user: Fields = findRow<Keyed>(tables[from], row.id) ?? row;
  const held = within && user[within];
  const rest = Array.isArray(held) ? held.filter((item) => item[field] !== id) : undefined;
  const isNullable = schemas[from].safeParse({ ...user, [field]: null }).success;
  const cleared = within ? { [within]: rest } : { [field]: isNullable ? null : undefined };
  return { [from]: { put: [{ ...user, ...cleared }] } };
}

/** A deletion of players or teams, which also clears every choice of them. */
export function withChoicesCleared(tables: Tables, deletion: Change): Change {
  const choices = danglingIn(applyChange(tables, deletion)).filter(
    (one) => isChoice(one) && (one.to === "players" || one.to === "teams"),
  );
  return inTurn(tables, [
    () => deletion,
    ...choices.map((one) => (now: Tables) => clearing(now, one)),
  ]);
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
  for (const broken of dangling.filter((one) => !known.has(describe(one)))) {
    const { from, to, id } = broken;
    if (targetsIn(tables, to).has(id)) throw new Refusal("refusal.usedSince", { part: from });
    if (isBinding(broken)) continue;
    throw new Refusal("refusal.deletedSince", { part: to === "adjectives" ? "actionTypes" : to });
  }
  return change;
}
