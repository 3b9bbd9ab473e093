import type { Migration } from "./migration";

export const videosToFormat3: Migration = {};
