import { emptying, mergeChanges, type Change } from "@/rules/core/change";
import { MATCH_COLLECTIONS } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { changeSettings, defaultFields } from "@/rules/core/settings";

/** Wipes the match, and perhaps the teams. The library, grids, patterns and language stay. */
export function wipe(tables: Tables, withTeams: boolean): Change {
  return mergeChanges(
    emptying(tables, MATCH_COLLECTIONS),
    withTeams ? emptying(tables, ["teams", "players"]) : {},
    changeSettings(tables, { ...defaultFields(null), sampleLoaded: false }),
  );
}
