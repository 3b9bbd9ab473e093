import { z } from "zod";
import { Refusal } from "@/rules/core/refusal";
import type { Unreadability } from "@/rules/safety/unreadable";

export const FORMAT_VERSION = 3;

/** Android writes a value of over 2 MB, and then cannot read it back. */
const READABLE_BYTES = 2_050_000;
/** The gap lets a user delete from a full key whose rows a migration has lengthened. */
const FULL_BYTES = 1_900_000;

export class UnreadableError extends Error {
  readonly reason: Unreadability;

  constructor(reason: Unreadability, cause?: unknown) {
    super(`Stored data cannot be read: ${reason}`, { cause });
    this.reason = reason;
  }
}

/** A stored value from the JSON text of its members, such as `"rows":[]`. */
export function seal(members: string): string {
  return `{"version":${FORMAT_VERSION},${members}}`;
}

/** Passes a value through, or refuses it as more than a key can hold. */
export function checkSize(value: string, deleting: boolean): string {
  const limit = deleting ? READABLE_BYTES : FULL_BYTES;
  // A UTF-16 unit takes at most 3 bytes, so a short value need not be measured.
  if (value.length * 3 > limit && new TextEncoder().encode(value).length > limit) {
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
