import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showCard } from "@/state/tagging/quickEntries";
import { colors } from "@/theme/tokens";
import { LargeButton } from "./LargeButton";

export function CardMenu(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-4 pb-2">
      {(["yellow", "red"] as const).map((card) => (
        <View key={card} className="flex-1">
          <LargeButton
            label={t(`common.card.${card}`)}
            fill={card === "red" ? colors.danger : colors.amber}
            onTouch={() => showCard(card)}
            testID={`card-${card}`}
          />
        </View>
      ))}
    </View>
  );
}
