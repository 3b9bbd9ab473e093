import type { Migration } from "./migration";

export const clockToFormat3: Migration = {};
