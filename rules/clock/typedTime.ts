import { addDays } from "date-fns";
import { z } from "zod";
import type { Period } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { tidy } from "@/rules/core/text";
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

const TIME_OF_DAY = /^(\d\d?)[:.,h ]?([0-5]\d)(?:[:., ]?([0-5]\d))? ?(?:([ap])\.? ?m\.?)?$/i;

/** Reads `15:02:30`, `15.02` or `3:02 pm` as the phone's time closest to `near` that fits it. */
export function readTimeOfDay(typed: string, near: number): number {
  const [, hour, minute, second = "0", half] = TIME_OF_DAY.exec(tidy(typed)) ?? [];
  const hours = Number(hour);
  if (!(hours <= (half ? 12 : 23))) throw new Refusal("clock.starts.timeFormat");
  const afternoon = half?.toLowerCase() === "p" ? 12 : 0;
  const isEither = !half && hours <= 12 && !hour?.startsWith("0");
  const meant = isEither ? [hours, (hours + 12) % 24] : [half ? (hours % 12) + afternoon : hours];
  return [-1, 0, 1]
    .flatMap((days) =>
      meant.map((each) => addDays(near, days).setHours(each, Number(minute), Number(second), 0)),
    )
    .reduce((best, at) => (Math.abs(at - near) < Math.abs(best - near) ? at : best));
}
