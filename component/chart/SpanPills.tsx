import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/component/ui/Pill";
import { periodCode, periodName } from "@/i18n/periods";
import type { Tables } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { LAST_MINUTES, playedPeriods } from "@/rules/stats/span";
import { showInStatistics, type StatisticsView } from "@/state/statistics";
import { PillRow } from "./PillRow";

type Choice = StatisticsView["span"];
type Props = { tables: Tables; chosen: Choice };

export const SpanPills = memo(function SpanPills({ tables, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = selectFormat(tables);
  const pill = (span: Choice, label: string, spoken?: string): ReactElement => (
    <Pill
      key={span}
      label={label}
      spoken={spoken}
      selected={span === chosen}
      onPress={() => showInStatistics({ span })}
      testID={`span-${span}`}
    />
  );
  return (
    <PillRow>
      {pill("match", t("statistics.wholeMatch"))}
      {playedPeriods(tables).map((period) =>
        pill(period, periodCode(t, period, format), periodName(t, period, format)),
      )}
      {pill("last", t("statistics.lastMinutes", { minutes: LAST_MINUTES }))}
    </PillRow>
  );
});
