import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import { useBounceGuard } from "./bounce";
import { trackFingers, type FingerRules, type Tracker } from "./fingers";

/** Tracks each finger on `view`, behind the bounce guard. The tracker is made once. */
export function useFingers(view: RefObject<View | null>, rules: FingerRules): Tracker {
  const guard = useBounceGuard(view);
  const latest = useRef({ ...rules, guard });
  useLayoutEffect(() => {
    latest.current = { ...rules, guard };
  });
  // eslint-disable-next-line react-hooks/refs -- it is read at a touch, never while rendering
  return useState(() => trackFingers(() => latest.current))[0];
}
