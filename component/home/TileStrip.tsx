import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";

const TILES = [
  ["teams", "people-outline", "Teams"],
  ["library", "list-circle-outline", "Library"],
  ["grids", "apps-outline", "Grids"],
  ["video", "videocam-outline", "Video"],
  ["patterns", "easel-outline", "Patterns"],
  ["settings", "settings-outline", "Settings"],
] as const;

export function TileStrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-3 px-4"
    >
      {TILES.map(([name, icon, screen]) => (
        <Tappable
          key={name}
          role="button"
          onPress={() => navigation.navigate(screen)}
          testID={`open-${name}`}
          className="min-h-32 min-w-32 max-w-44 items-center justify-center gap-1 rounded-2xl border-2 border-accent bg-white p-2 active:opacity-70"
        >
          <Icon name={icon} size={56} color={colors.primary} />
          <Text className="text-center text-body font-semibold text-night">
            {t(`home.tile.${name}`)}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}
