import { z } from "zod";
import { id, millis, period, side } from "./fields";

const starts = z.array(z.object({ period, at: z.int() }));

/** One use of Swap ends. */
const swap = z.object({
  period,
  /** The last event that came before it. */
  afterId: z.int(),
  /** How many of the timeline's retimings came before it. */
  afterRetimings: z.int().optional(),
  /** Whether the places entered by then were turned with it. */
  turned: z.boolean(),
});

export const matchRows = {
  matches: z.object({
    id,
    homeTeamId: id,
    awayTeamId: id,
    date: z.iso.date(),
    competition: z.string(),
    periodLengthMin: z.int().min(1),
    /** Two halves and two periods of extra time, or four quarters. */
    playedIn: z.enum(["halves", "quarters"]),
    /** The length of each period of extra time. */
    extraLengthMin: z.int().min(1),
    /** Set by choosing a formation. Eleven, if this is left out. */
    playersASide: z.int().min(1).optional(),
    status: z.enum(["setup", "live", "paused", "finished"]),
    currentPeriod: period,
    /** The clock's reading at `runningSince`, or where it stopped. */
    clockMs: millis,
    /** The steady time from which the clock runs on; `null` while it is stopped. */
    runningSince: z.int().nullable(),
    /** How far the phone's time has jumped. Less this, it is the steady time that the clock keeps. */
    jumpedMs: z.int().optional(),
    /** Where the clock stood when each period was left. */
    periodsLeft: z
      // Only format 2 stored `runningAt`, a time at which the clock read that.
      .array(z.object({ period, clockMs: millis, runningAt: z.int().optional() }))
      .optional(),
    /** What the clock did, in steady time. Until its first change, the entries tell it. */
    timeline: z
      .object({
        starts,
        stops: z.array(
          z.object({
            period,
            from: z.int(),
            to: z.int().optional(),
            /** It came with a change of period. */
            switched: z.boolean().optional(),
          }),
        ),
        /** Each time that the entries of `periods` were timed by `starts`. A shift changes no period. */
        retimings: z
          .array(z.object({ periods: z.array(period), starts, isShift: z.boolean() }))
          .optional(),
        /** Nothing is guessed from the entries made before this. */
        mendedAt: z.int().optional(),
      })
      .optional(),
    /** The periods in which the analyst sees the home team attack to the left. */
    homeAttacksLeft: z.array(period),
    swaps: z.array(swap).optional(),
    isSample: z.boolean(),
    /** The earlier format that first stored it. Neither recorded a swap, nor format 1 `timedBy`. */
    fromFormat: z.literal([1, 2]).optional(),
  }),
  /** The kicks of a shoot-out, in the order taken. They count in no other figure. */
  kicks: z.object({
    id: z.int().min(1),
    matchId: id,
    side,
    playerId: id.nullable(),
    scored: z.boolean(),
  }),
};
