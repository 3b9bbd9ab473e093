import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { FingerDetector } from "@/component/touch/FingerDetector";
import type { Finger, FingerRules } from "@/component/touch/fingers";
import { contains, type Box } from "@/component/ui/box";
import type { Point } from "@/rules/core/pitch";

/** One of a surface's buttons. `box` is from the surface's corner. */
export type Placed = { id: string; box: Box };

type Props<Button> = {
  buttons: readonly Button[];
  onLand(button: Button, at: Point): Finger | void;
  /** It lies in a list that scrolls: up and down, or else `across`. */
  scrolls?: boolean | "across";
  style?: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
};

/**
 * Many buttons that share one gesture, which is far cheaper to mount than one each. The buttons are
 * plain views, made `asButton`; the surface works out from its layout which one a finger is on.
 */
export function Surface<Button extends Placed>(props: Props<Button>): ReactElement {
  const { buttons, onLand, scrolls, style, testID, children } = props;
  const under = (at: Point): Button | undefined => buttons.find(({ box }) => contains(box, at));
  const rules: FingerRules = {
    buttonAt: (at) => under(at)?.id,
    onLand(at) {
      const button = under(at);
      return button && onLand(button, at);
    },
  };
  const view = useRef<View>(null);
  const touchAction = scrolls === "across" ? "pan-x" : scrolls ? "pan-y" : "none";
  return (
    <FingerDetector view={view} rules={rules} touchAction={touchAction} testID={testID}>
      <View ref={view} collapsable={false} style={style} testID={testID}>
        {children}
      </View>
    </FingerDetector>
  );
}
