import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { FingerDetector } from "./FingerDetector";
import type { FingerRules } from "./fingers";

type Props = Pick<FingerRules, "onLand" | "buttonAt"> & {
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
export function Surface({ scrolls, style, testID, children, ...rules }: Props): ReactElement {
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
