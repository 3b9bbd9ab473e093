import { act, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { PointerType } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { Point } from "./thumb";

/** What Android calls a finger that is not the first on the screen. */
const OTHER = 3;
let [landed, down] = [0, 0];

export const styleOf = (testId: string) =>
  StyleSheet.flatten(screen.getByTestId(testId).props.style);

/** The middle of a button, in the surface that holds it. */
export function centreOf(testId: string): Point {
  const { left, top, width, height } = styleOf(testId);
  return { x: left + width / 2, y: top + height / 2 };
}

/** Lands a finger on a control that starts at the screen's left edge, as the native code reports it. */
export async function land(testId: string, from: Point) {
  const { handlers } = getByGestureTestId(testId);
  const id = ++landed;
  const pointerType = Platform.OS === "android" && down > 0 ? OTHER : PointerType.TOUCH;
  let at = from;
  const send = (kind: string) =>
    act(async () => {
      // Far below the touch before, which is then no bounce.
      const touch = { id, ...at, absoluteX: at.x, absoluteY: at.y + 1000 * id };
      handlers[kind]({ pointerType, changedTouches: [touch] });
    });
  const end = (kind: string) => {
    down -= 1;
    return send(kind);
  };
  down += 1;
  await send("onTouchesDown");
  return {
    moveTo(to: Point) {
      at = to;
      return send("onTouchesMove");
    },
    lift: () => end("onTouchesUp"),
    cancel: () => end("onTouchesCancelled"),
  };
}
