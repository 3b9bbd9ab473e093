import { AppState } from "react-native";
import { MINUTE } from "@/rules/clock/time";
import { createMemoryRepository } from "@/storage/repository";
import { emptyMatch, KICKOFF } from "@/tests/support/matches";
import { resumeClock, stampTime, toggleClock } from "./clock";
import { connect, useTables, whenWritten } from "./tables";
import "./effects";

function at(wall: number, uptime: number) {
  jest.spyOn(Date, "now").mockReturnValue(KICKOFF + wall);
  jest.spyOn(performance, "now").mockReturnValue(uptime);
}

function start(repository = createMemoryRepository()) {
  at(0, 0);
  connect(repository, emptyMatch());
  resumeClock();
  toggleClock();
}

function onAppState(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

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
