import { renderHook } from "@testing-library/react-native";
import { noteAppearance, noteLift, useBounceGuard, type BounceGuard } from "./bounce";

/** A control 50 points wide, starting at `left`. */
function control(left: number) {
  const getBoundingClientRect = () => ({ left, right: left + 50, top: 0, bottom: 50 });
  return renderHook(() => useBounceGuard({ current: { getBoundingClientRect } })).result.current;
}

function tap(guard: BounceGuard, x: number, repeats = false) {
  const counts = guard({ x, y: 25 }, repeats);
  if (counts) noteLift({ x, y: 25 });
  return counts;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runOnlyPendingTimers());

test("a touch within 250 ms and 32 points of the last lift is ignored", () => {
  const button = control(0);
  expect(tap(button, 5)).toBe(true);
  jest.advanceTimersByTime(249);
  expect(tap(button, 37)).toBe(false);
  jest.advanceTimersByTime(1);
  expect([tap(button, 5), tap(button, 38)]).toEqual([true, true]);
});

test("a neighbour that was already there counts, and so does a stepper's next tap", () => {
  const [left, right] = [control(0), control(50)];
  expect([tap(left, 45), tap(right, 55), tap(right, 55, true)]).toEqual([true, true, true]);
});

test("a control that has just appeared, or moved under the finger, does not", () => {
  const [first, movedUp, beside] = [control(0), control(0), control(50)];
  expect(tap(first, 45)).toBe(true);
  expect([tap(movedUp, 45), tap(control(50), 55, true)]).toEqual([false, false]);
  noteAppearance();
  expect(tap(beside, 55)).toBe(false);
});
