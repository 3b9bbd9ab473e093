import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastPlace } from "@/component/frame/ToastPlace";
import { useIsShort } from "@/component/frame/useIsShort";
import { MatchCard } from "@/component/home/MatchCard";
import { NewMatchButtons } from "@/component/home/NewMatchButtons";
import { PitchScene } from "@/component/home/PitchScene";
import { Tiles } from "@/component/home/Tiles";
import { ScrollView } from "@/component/ui/ScrollView";
import { selectMatch } from "@/rules/core/currentMatch";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomTabBarHeight();
  const short = useIsShort();
  const match = useTables(selectMatch);
  const squads = useTables(selectSquads);
  return (
    <View
      className="flex-1 bg-night"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-4xl self-center pt-3">
        <View className={`mx-4 ${short ? "flex-row-reverse items-baseline gap-4" : "items-end"}`}>
          <Text
            role="heading"
            allowFontScaling={false}
            className="text-right text-wordmark font-bold tracking-tighter text-coral"
          >
            {t("home.wordmark")}
          </Text>
          <Text allowFontScaling={false} className="shrink text-right text-section text-sky">
            {t("home.tagline")}
          </Text>
          <ToastPlace />
        </View>
      </View>
      <ScrollView contentContainerClassName="w-full max-w-4xl grow gap-2 self-center pb-3 pt-2">
        {!short && <PitchScene />}
        <View className={`gap-2 px-4 ${short ? "flex-row" : ""}`}>
          <View className={`gap-2 ${short ? "flex-1" : ""}`}>
            {match && squads ? (
              <>
                <MatchCard match={match} squads={squads} />
                <NewMatchButtons onNight />
              </>
            ) : (
              <View className="gap-2 rounded-lg border border-edge bg-white p-4">
                <Text role="heading" className="text-card font-bold text-ink">
                  {t("common.noMatch")}
                </Text>
                <Text className="text-caption text-muted">{t("home.emptyHint")}</Text>
                <NewMatchButtons onNight={false} />
              </View>
            )}
          </View>
          <Tiles beside={short} />
        </View>
      </ScrollView>
    </View>
  );
}
