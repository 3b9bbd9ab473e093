import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { MOVES_ALONE } from "@/component/touch/Layer";
import type { Box } from "@/component/ui/box";
import { readNow, watch, type Read } from "@/state/tagging/watch";
import { colors } from "@/theme/tokens";

type Props = {
  /** What it marks now, if anything. */
  boxOf: Read<Box | undefined>;
  /** A store of the caller's own that `boxOf` looks at. */
  store?: { subscribe: typeof watch };
  /** Its colour, if it is a ring and no shade. */
  ring?: string;
  testID?: string;
};

/** A ring or a shade over one of many buttons. A touch moves it with no render. */
export function Marker({ boxOf, store, ring, testID }: Props): ReactElement {
  const place = useSharedValue({ left: 0, top: 0, width: 0, height: 0, scale: 0 });
  useLayoutEffect(() => {
    let shown: Box | undefined | null = null;
    function move(): void {
      const box = readNow(boxOf);
      // It keeps its size while it is hidden, since a new one takes a layout.
      const size = { left: 0, top: 0, width: 0, height: 0, ...shown };
      if (box !== shown) place.set({ ...size, ...box, scale: box ? 1 : 0 });
      shown = box;
    }
    move();
    const stops = [watch(move), store?.subscribe(move)];
    return () => stops.forEach((stop) => stop?.());
  });
  const moved = useAnimatedStyle(() => {
    const { left: translateX, top: translateY, width, height, scale } = place.value;
    return { width, height, transform: [{ translateX }, { translateY }, { scale }] };
  });
  const look = ring ? [styles.ring, { borderColor: ring }] : styles.shade;
  return (
    <Animated.View style={[styles.marker, look, moved]} testID={testID}>
      {ring && <View style={styles.lining} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    left: 0,
    top: 0,
    borderRadius: 9,
    pointerEvents: "none",
    ...MOVES_ALONE,
  },
  shade: { backgroundColor: colors.black, opacity: 0.15 },
  ring: { borderWidth: 4 },
  /** It keeps the ring apart from a button of its own colour. */
  lining: { flex: 1, borderRadius: 5, borderWidth: 1.5, borderColor: colors.night },
});
