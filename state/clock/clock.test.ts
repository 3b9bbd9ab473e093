import { AppState } from "react-native";
import { MINUTE } from "@/rules/core/time";
import { connect, perform, useTables, whenWritten } from "@/state/core/tables";
import { takeToastAction } from "@/state/core/toast";
import { createMemoryRepository } from "@/storage/repository";
import { running } from "@/tests/support/clock";
import { emptyMatch, KICKOFF, longMatch } from "@/tests/support/matches";
import { resumeClock, stampTime, switchPeriod, toggleClock } from "./clock";
import { changeClock, giveTrueTimes, settingTo } from "./clockChanges";

import "@/state/effects";

function at(wall: number, uptime: number) {
  jest.spyOn(Date, "now").mockReturnValue(KICKOFF + wall);
  jest.spyOn(performance, "now").mockReturnValue(uptime);
}

function start(repository = createMemoryRepository()) {
  at(0, 0);
  connect(repository, emptyMatch());
  resumeClock();
  onAppState("active");
  toggleClock();
}

function onAppState(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

// First, since it needs the phone's time never to have been read.
test("a running clock that is opened from storage has run on", () => {
  at(5 * MINUTE, 2000);
  connect(createMemoryRepository(), running(emptyMatch()));
  resumeClock();
  expect(stampTime()?.clockMs).toBe(5 * MINUTE);
});

test("time set back by less than the time away costs the clock nothing", () => {
  start();
  onAppState("background");
  at(7 * MINUTE, 10 * MINUTE);
  onAppState("active");
  expect(stampTime()).toMatchObject({ period: 1, clockMs: 10 * MINUTE });
});

test("time that the phone spends asleep counts", () => {
  start();
  onAppState("background");
  at(10 * MINUTE, MINUTE);
  onAppState("active");
  expect(stampTime()).toMatchObject({ period: 1, clockMs: 10 * MINUTE });
});

test("a pause that follows a start which could not be saved leaves the clock stopped", async () => {
  const repository = createMemoryRepository();
  jest.spyOn(repository, "commit").mockRejectedValueOnce(new Error("Disk full"));
  start(repository);
  toggleClock();
  await whenWritten();
  expect(useTables.getState().matches[0].runningSince).toBeNull();
});

const HOUR = 60 * MINUTE;
const minutesShown = () => stampTime()!.clockMs / MINUTE;
const pass = (minutes: number) => at(minutes * MINUTE, minutes * MINUTE);
const [EVENT] = longMatch(1).events;

function tagAt(minutes: number) {
  pass(minutes);
  const stamp = stampTime()!;
  perform(({ events, matches }) => ({
    events: { put: [{ ...EVENT, ...stamp, id: events.length + 1, matchId: matches[0].id }] },
  }));
}

const times = () =>
  useTables.getState().events.map(({ period, clockMs }) => [period, clockMs / MINUTE]);

test.each([HOUR, -HOUR, MINUTE / 2, -MINUTE / 2])(
  "a jump of %d ms and back moves nothing",
  (by) => {
    start();
    at(10 * MINUTE + by, 10 * MINUTE);
    expect(minutesShown()).toBe(10);
    pass(11);
    expect(minutesShown()).toBe(11);
  },
);

test("an hour put on in the phone's settings comes off again when it is taken off there", () => {
  start();
  onAppState("background");
  at(HOUR + MINUTE, MINUTE);
  onAppState("active");
  onAppState("background");
  pass(2);
  onAppState("active");
  expect(minutesShown()).toBe(2);
});

test("Undo is right across a jump", () => {
  start();
  pass(20);
  switchPeriod(2);
  at(21 * MINUTE - HOUR, 21 * MINUTE);
  takeToastAction();
  expect(stampTime()).toMatchObject({ period: 1, clockMs: 21 * MINUTE });
});

test("tags made after a forgotten second kickoff are offered to that half", () => {
  start();
  tagAt(46);
  pass(47);
  toggleClock();
  [47.5, 62, 63].forEach(tagAt);
  pass(64);
  toggleClock();
  tagAt(65);
  giveTrueTimes();
  expect(times()).toEqual([
    [1, 46],
    [1, 47],
    [2, 0],
    [2, 1],
    [2, 3],
  ]);
  expect(minutesShown()).toBe(3);
});

test("going back to a period that was left by mistake offers its tags and its time", () => {
  start();
  pass(20);
  switchPeriod(2);
  tagAt(21);
  pass(22);
  switchPeriod(1);
  expect(minutesShown()).toBe(20);
  giveTrueTimes();
  pass(23);
  expect([times(), minutesShown()]).toEqual([[[1, 21]], 23]);
});

test("moving the entries with a clock that was never started gives them their true times", () => {
  start();
  toggleClock();
  [1, 2].forEach(tagAt);
  pass(3);
  changeClock(
    settingTo(() => 3 * MINUTE, true),
    "set",
  );
  expect(times()).toEqual([
    [1, 1],
    [1, 2],
  ]);
  expect(useTables.getState().matches[0].trueTimes).toBeUndefined();
});
