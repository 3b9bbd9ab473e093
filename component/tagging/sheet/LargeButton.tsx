import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { textOn } from "@/theme/contrast";

type Props = { label: string; fill: string; onTouch: () => void; testID: string };

/** One of two that share the sheet's width, told apart by colour at a glance. */
export function LargeButton({ fill, ...touch }: Props): ReactElement {
  return (
    <TouchDown waits {...touch} style={[styles.button, { backgroundColor: fill }]}>
      <Text
        numberOfLines={4}
        maxFontSizeMultiplier={1.1}
        className="text-center text-card font-bold"
        style={{ color: textOn(fill) }}
      >
        {touch.label}
      </Text>
    </TouchDown>
  );
}

const styles = StyleSheet.create({
  button: { height: 140, justifyContent: "center", padding: 8, borderRadius: 16, borderWidth: 1 },
});
