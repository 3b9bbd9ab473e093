import { Dimensions, Platform, type GestureResponderEvent } from "react-native";
import {
  Gesture,
  PointerType,
  type GestureType,
  type TouchData,
} from "react-native-gesture-handler";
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

/** How far in from each side edge a swipe is the system's way back, in points. */
export const BACK_GESTURE = Platform.OS === "android" ? 30 : 0;

const inWindow = (touch: TouchData): WindowPoint => ({ x: touch.absoluteX, y: touch.absoluteY });

/**
 * A gesture that never activates, since one that does cancels every other touch. A pan ends by itself
 * as the last finger lifts, which a phone needs; but in a browser it loses a finger that leaves its view.
 */
function idleGesture(): GestureType {
  return Platform.OS === "web" ? Gesture.Manual() : Gesture.Pan().minDistance(NEVER);
}

const hasStrayed = (from: Point, to: Point): boolean =>
  Math.hypot(to.x - from.x, to.y - from.y) > TAP_REACH;

function mayBeSwipeBack({ absoluteX }: TouchData): boolean {
  const fromEdge = Math.min(absoluteX, Math.abs(Dimensions.get("window").width - absoluteX));
  return BACK_GESTURE > 0 && fromEdge < BACK_GESTURE;
}

/** Lands the finger that is being held back, if there is one. */
let landHeldBack: (() => void) | undefined;

/**
 * Android hands over the start of a back swipe as a touch, and then cancels it. So a finger at the
 * edge lands only once it lifts or moves on, or another comes down.
 */
function heldBack(from: Point, land: () => Finger | void): Finger {
  let finger: Finger | undefined;
  function release(): void {
    if (landHeldBack !== release) return;
    landHeldBack = undefined;
    finger = land() ?? undefined;
  }
  landHeldBack = release;
  return {
    move(to) {
      if (hasStrayed(from, to)) release();
      finger?.move?.(to);
    },
    lift(at) {
      if (at) release();
      else if (landHeldBack === release) landHeldBack = undefined;
      finger?.lift?.(at);
    },
  };
}

/** Tracks each finger on a view by itself. React Native's responder serves one finger at a time. */
export function trackFingers(current: () => FingerRules, testID: string): GestureType {
  const fingers = new Map<number, Finger>();

  function land(touch: TouchData): void {
    const { onLand, buttonAt, repeats, guard } = current();
    const buttonInWindow =
      buttonAt &&
      (({ x, y }: WindowPoint) =>
        buttonAt({ x: x - touch.absoluteX + touch.x, y: y - touch.absoluteY + touch.y }));
    end(touch, null);
    landHeldBack?.();
    if (!guard(inWindow(touch), repeats, buttonInWindow)) return;
    // A view that goes from under the finger never hears of its lift.
    noteLift(inWindow(touch));
    const finger = mayBeSwipeBack(touch) ? heldBack(touch, () => onLand(touch)) : onLand(touch);
    fingers.set(touch.id, finger ?? {});
  }

  function end(touch: TouchData, at: Point | null): void {
    const finger = fingers.get(touch.id);
    fingers.delete(touch.id);
    if (finger && at) noteLift(inWindow(touch));
    finger?.lift?.(at);
  }

  return idleGesture()
    .runOnJS(true)
    .withTestId(testID)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      // A browser's key presses the button that has the focus, through `asButton`. Android gives
      // the same type to any finger but the first on the screen.
      if (Platform.OS !== "web" || pointerType !== PointerType.KEY) changedTouches.forEach(land);
    })
    .onTouchesMove(({ changedTouches }) =>
      changedTouches.forEach((touch) => fingers.get(touch.id)?.move?.(touch)),
    )
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach((touch) => end(touch, touch)))
    .onTouchesCancelled(({ changedTouches }) =>
      changedTouches.forEach((touch) => end(touch, null)),
    );
}

/** A view's `onTouchEnd`. Without it, a browser would then click on what the touch uncovered. */
export function endQuietly(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** A finger that acts as it lifts, unless it has strayed from where it landed. */
export function onRelease(from: Point, act: () => void, settle?: () => void): Finger {
  return {
    lift(at) {
      settle?.();
      if (at && !hasStrayed(from, at)) act();
    },
  };
}
