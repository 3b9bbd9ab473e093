import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { Text, type StyleProp, type TextStyle } from "react-native";
import type { Outcome } from "@/rules/core/model";
import { colors } from "@/theme/tokens";

/** The one look of a success and a failure: an icon, and its colour on white and on night. */
export const OUTCOME_LOOK = {
  success: { icon: "checkmark-circle", onLight: colors.green, onDark: colors.mint },
  failure: { icon: "close-circle-outline", onLight: colors.danger, onDark: colors.coral },
} as const;

const fontFamily = Ionicons.getFontFamily();

type Props = { outcome: Outcome; size: number; color?: string; style?: StyleProp<TextStyle> };

/**
 * A filled tick or a hollow cross, coloured for white unless `color` is given. It is one bare text of
 * the icon font, as the condensed font has neither sign, so it can also stand inside a line of text.
 */
export function OutcomeMark({ outcome, size, color, style }: Props): ReactElement {
  const { icon, onLight } = OUTCOME_LOOK[outcome];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[{ fontFamily, fontSize: size, fontWeight: "normal", color: color ?? onLight }, style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[icon]))}
    </Text>
  );
}
