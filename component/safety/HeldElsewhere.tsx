import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/component/ui/EmptyState";

export function HeldElsewhere(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-white" testID="other-tab">
      <EmptyState
        icon="browsers-outline"
        title={t("safety.otherTab")}
        hint={t("safety.otherTabHint")}
      />
    </View>
  );
}
