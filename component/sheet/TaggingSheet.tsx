import BottomSheet from "@gorhom/bottom-sheet";
import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Size } from "@/component/pitch/PitchLines";
import type { Squads } from "@/rules/match/squads";
import { colors } from "@/theme/tokens";
import { AdjectiveStep } from "./AdjectiveStep";
import { LocationStep } from "./LocationStep";
import { MenuStep } from "./MenuStep";
import { PlayerStep } from "./PlayerStep";
import { RestPanel } from "./RestPanel";
import { HEADER_HEIGHT, SheetHeader } from "./SheetHeader";

type Props = Size & { left: number; footer: number; squads: Squads };

const NO_ANIMATION = { duration: 0 };
const FOOT_GAP = 4;

/**
 * The one sheet of a tagging screen. A sheet that slides in loses the taps made meanwhile, so this
 * one never moves, except for the keyboard: it stays up, and its layers take turns to show.
 */
export const TaggingSheet = memo(function TaggingSheet(props: Props): ReactElement {
  const { left, width, height, footer, squads } = props;
  const { top, bottom } = useSafeAreaInsets();
  const snapPoints = useMemo(() => [height], [height]);
  const body = { width, height: height - bottom - HEADER_HEIGHT - FOOT_GAP };
  return (
    <View pointerEvents="box-none" className="absolute inset-y-0" style={{ left, width }}>
      <BottomSheet
        snapPoints={snapPoints}
        topInset={top}
        enableDynamicSizing={false}
        animateOnMount={false}
        animationConfigs={NO_ANIMATION}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View style={styles.sheet}>
          <SheetHeader squads={squads} />
          <View style={[styles.body, { marginBottom: bottom + FOOT_GAP }]}>
            <AdjectiveStep {...body} />
            <PlayerStep squads={squads} {...body} />
            <LocationStep squads={squads} {...body} />
            <MenuStep />
          </View>
          <RestPanel squads={squads} footer={Math.max(footer, bottom)} />
        </View>
      </BottomSheet>
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.white,
  },
  body: { flex: 1, pointerEvents: "box-none" },
});
