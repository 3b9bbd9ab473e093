import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/component/ui/IconButton";
import type { Shift } from "@/rules/core/ordering";
import { colors } from "@/theme/tokens";

/** The item called `name` is number `at` of `count`, from 0. */
type Props = { name: string; at: number; count: number; onShift: (shift: Shift) => void };

export function OrderButtons({ name, at, count, onShift }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <IconButton
        icon="arrow-up"
        color={colors.blue}
        label={t("library.moveUp", { name })}
        disabled={at === 0}
        onPress={() => onShift(-1)}
        testID={`up-${name}`}
      />
      <IconButton
        icon="arrow-down"
        color={colors.blue}
        label={t("library.moveDown", { name })}
        disabled={at === count - 1}
        onPress={() => onShift(1)}
        testID={`down-${name}`}
      />
    </View>
  );
}
