import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Player } from "@/rules/core/model";
import { deletePlayer } from "@/state/teams/teams";
import { DeletableCard } from "./DeletableCard";

type Props = { player: Player; color: string };

export const SquadRow = memo(function SquadRow({ player, color }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, teamId, number, name, notes } = player;
  const position = t(`common.position.${player.position}`);
  return (
    <DeletableCard
      id={id}
      name={name}
      detail={notes ? `${position} · ${t("teams.hasNotes")}` : position}
      badge={number}
      color={color}
      onPress={() => navigation.navigate("PlayerEditor", { teamId, playerId: id })}
      onDelete={() => deletePlayer(player)}
      testID={`shirt-${number}`}
    />
  );
});
