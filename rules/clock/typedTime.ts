import { z } from "zod";
import type { Period } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { formatClock, MINUTE, parseClock, periodSpan, type MatchFormat } from "@/rules/core/time";

/** A time counted from the match's kickoff, as on television, or from the period's. */
export const READINGS = ["match", "period"] as const;
export type Reading = (typeof READINGS)[number];

/** What a time field holds. `reading` is `null` until the analyst says which he meant. */
export const typedTime = z.object({ text: z.string(), reading: z.enum(READINGS).nullable() });
export type TypedTime = z.infer<typeof typedTime>;

export const NO_TIME: TypedTime = { text: "", reading: null };

/** A known time of a period, as its field opens. */
export function typedTimeOf(clockMs: number): TypedTime {
  return { text: formatClock(clockMs), reading: "period" };
}

/** The period's own time under each reading; `match` is `null` if it cannot be television's. */
export function readingsOf(
  text: string,
  period: Period,
  format: MatchFormat,
): { period: number; match: number | null } {
  const typedMs = parseClock(text);
  const startMs = periodSpan(period, format).start * MINUTE;
  return { period: typedMs, match: startMs > 0 && typedMs >= startMs ? typedMs - startMs : null };
}

/** The period's own time. It refuses text that is no time, and a choice that is still open. */
export function readTypedTime(
  { text, reading }: TypedTime,
  period: Period,
  format: MatchFormat,
): number {
  const readings = readingsOf(text, period, format);
  if (readings.match === null || reading === "period") return readings.period;
  if (reading === "match") return readings.match;
  throw new Refusal("clock.whichReading", { time: formatClock(readings.period) });
}
