import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { TouchDownProps } from "./touchProps";

const ACTIVATE = [{ name: "activate" }];
const PRESSED = { opacity: 0.7 };

/**
 * A button that acts as the finger lands, so a sliding or lingering tap still counts. It uses
 * Gesture Handler because React Native's responder serves one finger at a time, and would swallow a
 * tap that lands before the last one has lifted.
 */
export function TouchDown({
  onTouch,
  label,
  style,
  testID,
  children,
}: TouchDownProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(testID ?? label)
    .onBegin(({ x, y }) => {
      onTouch({ x, y });
      setPressed(true);
    })
    .onFinalize(() => setPressed(false));
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={() => onTouch(null)}
        collapsable={false}
        style={[style, pressed && PRESSED]}
        testID={testID}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
