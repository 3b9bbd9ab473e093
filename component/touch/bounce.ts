import { createContext, useContext, useLayoutEffect, useState, type RefObject } from "react";
import type { View } from "react-native";

const BOUNCE_MS = 250;
const BOUNCE_POINTS = 32;

/** In points, from the window's top left corner. */
export type WindowPoint = { x: number; y: number };

/** How many touches had landed when something came into view. */
export type Appearance = { touches: number };

let touches = 0;
let lastLift: WindowPoint | null = null;
let lastTouched: { control: Appearance; button: unknown } | null = null;
let forgetting: ReturnType<typeof setTimeout> | undefined;
const screen: Appearance = { touches: 0 };

/** Those of the screen and the layers that a control is in, since it stays mounted while they hide. */
export const Appearances = createContext<readonly Appearance[]>([screen]);

/** Call as something comes into view. With no argument: a new screen, a dialog, or rows that move up. */
export function noteAppearance(appearance = screen): void {
  appearance.touches = touches;
}

export function noteLift(at: WindowPoint): void {
  lastLift = at;
  clearTimeout(forgetting);
  // A timer, not a clock: a bounce that waits behind a slow render is still queued ahead of it.
  forgetting = setTimeout(() => (lastLift = null), BOUNCE_MS);
}

function covers(view: View | null, { x, y }: WindowPoint): boolean {
  const box = view?.getBoundingClientRect();
  return !box || (x >= box.left && x <= box.right && y >= box.top && y <= box.bottom);
}

/** Names the button under a point, for a view that holds many. */
type ButtonAt = (point: WindowPoint) => unknown;

/** Takes a touch as it lands, and tells whether it counts. */
export type BounceGuard = (at: WindowPoint, repeats?: boolean, buttonAt?: ButtonAt) => boolean;

/**
 * The one bounce guard, for touches on `view`. One that lands just where the last lifted does not
 * count, unless it is on another control that was there already. One that `repeats` may be the same.
 */
export function useBounceGuard(view: RefObject<View | null>): BounceGuard {
  const around = useContext(Appearances);
  const [own] = useState<Appearance>(() => ({ touches }));
  useLayoutEffect(() => noteAppearance(own), [own]);

  return (at, repeats, buttonAt) => {
    const button = buttonAt?.(at);
    if (lastLift && Math.hypot(at.x - lastLift.x, at.y - lastLift.y) <= BOUNCE_POINTS) {
      const isSame = lastTouched?.control === own && lastTouched.button === button;
      const isNew = [own, ...around].some((appearance) => appearance.touches === touches);
      const isBeneath = buttonAt ? buttonAt(lastLift) === button : covers(view.current, lastLift);
      if (isSame ? !repeats : isNew || isBeneath) return false;
    }
    touches += 1;
    lastTouched = { control: own, button };
    return true;
  };
}
