import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Icon } from "@/component/ui/Icon";
import { COLLECTIONS } from "@/rules/core/model";
import { countSetAside, type SetAside } from "@/rules/safety/unreadable";
import { colors } from "@/theme/tokens";

/** How many rows were set aside, and of what. */
export function SetAsideList({ setAside }: { setAside: SetAside }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="set-aside" className="flex-row gap-3 rounded-lg bg-blush p-3">
      <Icon name="archive-outline" size={28} color={colors.danger} />
      <View className="flex-1 gap-1">
        <Text className="text-card font-semibold text-ink">
          {t("safety.setAside.banner", { count: countSetAside(setAside) })}
        </Text>
        {COLLECTIONS.filter((collection) => setAside[collection]).map((collection) => (
          <Text key={collection} className="text-body text-ink">
            {`${t(`safety.part.${collection}`)}: ${setAside[collection]?.length}`}
          </Text>
        ))}
      </View>
    </View>
  );
}
