import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BandScreen } from "@/component/frame/BandScreen";
import { NoMatch } from "@/component/frame/NoMatch";
import { useWhileFocused } from "@/component/log/useWhileFocused";
import { Report } from "@/component/statistics/report/Report";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { ScrollView } from "@/component/ui/ScrollView";
import { selectEntries } from "@/rules/core/entries";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

function NothingTagged(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t("statistics.emptyTitle")}
      hint={t("statistics.emptyHint")}
    >
      <Button
        label={t("statistics.goScouting")}
        onPress={() => navigation.navigate("Tabs", { screen: "Scouting" })}
      />
    </EmptyState>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const tables = useWhileFocused(useTables);
  const squads = selectSquads(tables);
  const hasEntries = selectEntries(tables).length + tables.kicks.length > 0;
  if (squads && hasEntries) return <Report tables={tables} squads={squads} />;
  return (
    <BandScreen title={t("common.tab.statistics")}>
      <ScrollView contentContainerClassName="grow">
        {squads ? <NothingTagged /> : <NoMatch />}
      </ScrollView>
    </BandScreen>
  );
}
