import { z } from "zod";
import { seal, unseal, UnreadableError } from "./envelope";
import type { KeyValueStore } from "./keyValue";

const JOURNAL = "journal";
const storedJournal = z.object({ values: z.record(z.string(), z.string()) });

type Values = Record<string, string>;

/** Calls must not overlap. */
export type JournaledStore = {
  /** Finishes a change that a kill cut short. Rejects with an `UnreadableError` if it cannot tell. */
  recover(): Promise<void>;
  read(key: string): Promise<string | null>;
  /** Writes all of the values or none, even across a kill. Refused while the journal is unreadable. */
  write(values: Values): Promise<void>;
  /** As `write`, but gives up an unreadable journal. */
  overwrite(values: Values): Promise<void>;
};

const isEmpty = (values: Values): boolean => Object.keys(values).length === 0;

/**
 * A change to several keys is first written whole under one journal key, and from then on counts as
 * saved. Until it has been copied to its keys and cleared, the journal is what those keys read as.
 * `check` throws if a value found in the journal is not fit to be copied to its key.
 */
export function createJournaledStore(
  store: KeyValueStore,
  check: (key: string, value: string) => void,
): JournaledStore {
  let recovery: Promise<void> | undefined;
  let outstanding: Values = {};
  /** Whether the journal is known to hold nothing that a start would replay over a later write. */
  let clear = false;

  async function get(key: string): Promise<string | null> {
    try {
      return await store.getItem(key);
    } catch (error) {
      throw new UnreadableError("failed", error);
    }
  }

  async function record(values: Values): Promise<void> {
    const value = seal(`"values":${JSON.stringify(values)}`);
    // A write that reports failure may still have reached the disk.
    clear = false;
    await store.setItem(JOURNAL, value);
    outstanding = values;
    clear = isEmpty(values);
  }

  async function settle(): Promise<void> {
    try {
      for (const [key, value] of Object.entries(outstanding)) await store.setItem(key, value);
      await record({});
    } catch {
      // The journal still holds these values, and the next write or start tries again.
    }
  }

  function valuesIn(members: unknown): Values {
    const { values } = storedJournal.parse(members);
    for (const [key, value] of Object.entries(values)) check(key, value);
    return values;
  }

  async function replay(): Promise<void> {
    const value = await get(JOURNAL);
    outstanding = value === null ? {} : unseal(value, valuesIn);
    clear = isEmpty(outstanding);
    if (!clear) await settle();
  }

  const recover = (): Promise<void> => (recovery ??= replay());
  const tryRecovery = (): Promise<void> => recover().catch(() => undefined);

  return {
    recover,

    async read(key) {
      await tryRecovery();
      return outstanding[key] ?? get(key);
    },

    async write(values) {
      const [only, ...others] = Object.entries(values);
      if (!only) return;
      await recover();
      if (!clear) await settle();
      if (clear && others.length === 0) return store.setItem(...only);
      await record({ ...outstanding, ...values });
      await settle();
    },

    async overwrite(values) {
      await tryRecovery();
      await record({ ...outstanding, ...values });
      recovery = Promise.resolve();
      await settle();
    },
  };
}
