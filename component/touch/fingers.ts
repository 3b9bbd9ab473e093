import { Gesture, type PanGesture, type TouchData } from "react-native-gesture-handler";
import type { Point } from "@/rules/core/pitch";
import { noteLift, type BounceGuard, type WindowPoint } from "./bounce";

/** What becomes of a finger after it lands. Points are from the view's top left corner. */
export type Finger = {
  move?(to: Point): void;
  /** `at` is `null` if the system took the touch away, as a scrolling list does. */
  lift?(at: Point | null): void;
};

export type FingerRules = {
  onLand(at: Point): Finger | void;
  /** Names the button at a point, in a view that holds many. */
  buttonAt?(at: Point): unknown;
  repeats?: boolean;
  guard: BounceGuard;
};

/** Further than any finger goes, in points. */
const NEVER = 1e5;
/** A finger that goes further than this from where it landed has left the button, in points. */
const TAP_REACH = 24;

const inWindow = (touch: TouchData): WindowPoint => ({ x: touch.absoluteX, y: touch.absoluteY });

/**
 * Follows each finger on a view by itself. React Native's responder serves one finger at a time, and
 * a gesture that activates cancels every other touch, so this is a Gesture Handler pan that never
 * does. Unlike a manual gesture, it ends by itself as the last finger lifts.
 */
export function followFingers(current: () => FingerRules, testID: string): PanGesture {
  const fingers = new Map<number, Finger>();

  function land(touch: TouchData): void {
    const { onLand, buttonAt, repeats, guard } = current();
    const buttonInWindow =
      buttonAt &&
      (({ x, y }: WindowPoint) =>
        buttonAt({ x: x - touch.absoluteX + touch.x, y: y - touch.absoluteY + touch.y }));
    end(touch, null);
    if (guard(inWindow(touch), repeats, buttonInWindow)) fingers.set(touch.id, onLand(touch) ?? {});
  }

  function end(touch: TouchData, at: Point | null): void {
    const finger = fingers.get(touch.id);
    fingers.delete(touch.id);
    if (finger && at) noteLift(inWindow(touch));
    finger?.lift?.(at);
  }

  return Gesture.Pan()
    .minDistance(NEVER)
    .runOnJS(true)
    .withTestId(testID)
    .onTouchesDown(({ changedTouches }) => changedTouches.forEach(land))
    .onTouchesMove(({ changedTouches }) =>
      changedTouches.forEach((touch) => fingers.get(touch.id)?.move?.(touch)),
    )
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach((touch) => end(touch, touch)))
    .onTouchesCancelled(({ changedTouches }) =>
      changedTouches.forEach((touch) => end(touch, null)),
    );
}

/** A finger that acts as it lifts, unless it has strayed from where it landed. */
export function onRelease(from: Point, act: () => void, settle?: () => void): Finger {
  return {
    lift(at) {
      settle?.();
      if (at && Math.hypot(at.x - from.x, at.y - from.y) <= TAP_REACH) act();
    },
  };
}
