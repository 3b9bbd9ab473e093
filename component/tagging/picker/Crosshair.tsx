import { memo, useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MOVES_ALONE } from "@/component/touch/Layer";
import type { Box } from "@/component/ui/box";
import { colors } from "@/theme/tokens";
import { dropSlides, slidingAt } from "./slide";

const LINE = 2;
/** Wider than a thumb, so that it shows all round one. */
const RING = 64;

/** Lines right across the pitch in `box`, which no thumb can hide. It moves as one piece. */
export const Crosshair = memo(function Crosshair(box: Box): ReactElement {
  const { left, top, width, height } = box;
  useLayoutEffect(() => dropSlides, [left, top, width, height]);
  const moved = useAnimatedStyle(() => {
    const at = slidingAt.value;
    const [translateX, translateY] = [at?.x ?? 0, at?.y ?? 0];
    return { transform: [{ translateX }, { translateY }, { scale: at ? 1 : 0 }] };
  });
  return (
    <View aria-hidden style={[styles.area, box]}>
      <Animated.View style={[styles.ring, moved]} testID="crosshair">
        <View style={[styles.line, styles.across, { left: -width, right: -width }]} />
        <View style={[styles.line, styles.down, { top: -height, bottom: -height }]} />
      </Animated.View>
    </View>
  );
});

/** From the inside of the ring's edge. */
const CENTRED = (RING - 3 * LINE) / 2;

const styles = StyleSheet.create({
  area: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
  ring: {
    position: "absolute",
    left: -RING / 2,
    top: -RING / 2,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: LINE,
    borderColor: colors.amber,
    ...MOVES_ALONE,
  },
  line: { position: "absolute", backgroundColor: colors.amber },
  across: { top: CENTRED, height: LINE },
  down: { left: CENTRED, width: LINE },
});
