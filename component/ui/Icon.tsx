import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import { colors } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.ink,
}: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
