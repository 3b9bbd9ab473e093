import type { ReactElement } from "react";
import { Tappable } from "@/component/touch/Tappable";
import { Icon, type IconName } from "./Icon";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  repeats?: boolean;
  className?: string;
  testID?: string;
};

export function IconButton({ icon, label, color, className = "", ...rest }: Props): ReactElement {
  const dimmed = rest.disabled ? "opacity-30" : "";
  return (
    <Tappable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${dimmed} ${className}`}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
