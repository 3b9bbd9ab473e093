import { createSelector } from "reselect";
import type { Change } from "./change";
import type { Collection, Match, Tables } from "./model";
import { required } from "./refusal";
import { USUAL_FORMAT, type MatchFormat } from "./time";

/** Everything that goes when the match is replaced. Teams, the library and patterns stay. */
export const MATCH_COLLECTIONS: readonly Collection[] = [
  "matches",
  "matchPlayers",
  "events",
  "substitutions",
  "bookings",
  "notes",
  "noteDrafts",
  "halfEntries",
  "kicks",
  "videos",
];

export function selectMatch(tables: Tables): Match | undefined {
  return tables.matches[0];
}

/** The same format is the same object, whatever else changes in the match. */
export const selectFormat: (tables: Tables) => MatchFormat = createSelector(
  [
    (tables: Tables) => (selectMatch(tables) ?? USUAL_FORMAT).playedIn,
    (tables: Tables) => (selectMatch(tables) ?? USUAL_FORMAT).periodLengthMin,
    (tables: Tables) => (selectMatch(tables) ?? USUAL_FORMAT).extraLengthMin,
  ],
  (playedIn, periodLengthMin, extraLengthMin) => ({ playedIn, periodLengthMin, extraLengthMin }),
);

export function requireMatch(tables: Tables): Match {
  return required(selectMatch(tables));
}

export function changeMatch(tables: Tables, fields: Partial<Match>): Change {
  return { matches: { put: [{ ...requireMatch(tables), ...fields }] } };
}
