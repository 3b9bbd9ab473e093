import { lastWitnessed } from "@/rules/clock/clock";
import { timePassed, type Watch } from "@/rules/clock/jumps";
import { reading, readingAt, steadyAt } from "@/rules/clock/reading";
import { changeMatch, selectMatch } from "@/rules/core/currentMatch";
import { perform, useTables } from "@/state/core/tables";

/** Unset until the stored data is open. */
let watch: Watch | undefined;
let away = false;

/** The phone's time less its jumps. A new jump is stored, so this is not for use while drawing. */
export function steadyTime(mayHaveSlept = away): number {
  const [before, match] = [watch, selectMatch(useTables.getState())];
  const now = { wall: Date.now(), uptime: performance.now() };
  if (before) {
    const passed = timePassed(before, now, mayHaveSlept);
    watch = passed.watch;
    const jumpMs = now.wall - before.wall - passed.elapsedMs;
    if (match && jumpMs !== 0) {
      perform((tables) => changeMatch(tables, { jumpedMs: (match.jumpedMs ?? 0) + jumpMs }));
    } else if (match?.runningSince && passed.elapsedMs < 0) {
      // A leap that was taken for sleep comes off again, and the clock may have been stored since.
      const clockMs = readingAt(match, steadyAt(match, before.wall)) + passed.elapsedMs;
      perform((tables) => changeMatch(tables, reading(match, clockMs, steadyAt(match, now.wall))));
    }
  }
  return steadyAt(selectMatch(useTables.getState()), now.wall);
}

/** The steady time for a change to the clock. */
export function timeOfChange(): number {
  const at = steadyTime();
  // The analyst has seen the clock and acted on it, so no earlier leap is taken off it any more.
  if (watch) watch.leapMs = 0;
  return at;
}

/** Call once the stored data is open: the phone's time may have been set back since the last run. */
export function watchPhoneTime(): void {
  const tables = useTables.getState();
  const wall = lastWitnessed(tables) + (selectMatch(tables)?.jumpedMs ?? 0);
  watch = { wall, uptime: performance.now(), leapMs: 0 };
  steadyTime(true);
}

export function noteAppState(state: string): void {
  // Word that the app has left can arrive after the phone has slept.
  const now = steadyTime(true);
  away = state !== "active";
  const match = selectMatch(useTables.getState());
  // Leaving stores how far the clock has got, so that no later change of time sets it back.
  if (state === "background" && match && match.runningSince !== null) {
    perform((tables) => changeMatch(tables, reading(match, readingAt(match, now), now)));
  }
}
