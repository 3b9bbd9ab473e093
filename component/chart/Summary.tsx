import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import type { Team } from "@/rules/model";
import { selectScore } from "@/rules/score";
import type { Squads } from "@/rules/squads";
import type { Statistics } from "@/rules/statistics";
import { useTables } from "@/state/tables";
import type { ChartColors } from "./chartColors";
import { CountRow } from "./CountRow";

type Props = { squads: Squads; statistics: Statistics; kits: ChartColors };

function TeamName({ team, color }: { team: Team; color: string }): ReactElement {
  return (
    <View className="flex-1 items-center gap-1">
      <Badge text={team.code} color={color} />
      <Text className="max-w-full text-center text-body font-semibold text-ink">{team.name}</Text>
    </View>
  );
}

/** The score and the event totals, with each team in the colour that it has in the charts. */
export function Summary({ squads, statistics, kits }: Props): ReactElement {
  const { t } = useTranslation();
  const { home, away } = useTables(selectScore);
  return (
    <View className="gap-2 rounded-lg border border-edge p-3">
      <View className="flex-row gap-3">
        <TeamName team={squads.home.team} color={kits.home} />
        <Text
          testID="statistics-score"
          allowFontScaling={false}
          className="font-condensed text-wordmark text-ink"
        >
          {`${home}–${away}`}
        </Text>
        <TeamName team={squads.away.team} color={kits.away} />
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
