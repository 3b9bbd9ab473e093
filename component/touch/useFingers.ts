import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import type { GestureType } from "react-native-gesture-handler";
import { useBounceGuard } from "./bounce";
import { trackFingers, type FingerRules } from "./fingers";

/** The gesture that tracks each finger on `view`, behind the bounce guard. It is made once. */
export function useFingers(
  view: RefObject<View | null>,
  rules: Omit<FingerRules, "guard">,
  testID: string,
): GestureType {
  const guard = useBounceGuard(view);
  const latest = useRef({ ...rules, guard });
  useLayoutEffect(() => {
    latest.current = { ...rules, guard };
  });
  // eslint-disable-next-line react-hooks/refs -- it is read at a touch, never while rendering
  return useState(() => trackFingers(() => latest.current, testID))[0];
}
