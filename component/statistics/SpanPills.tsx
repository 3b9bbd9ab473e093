import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import { periodCode, periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { LAST_MINUTES } from "@/rules/log/span";
import { playedPeriods } from "@/rules/match/played";
import { showInStatistics, type StatisticsView } from "@/state/statistics/statistics";

type Choice = StatisticsView["span"];
type Props = { tables: Tables; chosen: Choice };

export const SpanPills = memo(function SpanPills({ tables, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = selectFormat(tables);
  const pill = (span: Choice, label: string, spoken?: string): ReactElement => (
    <Pill
      key={span}
      fitted
      label={label}
      spoken={spoken}
      selected={span === chosen}
      onPress={() => showInStatistics({ span })}
      testID={`span-${span}`}
    />
  );
  return (
    <View className="shrink grow flex-row gap-1 px-4 py-1.5">
      {pill("match", t("statistics.wholeMatch"))}
      {playedPeriods(tables).map((period) =>
        pill(period, periodCode(t, period, format), periodName(t, period, format)),
      )}
      {pill("last", t("statistics.lastMinutes", { minutes: LAST_MINUTES }))}
    </View>
  );
});
