import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { CardIcon } from "@/component/statistics/CardIcon";
import { NOTHING } from "@/component/statistics/readingWords";
import { Tappable } from "@/component/touch/Tappable";
import type { PlayerLine } from "@/rules/statistics/players";
import type { SpanChoice } from "@/rules/statistics/spans";
import { edgeOn, textOn } from "@/theme/contrast";
import { table, TIGHT } from "./table";

type Props = { line: PlayerLine; kit: string; span?: SpanChoice };

/** His shirt, name, minutes and cards. It opens his card, on the same span. */
export function PlayerName({ line, kit, span }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, minutes, cards } = line;
  const id = `${member.side}-${member.number}`;
  const spoken = [
    `${member.number} ${member.shirtName}`,
    ...(minutes === null ? [] : [`${minutes} ${t("statistics.minutesPlayed")}`]),
    ...cards.map((card) => t(`common.card.${card}`)),
  ];
  return (
    <Tappable
      role="button"
      aria-label={spoken.join(", ")}
      accessibilityHint={t("statistics.openCard")}
      onPress={() => navigation.navigate("PlayerCard", { playerId: member.id, span })}
      testID={`player-row-${id}`}
      className="active:opacity-60"
      style={table.who}
    >
      <Text
        allowFontScaling={false}
        className="mx-[7px] w-[30px] self-center overflow-hidden rounded-lg border text-center font-condensed text-[18px] leading-[28px]"
        style={{ backgroundColor: kit, borderColor: edgeOn(kit), color: textOn(kit) }}
      >
        {member.number}
      </Text>
      <View className="min-h-[46px] flex-1 justify-center">
        <Text {...TIGHT} style={table.name}>
          {member.shirtName}
        </Text>
        <View className="flex-row items-center gap-[3px]">
          <Text {...TIGHT} className="w-11 text-fine text-muted">
            <Text testID={`minutes-${id}`}>{minutes ?? NOTHING}</Text>
            {minutes !== null && "′"}
          </Text>
          {cards.map((card, at) => (
            <CardIcon key={at} card={card} />
          ))}
        </View>
      </View>
    </Tappable>
  );
}
