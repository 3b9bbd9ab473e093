import { Refusal } from "@/rules/core/refusal";
import { UnreadableError } from "./envelope";
import type { KeyValueStore } from "./keyValue";

/**
 * When iOS fails to read a value, it drops the key from the list that it holds in memory, and the
 * key reads as `null` until the app is started again. Adding or removing any key saves that list,
 * which would make the loss final. This store allows neither mistake.
 */
export function guardDroppedKeys(store: KeyValueStore): KeyValueStore {
  /** Keys that had a value when their last read failed. */
  const failed = new Set<string>();
  const isListed = async (key: string): Promise<boolean> =>
    (await store.getAllKeys()).includes(key);

  async function read(key: string): Promise<string | null> {
    if (await isListed(key)) {
      failed.add(key);
      const value = await store.getItem(key).catch(async (error: unknown) => {
        if (await isListed(key)) throw error;
        throw new UnreadableError("dropped", error);
      });
      failed.delete(key);
      return value;
    }
    if (failed.has(key)) throw new UnreadableError("dropped");
    return null;
  }

  async function checkNoneDropped(): Promise<void> {
    for (const key of failed) if (!(await isListed(key))) throw new Refusal("safety.restartFirst");
  }

  return {
    getAllKeys: () => store.getAllKeys(),

    getItem: (key) =>
      read(key).catch((error: unknown) => {
        throw error instanceof UnreadableError ? error : new UnreadableError("failed", error);
      }),

    async setItem(key, value) {
      // A key that failed is written only when the user starts it over.
      if (failed.size > 0 && !failed.has(key) && !(await isListed(key))) await checkNoneDropped();
      await store.setItem(key, value);
      failed.delete(key);
    },

    async removeItem(key) {
      await checkNoneDropped();
      await store.removeItem(key);
    },
  };
}
