import BottomSheet from "@gorhom/bottom-sheet";
import { memo, useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Crosshair } from "@/component/tagging/picker/Crosshair";
import { Picker } from "@/component/tagging/picker/Picker";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Box } from "@/component/ui/box";
import type { Squads } from "@/rules/match/squads";
import { colors } from "@/theme/tokens";
import { AdjectiveStep } from "./AdjectiveStep";
import { FollowStrip } from "./FollowStrip";
import { LocationStep } from "./LocationStep";
import { MenuStep } from "./MenuStep";
import { RestPanel } from "./RestPanel";
import { SheetHeader } from "./SheetHeader";

type Props = { box: Box; layout: SheetLayout; squads: Squads };

const NO_ANIMATION = { duration: 0 };
/** The library ignores a position of 0, and would leave a sheet as tall as its container off screen. */
const HEADROOM = 1;
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };

function StillSheet({ height, children }: { height: number; children: ReactNode }): ReactElement {
  const snapPoints = useMemo(() => [height], [height]);
  // Told its container's height, the sheet takes its place without waiting to be measured.
  const container = useSharedValue({ height: height + HEADROOM, offset: NO_OFFSET });
  return (
    <BottomSheet
      snapPoints={snapPoints}
      containerLayoutState={container}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={NO_ANIMATION}
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View style={[styles.sheet, { height }]} testID="sheet">
        {children}
      </View>
    </BottomSheet>
  );
}

/**
 * The one sheet of a tagging screen. A sheet that slides in loses the taps made meanwhile, so this
 * one never moves, except for the keyboard: it stays up, and its layers take turns to show. It is
 * made anew for a new height, rather than trusted to find its place again. The menus lie over it,
 * so that their fields keep their text and their focus meanwhile.
 */
export const TaggingSheet = memo(function TaggingSheet(props: Props): ReactElement {
  const { box, layout, squads } = props;
  const { top, left, width, height } = box;
  const { body } = layout;
  // The library's own keyboard code is wrong after a rotation, so it is never told of a text field.
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const room = top - useSafeAreaInsets().top;
  const belowBody = height - body.top - body.height;
  const lift = Math.min(room, Math.max(0, keyboard - belowBody));
  const covered = Math.max(0, keyboard - belowBody - lift);
  return (
    <View
      testID="sheet-container"
      style={[
        styles.container,
        { left, width, top: top - HEADROOM - lift, height: height + HEADROOM },
      ]}
    >
      <StillSheet key={height} height={height}>
        <Picker squads={squads} layout={layout} covered={covered} />
        <FollowStrip squads={squads} layout={layout} />
        <SheetHeader squads={squads} layout={layout} />
        <AdjectiveStep layout={layout} />
        <LocationStep squads={squads} layout={layout} />
        <Crosshair {...layout.pitch} />
        <RestPanel squads={squads} layout={layout} />
      </StillSheet>
      <MenuStep box={{ ...body, top: body.top + HEADROOM }} covered={covered} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: "absolute", pointerEvents: "box-none" },
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.white,
  },
});
