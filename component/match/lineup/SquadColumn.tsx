import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { Pill } from "@/component/ui/Pill";
import type { MatchFormat } from "@/rules/core/time";
import type { Squad } from "@/rules/match/squads";
import { PlayerTile } from "./PlayerTile";

type Props = { squad: Squad; format: MatchFormat };

export function SquadColumn({ squad, format }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { side, team, members } = squad;
  const label = t(members.length === 0 ? "match.lineup.addPlayers" : "match.lineup.editSquad");
  return (
    <View className="flex-1 gap-1.5">
      <Pill
        icon="clipboard-outline"
        label={t("match.lineup.paste")}
        spoken={`${t("match.lineup.paste")}: ${team.name}`}
        onPress={() => navigation.navigate("LineupSheet", { teamId: team.id })}
        testID={`paste-${side}`}
      />
      {members.map((member) => (
        <PlayerTile key={member.id} member={member} teamCode={team.code} format={format} />
      ))}
      {members.length === 0 && <EmptyNote text={t("match.lineup.noPlayers")} />}
      <Pill
        label={label}
        spoken={`${label}: ${team.name}`}
        onPress={() => navigation.navigate("TeamEditor", { teamId: team.id })}
        testID={`edit-squad-${side}`}
      />
    </View>
  );
}
