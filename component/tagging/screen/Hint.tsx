import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import { directions } from "@/component/pitch/PitchView";
import { useLater } from "@/component/touch/useLater";
import { selectSettings } from "@/rules/core/settings";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import type { Gesture } from "@/state/tagging/hints";
import { useSheet, type Step } from "@/state/tagging/sheet";
import { useTurned } from "@/state/tagging/shownLineup";
import { colors, fonts, textSizes } from "@/theme/tokens";

/** The gestures that would have saved a touch at each step, the likeliest first. */
const SHORTCUTS: Partial<Record<Step["kind"], Gesture[]>> = {
  rest: ["follow", "slide", "flick"],
  adjective: ["flick"],
  player: ["slide"],
  location: ["slide"],
};

/** A hint for a gesture that has not been used yet, or else which way the teams attack. */
export const Hint = memo(function Hint({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const learned = useTables((tables) => selectSettings(tables).learned);
  const gesture = useLater(
    useSheet(({ step }) => SHORTCUTS[step.kind]?.find((each) => !learned?.includes(each))),
  );
  const turned = useTurned();
  return (
    <Text
      numberOfLines={2}
      allowFontScaling={false}
      style={styles.hint}
      testID={gesture && `hint-${gesture}`}
    >
      {gesture
        ? t(`tagging.hint.${gesture}`)
        : directions(t, { squads, turned }).reverse().join("   ·   ")}
    </Text>
  );
});

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: 8,
    fontFamily: fonts.condensed,
    fontSize: textSizes.body,
    lineHeight: 18,
    color: colors.sky,
    textAlign: "center",
  },
});
