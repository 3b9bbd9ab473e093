import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import { kitsOf } from "@/component/ui/kits";
import type { Member, Squads } from "@/rules/match/squads";

type Props = { member: Member; squads: Squads };

/** Who the player is, with the notes that his team keeps from match to match. */
export function PlayerHeading({ member, squads }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-lg border border-edge p-3" testID="player-heading">
      <View className="flex-row items-center gap-3">
        <Badge text={member.number} color={kitsOf(squads)[member.side]} />
        <View className="flex-1">
          <Text role="heading" maxFontSizeMultiplier={1.2} className="text-card font-bold text-ink">
            {member.name}
          </Text>
          <Text className="text-caption text-muted">
            {`${squads[member.side].team.name} · ${t(`common.position.${member.position}`)}`}
          </Text>
        </View>
      </View>
      {member.notes ? <Text className="text-body text-ink">{member.notes}</Text> : null}
    </View>
  );
}
