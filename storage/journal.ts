import { mergePatches, patchRows } from "@/rules/core/change";
import type { Collection } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { checkSize } from "./envelope";
import { createFormat } from "./format";
import { decodeJournal, encodeJournal, type Step, type Steps } from "./journalFormat";
import type { KeyValueStore } from "./keyValue";
import type { Reserve } from "./reserve";

const JOURNAL = "journal";
/**
 * iOS keeps a value of over 1,024 characters in a file of its own, and a kill can lose the key
 * while a value shrinks below that. No value is ever that short.
 */
const MIN_LENGTH = 1025;

/** Calls must not overlap, but for reads. */
export type JournaledStore = {
  /** Finishes a change that a kill cut short. Rejects with an `UnreadableError` if it cannot tell. */
  recover(): Promise<void>;
  read(key: Collection): Promise<string | null>;
  /**
   * Takes all of the steps or none, even across a kill. Refused while the journal is unreadable.
   * If `deleting`, a full disk does not stop it.
   */
  write(steps: Steps, deleting: boolean): Promise<void>;
  /** As a `write` that deletes, but gives up an unreadable journal. */
  overwrite(steps: Steps): Promise<void>;
};

/**
 * A change to several keys is first written under one journal key, and from then on counts as
 * saved. Until it has reached its keys and been cleared, the journal says what those keys read as.
 */
export function createJournaledStore(store: KeyValueStore, reserve: Reserve): JournaledStore {
  let recovery: Promise<void> | undefined;
  let outstanding: Steps = new Map();
  /** Whether the journal is known to hold nothing that a start would replay over a later write. */
  let clear = false;

  const set = (key: string, value: string): Promise<void> =>
    store.setItem(key, value.padEnd(MIN_LENGTH));

  /** A patch gives the same rows whether or not the key has had it already. */
  async function valueAfter(key: Collection, { value, patch = {} }: Step): Promise<string> {
    if (value !== undefined) return value;
    const format = createFormat();
    const { rows, setAside } = format.decode(key, await store.getItem(key));
    return format.encode(key, patchRows(rows, patch), setAside);
  }

  async function record(steps: Steps): Promise<void> {
    const value = checkSize(encodeJournal(steps), true);
    // A write that reports failure may still have reached the disk.
    clear = false;
    await set(JOURNAL, value);
    outstanding = steps;
    clear = steps.size === 0;
  }

  /** Whatever fails here stays in the journal, and the next write or start tries again. */
  async function settle(): Promise<void> {
    // The keys that are emptied go first, and make room for the others.
    const size = ([, { value }]: [Collection, Step]): number => value?.length ?? 0;
    for (const [key, step] of [...outstanding].sort((a, b) => size(a) - size(b))) {
      await valueAfter(key, step)
        .then((value) => set(key, value))
        .then(() => outstanding.delete(key))
        .catch(() => undefined);
    }
    if (outstanding.size === 0) await record(new Map()).catch(() => undefined);
  }

  async function writeThroughJournal(steps: Steps): Promise<void> {
    const all = new Map(outstanding);
    for (const [key, { value, patch }] of steps) {
      const earlier = all.has(key) ? all.get(key)?.patch : {};
      all.set(key, { value, patch: earlier && patch && mergePatches(earlier, patch) });
    }
    await record(all);
    await settle();
  }

  async function writeUsually(steps: Steps): Promise<void> {
    if (!clear) await settle();
    const [only] = steps;
    if (clear && only && steps.size === 1) return set(only[0], await valueAfter(...only));
    await writeThroughJournal(steps);
    await reserve.fill();
  }

  async function deleteAnyway(steps: Steps, first: typeof writeUsually): Promise<void> {
    try {
      await first(steps);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      await reserve.release();
      await writeThroughJournal(steps);
    } finally {
      await reserve.fill();
    }
  }

  async function replay(): Promise<void> {
    const value = await store.getItem(JOURNAL);
    outstanding = value === null ? new Map() : decodeJournal(value);
    clear = outstanding.size === 0;
    if (!clear) await settle();
  }

  const recover = (): Promise<void> => (recovery ??= replay());
  const tryRecovery = (): Promise<void> => recover().catch(() => undefined);

  return {
    recover,

    async read(key) {
      await tryRecovery();
      const step = outstanding.get(key);
      return step ? valueAfter(key, step) : store.getItem(key);
    },

    async write(steps, deleting) {
      if (steps.size === 0) return;
      await recover();
      await (deleting ? deleteAnyway(steps, writeUsually) : writeUsually(steps));
    },

    async overwrite(steps) {
      await tryRecovery();
      await deleteAnyway(steps, writeThroughJournal);
      recovery = Promise.resolve();
    },
  };
}
