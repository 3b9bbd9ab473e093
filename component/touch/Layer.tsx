import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { LayerAppearance, noteAppearance, type Appearance } from "./bounce";

type Props = {
  shown: boolean;
  box: ViewStyle;
  /**
   * A finger that is on it as it goes stays on it; iOS would cancel one on a view that stops taking
   * touches. It must lie under the other layers, and hold only controls that track fingers, which
   * take no new touch while they are transparent.
   */
  keepsFingers?: boolean;
  children: ReactNode;
};

/** For a view whose opacity or transform changes at a touch, so that a browser repaints nothing. */
export const MOVES_ALONE = Platform.select({
  web: { willChange: "transform, opacity" } as ViewStyle,
});

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "box-none" },
  // Not `display: none`, which would drop the layout and, on a phone, the native views.
  hidden: Platform.select<ViewStyle>({
    web: { contentVisibility: "hidden" } as ViewStyle,
    default: { opacity: 0 },
  }),
  untouchable: Platform.select<ViewStyle>({ web: {}, default: { pointerEvents: "none" } }),
});

/** Stays mounted and laid out while hidden, so that showing it costs a tap next to nothing. */
export function Layer({ shown, box, keepsFingers, children }: Props): ReactElement {
  const [appearance] = useState<Appearance>({ touches: 0 });
  useLayoutEffect(() => noteAppearance(appearance), [appearance, shown]);
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[
        styles.layer,
        box,
        !shown && styles.hidden,
        !shown && !keepsFingers && styles.untouchable,
      ]}
    >
      <LayerAppearance value={appearance}>{children}</LayerAppearance>
    </View>
  );
}
