import { z } from "zod";
import type { Migration, OldRow } from "./migration";

/** A clock that was set and left stopped, with an open offer of true times. */
const setWithOffer = z.object({
  currentPeriod: z.int(),
  clockMs: z.int(),
  runningSince: z.null(),
  periodsLeft: z.array(z.looseObject({})).default([]),
  trueTimes: z.object({ kickoffAt: z.int(), restarts: z.literal(false).optional() }),
});

/** The entries tell again all that an offer said, except when a clock that stands was set. */
function withoutOffer(row: OldRow): OldRow {
  const { trueTimes, ...match } = row;
  const { data } = setWithOffer.safeParse(row);
  if (!data) return match;
  const { currentPeriod: period, clockMs } = data;
  const others = data.periodsLeft.filter((left) => left.period !== period);
  const runningAt = data.trueTimes.kickoffAt + clockMs;
  return { ...match, periodsLeft: [...others, { period, clockMs, runningAt }] };
}

export const clockToFormat3: Migration = {
  matches: (match) => ({ fromFormat: 2, ...withoutOffer(match) }),
};
