import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { PitchLines } from "@/component/pitch/PitchLines";
import { PitchView } from "@/component/pitch/PitchView";
import { MOVES_ALONE } from "@/component/touch/Layer";
import type { Size } from "@/component/ui/box";
import type { Squads } from "@/rules/match/squads";
import { colors } from "@/theme/tokens";
import { pitchFrameIn, slidingAt } from "./slide";

/** How much of the shirts the pitch hides during a slide. A second thumb can still find them. */
const VEILED = 0.78;

/** What the shirts stand on. It has a pitch's lines if a slide over it gives a place. */
export const Grass = memo(function Grass({ lined }: { lined: Size | undefined }): ReactElement {
  return (
    <View style={styles.grass}>
      {lined && (
        <View style={styles.faint}>
          <PitchLines {...pitchFrameIn(lined)} />
        </View>
      )}
    </View>
  );
});

type VeilProps = { squads: Squads; turned: boolean; size: Size };

/** The same pitch in full, which comes over the shirts only while a thumb slides. It takes no touch. */
export const Veil = memo(function Veil({ squads, turned, size }: VeilProps): ReactElement {
  const faded = useAnimatedStyle(() => ({ opacity: slidingAt.value ? VEILED : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.grass, MOVES_ALONE, faded]} testID="veil">
      <PitchView frame={pitchFrameIn(size)} squads={squads} turned={turned} marker={null} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grass: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.grass,
    pointerEvents: "none",
  },
  faint: { opacity: 0.4 },
});
