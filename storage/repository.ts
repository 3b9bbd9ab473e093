import { findRow, patchesOf, patchRows, type Change } from "@/rules/change";
import { schemas, type Collection, type Row } from "@/rules/model";
import { createFormat } from "./format";
import { createJournaledStore } from "./journal";
import { createMemoryStore, type KeyValueStore } from "./keyValue";

type Rows = readonly Row<Collection>[];

/** Calls take effect in the order made. A collection that cannot be read is never written. */
export interface Repository {
  /** Rejects with an `UnreadableError` when the stored value cannot be read. */
  list<C extends Collection>(collection: C): Promise<readonly Row<C>[]>;
  get<C extends Collection>(collection: C, id: Row<C>["id"]): Promise<Row<C> | undefined>;
  put<C extends Collection>(collection: C, row: Row<C>): Promise<void>;
  remove<C extends Collection>(collection: C, id: Row<C>["id"]): Promise<void>;
  /** All or nothing, even across a kill. */
  commit(change: Change): Promise<void>;
}

export function createRepository(store: KeyValueStore): Repository {
  const journaled = createJournaledStore(store);
  const format = createFormat();
  const saved = new Map<Collection, Rows>();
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

  async function write(change: Change): Promise<void> {
    const next = new Map<Collection, Rows>();
    const values: Record<string, string> = {};
    for (const [collection, patch] of patchesOf(change)) {
      // A row that would not pass when read must never reach the disk.
      for (const row of patch.put ?? []) schemas[collection].parse(row);
      const rows = patchRows(await load(collection), patch) as Rows;
      next.set(collection, rows);
      values[collection] = format.encode(collection, rows);
    }
    await journaled.write(values);
    for (const [collection, rows] of next) saved.set(collection, rows);
  }

  const list = <C extends Collection>(collection: C): Promise<readonly Row<C>[]> =>
    inTurn(() => load(collection)) as Promise<readonly Row<C>[]>;
  const commit = (change: Change): Promise<void> => inTurn(() => write(change));

  return {
    list,
    commit,
    get: async (collection, id) => findRow(await list(collection), id),
    put: (collection, row) => commit({ [collection]: { put: [row] } }),
    remove: (collection, id) => commit({ [collection]: { remove: [id] } }),
  };
}

export function createMemoryRepository(): Repository {
  return createRepository(createMemoryStore());
}
