import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { MOVES_ALONE } from "@/component/touch/Layer";
import type { Box, Size } from "@/component/ui/box";
import type { Tables } from "@/rules/core/model";
import { ballHolder } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { colors } from "@/theme/tokens";
import { pieceFor, type Piece } from "./pieces";

const sizeName = ({ width, height }: Size): string => `${Math.round(width)} ${Math.round(height)}`;

/** It shows on the holder's piece if that is of its size. */
function Ring({ pieces, size }: { pieces: readonly Piece[]; size: Size }): ReactElement {
  const place = useSharedValue<Box | null>(null);
  useLayoutEffect(() => {
    let shown: Box | null | undefined;
    function move(tables: Tables): void {
      const holder = ballHolder(tables);
      const box = holder && pieceFor(pieces, holder)?.box;
      const next = box && sizeName(box) === sizeName(size) ? box : null;
      if (next !== shown) place.set((shown = next));
    }
    move(useTables.getState());
    return useTables.subscribe(move);
  }, [pieces, size, place]);
  const moved = useAnimatedStyle(() => {
    const box = place.value;
    const [translateX, translateY] = [box?.left ?? 0, box?.top ?? 0];
    return { transform: [{ translateX }, { translateY }, { scale: box ? 1 : 0 }] };
  });
  return (
    <Animated.View
      style={[styles.ring, { width: size.width, height: size.height }, moved]}
      testID="ball-ring"
    >
      <View style={styles.lining} />
    </Animated.View>
  );
}

/** Rings whoever has the ball. There is a ring for each size of piece, so that a touch only moves one. */
export function BallRing({ pieces }: { pieces: readonly Piece[] }): ReactElement[] {
  const sizes = new Map(pieces.map(({ box }) => [sizeName(box), box]));
  return [...sizes].map(([name, size]) => <Ring key={name} pieces={pieces} size={size} />);
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    left: 0,
    top: 0,
    borderRadius: 10,
    borderWidth: 4,
    borderColor: colors.amber,
    pointerEvents: "none",
    ...MOVES_ALONE,
  },
  /** It keeps the ring apart from a yellow shirt. */
  lining: { flex: 1, borderRadius: 6, borderWidth: 1, borderColor: colors.night },
});
