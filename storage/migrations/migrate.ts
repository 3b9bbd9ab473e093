import type { Collection } from "@/rules/core/model";
import { FORMAT_VERSION } from "@/storage/envelope";
import type { Migration, OldRow } from "./migration";
import { toFormat2 } from "./toFormat2";

/** The step from each released version to the next. */
const MIGRATIONS: Record<number, Migration> = { 1: toFormat2 };

/** A row that was stored in `version`, in today's format. It is checked afterwards. */
export function migrate(collection: Collection, row: OldRow, version: number): OldRow {
  if (version >= FORMAT_VERSION) return row;
  return migrate(collection, MIGRATIONS[version]?.[collection]?.(row) ?? row, version + 1);
}
