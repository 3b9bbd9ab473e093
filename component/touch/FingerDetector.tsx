import { useState, type ReactElement } from "react";
import { Gesture, GestureDetector, type GestureType } from "react-native-gesture-handler";
import type { DetectorProps, Tracker } from "./fingers";
import { useFingers } from "./useFingers";

/** Further than any finger goes, in points. */
const NEVER = 1e5;

/**
 * A gesture that never activates, since one that does cancels every other touch; a pan, since that
 * ends by itself as the last finger lifts. It heeds no `pointerType`, which Android gets wrong for
 * any finger but the first.
 */
function idleGesture({ land, move, lift, cancel }: Tracker, testID: string): GestureType {
  return Gesture.Pan()
    .minDistance(NEVER)
    .runOnJS(true)
    .withTestId(testID)
    .onTouchesDown(({ changedTouches }) => changedTouches.forEach(land))
    .onTouchesMove(({ changedTouches }) => changedTouches.forEach(move))
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(lift))
    .onTouchesCancelled(({ changedTouches }) => changedTouches.forEach(cancel));
}

/** Tracks each finger on its child. React Native's responder serves one finger at a time. */
export function FingerDetector({ view, rules, testID, children }: DetectorProps): ReactElement {
  const tracker = useFingers(view, rules);
  const [gesture] = useState(() => idleGesture(tracker, testID));
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
