import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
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

/** Three across on a phone or `beside` the match, and all six on anything wider. */
export function Tiles({ beside }: { beside: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={`flex-row flex-wrap gap-2 ${beside ? "w-80 content-stretch" : ""}`}>
      {TILES.map(([name, icon, screen]) => (
        <Tappable
          key={name}
          role="button"
          onPress={() => navigation.navigate(screen)}
          testID={`open-${name}`}
          className={`min-h-[72px] grow basis-[30%] items-center justify-center rounded-2xl border-2 border-accent bg-white p-1 active:opacity-70 ${beside ? "" : "md:min-h-28 md:basis-[14%]"}`}
        >
          <Icon name={icon} size={34} color={colors.primary} />
          <Text
            maxFontSizeMultiplier={1.1}
            className="text-center text-caption font-semibold text-night"
          >
            {t(`home.tile.${name}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
