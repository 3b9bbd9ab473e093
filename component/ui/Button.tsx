import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { colors, TOUCH } from "@/theme/tokens";

const TONES = {
  primary: { fill: colors.primary, edge: colors.primary, text: colors.white },
  outline: { fill: colors.white, edge: colors.primary, text: colors.primary },
  danger: { fill: colors.danger, edge: colors.danger, text: colors.white },
  quiet: { fill: colors.muted, edge: colors.muted, text: colors.white },
};

type Props = {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  /** Smaller type, for headers and rows of buttons. */
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  testID?: string;
};

/** Not Paper's Button, whose label cannot wrap under large text. */
export function Button({ label, tone = "primary", compact, grow, ...rest }: Props): ReactElement {
  const { fill, edge, text } = TONES[tone];
  return (
    <Tappable
      role="button"
      className="active:opacity-60"
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        !compact && styles.large,
        grow && styles.grow,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        className={`text-center font-semibold ${compact ? "text-body" : "text-card"}`}
        style={{ color: text }}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 8,
    borderWidth: 2,
  },
  large: { minHeight: 50 },
  grow: { flex: 1 },
  disabled: { opacity: 0.45 },
});
