import { z } from "zod";

export const LIMITS = {
  events: 10_000,
  noteLength: 1000,
  teamName: 40,
  playerName: 60,
  shirtNumber: 99,
  gridRows: 4,
  gridCols: 7,
  gridMinCells: 2,
  rating: 10,
} as const;

export const SIDES = ["home", "away"] as const;
export const PERIODS = [1, 2, 3, 4] as const;
export const POSITIONS = ["GK", "DF", "MF", "FW"] as const;
export const LOCALES = ["en", "es", "it"] as const;

const id = z.string().min(1);
const color = z.string().regex(/^#[0-9a-f]{6}$/i);
const millis = z.int().min(0);
const period = z.literal(PERIODS);
const fraction = z.number().min(0).max(1);
const side = z.enum(SIDES);
const status = z.enum(["starter", "reserve", "out"]);
/** `null` while a preset keeps its own name, which then follows the language. */
const presetName = z.string().min(1).nullable();
/** Whether this counts as a goal, and for whom, seen from the team that the event is credited to. */
const goal = z.enum(["for", "against"]).nullable();
/** Entries share one sequence of ids, which is the order in which they were entered. */
const entry = { id: z.int().min(1), matchId: id, period, clockMs: millis };

const adjective = z.object({ key: id, name: presetName, goal, hidden: z.boolean() });
const drawing = {
  strokes: z.array(
    z.object({
      tool: z.enum(["line", "arrow"]),
      color,
      points: z.array(z.tuple([fraction, fraction])),
    }),
  ),
  tokens: z.array(z.object({ label: z.string(), x: fraction, y: fraction, color })),
};

/** The row of each collection. Users' stored data depends on these: see docs/storage.md. */
export const schemas = {
  teams: z.object({
    id,
    name: z.string().min(1).max(LIMITS.teamName),
    code: z.string().length(3),
    color,
    source: z.enum(["user", "bundled"]),
    /** The bundled record that this is a copy of, so that importing it again reuses the copy. */
    bundledId: id.nullable(),
    createdAt: z.int(),
    formation: z.string(),
    savedLineup: z.array(z.object({ playerId: id, status, role: z.string() })),
  }),
  players: z.object({
    id,
    teamId: id,
    number: z.int().min(1).max(LIMITS.shirtNumber),
    name: z.string().min(1).max(LIMITS.playerName),
    position: z.enum(POSITIONS),
    notes: z.string(),
    bundledId: id.nullable(),
  }),
  matches: z.object({
    id,
    homeTeamId: id,
    awayTeamId: id,
    date: z.iso.date(),
    competition: z.string(),
    periodLengthMin: z.int().min(1),
    status: z.enum(["setup", "live", "paused", "finished"]),
    currentPeriod: period,
    /** The clock's reading at `runningSince`, or where it stopped. */
    clockMs: millis,
    /** Wall-clock time from which the clock runs on; `null` while it is stopped. */
    runningSince: z.int().nullable(),
    /** The periods in which the analyst sees the home team attack to the left. */
    homeAttacksLeft: z.array(period),
    isSample: z.boolean(),
  }),
  /** `id` is the player's id. A squad member with no row is out. */
  matchPlayers: z.object({
    id,
    matchId: id,
    teamId: id,
    /** At kickoff. Later statuses come from replaying the substitutions. */
    status,
    role: z.string(),
    notes: z.string(),
    conclusion: z.string(),
    rating: z.int().min(1).max(LIMITS.rating).nullable(),
    judgment: z.string(),
  }),
  categories: z.object({ id, index: z.int().min(1).max(4), name: presetName, color }),
  actionTypes: z.object({
    id,
    categoryId: id,
    name: presetName,
    adjectives: z.array(adjective),
    asksLocation: z.boolean(),
    isShot: z.boolean(),
    goal,
    hidden: z.boolean(),
    preset: z.boolean(),
    sortIndex: z.int(),
  }),
  grids: z.object({
    id,
    name: presetName,
    rows: z.int().min(1).max(LIMITS.gridRows),
    cols: z.int().min(1).max(LIMITS.gridCols),
    sortIndex: z.int(),
  }),
  /** Rows and columns count from 1. An empty cell has no row. At most one binding is set. */
  gridCells: z.object({
    id,
    gridId: id,
    row: z.int().min(1).max(LIMITS.gridRows),
    col: z.int().min(1).max(LIMITS.gridCols),
    actionTypeId: id,
    boundPlayerId: id.nullable(),
    boundTeamId: id.nullable(),
    boundSide: side.nullable(),
    adjective: id.nullable(),
    skipsLocation: z.boolean(),
  }),
  events: z.object({
    ...entry,
    actionTypeId: id,
    /** The adjective's key. */
    adjective: id.nullable(),
    teamId: id.nullable(),
    playerId: id.nullable(),
    /** Home attacks towards x = 1 in every period, and y = 0 is home's left. */
    x: fraction.nullable(),
    y: fraction.nullable(),
    createdAt: z.int(),
  }),
  substitutions: z.object({ ...entry, teamId: id, outPlayerId: id, inPlayerId: id }),
  bookings: z.object({
    ...entry,
    playerId: id,
    card: z.enum(["yellow", "red"]),
    /** A red that follows from two yellows. */
    automatic: z.boolean(),
  }),
  notes: z.object({ ...entry, text: z.string().min(1).max(LIMITS.noteLength) }),
  /** The note being typed. `id` is the match's id. */
  noteDrafts: z.object({ id, period, clockMs: millis, text: z.string() }),
  /** `id` is the match's id. Offsets are the video's time at each period's kickoff. */
  videos: z.object({
    id,
    localUri: z.string().min(1),
    durationMs: millis,
    kickoffOffsetMs: millis,
    laterOffsetsMs: z.tuple([millis.nullable(), millis.nullable(), millis.nullable()]),
  }),
  patterns: z.object({ id, title: z.string().min(1), ...drawing, updatedAt: z.int() }),
  /** A drawing in progress. `id` is the id that its pattern has, or will have once saved. */
  patternDrafts: z.object({ id, title: z.string(), ...drawing }),
  settings: z.object({
    id: z.literal("settings"),
    defaultPlayerId: id.nullable(),
    defaultTeamId: id.nullable(),
    /** `null` follows the device. */
    locale: z.enum(LOCALES).nullable(),
    sampleLoaded: z.boolean(),
    activeGridId: id.nullable(),
  }),
};

export type Collection = keyof typeof schemas;
export type Row<C extends Collection> = z.infer<(typeof schemas)[C]>;
export type Tables = { readonly [C in Collection]: readonly Row<C>[] };
export const COLLECTIONS = Object.keys(schemas) as Collection[];

export type Side = (typeof SIDES)[number];
export type Period = (typeof PERIODS)[number];
export type Position = (typeof POSITIONS)[number];
export type Locale = (typeof LOCALES)[number];
export type Status = z.infer<typeof status>;
export type Adjective = z.infer<typeof adjective>;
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

/** What a rule needs from the outside world to create rows. */
export type Mint = { newId: () => string; now: number };
