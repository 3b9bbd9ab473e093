import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { endQuietly, type FingerRules } from "./fingers";
import { useFingers } from "./useFingers";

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
export function Surface({
  onLand,
  buttonAt,
  scrolls,
  style,
  testID,
  children,
}: Props): ReactElement {
  const view = useRef<View>(null);
  const gesture = useFingers(view, { onLand, buttonAt }, testID);
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={scrolls === "across" ? "pan-x" : scrolls ? "pan-y" : "none"}
    >
      <View ref={view} collapsable={false} onTouchEnd={endQuietly} style={style} testID={testID}>
        {children}
      </View>
    </GestureDetector>
  );
}
