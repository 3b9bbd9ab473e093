import { z } from "zod";
import type { Keyed } from "@/rules/core/change";
import { ENTRY_COLLECTIONS } from "@/rules/core/entries";
import { schemas, type Collection, type Entry, type MatchEvent } from "@/rules/core/model";
import { withoutSteps } from "@/storage/migrations/eventsOfFormat1";
import { migrate } from "@/storage/migrations/migrate";
import { withHandTimes } from "@/storage/migrations/timesOfFormat1";
import { checkSize, seal, unseal } from "./envelope";
import { createEventPacker, unpackEvents } from "./eventCodec";

/** What one key holds. Rows that failed their check are `setAside`, and written back with the rest. */
export type Stored = { rows: readonly Keyed[]; setAside: readonly unknown[] };

export const NOTHING_STORED: Stored = { rows: [], setAside: [] };

export type Format = {
  encode(collection: Collection, rows: Stored["rows"], setAside?: Stored["setAside"]): string;
  /** `null` is a key that was never written. Throws an `UnreadableError`. */
  decode(collection: Collection, value: string | null): Stored;
};

const storedRows = z.object({ rows: z.array(z.unknown()) });
const storedAside = z.object({ setAside: z.array(z.unknown()).default([]) });

function rowsIn(collection: Collection, members: unknown, version: number): unknown[] {
  if (collection !== "events") return storedRows.parse(members).rows;
  return unpackEvents(version === 1 ? withoutSteps(members) : members);
}

/** Brings rows up to today's format, and sets aside those that are wrong or repeat an id. */
export function checkRows(collection: Collection, found: unknown[], version: number): Stored {
  const rows = new Map<Keyed["id"], Keyed>();
  const setAside: unknown[] = [];
  for (const old of found) {
    const row = migrate(collection, old, version);
    const { data } = schemas[collection].safeParse(row);
    if (data && !rows.has(data.id)) rows.set(data.id, data);
    else setAside.push(row);
  }
  const sound = [...rows.values()];
  // Numbered rows are looked up by halving, so one out of place would hide others.
  const misplaced = sound.some(
    ({ id }, at) => typeof id === "number" && id < Number(sound[at - 1]?.id),
  );
  if (misplaced) sound.sort((a, b) => Number(a.id) - Number(b.id));
  const isUnmarked = version === 1 && ENTRY_COLLECTIONS.some((name) => name === collection);
  return { rows: isUnmarked ? withHandTimes(sound as Entry[]) : sound, setAside };
}

/** Turns a collection into its stored value and back. docs/storage.md describes the format. */
export function createFormat(): Format {
  const packEvents = createEventPacker();

  const encode: Format["encode"] = (collection, rows, setAside = []) => {
    const members =
      collection === "events"
        ? packEvents(rows as readonly MatchEvent[])
        : `"rows":${JSON.stringify(rows)}`;
    return seal(setAside.length ? `${members},"setAside":${JSON.stringify(setAside)}` : members);
  };

  function read(collection: Collection, members: unknown, version: number): Stored {
    const found = checkRows(collection, rowsIn(collection, members, version), version);
    const setAside = [...storedAside.parse(members).setAside, ...found.setAside];
    // With more bad rows than could be written back, the whole value counts as damaged.
    if (found.setAside.length > 0) checkSize(encode(collection, found.rows, setAside), true);
    // The first tap after a restart should cost no more than any other.
    if (collection === "events") encode(collection, found.rows);
    return { rows: found.rows, setAside };
  }

  return {
    encode,
    decode: (collection, value) =>
      value === null
        ? NOTHING_STORED
        : unseal(value, (members, version) => read(collection, members, version)),
  };
}
