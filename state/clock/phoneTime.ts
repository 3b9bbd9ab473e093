import { lastWitnessed } from "@/rules/clock/clock";
import { timePassed, type Watch } from "@/rules/clock/jumps";
import { reading, readingAt } from "@/rules/clock/reading";
import { changeMatch, requireMatch, selectMatch } from "@/rules/core/currentMatch";
import { perform, useTables } from "@/state/core/tables";

/** Unset until the stored data is open. */
let watch: Watch | undefined;
let away = false;
/** All the time that has really passed between looks. Only its differences mean anything. */
let passedMs = 0;

/** Stores the running clock's reading at `readAt`, plus `elapsedMs`, as its reading at `now`. */
function anchor(readAt: number, elapsedMs: number, now: number): void {
  const runningSince = selectMatch(useTables.getState())?.runningSince ?? null;
  if (runningSince === null) return;
  perform((tables) => {
    const match = requireMatch(tables);
    // Run again after a failed write, it may meet a clock that has been changed since.
    if (match.runningSince !== runningSince) return {};
    // True times go by the phone's time at each entry, which a jump has spoilt.
    const trueTimes = readAt === now ? match.trueTimes : undefined;
    const clock = reading(match, readingAt(match, readAt) + elapsedMs, now);
    return changeMatch(tables, { ...clock, trueTimes });
  });
}

/** The phone's time. If it has jumped, the running clock is anchored anew and carries on. */
export function phoneTime(mayHaveSlept = away): number {
  const before = watch;
  const now = { wall: Date.now(), uptime: performance.now() };
  if (!before) return now.wall;
  const passed = timePassed(before, now, mayHaveSlept);
  watch = passed.watch;
  passedMs += Math.max(0, passed.elapsedMs);
  const jumped = now.wall < before.wall || passed.elapsedMs !== now.wall - before.wall;
  if (jumped) anchor(before.wall, passed.elapsedMs, now.wall);
  return now.wall;
}

/** The phone's time for a change to the clock, and later the time that has passed since. */
export function timeOfChange(): { at: number; since: () => { now: number; elapsedMs: number } } {
  const at = phoneTime();
  const start = passedMs;
  // The analyst has seen the clock and acted on it, so no earlier leap is taken off it any more.
  if (watch) watch.leapMs = 0;
  return { at, since: () => ({ now: phoneTime(), elapsedMs: passedMs - start }) };
}

/** Call once the stored data is open: the phone's time may have been set back since the last run. */
export function watchPhoneTime(): void {
  const wall = lastWitnessed(useTables.getState());
  watch = { wall, uptime: performance.now(), leapMs: 0 };
  phoneTime(true);
}

export function noteAppState(state: string): void {
  // Word that the app has left can arrive after the phone has slept.
  const now = phoneTime(true);
  away = state !== "active";
  // Leaving stores how far the clock has got, so that no later change of time sets it back.
  if (state === "background") anchor(now, 0, now);
}
