import type { KeyValueStore } from "./keyValue";

export const RESERVE = "reserve";
/** What a deletion may need: twice the journal of a new match between two squads of 99. */
const FOR_DELETING = 128 * 1024;
/** The rest holds 3,000 events twice over, as iOS writes a key's new value beside its old one. */
const FULL_SIZE = 512 * 1024;
const LEAST_SIZE = 2 * 1024;

/** Room on the disk, held by a key of blanks for when it is full. No call fails. */
export type Reserve = {
  /** Takes as much of the room as is to be had. */
  fill(): Promise<void>;
  /** Gives all the room up. */
  release(): Promise<void>;
  /** Gives up, until the next start, all but what deleting needs. Tells whether there was any. */
  spend(): Promise<boolean>;
};

/** `measure` reads how much is held. It may fail, and the room is then taken anew. */
export function createReserve(store: KeyValueStore, measure: () => Promise<number>): Reserve {
  let held: number | undefined;
  let wanted = FULL_SIZE;
  const size = async (): Promise<number> => (held ??= await measure().catch(() => 0));

  async function fill(): Promise<void> {
    for (let room = wanted; room > (await size()) && room >= LEAST_SIZE; room /= 2) {
      try {
        await store.setItem(RESERVE, " ".repeat(room));
        held = room;
      } catch {
        // There may be room for half as much.
      }
    }
  }

  async function release(): Promise<void> {
    held = undefined;
    await store.removeItem(RESERVE).catch(() => undefined);
  }

  async function spend(): Promise<boolean> {
    if ((await size()) <= FOR_DELETING) return false;
    await release();
    wanted = FOR_DELETING;
    await fill();
    return (await size()) <= FOR_DELETING;
  }

  return { fill, release, spend };
}
