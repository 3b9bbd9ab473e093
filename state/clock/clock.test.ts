import { AppState } from "react-native";
import { guessMend } from "@/rules/clock/guess";
import { giveStartTimes } from "@/rules/clock/startTimes";
import { MINUTE } from "@/rules/core/time";
import { connect, perform, useTables } from "@/state/core/tables";
import { takeToastAction, useToast } from "@/state/core/toast";
import { createMemoryRepository } from "@/storage/repository";
import { running } from "@/tests/support/clock";
import { emptyMatch, KICKOFF, longMatch } from "@/tests/support/matches";
import { finishMatch, resumeClock, stampTime, switchPeriod, toggleClock } from "./clock";
import { changeClock, settingTo } from "./clockChanges";

import "@/state/effects";

function at(wall: number, uptime: number) {
  jest.spyOn(Date, "now").mockReturnValue(KICKOFF + wall);
  jest.spyOn(performance, "now").mockReturnValue(uptime);
}

function start() {
  at(0, 0);
  connect(createMemoryRepository(), emptyMatch(), { unreadable: [], unwritten: {} });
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
  connect(createMemoryRepository(), running(emptyMatch()), { unreadable: [], unwritten: {} });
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

const acceptGuess = () =>
  changeClock((tables, now) => giveStartTimes(tables, guessMend(tables, now)!, now), "set");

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
  acceptGuess();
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
  acceptGuess();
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
});

test("tags on either side of a jump are mended alike", () => {
  start();
  tagAt(46);
  at(50 * MINUTE - HOUR, 50 * MINUTE);
  expect(minutesShown()).toBe(50);
  [62, 63].forEach(tagAt);
  acceptGuess();
  expect(times().join(" ")).toBe("1,46 2,0 2,1");
});

test("choosing a period says that it reopens a finished match", () => {
  start();
  pass(30);
  finishMatch();
  switchPeriod(2);
  expect(useToast.getState().toast?.text).toMatch(/^The match is reopened\. Second half/);
});
