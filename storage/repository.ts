import { EMPTY_TABLES, findRow, patchesOf, patchRows, type Change } from "@/rules/core/change";
import { COLLECTIONS, schemas, type Collection, type Row, type Tables } from "@/rules/core/model";
import type { Part, SetAside, Unreadable } from "@/rules/safety/unreadable";
import { guardDroppedKeys } from "./droppedKeys";
import { checkSize, UnreadableError } from "./envelope";
import { createFormat, NOTHING_STORED, type Stored } from "./format";
import { createJournaledStore } from "./journal";
import type { Steps } from "./journalFormat";
import { createMemoryStore, type KeyValueStore } from "./keyValue";
import { createReserve, RESERVE } from "./reserve";

/** A collection that is `unreadable` has no rows in `tables`. */
export type Contents = { tables: Tables; unreadable: Unreadable; setAside: SetAside };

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
  /** Takes room for a full disk, if it is not held yet. Never fails. */
  reserveRoom(): Promise<void>;
  /** Frees room for the rest of a match, and resolves to whether there was any left. Never fails. */
  spendReserve(): Promise<boolean>;
  /** Empties the `lost` parts, readable or not, and makes `change`, all or nothing. */
  startOver(lost: readonly Part[], change: Change): Promise<void>;
  /** Deletes the rows that were set aside. */
  deleteSetAside(): Promise<void>;
}

export function createRepository(device: KeyValueStore): Repository {
  const store = guardDroppedKeys(device);
  // Measured past the guard: if iOS drops this key, nothing is lost.
  const reserve = createReserve(store, async () => (await device.getItem(RESERVE))?.length ?? 0);
  const format = createFormat();
  const saved = new Map<Collection, Stored>();
  let journaled = createJournaledStore(store, reserve);
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function load(collection: Collection): Promise<Stored> {
    const stored =
      saved.get(collection) ?? format.decode(collection, await journaled.read(collection));
    saved.set(collection, stored);
    return stored;
  }

  async function open(): Promise<Contents> {
    journaled = createJournaledStore(store, reserve);
    saved.clear();
    const contents: Contents = { tables: { ...EMPTY_TABLES }, unreadable: {}, setAside: {} };
    const noting = (part: Part) => (error: unknown) => {
      contents.unreadable[part] = error instanceof UnreadableError ? error.reason : "failed";
    };
    await journaled.recover().catch(noting("journal"));
    await Promise.all(COLLECTIONS.map((collection) => load(collection).catch(noting(collection))));
    for (const [collection, { rows, setAside }] of saved) {
      Object.assign(contents.tables, { [collection]: rows });
      if (setAside.length > 0) contents.setAside[collection] = setAside;
    }
    return contents;
  }

  /** `afresh` holds what some keys are to start from, in place of what they have. */
  async function write(change: Change, afresh = new Map<Part, Stored>()): Promise<void> {
    const next = new Map<Collection, Stored>();
    for (const [part, stored] of afresh) if (part !== "journal") next.set(part, stored);
    let [adds, removes] = [false, afresh.size > 0];
    for (const [collection, patch] of patchesOf(change)) {
      const { put = [], remove = [] } = patch;
      // A row that would not pass when read must never reach the disk.
      for (const row of put) schemas[collection].parse(row);
      const { rows, setAside } = next.get(collection) ?? (await load(collection));
      const removing = remove.some((id) => findRow(rows, id));
      if (!removing && put.length === 0) continue;
      adds ||= put.some(({ id }) => !findRow(rows, id));
      removes ||= removing;
      next.set(collection, { rows: patchRows(rows, patch), setAside });
    }
    const deleting = removes && (!adds || Boolean(change.matches?.remove?.length));
    const steps: Steps = new Map();
    for (const [collection, { rows, setAside }] of next) {
      const value = checkSize(format.encode(collection, rows, setAside), deleting);
      steps.set(collection, {
        value,
        patch: afresh.has(collection) ? undefined : change[collection],
      });
    }
    await (afresh.size > 0 ? journaled.overwrite(steps) : journaled.write(steps, deleting));
    for (const [collection, stored] of next) saved.set(collection, stored);
  }

  async function deleteSetAside(): Promise<void> {
    for (const [collection, { rows, setAside }] of saved) {
      if (setAside.length === 0) continue;
      const value = format.encode(collection, rows);
      await journaled.write(new Map([[collection, { value }]]), true);
      saved.set(collection, { rows, setAside: [] });
    }
  }

  const list = async <C extends Collection>(collection: C): Promise<readonly Row<C>[]> =>
    (await inTurn(() => load(collection))).rows as readonly Row<C>[];
  const commit = (change: Change): Promise<void> => inTurn(() => write(change));

  return {
    list,
    commit,
    get: async (collection, id) => findRow(await list(collection), id),
    put: (collection, row) => commit({ [collection]: { put: [row] } }),
    remove: (collection, id) => commit({ [collection]: { remove: [id] } }),
    open: () => inTurn(open),
    reserveRoom: () => inTurn(reserve.fill),
    spendReserve: () => inTurn(reserve.spend),
    startOver: (lost, change) =>
      inTurn(() => write(change, new Map(lost.map((part) => [part, NOTHING_STORED])))),
    deleteSetAside: () => inTurn(deleteSetAside),
  };
}

export function createMemoryRepository(): Repository {
  return createRepository(createMemoryStore());
}
