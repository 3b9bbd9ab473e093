import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { LineupFooter } from "@/component/match/lineup/LineupFooter";
import { SquadColumn } from "@/component/match/lineup/SquadColumn";
import { SquadHeading } from "@/component/match/lineup/SquadHeading";
import { Button } from "@/component/ui/Button";
import { kitsOf } from "@/component/ui/kits";
import { ScrollView } from "@/component/ui/ScrollView";
import { selectMatch } from "@/rules/core/currentMatch";
import { SIDES } from "@/rules/core/model";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function LineupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const match = useTables(selectMatch);
  const squads = useTables(selectSquads);
  return (
    <PushedScreen
      title={t("match.lineup.title")}
      scrolls={false}
      action={
        squads && (
          <Button
            compact
            tone="outline"
            label={t("match.pitch.open")}
            onPress={() => navigation.navigate("LineupPitch")}
            testID="open-pitch"
          />
        )
      }
    >
      {match && squads ? (
        <>
          <View className="flex-row gap-2 border-b border-line px-4 pb-2">
            {SIDES.map((side) => (
              <SquadHeading key={side} squad={squads[side]} kit={kitsOf(squads)[side]} />
            ))}
          </View>
          <ScrollView className="flex-1" contentContainerClassName="gap-2 px-4 py-2">
            <Text className="text-caption text-muted">
              {t(match.status === "setup" ? "match.lineup.hint" : "match.lineup.hintUnderWay")}
            </Text>
            <View className="flex-row gap-2">
              {SIDES.map((side) => (
                <SquadColumn key={side} squad={squads[side]} format={match} />
              ))}
            </View>
          </ScrollView>
          <LineupFooter squads={squads} />
        </>
      ) : (
        <NoMatch />
      )}
    </PushedScreen>
  );
}
