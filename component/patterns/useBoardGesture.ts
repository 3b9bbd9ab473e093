import { useRef, type RefObject } from "react";
import { Keyboard, type View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { noteLift, useBounceGuard } from "@/component/touch/bounce";
import type { Point } from "@/rules/core/pitch";
import { drawsStrokes } from "@/rules/patterns/touch";
import { VIEWS } from "@/rules/patterns/views";
import { landFinger, liftFinger, moveFinger, useBoard } from "@/state/patterns/board";
import { TOUCH } from "@/theme/tokens";
import { touchedPoint, type BoardFrame } from "./boardFrame";

/** In points: how far a thumb may roll and still be tapping. */
const ROLL = 8;

/** One finger on the board, behind the bounce guard, and the ref of the view that takes it. */
export function useBoardGesture(
  id: string,
  frame: BoardFrame,
): [RefObject<View | null>, PanGesture] {
  const surface = useRef<View>(null);
  const counts = useBounceGuard(surface);
  const finger = {
    reach: Math.max(VIEWS[frame.view].tokenRadius, TOUCH / 2 / frame.scale),
    roll: ROLL / frame.scale,
  };
  const move = (touch: Point): void => moveFinger(id, touchedPoint(frame, touch));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId("board")
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      // A bounce draws no stroke, so an arrow may start at once from the tip of the last.
      const repeats = drawsStrokes(useBoard.getState().tool);
      if (!counts({ x: touch.absoluteX, y: touch.absoluteY }, repeats)) return;
      landFinger(id, touchedPoint(frame, touch), finger);
      if (!useBoard.getState().labelling) Keyboard.dismiss();
    })
    .onStart(move)
    .onUpdate(move)
    .onEnd((touch, lifted) => {
      if (lifted) move(touch);
    })
    // Also when the system or a second finger interrupts: what was drawn so far is kept.
    .onFinalize((touch) => {
      noteLift({ x: touch.absoluteX, y: touch.absoluteY });
      liftFinger(id);
    });
  return [surface, gesture];
}
