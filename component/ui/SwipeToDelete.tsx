import { createContext, use, useId, useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { create } from "zustand";
import { colors } from "@/theme/tokens";
import { Icon } from "./Icon";

const SLOP = 12;
const DELETES_AT = 72;

/** The row under the finger, and how far to the left it has been pulled. */
const useSwipe = create<{ row?: string; onDelete?: () => void; pulled: number }>(() => ({
  pulled: 0,
}));
const InArea = createContext(false);

/** Lets all the rows inside it share one gesture: one for each row makes a long list slow. */
export function SwipeArea({ children }: { children: ReactElement }): ReactElement {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId("swipe")
        .maxPointers(1)
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => useSwipe.setState({ pulled: Math.max(0, -translationX) }))
        .onEnd(({ translationX }, lifted) => {
          if (lifted && -translationX >= DELETES_AT) useSwipe.getState().onDelete?.();
        })
        .onFinalize(() => useSwipe.setState({ pulled: 0 }, true)),
    [],
  );
  return (
    <InArea value>
      <GestureDetector gesture={pan} touchAction="pan-y">
        {children}
      </GestureDetector>
    </InArea>
  );
}

type Props = { id: string | number; onDelete: () => void; children: ReactNode };

/** A full swipe to the left calls `onDelete`. The row needs a delete button too, for those who can't swipe. */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactElement {
  // A list recycles its rows, and would hand an open swipe to another item.
  const row = `${useId()} ${id}`;
  const pulled = useSwipe((swipe) => (swipe.row === row ? swipe.pulled : 0));

  function noteTouch(): false {
    if (useSwipe.getState().pulled === 0) useSwipe.setState({ row, onDelete });
    return false;
  }

  const fill = pulled < DELETES_AT ? "bg-muted" : "bg-danger";
  const face = (
    <View
      collapsable={false}
      onStartShouldSetResponderCapture={noteTouch}
      style={styles.row}
      testID="swipe-row"
    >
      {pulled > 0 && (
        <View className={`absolute inset-0 items-end justify-center rounded-lg pr-6 ${fill}`}>
          <Icon name="trash" color={colors.white} />
        </View>
      )}
      <View style={{ transform: [{ translateX: -pulled }] }}>{children}</View>
    </View>
  );
  return use(InArea) ? face : <SwipeArea>{face}</SwipeArea>;
}

const styles = StyleSheet.create({
  // A browser would otherwise take a sideways drag for the list's scrolling, and cancel the gesture.
  row: { touchAction: "pan-y" },
});
