import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import type { Player } from "@/rules/core/model";
import { freeShirts, MATCHDAY_SHIRTS } from "@/rules/teams/players";
import { addShirts } from "@/state/teams/teams";

type Props = {
  teamId: string;
  squad: readonly Player[];
  /** Calls `next` once the team exists. */
  withTeam: (next: () => void) => void;
};

export function SquadButtons({ teamId, squad, withTeam }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <Button
        compact
        grow
        tone="outline"
        label={t("teams.addPlayer")}
        disabled={freeShirts(squad).length === 0}
        onPress={() => withTeam(() => navigation.navigate("PlayerEditor", { teamId }))}
        testID="add-player"
      />
      <Button
        compact
        grow
        tone="outline"
        label={t("teams.addShirts", { last: MATCHDAY_SHIRTS })}
        disabled={freeShirts(squad, MATCHDAY_SHIRTS).length === 0}
        onPress={() => withTeam(() => addShirts(teamId))}
        testID="add-shirts"
      />
    </View>
  );
}
