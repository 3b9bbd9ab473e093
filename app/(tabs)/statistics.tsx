import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BandScreen } from "@/component/frame/BandScreen";
import { NothingTagged } from "@/component/log/EmptyLog";
import { useWhileFocused } from "@/component/log/useWhileFocused";
import { Report } from "@/component/statistics/report/Report";
import { selectEntries } from "@/rules/core/entries";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const tables = useWhileFocused(useTables);
  const squads = selectSquads(tables);
  const hasEntries = selectEntries(tables).length + tables.kicks.length > 0;
  if (squads && hasEntries) return <Report tables={tables} squads={squads} />;
  return (
    <BandScreen title={t("common.tab.statistics")}>
      <NothingTagged tab="statistics" />
    </BandScreen>
  );
}
