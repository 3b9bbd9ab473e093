import type { ZodType } from "zod";
import { sampleSchema } from "@/rules/match/sample";
import { leagueSchema } from "@/rules/teams/bundled";

/** Loads and checks an asset on first use. One that cannot be read gives `null`. */
function lazily<T>(schema: ZodType<T>, load: () => unknown): () => T | null {
  let asset: T | null | undefined;
  return () => {
    try {
      if (asset === undefined) asset = schema.parse(load());
    } catch {
      asset = null;
    }
    return asset;
  };
}

export const readSample = lazily(sampleSchema, () => require("@/assets/data/sample.json"));
export const readLeague = lazily(leagueSchema, () => require("@/assets/data/squads.json"));
