import { useRef, type ReactElement } from "react";
import {
  // eslint-disable-next-line @typescript-eslint/no-restricted-imports -- this is its one use
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from "react-native";
import type { Point } from "@/rules/core/pitch";
import { noteLift, useBounceGuard, type WindowPoint } from "./bounce";
import { FingerDetector } from "./FingerDetector";
import { onRelease } from "./fingers";

type Props = Omit<PressableProps, "onPressIn"> & {
  /** Steppers, nudges and video skips count every tap, however quick. */
  repeats?: boolean;
};

/** `null` for a press by a keyboard or a screen reader. */
function pointOf(event: GestureResponderEvent | undefined): WindowPoint | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : null;
}

/** React Native's `Pressable`, which acts as the finger lifts, behind the bounce guard. */
export function Tappable({ onPress, repeats, ...props }: Props): ReactElement {
  const view = useRef<View>(null);
  const counts = useBounceGuard(view);
  const landed = useRef<boolean | null>(null);

  function land(event: GestureResponderEvent): void {
    const at = pointOf(event);
    landed.current = at && counts(at, repeats);
  }

  function lift(event: GestureResponderEvent): void {
    const at = pointOf(event);
    // A browser follows a touch with a click on whatever it uncovered, where no finger landed.
    const counted = !at || (landed.current ?? counts(at));
    landed.current = null;
    if (!counted) return;
    if (at) noteLift(at);
    onPress?.(event);
  }

  return <Pressable ref={view} onPressIn={land} onPress={lift} {...props} />;
}

/**
 * A `Tappable` that also works while a palm rests on the glass. A `Pressable` hears only the first
 * finger down, so here a gesture takes the touches. That costs too much to mount in a long list.
 */
export function AnyFingerTappable(
  props: Omit<Props, "onPress"> & { onPress: () => void },
): ReactElement {
  const { onPress, repeats, ...rest } = props;
  const view = useRef<View>(null);
  const onLand = (at: Point) => (rest.disabled ? undefined : onRelease(at, onPress));
  return (
    <FingerDetector
      view={view}
      rules={{ onLand, repeats }}
      touchAction="manipulation"
      testID={rest.testID ?? ""}
    >
      <Pressable ref={view} onPress={(event) => !pointOf(event) && onPress()} {...rest} />
    </FingerDetector>
  );
}
