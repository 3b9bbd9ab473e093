import { z } from "zod";
import { fraction, id, LIMITS, LOCALES, millis, period } from "@/rules/core/fields";

export const GESTURES = ["follow", "flick", "slide"] as const;

/** When something happened in the match, and how that time was come by. */
const stamp = {
  period,
  clockMs: millis,
  /** The phone's time when it was entered. Of what format 1 stored, only events have it. */
  createdAt: z.int().optional(),
  /** Left out when the time is the match clock's. */
  timedBy: z.enum(["video", "hand"]).optional(),
};
/** Entries share one sequence of ids, which is the order in which they were entered. */
const entry = { id: z.int().min(1), matchId: id, ...stamp };

export const taggingRows = {
  events: z.object({
    kind: z.literal("event"),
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
  substitutions: z.object({
    kind: z.literal("substitution"),
    ...entry,
    teamId: id,
    outPlayerId: id,
    inPlayerId: id,
  }),
  bookings: z.object({
    kind: z.literal("booking"),
    ...entry,
    playerId: id,
    card: z.enum(["yellow", "red"]),
    /** A red that follows from two yellows. */
    automatic: z.boolean(),
  }),
  notes: z.object({
    kind: z.literal("note"),
    ...entry,
    playerId: id.optional(),
    text: z.string().min(1).max(LIMITS.noteLength),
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
  settings: z.object({
    id: z.literal("settings"),
    defaultPlayerId: id.nullable(),
    defaultTeamId: id.nullable(),
    /** `null` follows the device. */
    locale: z.enum(LOCALES).nullable(),
    sampleLoaded: z.boolean(),
    activeGridId: id.nullable(),
    /** The substitutes who take over as the default, each for as long as his substitution stands. */
    defaultHeirs: z.array(z.object({ substitutionId: z.int(), playerId: id })).optional(),
    /** Whether the sheet rests on the shirts. */
    following: z.boolean().optional(),
    /** What a shirt then records. An accurate pass with its place, if this is left out. */
    followed: z
      .object({ actionTypeId: id, adjective: id.nullable(), skipsLocation: z.boolean() })
      .optional(),
    /** The gestures that have been used, and need no more hints. */
    learned: z.array(z.enum(GESTURES)).optional(),
    /** How long before and after its moment a clip runs. */
    clipBeforeMs: millis.optional(),
    clipAfterMs: millis.optional(),
    /** Whether the video being tagged pauses while the sheet asks. */
    pausesToAsk: z.boolean().optional(),
  }),
};
