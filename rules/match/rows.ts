import { z } from "zod";
import { id, millis, period, side } from "@/rules/core/fields";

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
  /** The kicks of a shoot-out, in the order taken. They count in no other figure. */
  kicks: z.object({
    id: z.int().min(1),
    matchId: id,
    side,
    playerId: id.nullable(),
    scored: z.boolean(),
  }),
};
