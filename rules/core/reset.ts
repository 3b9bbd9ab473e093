import { MATCH_COLLECTIONS } from "@/rules/match/match";
import { emptying, mergeChanges, type Change } from "./change";
import type { Tables } from "./model";
import { changeSettings, defaultFields } from "./settings";

/** Wipes the match, and perhaps the teams. The library, grids, patterns and language stay. */
export function wipe(tables: Tables, withTeams: boolean): Change {
  return mergeChanges(
    emptying(tables, MATCH_COLLECTIONS),
    withTeams ? emptying(tables, ["teams", "players"]) : {},
    changeSettings(tables, { ...defaultFields(null), sampleLoaded: false }),
  );
}
