import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { kitsOf } from "@/component/ui/kits";
import { ListCard } from "@/component/ui/ListCard";
import { hasLeft, lineupAt } from "@/rules/match/lineup";
import { findMember, selectSquads, sideOfTeam } from "@/rules/match/squads";
import { selectDefault } from "@/rules/tagging/attribution";
import { useTables } from "@/state/core/tables";
import { colors } from "@/theme/tokens";

/** The default player or team, and the way to change it. */
export function DefaultCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const squads = useTables(selectSquads);
  const { boundPlayerId, boundTeamId } = useTables(useShallow(selectDefault));
  const lineup = useTables((tables) => lineupAt(tables));
  if (!squads) return <Text className="text-body text-muted">{t("settings.needsMatch")}</Text>;

  const member = findMember(squads, boundPlayerId);
  const side = member?.side ?? sideOfTeam(squads, boundTeamId);
  const hasGone = member && hasLeft(lineup, member.id);
  const team = side && squads[side].team;
  return (
    <ListCard
      title={member?.name ?? team?.name ?? t("settings.noDefault")}
      detail={t(hasGone ? "settings.defaultLeft" : "settings.changeDefault")}
      leading={
        side && team ? (
          <Badge text={member?.number ?? team.code} color={kitsOf(squads)[side]} />
        ) : (
          <Icon name="person-outline" size={28} color={colors.primary} />
        )
      }
      onPress={() => navigation.navigate("DefaultPicker")}
      testID="default-setting"
    />
  );
}
