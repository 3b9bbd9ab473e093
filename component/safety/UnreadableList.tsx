import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Icon } from "@/component/ui/Icon";
import { partsOf, UNREADABILITIES, type Unreadable } from "@/rules/safety/unreadable";
import { colors } from "@/theme/tokens";

/** One card for each reason, naming the data that it affects. */
export function UnreadableList({ unreadable }: { unreadable: Unreadable }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {UNREADABILITIES.map((reason) => {
        const parts = partsOf(unreadable).filter((part) => unreadable[part] === reason);
        return parts.length === 0 ? null : (
          <View
            key={reason}
            testID={`unreadable-${reason}`}
            className="flex-row gap-3 rounded-lg bg-blush p-3"
          >
            <Icon name="warning-outline" size={28} color={colors.danger} />
            <View className="flex-1 gap-1">
              <Text className="text-card font-semibold text-ink">
                {parts.map((part) => t(`safety.part.${part}`)).join(" · ")}
              </Text>
              <Text className="text-body text-ink">{t(`safety.reason.${reason}`)}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
