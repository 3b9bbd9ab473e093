import { useRef, type ReactElement, type ReactNode } from "react";
import type { StyleProp, View, ViewProps, ViewStyle } from "react-native";
import Animated, { useSharedValue } from "react-native-reanimated";
import type { Point } from "@/rules/core/pitch";
import { asButton } from "./activation";
import { FingerDetector } from "./FingerDetector";
import { onRelease, type Finger } from "./fingers";

const PRESSED = 0.6;

type Props = Pick<ViewProps, "accessibilityHint"> & {
  /** Given for a button that is on or off. */
  chosen?: boolean;
  onTouch: () => void;
  /** Left out, it is named by its text. */
  label?: string;
  /** It waits for the finger to lift, as it must if it deletes, lies in a list or goes away. */
  waits?: boolean;
  /** Steppers, nudges and video skips count every tap, however quick. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

/**
 * A button of a tagging screen. It acts as the finger lands, so a sliding or lingering tap still
 * counts, and it works whatever other fingers are doing.
 */
export function TouchDown(props: Props): ReactElement {
  const { onTouch, label, chosen, waits, repeats, style, ...rest } = props;
  const view = useRef<View>(null);
  const opacity = useSharedValue(1);
  const settle = (): void => opacity.set(1);

  function onLand(at: Point): Finger {
    opacity.set(PRESSED);
    if (waits) return onRelease(at, onTouch, settle);
    onTouch();
    return { lift: settle };
  }

  return (
    <FingerDetector
      view={view}
      rules={{ onLand, repeats }}
      touchAction={waits ? "pan-y" : "none"}
      testID={rest.testID ?? label ?? ""}
    >
      <Animated.View
        ref={view}
        collapsable={false}
        style={[style, { opacity }]}
        {...asButton(label, () => onTouch(), chosen)}
        {...rest}
      />
    </FingerDetector>
  );
}
