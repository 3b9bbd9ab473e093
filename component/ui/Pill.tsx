import type { ReactElement } from "react";
import { Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

type Props = {
  label: string;
  onPress: () => void;
  /** Given for a filter or a choice, which is filled while chosen. Left out for an action. */
  selected?: boolean;
  /** A token that is dark enough to read on white. */
  color?: string;
  icon?: IconName;
  /** Spoken in place of the label, where that alone is unclear. */
  spoken?: string;
  /** One of a row that always shows whole: it gives up its padding before the row would scroll. */
  fitted?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  className?: string;
  testID?: string;
};

export function Pill(props: Props): ReactElement {
  const { label, selected, color = colors.blue, icon, spoken, fitted, className, ...rest } = props;
  const ink = selected ? textOn(color) : color;
  const dimmed = rest.disabled ? "opacity-40" : "";
  // A menu's caret follows its label, as on Scouting's chips.
  const order = icon?.startsWith("chevron") ? "flex-row-reverse" : "flex-row";
  const room = fitted ? "shrink grow px-1" : "px-3";
  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={spoken ?? label}
      className={`min-h-11 min-w-11 max-w-full items-center justify-center gap-1 rounded-[22px] border-2 py-0.5 active:opacity-60 ${order} ${room} ${dimmed} ${className ?? ""}`}
      style={{ borderColor: color, backgroundColor: selected ? color : colors.white }}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text
        maxFontSizeMultiplier={fitted ? 1.15 : 1.3}
        className="shrink text-center text-caption font-medium"
        style={{ color: ink }}
      >
        {label}
      </Text>
    </Tappable>
  );
}
