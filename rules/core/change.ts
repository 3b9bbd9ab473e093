import { COLLECTIONS, type Collection, type Row, type Tables } from "./model";

export type Keyed = { readonly id: string | number };
export type Fields = Readonly<Record<string, unknown>>;
export type Patch<R extends Keyed> = { put?: readonly R[]; remove?: readonly R["id"][] };
/** Rows to remove, then rows to add or replace, in any number of collections. */
export type Change = { [C in Collection]?: Patch<Row<C>> };
/** Works out a change from the current data, or throws a `Refusal`. */
export type Rule = (tables: Tables) => Change;

export const EMPTY_TABLES = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, []]),
) as unknown as Tables;

/** Where a row is or would go. Numbered rows are kept in order, so a long match costs no scan. */
function placeOf(rows: readonly Keyed[], id: Keyed["id"]): number {
  if (typeof id === "string") {
    const found = rows.findIndex((row) => row.id === id);
    return found < 0 ? rows.length : found;
  }
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (Number(rows[middle]?.id) < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findRow<R extends Keyed>(rows: readonly R[], id: R["id"] | null): R | undefined {
  const row = id === null ? undefined : rows[placeOf(rows, id)];
  return row?.id === id ? row : undefined;
}

/** Undoing one tag need not test every event. */
function without<R extends Keyed>(rows: readonly R[], ids: readonly R["id"][]): R[] {
  const [removed, [id]] = [new Set(ids), ids];
  if (removed.size > 1) return rows.filter((row) => !removed.has(row.id));
  const next = rows.slice();
  if (id !== undefined && findRow(rows, id)) next.splice(placeOf(rows, id), 1);
  return next;
}

export function patchRows<R extends Keyed>(rows: readonly R[], patch: Patch<R>): readonly R[] {
  const { put = [], remove = [] } = patch;
  const next = without(rows, remove);
  // One scan finds the new rows among many with string ids, such as an imported squad.
  const held =
    put.length > 1 && typeof put[0]?.id === "string" && new Set(next.map(({ id }) => id));
  for (const row of put) {
    const place = held && !held.has(row.id) ? next.length : placeOf(next, row.id);
    if (held) held.add(row.id);
    next.splice(place, next[place]?.id === row.id ? 1 : 0, row);
  }
  return next;
}

/** The collections that a change alters, each with its patch. */
export function patchesOf(change: Change): [Collection, Patch<Keyed>][] {
  const patches = Object.entries(change) as [Collection, Patch<Keyed> | undefined][];
  return patches.flatMap(([collection, patch]) =>
    patch?.put?.length || patch?.remove?.length ? [[collection, patch]] : [],
  );
}

/** For the rows that a change left: the rows that it was made to, and its patch. Neither is kept alive. */
const patched = new WeakMap<readonly Keyed[], WeakMap<readonly Keyed[], Patch<Keyed>>>();

/** The patch that made `after` of `before`, if one change did. */
export function patchBetween<R extends Keyed>(
  before: readonly R[],
  after: readonly R[],
): Patch<R> | undefined {
  return patched.get(after)?.get(before) as Patch<R> | undefined;
}

export function applyChange(tables: Tables, change: Change): Tables {
  const next: Record<Collection, readonly Keyed[]> = { ...tables };
  for (const [collection, patch] of patchesOf(change)) {
    const rows = next[collection];
    next[collection] = patchRows(rows, patch);
    patched.set(next[collection], new WeakMap([[rows, patch]]));
  }
  return next as Tables;
}

/** One patch with the effect of making these two in turn. */
export function mergePatches(earlier: Patch<Keyed>, later: Patch<Keyed>): Patch<Keyed> {
  return {
    put: patchRows(patchRows([], earlier), later),
    remove: [...(earlier.remove ?? []), ...(later.remove ?? [])],
  };
}

/** One change with the effect of making these in turn. */
export function mergeChanges(...changes: Change[]): Change {
  const merged: Partial<Record<Collection, Patch<Keyed>>> = {};
  for (const [collection, patch] of changes.flatMap(patchesOf)) {
    const earlier = merged[collection];
    merged[collection] = earlier ? mergePatches(earlier, patch) : patch;
  }
  return merged as Change;
}

/** The change that leads from one state to another. A row that is the same object is left alone. */
export function difference(before: Tables, after: Tables): Change {
  const altered = COLLECTIONS.filter((collection) => before[collection] !== after[collection]);
  return Object.fromEntries(
    altered.map((collection) => {
      const known = new Set<Keyed>(before[collection]);
      const kept = new Set(after[collection].map(({ id }) => id));
      const put = after[collection].filter((row) => !known.has(row));
      const remove = before[collection].map(({ id }) => id).filter((id) => !kept.has(id));
      return [collection, { put, remove }];
    }),
  );
}

/** One change with the effect of these rules, each run on what the one before has left. */
export function inTurn(tables: Tables, rules: readonly Rule[]): Change {
  return difference(
    tables,
    rules.reduce((now, rule) => applyChange(now, rule(now)), tables),
  );
}

/** The fields in which two states of a row differ. A row that is not there has none of its fields. */
export function fieldsChanged(was: Fields = {}, became: Fields = {}): string[] {
  return Object.keys({ ...was, ...became }).filter(
    (field) =>
      was[field] !== became[field] && JSON.stringify(was[field]) !== JSON.stringify(became[field]),
  );
}

/** Removes every row of these collections. */
export function emptying(tables: Tables, collections: readonly Collection[]): Change {
  return Object.fromEntries(
    collections.map((collection) => [
      collection,
      { remove: tables[collection].map((row) => row.id) },
    ]),
  );
}
