import { PERIODS } from "@/rules/core/rows/fields";
import type { Match, Period } from "./model";
import { Refusal } from "./refusal";

export type MatchTime = { period: Period; clockMs: number };
/** A place in the match's order. With no `id`, it comes after everything entered at that time. */
export type Moment = MatchTime & { id?: number };

/** When an entry happened, when it was made by the phone's time, and whether a video timed it. */
export type Stamp = MatchTime & { createdAt: number; timedBy?: "video"; earlyMs?: number };

export type MatchFormat = Pick<Match, "playedIn" | "periodLengthMin" | "extraLengthMin">;

export const USUAL_FORMAT = halvesOf(45);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
const LONGEST_TYPED_MS = 600 * MINUTE;

/** Match order: period, then time, then the order of entry. */
export function compareMoments(a: Moment, b: Moment): number {
  const last = Number.MAX_SAFE_INTEGER;
  return compareTimes(a, b) || (a.id ?? last) - (b.id ?? last);
}

/** A period's regular length in minutes, and the match minute at which it starts. */
export function periodSpan(
  period: Period,
  { playedIn, periodLengthMin, extraLengthMin: length }: MatchFormat,
): { start: number; length: number } {
  if (period <= 2 || playedIn === "quarters") {
    return { start: (period - 1) * periodLengthMin, length: periodLengthMin };
  }
  return { start: 2 * periodLengthMin + (period - 3) * length, length };
}

/** A period's regular length in milliseconds. */
export function lengthOf(period: Period, format: MatchFormat): number {
  return periodSpan(period, format).length * MINUTE;
}

/** Added time beyond a quarter of a period is more likely the break, or the next period. */
export function longestOf(period: Period, format: MatchFormat): number {
  return lengthOf(period, format) * 1.25;
}

export function isWellPastEnd({ period, clockMs }: MatchTime, format: MatchFormat): boolean {
  return clockMs > longestOf(period, format);
}

export function nextPeriod(period: Period): Period | undefined {
  return PERIODS.find((later) => later > period);
}

/** Two halves, with extra time of a third of a half. */
export function halvesOf(periodLengthMin: number): MatchFormat {
  const extraLengthMin = Math.max(1, Math.round(periodLengthMin / 3));
  return { playedIn: "halves", periodLengthMin, extraLengthMin };
}

/** The period's own time, such as `00:30` or `46:10`. */
export function formatClock(clockMs: number): string {
  const seconds = Math.floor(clockMs / SECOND);
  const pad = (value: number): string => String(value).padStart(2, "0");
  return `${pad(Math.floor(seconds / 60))}:${pad(seconds % 60)}`;
}

/** The minute as football counts it, rounded up: `1′`, `45+2′`, `65′`. */
export function formatMinute({ period, clockMs }: MatchTime, format: MatchFormat): string {
  const { start, length } = periodSpan(period, format);
  const minute = Math.max(1, Math.ceil(Math.floor(clockMs / SECOND) / 60));
  return minute > length ? `${start + length}+${minute - length}′` : `${start + minute}′`;
}

/**
 * Reads `7:05`, `07.05` or `1:07:05` as milliseconds. On a match clock a bare `90` could be minutes
 * or seconds and is refused; `bareSeconds` is for fields that are labelled in seconds.
 */
export function parseClock(typed: string, { bareSeconds = false } = {}): number {
  const text = typed
    .normalize("NFKC")
    .trim()
    .replace(/\s*([:.,])\s*/g, "$1");
  if (!/^\d+([:.,]\d+){0,2}$/.test(text)) throw new Refusal("refusal.timeFormat");
  const parts = text.split(/[:.,]/);
  const [first = "", ...later] = parts;
  if (later.length === 0 && !bareSeconds && Number(first) > 0) {
    throw new Refusal("refusal.timeBare", { number: Number(first) });
  }
  for (const part of later) {
    if (part.length !== 2) throw new Refusal("refusal.timeDigits");
    if (Number(part) > 59) throw new Refusal("refusal.timeSeconds", { part });
  }
  const ms = parts.reduce((total, part) => total * 60 + Number(part), 0) * SECOND;
  if (ms > LONGEST_TYPED_MS) {
    throw new Refusal("refusal.timeTooLate", { limit: formatClock(LONGEST_TYPED_MS) });
  }
  return ms;
}

/** Both ends are included. */
export type Range = { from: MatchTime; to: MatchTime };

export const KICKOFF: MatchTime = { period: 1, clockMs: 0 };

export const PERIOD_END = Number.MAX_SAFE_INTEGER;

export function compareTimes(a: MatchTime, b: MatchTime): number {
  return a.period - b.period || a.clockMs - b.clockMs;
}

export function isWithin(time: MatchTime, { from, to }: Range): boolean {
  return compareTimes(from, time) <= 0 && compareTimes(time, to) <= 0;
}
