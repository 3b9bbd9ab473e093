import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";
import { ToastPlace } from "./ToastPlace";
import { useIsShort } from "./useIsShort";

/** `action` takes the place of the ball that leads Home. */
type Props = { title: string; action?: ReactNode; children: ReactNode };

/** A tab screen: the black band, then a white body that ends above the tab bar. */
export function BandScreen({ title, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const short = useIsShort();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View className="flex-1 bg-white" style={{ paddingBottom: useBottomTabBarHeight() }}>
      <View className="bg-band" style={{ paddingTop: top, ...sides }}>
        <View className={`flex-row items-center gap-2 px-4 ${short ? "" : "min-h-16 py-1"}`}>
          <View className="flex-1 flex-row items-center self-stretch">
            <Text
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              className={`flex-1 font-bold text-sky ${short ? "text-section" : "text-banner"}`}
            >
              {title}
            </Text>
            <ToastPlace />
          </View>
          {action ?? (
            <Tappable
              role="button"
              aria-label={t("common.goHome")}
              onPress={() => navigation.navigate("Tabs", { screen: "Home" })}
              className="h-11 w-11 items-center justify-center active:opacity-60"
            >
              <Icon name="football" size={36} color={colors.coral} />
            </Tappable>
          )}
        </View>
      </View>
      <View className="flex-1" style={sides}>
        <View className="w-full max-w-3xl flex-1 self-center">{children}</View>
      </View>
    </View>
  );
}
