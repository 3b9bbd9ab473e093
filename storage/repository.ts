import { z } from "zod";
import { EMPTY_TABLES, findRow, patchesOf, patchRows, type Change } from "@/rules/core/change";
import { COLLECTIONS, schemas, type Collection, type Row, type Tables } from "@/rules/core/model";
import type { Part, Unreadable } from "@/rules/recovery/unreadable";
import { UnreadableError } from "./envelope";
import { createFormat } from "./format";
import { createJournaledStore, type JournaledStore } from "./journal";
import { createMemoryStore, type KeyValueStore } from "./keyValue";

type Rows = readonly Row<Collection>[];

/** A collection that is `unreadable` has no rows in `tables`. */
export type Contents = { tables: Tables; unreadable: Unreadable };

/** Calls take effect in the order made. Only `startOver` writes over what cannot be read. */
export interface Repository {
  /** Rejects with an `UnreadableError` when the stored value cannot be read. */
  list<C extends Collection>(collection: C): Promise<readonly Row<C>[]>;
  get<C extends Collection>(collection: C, id: Row<C>["id"]): Promise<Row<C> | undefined>;
  put<C extends Collection>(collection: C, row: Row<C>): Promise<void>;
  remove<C extends Collection>(collection: C, id: Row<C>["id"]): Promise<void>;
  /** All or nothing, even across a kill. */
  commit(change: Change): Promise<void>;
  /** Reads everything afresh from the store. */
  open(): Promise<Contents>;
  /** Empties the `lost` parts, readable or not, and makes `change`, all or nothing. */
  startOver(lost: readonly Part[], change: Change): Promise<void>;
}

export function createRepository(store: KeyValueStore): Repository {
  const format = createFormat();
  const openJournal = (): JournaledStore =>
    createJournaledStore(store, (key, value) =>
      format.decode(z.enum(COLLECTIONS).parse(key), value),
    );
  const saved = new Map<Collection, Rows>();
  let journaled = openJournal();
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function load(collection: Collection): Promise<Rows> {
    const known = saved.get(collection);
    if (known) return known;
    const value = await journaled.read(collection);
    const rows = value === null ? [] : format.decode(collection, value);
    saved.set(collection, rows);
    return rows;
  }

  async function open(): Promise<Contents> {
    journaled = openJournal();
    saved.clear();
    const unreadable: Unreadable = {};
    const noting = (part: Part) => (error: unknown) => {
      unreadable[part] = error instanceof UnreadableError ? error.reason : "failed";
    };
    await journaled.recover().catch(noting("journal"));
    await Promise.all(COLLECTIONS.map((collection) => load(collection).catch(noting(collection))));
    return { tables: { ...EMPTY_TABLES, ...Object.fromEntries(saved) }, unreadable };
  }

  async function write(change: Change, lost: readonly Part[]): Promise<void> {
    const next = new Map<Collection, Rows>();
    for (const part of lost) if (part !== "journal") next.set(part, []);
    for (const [collection, patch] of patchesOf(change)) {
      // A row that would not pass when read must never reach the disk.
      for (const row of patch.put ?? []) schemas[collection].parse(row);
      const rows = next.get(collection) ?? (await load(collection));
      next.set(collection, patchRows(rows, patch) as Rows);
    }
    const values: Record<string, string> = {};
    for (const [collection, rows] of next) values[collection] = format.encode(collection, rows);
    await (lost.includes("journal") ? journaled.overwrite(values) : journaled.write(values));
    for (const [collection, rows] of next) saved.set(collection, rows);
  }

  const list = <C extends Collection>(collection: C): Promise<readonly Row<C>[]> =>
    inTurn(() => load(collection)) as Promise<readonly Row<C>[]>;
  const commit = (change: Change): Promise<void> => inTurn(() => write(change, []));

  return {
    list,
    commit,
    get: async (collection, id) => findRow(await list(collection), id),
    put: (collection, row) => commit({ [collection]: { put: [row] } }),
    remove: (collection, id) => commit({ [collection]: { remove: [id] } }),
    open: () => inTurn(open),
    startOver: (lost, change) => inTurn(() => write(change, lost)),
  };
}

export function createMemoryRepository(): Repository {
  return createRepository(createMemoryStore());
}
