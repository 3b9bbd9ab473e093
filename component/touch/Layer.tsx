import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { LayerAppearance, noteAppearance, type Appearance } from "./bounce";

type Props = { shown: boolean; box: ViewStyle; children: ReactNode };

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "box-none" },
  // Not `display: none`, which would drop the layout and, on a phone, the native views.
  hidden: Platform.select<ViewStyle>({
    web: { contentVisibility: "hidden" } as ViewStyle,
    default: { opacity: 0, pointerEvents: "none" },
  }),
});

/** Stays mounted and laid out while hidden, so that showing it costs a tap next to nothing. */
export function Layer({ shown, box, children }: Props): ReactElement {
  const [appearance] = useState<Appearance>({ touches: 0 });
  useLayoutEffect(() => noteAppearance(appearance), [appearance, shown]);
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[styles.layer, box, !shown && styles.hidden]}
    >
      <LayerAppearance value={appearance}>{children}</LayerAppearance>
    </View>
  );
}
