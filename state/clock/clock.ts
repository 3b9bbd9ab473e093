import { AppState } from "react-native";
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { haptics } from "@/device/haptics";
import * as rules from "@/rules/clock/clock";
import { readingAt } from "@/rules/clock/reading";
import { changeMatch, requireMatch, selectMatch } from "@/rules/core/currentMatch";
import type { Period, Tables } from "@/rules/core/model";
import { KICKOFF, SECOND, type MatchTime, type Stamp } from "@/rules/core/time";
import { perform, useTables } from "@/state/core/tables";
import { changeClock } from "./clockChanges";
import { noteAppState, steadyTime, timeOfChange, watchPhoneTime } from "./phoneTime";

/** Where tags take their time from: the match clock, or a video being scouted. */
export type TimeSource = {
  /** The time to show. */
  show(): MatchTime;
  /** The time for an entry made now; `null` if the source must first ask the user something. */
  stamp(): Omit<Stamp, "createdAt"> | null;
  /** What the period selector does. */
  switchPeriod(period: Period): void;
};

/** The time on screen, in whole seconds. */
export const useShownTime = create<MatchTime>(() => ({ period: 1, clockMs: 0 }));

/** The source that stands in for the match clock, if any. */
const useTimeSource = create<{ source: TimeSource | null }>(() => ({ source: null }));

/** Whether tags take their time from the match clock. */
export function useIsLive(): boolean {
  return useTimeSource(({ source }) => source === null);
}

function liveTime(now: number): MatchTime {
  const match = selectMatch(useTables.getState());
  return match ? { period: match.currentPeriod, clockMs: readingAt(match, now) } : KICKOFF;
}

/** Takes the time from `source` until the returned function is called. */
export function takeTimeFrom(source: TimeSource): () => void {
  useTimeSource.setState({ source });
  tick();
  return () => {
    if (useTimeSource.getState().source === source) useTimeSource.setState({ source: null });
    tick();
  };
}

/** The stamp of an entry made now; `null` if the source must first ask the user something. */
export function stampTime(): Stamp | null {
  const { source } = useTimeSource.getState();
  if (!source) {
    const now = steadyTime();
    return { ...liveTime(now), createdAt: now };
  }
  const [time, createdAt] = [source.stamp(), Date.now()];
  return time && { ...time, createdAt, timedBy: "video" };
}

/** Brings the time on screen up to date, and returns the milliseconds until its next second. */
export function tick(): number {
  const { period, clockMs } = useTimeSource.getState().source?.show() ?? liveTime(steadyTime());
  const time = { period, clockMs: clockMs - (clockMs % SECOND) };
  if (!shallow(time, useShownTime.getState())) useShownTime.setState(time);
  return SECOND - (clockMs % SECOND);
}

/** Call once the stored data is open. */
export function resumeClock(): void {
  watchPhoneTime();
  tick();
}

export function keepTimeShown(tables: Tables, before: Tables): void {
  if (tables.matches !== before.matches) tick();
}

AppState.addEventListener("change", (state) => {
  noteAppState(state);
  tick();
});

/** Starts this period's clock. The kickoff takes nothing away, so it needs no way back. */
export function startClock(): boolean {
  if (requireMatch(useTables.getState()).status !== "setup") {
    return changeClock(rules.startClock, "resumed");
  }
  const at = timeOfChange();
  return perform((tables) => rules.startClock(tables, at)) !== null;
}

function pressMainButton(): boolean {
  const match = requireMatch(useTables.getState());
  if (match.runningSince !== null) return changeClock(rules.pauseClock, "paused");
  if (match.status === "finished") return changeClock(rules.startClock, "reopened");
  const next = rules.periodToStart(match);
  if (!next) return startClock();
  return changeClock((tables, now) => rules.startPeriod(tables, next, now), "started");
}

/** Pauses or starts the clock. At a break it starts the next period. */
export function toggleClock(): void {
  if (pressMainButton()) haptics.tagged();
}

export function switchPeriod(period: Period): void {
  const { source } = useTimeSource.getState();
  if (source) source.switchPeriod(period);
  else if (period !== selectMatch(useTables.getState())?.currentPeriod) {
    changeClock((tables, now) => rules.switchPeriod(tables, period, now), "switched");
  }
}

export function finishMatch(): void {
  changeClock(rules.finishMatch, "finished");
}

export function reopenMatch(): void {
  changeClock((tables) => changeMatch(tables, { status: "paused" }), "reopened");
}

/** The end of the second on the clock. */
export function shownMoment(): MatchTime {
  const { period, clockMs } = useShownTime.getState();
  return { period, clockMs: clockMs + SECOND - 1 };
}
