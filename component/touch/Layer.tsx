import { useContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Appearances, noteAppearance } from "./bounce";
import { useLater } from "./useLater";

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
  layer: { position: "absolute", pointerEvents: "box-none", ...MOVES_ALONE },
  // Not `display: none`, which would drop the layout and, on a phone, the native views. A browser
  // would still find a transparent layer under a finger.
  hidden: Platform.select<ViewStyle>({
    web: { transform: [{ scale: 0 }] },
    default: { opacity: 0 },
  }),
  untouchable: Platform.select<ViewStyle>({ web: {}, default: { pointerEvents: "none" } }),
});

/** Stays mounted and laid out while hidden, so that showing it costs a tap next to nothing. */
export function Layer({ shown, box, keepsFingers, children }: Props): ReactElement {
  const around = useContext(Appearances);
  const [appearances] = useState(() => [{ touches: 0 }, ...around]);
  useLayoutEffect(() => noteAppearance(appearances[0]), [appearances, shown]);
  // A keyboard must not find it either. That repaints it, and so waits for the touch's answer.
  const wasShown = useLater(shown && Platform.OS === "web");
  return (
    <View
      aria-hidden={!shown}
      {...(Platform.OS === "web" && { inert: !shown && !wasShown })}
      collapsable={false}
      style={[
        styles.layer,
        box,
        !shown && styles.hidden,
        !shown && !keepsFingers && styles.untouchable,
      ]}
    >
      <Appearances value={appearances}>{children}</Appearances>
    </View>
  );
}
