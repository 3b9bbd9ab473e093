import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { showCard } from "@/state/tagging/quickEntries";
import { textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

const CARDS = [
  ["yellow", colors.amber],
  ["red", colors.danger],
] as const;

export function CardMenu(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow flex-row gap-4 pb-2">
      {CARDS.map(([card, color]) => (
        <TouchDown
          key={card}
          waits
          label={t(`common.card.${card}`)}
          onTouch={() => showCard(card)}
          style={[styles.card, { backgroundColor: color }]}
          testID={`card-${card}`}
        >
          <Text className="text-center text-card font-bold" style={{ color: textOn(color) }}>
            {t(`common.card.${card}`)}
          </Text>
        </TouchDown>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: "center", justifyContent: "center", padding: 8, borderRadius: 16 },
});
