import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Icon } from "@/component/ui/Icon";
import { SIDES } from "@/rules/core/model";
import { FULL_SIDE, withStatus } from "@/rules/match/lineupEdits";
import type { Squads } from "@/rules/match/squads";
import { colors } from "@/theme/tokens";

/** Warnings show here, below the players, so that no tile moves under the thumb. */
export function LineupFooter({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const crowded = SIDES.map((side) => ({
    side,
    team: squads[side].team.name,
    starters: withStatus(squads[side], "starter").length,
  })).filter(({ starters }) => starters > FULL_SIDE);
  return (
    <View className="gap-2 border-t border-line px-4 py-2">
      {crowded.map(({ side, team, starters }) => (
        <View key={side} className="flex-row items-center gap-2 rounded-lg bg-blush p-2">
          <Icon name="warning" color={colors.danger} />
          <Text
            role="alert"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-caption text-ink"
            testID={`too-many-${side}`}
          >
            {t("match.lineup.tooMany", { team, starters, limit: FULL_SIDE })}
          </Text>
        </View>
      ))}
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          tone="outline"
          label={t("match.formation.title")}
          onPress={() => navigation.navigate("Formation")}
          testID="save-formation"
        />
        <Button
          compact
          grow
          label={t("match.lineup.toScouting")}
          onPress={() => navigation.navigate("Tabs", { screen: "Scouting" }, { pop: true })}
          testID="to-scouting"
        />
      </View>
    </View>
  );
}
