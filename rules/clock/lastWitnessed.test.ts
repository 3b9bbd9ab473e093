import { after, KICKOFF, longMatch } from "@/tests/support/matches";
import { lastWitnessed, startClock } from "./clock";

const running = after(longMatch(1), (tables) => startClock(tables, KICKOFF));

/** Each event as its clock time, and the phone's time since kickoff when it was made. */
function witnessed(...times: [clockMs: number, wall: number][]) {
  const events = times.map(([clockMs, wall], at) => ({
    ...running.events[0]!,
    id: at + 1,
    clockMs,
    createdAt: KICKOFF + wall,
  }));
  return lastWitnessed({ ...running, events }) - KICKOFF;
}

test("the last tag shows how far the clock got, though its two times differ by a moment", () => {
  expect(witnessed([10_000, 10_000], [20_000, 20_001])).toBe(20_001);
});

test("an event whose time was edited is passed over", () => {
  expect(witnessed([10_000, 10_000], [5_000, 20_000])).toBe(10_000);
});

test("an event made before the phone's time was set back proves nothing", () => {
  expect(witnessed([10_000, 3_610_000])).toBe(0);
});
