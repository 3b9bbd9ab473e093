import { AppState } from "react-native";
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { haptics } from "@/device/haptics";
import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import * as rules from "@/rules/clock/clock";
import { SECOND, type MatchTime, type Stamp } from "@/rules/clock/time";
import type { Change, Rule } from "@/rules/core/change";
import type { Period, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { changeMatch, requireMatch, selectMatch, selectFormat } from "@/rules/match/match";
import { perform, useTables } from "./tables";
import { showToast } from "./toast";

/** Where tags take their time from: the match clock, or a video being scouted. */
export type TimeSource = {
  /** The time to show. */
  show(): MatchTime;
  /** The time for an entry made now; `null` if the source must first ask the user something. */
  stamp(): MatchTime | null;
  /** What the period selector does. */
  switchPeriod(period: Period): void;
};

/** The time on screen, in whole seconds. */
export const useShownTime = create<MatchTime>(() => ({ period: 1, clockMs: 0 }));

let lastSeen = { wall: 0, uptime: 0 };

/**
 * The phone's time. If it was set back, the running clock is anchored anew and carries on. On the
 * app's return that may show only as less time having passed than the phone has been awake.
 */
function wallTime(returning = false): number {
  const before = lastSeen;
  const { wall, uptime } = (lastSeen = { wall: Date.now(), uptime: performance.now() });
  const atLeast = Math.round(before.wall + uptime - before.uptime);
  if (wall < before.wall || (returning && wall < atLeast - SECOND)) anchor(atLeast, wall);
  return wall;
}

/** Stores the running clock's reading at `readAt` as its reading at `now`. */
function anchor(readAt: number, now: number): void {
  const match = selectMatch(useTables.getState());
  if (!match || match.runningSince === null) return;
  perform((tables) => rules.setClock(tables, rules.readingAt(requireMatch(tables), readAt), now));
}

function liveTime(): MatchTime {
  const now = wallTime();
  const match = selectMatch(useTables.getState());
  return { period: match?.currentPeriod ?? 1, clockMs: match ? rules.readingAt(match, now) : 0 };
}

const LIVE: TimeSource = { show: liveTime, stamp: liveTime, switchPeriod: switchLivePeriod };
let source = LIVE;

/** Takes the time from `next` until the returned function is called. */
export function followTime(next: TimeSource): () => void {
  source = next;
  tick();
  return () => {
    if (source === next) source = LIVE;
    tick();
  };
}

/** The stamp of an entry made now; `null` if the source must first ask the user something. */
export function stampTime(): Stamp | null {
  const time = source.stamp();
  if (!time) return null;
  const { period, clockMs } = time;
  if (source === LIVE) return { period, clockMs, createdAt: lastSeen.wall };
  return { period, clockMs, createdAt: Date.now(), timedBy: "video" };
}

/** Brings the time on screen up to date, and returns the milliseconds until its next second. */
export function tick(): number {
  const { period, clockMs } = source.show();
  const time = { period, clockMs: clockMs - (clockMs % SECOND) };
  if (!shallow(time, useShownTime.getState())) useShownTime.setState(time);
  return SECOND - (clockMs % SECOND);
}

/** Call once the stored data is open: the phone's time may have been set back since the last run. */
export function resumeClock(): void {
  lastSeen = { wall: rules.lastWitnessed(useTables.getState()), uptime: performance.now() };
  tick();
}

export function keepTimeShown(tables: Tables, before: Tables): void {
  if (tables.matches !== before.matches) tick();
}

// Leaving the app stores how far the clock has got, so that no later change of time sets it back.
AppState.addEventListener("change", (state) => {
  const now = wallTime(state === "active");
  if (state === "background") anchor(now, now);
  tick();
});

export function toggleClock(): void {
  const now = wallTime();
  const stopped = requireMatch(useTables.getState()).runningSince === null;
  const rule = stopped ? rules.startClock : rules.pauseClock;
  if (perform((tables) => rule(tables, now))) haptics.tagged();
}

/** Makes a change to the clock, and offers to bring back the clock as it would have run on. */
function withUndo(rule: Rule, text: string): void {
  const before = requireMatch(useTables.getState());
  const undo: Rule = (tables) => {
    required(tables.matches.find(({ id }) => id === before.id));
    return changeMatch(tables, rules.clockOf(before));
  };
  if (!perform(rule)) return;
  showToast({ text, action: { label: i18n.t("common.undo"), run: () => perform(undo) } });
}

function switchLivePeriod(period: Period): void {
  if (period === selectMatch(useTables.getState())?.currentPeriod) return;
  withUndo(
    (tables) => rules.switchPeriod(tables, period),
    i18n.t("tagging.periodSwitched", {
      period: periodName(i18n.t, period, selectFormat(useTables.getState())),
    }),
  );
}

export function switchPeriod(period: Period): void {
  source.switchPeriod(period);
}

export function finishMatch(): void {
  const now = wallTime();
  withUndo((tables) => rules.finishMatch(tables, now), i18n.t("tagging.matchFinished"));
}

export function reopenMatch(): void {
  perform((tables) => changeMatch(tables, { status: "paused" }));
}

/** Sets the clock to `target(its reading)`, moving this period's entries with it if asked to. */
export function setClock(target: (reading: number) => number, shift: boolean): Change | null {
  const now = wallTime();
  const set = shift ? rules.setClockAndShift : rules.setClock;
  return perform((tables) => set(tables, target(rules.readingAt(requireMatch(tables), now)), now));
}
