import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Control, type Acting } from "@/component/touch/Control";
import { TOUCH } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

type Props = Acting & { icon: IconName; label: string; color?: string; selected?: boolean };

export const IconButton = memo(function IconButton(props: Props): ReactElement {
  const { icon, label, color, selected, ...acting } = props;
  return (
    <Control acting={acting} label={label} chosen={selected} look={styles.button}>
      <Icon name={icon} color={color} />
    </Control>
  );
});

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: "center", justifyContent: "center" },
});
