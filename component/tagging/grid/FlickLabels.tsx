import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import type { Box } from "@/component/ui/box";
import { OUTCOME_LOOK, OutcomeMark } from "@/component/ui/OutcomeMark";
import { nameOf } from "@/i18n/names";
import { OUTCOMES } from "@/rules/core/rows/library";
import { colors, fonts, textSizes } from "@/theme/tokens";
import { flickAnswer, useHeldCell } from "./heldCell";

const LABEL = { width: 150, height: 36 };
/** Clear of the thumb itself. */
const GAP = 14;

/** Above and below the cell under a thumb: what a flick that way answers, filled once it does. */
export function FlickLabels({ grid }: { grid: Box }): ReactElement | null {
  const { t } = useTranslation();
  const held = useHeldCell((state) => (state.held?.labelled ? state.held : null));
  if (!held) return null;
  const { box, button } = held;
  const centred = box.left + (box.width - LABEL.width) / 2;
  const left = grid.left + Math.max(0, Math.min(grid.width - LABEL.width, centred));
  const tops = {
    success: grid.top + box.top - LABEL.height - GAP,
    failure: grid.top + box.top + box.height + GAP,
  };
  return (
    <View aria-hidden style={styles.over}>
      {OUTCOMES.map((outcome) => {
        const adjective = flickAnswer(button, outcome);
        if (!adjective) return null;
        const { onLight } = OUTCOME_LOOK[outcome];
        const chosen = outcome === held.outcome;
        const [backgroundColor, color] = chosen ? [onLight, colors.white] : [colors.white, onLight];
        return (
          <View
            key={outcome}
            style={[styles.label, { left, top: tops[outcome], backgroundColor }]}
            testID={`flick-${outcome}${chosen ? "-chosen" : ""}`}
          >
            <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, { color }]}>
              {outcome === "success" ? "↑ " : "↓ "}
              <OutcomeMark outcome={outcome} size={18} color={color} />{" "}
              {nameOf.adjective(t, adjective)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: "absolute", inset: 0, pointerEvents: "none" },
  label: {
    ...LABEL,
    position: "absolute",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.night,
  },
  text: { fontFamily: fonts.condensed, fontSize: textSizes.card, textAlign: "center" },
});
