import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import type { Box } from "@/component/ui/box";
import { Pill } from "@/component/ui/Pill";
import type { Team } from "@/rules/core/model";

/** In place of a team's half of the picker, when the question needs its starters and it has none. */
export function NoStarters({ team, box }: { team: Team; box: Box }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="absolute justify-center gap-3 bg-white p-2" style={box}>
      <Text maxFontSizeMultiplier={1.3} className="text-center text-body text-muted">
        {t("tagging.noStarters", { team: team.code })}
      </Text>
      <Pill
        label={t("tagging.lineup")}
        onTouch={() => navigation.navigate("Lineup")}
        testID={`mark-starters-${team.code}`}
      />
    </View>
  );
}
