import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Size } from "@/component/ui/box";
import { colors, fonts, textSizes } from "@/theme/tokens";
import { useSlide } from "./slide";

const LINE = 2;
/** Wider than a thumb, so that it shows all round one. */
const RING = 64;
const BADGE = 30;
/** How far above the thumb the shirt's number rides. */
const ABOVE = 62;

/** Lines right across the pitch, which no thumb can hide. It moves as one piece, by a transform. */
export function Crosshair({ width, height }: Size): ReactElement {
  const slide = useSlide((state) => state.slide);
  const { x, y } = slide?.at ?? { x: 0, y: 0 };
  return (
    <View aria-hidden style={styles.area}>
      <View
        style={{
          width: 1,
          height: 1,
          opacity: slide ? 1 : 0,
          transform: [{ translateX: x }, { translateY: y }],
        }}
        testID={slide ? "crosshair" : undefined}
      >
        <View
          style={[styles.line, { left: -width, top: -LINE / 2, width: 2 * width, height: LINE }]}
        />
        <View
          style={[styles.line, { left: -LINE / 2, top: -height, width: LINE, height: 2 * height }]}
        />
        <View style={styles.ring} />
        <Text allowFontScaling={false} style={styles.badge}>
          {slide?.shirt}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  line: { position: "absolute", backgroundColor: colors.amber },
  ring: {
    position: "absolute",
    left: -RING / 2,
    top: -RING / 2,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: LINE,
    borderColor: colors.amber,
  },
  badge: {
    position: "absolute",
    left: -BADGE / 2,
    top: -ABOVE,
    width: BADGE,
    lineHeight: BADGE,
    overflow: "hidden",
    borderRadius: BADGE / 2,
    backgroundColor: colors.amber,
    fontFamily: fonts.condensed,
    fontSize: textSizes.card,
    color: colors.night,
    textAlign: "center",
  },
});
