import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Team } from "@/rules/core/model";
import { isInMatch } from "@/rules/teams/teams";
import { useTables } from "@/state/core/tables";
import { deleteTeam } from "@/state/teams/teams";
import { DeletableCard } from "./DeletableCard";

type Props = { team: Team; playerCount: number };

export const TeamRow = memo(function TeamRow({ team, playerCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playing = useTables((tables) => isInMatch(tables, team.id));
  const size = t("teams.playerCount", { count: playerCount });
  return (
    <DeletableCard
      id={team.id}
      name={team.name}
      detail={playing ? `${size} · ${t("teams.inMatch")}` : size}
      badge={team.code}
      color={team.color}
      onPress={() => navigation.navigate("TeamEditor", { teamId: team.id })}
      onDelete={() => deleteTeam(team)}
      testID={`team-${team.name}`}
    />
  );
});
