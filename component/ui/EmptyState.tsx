import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

/** `children` is the button for what to do next. */
type Props = { icon: IconName; title: string; hint: string; children?: ReactNode };

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <Icon name={icon} size={56} color={colors.primary} />
      <Text role="heading" className="text-center text-section font-bold text-ink">
        {title}
      </Text>
      <Text className="max-w-sm text-center text-body text-muted">{hint}</Text>
      {children}
    </View>
  );
}
