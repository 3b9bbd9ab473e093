import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { Control, type Acting } from "@/component/touch/Control";
import { colors } from "@/theme/tokens";

const TONES = {
  primary: { fill: colors.primary, edge: colors.primary, text: colors.white },
  outline: { fill: colors.white, edge: colors.primary, text: colors.primary },
  danger: { fill: colors.danger, edge: colors.danger, text: colors.white },
  quiet: { fill: colors.muted, edge: colors.muted, text: colors.white },
};

type Props = Acting & {
  label: string;
  tone?: keyof typeof TONES;
  /** Smaller type, for headers and rows of buttons. */
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
};

/** Not Paper's Button, whose label cannot wrap under large text. */
export function Button({ label, tone = "primary", compact, grow, ...acting }: Props): ReactElement {
  const { fill, edge, text } = TONES[tone];
  return (
    <Control
      acting={acting}
      label={label}
      look={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        !compact && styles.large,
        grow && styles.grow,
      ]}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        className={`text-center font-semibold ${compact ? "text-body" : "text-card"}`}
        style={{ color: text }}
      >
        {label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 8,
    borderWidth: 2,
  },
  large: { minHeight: 50 },
  grow: { flex: 1 },
});
