import { z } from "zod";
import { fraction, id, LIMITS, millis, period } from "./fields";

/** When something happened in the match, and how that time was come by. */
const stamp = {
  period,
  clockMs: millis,
  /** The phone's time when it was entered. Of what format 1 stored, only events have it. */
  createdAt: z.int().optional(),
  /** Left out when the time is the match clock's. */
  timedBy: z.enum(["video", "hand"]).optional(),
  /** Of a tag from the video that is saved as 00:00: how long before the kickoff its frame is. */
  earlyMs: millis.optional(),
};
/** Entries share one sequence of ids, which is the order in which they were entered. */
const entry = { id: z.int().min(1), matchId: id, ...stamp };

/** The starred entries are the playlist. A starred moment is a note, which may have no text. */
const star = {
  starred: z.literal(true).optional(),
  /** The line that goes with its clip. */
  caption: z.string().min(1).max(LIMITS.noteLength).optional(),
};

export const entryRows = {
  events: z.object({
    kind: z.literal("event"),
    ...entry,
    ...star,
    actionTypeId: id,
    /** The adjective's key. */
    adjective: id.nullable(),
    teamId: id.nullable(),
    playerId: id.nullable(),
    /** Home attacks towards x = 1 in every period, and y = 0 is home's left. */
    x: fraction.nullable(),
    y: fraction.nullable(),
    /** A shot that was tagged in Follow: it is unfinished until it has a place, or that is skipped. */
    awaitsPlace: z.literal(true).optional(),
    createdAt: z.int(),
  }),
  substitutions: z.object({
    kind: z.literal("substitution"),
    ...entry,
    ...star,
    teamId: id,
    outPlayerId: id,
    inPlayerId: id,
  }),
  bookings: z.object({
    kind: z.literal("booking"),
    ...entry,
    ...star,
    playerId: id,
    card: z.enum(["yellow", "red"]),
    /** A red that follows from two yellows. */
    automatic: z.boolean(),
  }),
  notes: z.object({
    kind: z.literal("note"),
    ...entry,
    ...star,
    playerId: id.optional(),
    text: z.string().max(LIMITS.noteLength),
  }),
  /** The note being typed. `id` is the match's id. */
  noteDrafts: z.object({ id, ...stamp, playerId: id.optional(), text: z.string() }),
  /** A substitution or booking that was begun. */
  halfEntries: z.object({
    kind: z.enum(["substitution", "booking"]),
    ...entry,
    /** Who leaves, or who is booked. */
    playerId: id.nullable(),
  }),
};
