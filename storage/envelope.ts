import { z } from "zod";
import { Refusal } from "@/rules/core/refusal";
import type { Unreadability } from "@/rules/recovery/unreadable";

export const FORMAT_VERSION = 2;

/**
 * iOS keeps a value of over 1,024 characters in a file of its own, and a kill can lose the key
 * while a value shrinks below that. No value is ever that short.
 */
const MIN_LENGTH = 1025;
/** Android writes a value of over 2 MB, and then cannot read it back. */
const MAX_BYTES = 1_900_000;

export class UnreadableError extends Error {
  readonly reason: Unreadability;

  constructor(reason: Unreadability, cause?: unknown) {
    super(`Stored data cannot be read: ${reason}`, { cause });
    this.reason = reason;
  }
}

/** A stored value from the JSON text of its members, such as `"rows":[]`. */
export function seal(members: string): string {
  const value = `{"version":${FORMAT_VERSION},${members}}`.padEnd(MIN_LENGTH);
  // A UTF-16 unit takes at most 3 bytes, so a short value need not be measured.
  if (value.length * 3 > MAX_BYTES && new TextEncoder().encode(value).length > MAX_BYTES) {
    throw new Refusal("refusal.tooLarge");
  }
  return value;
}

const versioned = z.looseObject({ version: z.int().min(1) });

/** Checks a stored value's version and hands its members to `read`, which throws if they are wrong. */
export function unseal<T>(value: string, read: (members: unknown, version: number) => T): T {
  try {
    const members = versioned.parse(JSON.parse(value));
    if (members.version > FORMAT_VERSION) throw new UnreadableError("newer");
    return read(members, members.version);
  } catch (error) {
    throw error instanceof UnreadableError ? error : new UnreadableError("damaged", error);
  }
}
