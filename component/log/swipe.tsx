import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { create } from "zustand";
import { Icon } from "@/component/ui/Icon";
import type { Entry } from "@/rules/core/model";
import { colors } from "@/theme/tokens";

const SLOP = 12;
const DELETES_AT = 72;

/** The row under the finger, and how far to the left it has been pulled. */
const useSwipe = create<{ entry?: Entry; pulled: number }>(() => ({ pulled: 0 }));

type AreaProps = { onSwiped: (entry: Entry) => void; children: ReactElement };

/** One gesture for all the `SwipeRow`s inside it: one for each row makes a long list slow. */
export function SwipeArea({ onSwiped, children }: AreaProps): ReactElement {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId("log-swipe")
        .maxPointers(1)
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => useSwipe.setState({ pulled: Math.max(0, -translationX) }))
        .onEnd(({ translationX }, lifted) => {
          const { entry } = useSwipe.getState();
          if (entry && lifted && -translationX >= DELETES_AT) onSwiped(entry);
        })
        .onFinalize(() => useSwipe.setState({ pulled: 0 }, true)),
    [onSwiped],
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}

/** A row that follows a swipe to the left, uncovering a bin. */
export function SwipeRow({ entry, children }: { entry: Entry; children: ReactNode }): ReactElement {
  const pulled = useSwipe((swipe) => (swipe.entry === entry ? swipe.pulled : 0));

  function noteTouch(): false {
    if (useSwipe.getState().pulled === 0) useSwipe.setState({ entry });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.row} testID="log-swipe-row">
      {pulled > 0 && (
        <View style={[styles.bin, pulled < DELETES_AT && styles.undecided]}>
          <Icon name="trash" color={colors.white} />
        </View>
      )}
      <View style={{ transform: [{ translateX: -pulled }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a sideways drag for the list's scrolling, and cancel the gesture.
  row: { touchAction: "pan-y" },
  bin: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 24,
    borderRadius: 8,
    backgroundColor: colors.danger,
  },
  undecided: { backgroundColor: colors.muted },
});
