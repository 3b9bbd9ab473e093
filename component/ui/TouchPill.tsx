import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { colors, textSizes, TOUCH } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

type Props = {
  label: string;
  onTouch: () => void;
  waits?: boolean;
  filled?: boolean;
  grow?: boolean;
  icon?: IconName;
  testID: string;
};

/** The tagging sheet's pill: it acts as the finger lands, and keeps its size under large text. */
export const TouchPill = memo(function TouchPill(props: Props): ReactElement {
  const { label, onTouch, waits, filled, grow, icon, testID } = props;
  const color = filled ? colors.white : colors.blue;
  return (
    <TouchDown
      label={label}
      onTouch={onTouch}
      waits={waits}
      style={[styles.pill, filled && styles.filled, grow && styles.grow]}
      testID={testID}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </TouchDown>
  );
});

const styles = StyleSheet.create({
  pill: {
    height: TOUCH,
    minWidth: 60,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: TOUCH / 2,
    borderWidth: 2,
    borderColor: colors.blue,
  },
  filled: { backgroundColor: colors.blue },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, fontSize: textSizes.caption, fontWeight: "600" },
});
