import type { ReactElement } from "react";
import { Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";

type Props = { label: string; value: boolean; onChange: (value: boolean) => void; testID?: string };

export function CheckRow({ label, value, onChange, testID }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name={value ? "checkbox" : "square-outline"} size={28} color={colors.primary} />
      <Text className="flex-1 text-body text-ink">{label}</Text>
    </Tappable>
  );
}
