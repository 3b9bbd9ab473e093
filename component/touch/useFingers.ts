import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import type { GestureType } from "react-native-gesture-handler";
import { useBounceGuard } from "./bounce";
import { gestureFor, trackFingers, type FingerRules, type Tracker } from "./fingers";

/** Tracks each finger on `view`, behind the bounce guard. The tracker is made once. */
export function useTracker(view: RefObject<View | null>, rules: FingerRules): Tracker {
  const guard = useBounceGuard(view);
  const latest = useRef({ ...rules, guard });
  useLayoutEffect(() => {
    latest.current = { ...rules, guard };
  });
  // eslint-disable-next-line react-hooks/refs -- it is read at a touch, never while rendering
  return useState(() => trackFingers(() => latest.current))[0];
}

/** The same, as a gesture for `view`'s detector. */
export function useFingers(
  view: RefObject<View | null>,
  rules: FingerRules,
  testID: string,
): GestureType {
  const tracker = useTracker(view, rules);
  return useState(() => gestureFor(tracker, testID))[0];
}
