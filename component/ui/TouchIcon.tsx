import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchDown, type TouchDownProps } from "@/component/touch/TouchDown";
import { TOUCH } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

type Props = Omit<TouchDownProps, "children"> & { icon: IconName; color?: string };

/** An icon button of a tagging screen. */
export const TouchIcon = memo(function TouchIcon({
  icon,
  color,
  style,
  ...touch
}: Props): ReactElement {
  return (
    <TouchDown style={[styles.button, style]} {...touch}>
      <Icon name={icon} color={color} />
    </TouchDown>
  );
});

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: "center", justifyContent: "center" },
});
