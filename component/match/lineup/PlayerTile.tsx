import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View, type TextProps } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Tappable } from "@/component/touch/Tappable";
import { IconButton } from "@/component/ui/IconButton";
import { shortRole } from "@/i18n/roles";
import type { Status } from "@/rules/core/model";
import { formatMinute, type MatchFormat } from "@/rules/core/time";
import { laterChange } from "@/rules/match/lineupEdits";
import type { Member } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { stepStatus } from "@/state/match/matchSetup";
import { colors } from "@/theme/tokens";

const LOOKS: Record<Status, { fill: string; edge: string; ink: string }> = {
  starter: { fill: colors.green, edge: colors.green, ink: colors.white },
  reserve: { fill: colors.white, edge: colors.blue, ink: colors.blue },
  out: { fill: colors.field, edge: colors.field, ink: colors.muted },
};

/** Text in a tile, which stops growing before the tile's neighbours would leave the screen. */
function TileText({ ink, ...text }: TextProps & { ink: string }): ReactElement {
  return <Text maxFontSizeMultiplier={1.3} style={{ color: ink }} {...text} />;
}

type Props = { member: Member; teamCode: string; format: MatchFormat };

/** A tap moves the kickoff status on. The tile keeps its size, so the next one stays in place. */
export function PlayerTile({ member, teamCode, format }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const later = useTables(useShallow((tables) => laterChange(tables, member)));
  const { id, side, number, shirtName, status } = member;
  const { fill, edge, ink } = LOOKS[status];
  const nameInk = status === "out" ? colors.ink : ink;
  const who = `${teamCode} ${number} ${shirtName}`;
  const role = shortRole(t, member.role) || t(`match.positionShort.${member.position}`);
  const standing = `${t(`common.status.${status}`)} · ${role}`;
  const since =
    later && t(`match.lineup.became.${later.became}`, { minute: formatMinute(later.at, format) });
  return (
    <View
      className="flex-row items-center rounded-lg border-2"
      style={{ backgroundColor: fill, borderColor: edge }}
    >
      <Tappable
        role="button"
        aria-label={[who, standing, since].filter(Boolean).join(", ")}
        accessibilityHint={t("match.lineup.hint")}
        repeats
        onPress={() =>
          stepStatus(member, (entryId) => navigation.navigate("EntryEditor", { entryId }))
        }
        testID={`lineup-${side}-${number}`}
        className="min-h-12 flex-1 justify-center py-0.5 pl-2 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <TileText ink={ink} className="font-condensed text-card">
            {number}
          </TileText>
          <TileText ink={nameInk} numberOfLines={2} className="flex-1 text-caption font-bold">
            {shirtName}
          </TileText>
        </View>
        <TileText ink={ink} numberOfLines={1} className="text-fine">
          {standing}
        </TileText>
        {since && (
          <TileText ink={ink} className="text-fine font-bold">
            {since}
          </TileText>
        )}
      </Tappable>
      <IconButton
        icon="create-outline"
        color={ink}
        label={t("match.lineup.openCard", { who })}
        onPress={() => navigation.navigate("PlayerCard", { playerId: id })}
        testID={`card-${side}-${number}`}
      />
    </View>
  );
}
