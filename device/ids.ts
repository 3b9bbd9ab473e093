import { randomUUID } from "expo-crypto";
import type { Creation } from "@/rules/core/creation";

export const randomId: () => string = randomUUID;

/** Call it before the rule that needs it, never inside: a rule may be run again. */
export function newCreation(): Creation {
  return { now: Date.now(), idSeed: randomUUID() };
}
