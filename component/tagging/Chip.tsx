import type { ReactElement } from "react";
import { Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon, type IconName } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";

type Props = {
  text: string;
  spoken: string;
  onPress: () => void;
  icon?: IconName;
  /** Stands out, because it changes what a tap records. */
  lit?: boolean;
  testID: string;
};

/** A top-bar control that opens a menu in the sheet. With an icon it shares its row's width. */
export function Chip({ text, spoken, icon, lit, ...press }: Props): ReactElement {
  const color = lit ? colors.night : colors.white;
  return (
    <Tappable
      role="button"
      aria-label={spoken}
      className={`h-11 flex-row items-center justify-center gap-1 rounded-full px-2.5 active:opacity-60 ${icon ? "flex-1" : ""} ${lit ? "bg-sky" : "bg-dusk"}`}
      {...press}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="shrink text-caption font-medium"
        style={{ color }}
      >
        {text}
      </Text>
      <Icon name="caret-down" size={11} color={color} />
    </Tappable>
  );
}
