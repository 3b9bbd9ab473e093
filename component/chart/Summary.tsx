import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import type { Kits } from "@/component/ui/kits";
import { selectScore } from "@/rules/match/score";
import type { Squads } from "@/rules/match/squads";
import type { Statistics } from "@/rules/stats/statistics";
import { useTables } from "@/state/tables";
import { CountRow } from "./CountRow";

type Props = { squads: Squads; statistics: Statistics; kits: Kits };

/** The score and the event totals, with each team in the colour that it has in the charts. */
export function Summary({ squads, statistics, kits }: Props): ReactElement {
  const { t } = useTranslation();
  const { home, away } = useTables(selectScore);
  return (
    <View className="gap-2 rounded-lg border border-edge px-3 pb-3 pt-1">
      <View className="flex-row items-center justify-between">
        <Badge text={squads.home.team.code} color={kits.home} />
        <Text
          testID="statistics-score"
          allowFontScaling={false}
          className="font-condensed text-wordmark text-ink"
        >
          {`${home}–${away}`}
        </Text>
        <Badge text={squads.away.team.code} color={kits.away} />
      </View>
      <View className="-mt-3 flex-row gap-3">
        <Text className="flex-1 text-body font-semibold text-ink">{squads.home.team.name}</Text>
        <Text className="flex-1 text-right text-body font-semibold text-ink">
          {squads.away.team.name}
        </Text>
      </View>
      <View className="border-t border-line pt-2">
        <CountRow
          squads={squads}
          label={t("statistics.allEvents")}
          count={(owner) => statistics[owner].tally.total}
          testID={(owner) => `total-${owner}`}
        />
      </View>
    </View>
  );
}
