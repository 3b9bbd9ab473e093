import { z } from "zod";
import { seal, unseal, UnreadableError } from "./envelope";
import type { KeyValueStore } from "./keyValue";

const JOURNAL = "journal";
const storedJournal = z.object({ values: z.record(z.string(), z.string()) });

type Values = Record<string, string>;

export type JournaledStore = {
  read(key: string): Promise<string | null>;
  /** Writes all of the values or none, even across a kill. Calls must not overlap. */
  write(values: Values): Promise<void>;
};

/**
 * A change to several keys is first written whole under one journal key, and from then on counts as
 * saved. Until it has been copied to its keys and cleared, the journal is what those keys read as.
 */
export function createJournaledStore(store: KeyValueStore): JournaledStore {
  let outstanding: Values | undefined;

  async function get(key: string): Promise<string | null> {
    try {
      return await store.getItem(key);
    } catch (error) {
      throw new UnreadableError("failed", error);
    }
  }

  function record(values: Values): Promise<void> {
    return store.setItem(JOURNAL, seal(`"values":${JSON.stringify(values)}`));
  }

  async function settle(values: Values): Promise<Values> {
    try {
      for (const [key, value] of Object.entries(values)) await store.setItem(key, value);
      await record({});
      return {};
    } catch {
      // The journal still holds these values, and the next write or start tries again.
      return values;
    }
  }

  async function recover(): Promise<Values> {
    if (outstanding) return outstanding;
    const value = await get(JOURNAL);
    const values =
      value === null ? {} : unseal(value, (found) => storedJournal.parse(found).values);
    outstanding = Object.keys(values).length > 0 ? await settle(values) : values;
    return outstanding;
  }

  return {
    read: async (key) => (await recover())[key] ?? get(key),

    async write(values) {
      const earlier = await recover();
      const [only, ...others] = Object.entries(values);
      if (!only) return;
      if (others.length === 0 && Object.keys(earlier).length === 0) return store.setItem(...only);
      const all = { ...earlier, ...values };
      await record(all);
      outstanding = await settle(all);
    },
  };
}
