import { z } from "zod";
import type { Keyed, Patch } from "@/rules/core/change";
import { COLLECTIONS, type Collection } from "@/rules/core/model";
import { seal, unseal } from "./envelope";
import { checkRows, createFormat } from "./format";

/** What is to become of one key: its new value, the patch that leads to it, or both. */
export type Step = { value?: string; patch?: Patch<Keyed> };
export type Steps = Map<Collection, Step>;

const collection = z.enum(COLLECTIONS);
const storedPatch = z.object({
  put: z.array(z.unknown()).default([]),
  remove: z.array(z.union([z.string(), z.int()])).default([]),
});
const storedJournal = z.object({
  values: z.record(z.string(), z.string()),
  patches: z.record(z.string(), storedPatch).default({}),
});

/** Each step goes in its shorter form, so a deletion from a full key takes next to no room. */
export function encodeJournal(steps: Steps): string {
  const values: Record<string, string | undefined> = {};
  const patches: Record<string, Step["patch"]> = {};
  for (const [key, { value, patch }] of steps) {
    if (patch && JSON.stringify(patch).length < (value?.length ?? Infinity)) patches[key] = patch;
    else values[key] = value;
  }
  return seal(`"values":${JSON.stringify(values)},"patches":${JSON.stringify(patches)}`);
}

/** Throws an `UnreadableError` unless every step is fit to be taken. */
export function decodeJournal(stored: string): Steps {
  return unseal(stored, (members, version) => {
    const { values, patches } = storedJournal.parse(members);
    const steps: Steps = new Map();
    for (const [key, value] of Object.entries(values)) {
      createFormat().decode(collection.parse(key), value);
      steps.set(collection.parse(key), { value });
    }
    for (const [key, { put, remove }] of Object.entries(patches)) {
      const { rows, setAside } = checkRows(collection.parse(key), put, version);
      if (setAside.length > 0) throw new RangeError(`A row for ${key} is damaged`);
      steps.set(collection.parse(key), { patch: { put: rows, remove } });
    }
    return steps;
  });
}
