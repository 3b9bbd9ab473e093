import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

type Props = { shown: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

const styles = StyleSheet.create({
  // Not `display: none`, which would drop the layout and, on a phone, the native views.
  hidden: Platform.select<ViewStyle>({
    web: { visibility: "hidden" } as ViewStyle,
    default: { opacity: 0, pointerEvents: "none" },
  }),
});

/** Stays mounted and laid out while hidden, so that showing it costs a tap next to nothing. */
export function Layer({ shown, style = StyleSheet.absoluteFill, children }: Props): ReactElement {
  return (
    <View aria-hidden={!shown} collapsable={false} style={[style, !shown && styles.hidden]}>
      {children}
    </View>
  );
}
