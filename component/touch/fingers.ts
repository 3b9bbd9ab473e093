import type { ReactElement, RefObject } from "react";
import { Dimensions, Platform, type View } from "react-native";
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
};

/** Where a finger is, in its view and in the window. */
export type Touch = Point & { id: number; absoluteX: number; absoluteY: number };

/** What a view is told of its fingers. One that the system takes away is cancelled. */
export type Tracker = Record<"land" | "move" | "lift" | "cancel", (touch: Touch) => void>;

export type DetectorProps = {
  /** The child's. */
  view: RefObject<View | null>;
  rules: FingerRules;
  /** Which ways a browser may scroll from it. */
  touchAction: "none" | "pan-x" | "pan-y" | "manipulation";
  testID: string;
  children: ReactElement;
};

/** A finger that goes further than this from where it landed has left the button, in points. */
const TAP_REACH = 24;

/** How far in from each side edge a swipe is the system's way back, in points. */
export const BACK_GESTURE = Platform.OS === "android" ? 30 : 0;

const inWindow = (touch: Touch): WindowPoint => ({ x: touch.absoluteX, y: touch.absoluteY });

const hasStrayed = (from: Point, to: Point): boolean =>
  Math.hypot(to.x - from.x, to.y - from.y) > TAP_REACH;

function mayBeSwipeBack({ absoluteX }: Touch): boolean {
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

/** Tracks each finger on a view by itself. */
export function trackFingers(current: () => FingerRules & { guard: BounceGuard }): Tracker {
  const fingers = new Map<number, Finger>();

  function land(touch: Touch): void {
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

  function end(touch: Touch, at: Point | null): void {
    const finger = fingers.get(touch.id);
    fingers.delete(touch.id);
    if (finger && at) noteLift(inWindow(touch));
    finger?.lift?.(at);
  }

  return {
    land,
    move: (touch) => fingers.get(touch.id)?.move?.(touch),
    lift: (touch) => end(touch, touch),
    cancel: (touch) => end(touch, null),
  };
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
