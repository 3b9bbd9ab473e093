import type { z } from "zod";
import { entryRows } from "@/rules/core/rows/entries";
import type { LOCALES, PERIODS, POSITIONS, SIDES } from "@/rules/core/rows/fields";
import { libraryRows } from "@/rules/core/rows/library";
import { matchRows } from "@/rules/core/rows/match";
import { patternRows } from "@/rules/core/rows/patterns";
import { settingsRows } from "@/rules/core/rows/settings";
import { teamRows } from "@/rules/core/rows/teams";
import { videoRows } from "@/rules/core/rows/video";

export { LIMITS, LOCALES, PERIODS, POSITIONS, SIDES } from "@/rules/core/rows/fields";

/** The row of each collection. Users' stored data depends on these: see docs/storage.md. */
export const schemas = {
  ...teamRows,
  ...matchRows,
  ...libraryRows,
  ...entryRows,
  ...settingsRows,
  ...videoRows,
  ...patternRows,
};

export type Collection = keyof typeof schemas;
export type Row<C extends Collection> = z.infer<(typeof schemas)[C]>;
export type Tables = { readonly [C in Collection]: readonly Row<C>[] };
export const COLLECTIONS = Object.keys(schemas) as Collection[];

export type Side = (typeof SIDES)[number];
export type Period = (typeof PERIODS)[number];
export type Position = (typeof POSITIONS)[number];
export type Locale = (typeof LOCALES)[number];
export type Team = Row<"teams">;
export type Player = Row<"players">;
export type Match = Row<"matches">;
export type MatchPlayer = Row<"matchPlayers">;
export type Category = Row<"categories">;
export type ActionType = Row<"actionTypes">;
export type Grid = Row<"grids">;
export type GridCell = Row<"gridCells">;
export type MatchEvent = Row<"events">;
export type Substitution = Row<"substitutions">;
export type Booking = Row<"bookings">;
export type Note = Row<"notes">;
export type VideoAttachment = Row<"videos">;
export type Pattern = Row<"patterns">;
export type Settings = Row<"settings">;
export type Entry = MatchEvent | Substitution | Booking | Note;

export type HalfEntry = Row<"halfEntries">;
export type Status = MatchPlayer["status"];
export type Adjective = ActionType["adjectives"][number];
export type ActionKind = NonNullable<ActionType["kind"]>;
export type Outcome = NonNullable<Adjective["outcome"]>;
