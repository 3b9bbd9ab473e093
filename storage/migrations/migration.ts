import type { Collection } from "@/rules/core/model";

export type OldRow = Record<string, unknown>;

/** How the rows of each collection change from one version to the next. Others stay as they are. */
export type Migration = Partial<Record<Collection, (row: OldRow) => OldRow>>;
