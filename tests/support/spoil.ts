import type { Collection } from "@/rules/core/model";

/** One key of `values`, with `fields` set in its row `at`. An event's fields go by their position. */
export function spoil(
  values: Record<string, string>,
  collection: Collection,
  at: number,
  fields: object,
) {
  const stored = JSON.parse(values[collection]!);
  Object.assign(stored.rows[at], fields);
  return { [collection]: JSON.stringify(stored).padEnd(1025) };
}
