import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { MOVES_ALONE } from "@/component/touch/Layer";
import type { Size } from "@/component/ui/box";
import type { GridCell } from "@/rules/core/model";
import { selectActiveButtons } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { currentStep, isEventStep, useSheet } from "@/state/tagging/sheet";
import { colors } from "@/theme/tokens";
import { useHeldCell } from "./heldCell";

/** The cell under a thumb, or else the one whose event the sheet is asking about. */
function markedCell(): GridCell | undefined {
  const step = currentStep();
  const isAsked = ({ id }: GridCell): boolean => isEventStep(step) && step.cellId === id;
  const button =
    useHeldCell.getState().held?.button ??
    selectActiveButtons(useTables.getState()).find(({ cell }) => isAsked(cell));
  return button?.cell;
}

/** A ring the size of one cell. A touch moves it with no render. */
export function CellRing({ width, height }: Size): ReactElement {
  const marked = useSharedValue<{ row: number; col: number } | null>(null);
  useLayoutEffect(() => {
    let shown: GridCell | undefined;
    function move(): void {
      const cell = markedCell();
      if (cell !== shown) marked.set(cell ? { row: cell.row, col: cell.col } : null);
      shown = cell;
    }
    move();
    const stops = [useSheet.subscribe(move), useHeldCell.subscribe(move)];
    return () => stops.forEach((stop) => stop());
  }, [marked]);
  const moved = useAnimatedStyle(() => {
    const { row, col } = marked.value ?? { row: 1, col: 1 };
    const [translateX, translateY] = [(col - 1) * width, (row - 1) * height];
    return { opacity: marked.value ? 1 : 0, transform: [{ translateX }, { translateY }] };
  });
  return (
    <Animated.View style={[styles.ring, { width, height }, moved]} testID="grid-ring">
      <View style={styles.lining} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    left: 0,
    top: 0,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.white,
    pointerEvents: "none",
    ...MOVES_ALONE,
  },
  /** It keeps the ring apart from a pale button. */
  lining: { flex: 1, borderRadius: 6, borderWidth: 2, borderColor: colors.night },
});
