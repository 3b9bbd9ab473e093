import type { KeyValueStore } from "./keyValue";

export const RESERVE = "reserve";
/** Twice the journal of a new match between two squads of 99. */
const FULL_SIZE = 128 * 1024;
const LEAST_SIZE = 2 * 1024;

/** Room on the disk, held by a key of blanks, so that a deletion can be written when it is full. */
export type Reserve = {
  /** Takes as much of the room as is to be had. Never fails. */
  fill(): Promise<void>;
  /** Gives the room up. Never fails. */
  release(): Promise<void>;
};

/** `measure` reads how much is held. It may fail, and the room is then taken anew. */
export function createReserve(store: KeyValueStore, measure: () => Promise<number>): Reserve {
  let held: number | undefined;
  return {
    async fill() {
      held ??= await measure().catch(() => 0);
      for (let size = FULL_SIZE; size > held && size >= LEAST_SIZE; size /= 2) {
        try {
          await store.setItem(RESERVE, " ".repeat(size));
          held = size;
        } catch {
          // There may be room for half as much.
        }
      }
    },
    async release() {
      held = undefined;
      await store.removeItem(RESERVE).catch(() => undefined);
    },
  };
}
