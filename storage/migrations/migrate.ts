import type { Collection } from "@/rules/core/model";
import type { Migration, OldRow } from "./migration";
import { toFormat2 } from "./toFormat2";
import { toFormat3 } from "./toFormat3";

/** The step from each released version to the next. Today's has none. */
const MIGRATIONS: Record<number, Migration> = { 1: toFormat2, 2: toFormat3 };

/**
 * A row that was stored in `version`, in today's format. It is checked afterwards, so one that a
 * step cannot make sense of is handed on as it is.
 */
export function migrate(collection: Collection, row: unknown, version: number): unknown {
  if (!(version in MIGRATIONS) || typeof row !== "object" || row === null) return row;
  try {
    const next = MIGRATIONS[version]?.[collection]?.(row as OldRow) ?? row;
    return migrate(collection, next, version + 1);
  } catch {
    return row;
  }
}
