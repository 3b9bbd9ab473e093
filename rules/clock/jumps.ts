import { MINUTE, SECOND } from "@/rules/core/time";

/** The phone's time, which can be set, and how long it has been awake, which cannot. */
export type Sample = { wall: number; uptime: number };

export type Watch = Sample & {
  /** The last long leap ahead that was taken for sleep. */
  leapMs: number;
};

const SHORTEST_LEAP_MS = 30 * MINUTE;
const SAME_LEAP_MS = 5 * SECOND;

/**
 * How far a running clock moves between two looks at the phone's time. While the app is open, that
 * is the uptime whenever the two disagree. Uptime stops in sleep, so after `mayHaveSlept` a leap
 * ahead counts, until a jump back by the same amount shows it to have been none.
 */
export function timePassed(
  before: Watch,
  now: Sample,
  mayHaveSlept: boolean,
): { elapsedMs: number; watch: Watch } {
  const wallMs = now.wall - before.wall;
  const awakeMs = Math.round(now.uptime - before.uptime);
  const jumpMs = wallMs - awakeMs;
  const watch = { ...before, ...now };
  if (before.leapMs > 0 && Math.abs(jumpMs + before.leapMs) < SAME_LEAP_MS) {
    return { elapsedMs: wallMs, watch: { ...watch, leapMs: 0 } };
  }
  if (wallMs < 0) return { elapsedMs: awakeMs, watch };
  const trusted = Math.abs(jumpMs) <= SECOND || (mayHaveSlept && jumpMs > 0);
  if (!trusted) return { elapsedMs: awakeMs, watch };
  const leapMs = jumpMs >= SHORTEST_LEAP_MS ? jumpMs : before.leapMs;
  return { elapsedMs: wallMs, watch: { ...watch, leapMs } };
}
