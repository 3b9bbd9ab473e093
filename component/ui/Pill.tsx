import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { Control, type Acting } from "@/component/touch/Control";
import { textOn } from "@/theme/contrast";
import { colors, textSizes, TOUCH } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

type Props = Acting & {
  label: string;
  /** Given for a filter or a choice, which is filled while chosen. Left out for an action. */
  selected?: boolean;
  /** For an action that stands out. */
  filled?: boolean;
  /** A token that is dark enough to read on white. */
  color?: string;
  icon?: IconName;
  /** Spoken in place of the label, where that alone is unclear. */
  spoken?: string;
  /** Shares its row's width. */
  grow?: boolean;
  /** One of a row that always shows whole: it gives up its padding before the row would scroll. */
  fitted?: boolean;
};

export const Pill = memo(function Pill(props: Props): ReactElement {
  const { label, selected, filled = selected, color = colors.blue, ...more } = props;
  const { icon, spoken, grow, fitted, ...acting } = more;
  const ink = filled ? textOn(color) : color;
  // A tagging screen has no room for a pill that grows with its text.
  const fixed = acting.onTouch !== undefined;
  const look = [
    styles.pill,
    { borderColor: color, backgroundColor: filled ? color : colors.white },
    // A menu's caret follows its label, as on Scouting's chips.
    icon?.startsWith("chevron") && icon !== "chevron-back" && styles.reversed,
    fixed && styles.fixed,
    (grow || fitted) && styles.grow,
    fitted && styles.fitted,
  ];
  return (
    <Control anyFinger acting={acting} label={spoken ?? label} chosen={selected} look={look}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text
        numberOfLines={fixed ? 1 : undefined}
        maxFontSizeMultiplier={fixed || fitted ? 1.1 : 1.3}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Control>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: TOUCH / 2,
    borderWidth: 2,
  },
  reversed: { flexDirection: "row-reverse" },
  fixed: { height: TOUCH, minWidth: 60, paddingHorizontal: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
  fitted: { paddingHorizontal: 4 },
  label: { flexShrink: 1, textAlign: "center", fontSize: textSizes.caption, fontWeight: "500" },
});
