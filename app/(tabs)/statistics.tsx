import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { ActionCounts } from "@/component/chart/ActionCounts";
import { PlayerTable } from "@/component/chart/PlayerTable";
import { ShotMap } from "@/component/chart/ShotMap";
import { Summary } from "@/component/chart/Summary";
import { Timeline } from "@/component/chart/Timeline";
import { BandScreen } from "@/component/frame/BandScreen";
import { NoMatch } from "@/component/frame/NoMatch";
import { useSize } from "@/component/pitch/useSize";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { kitsOf } from "@/component/ui/kits";
import { Section } from "@/component/ui/Section";
import { selectSquads } from "@/rules/match/squads";
import { selectStatistics } from "@/rules/stats/statistics";
import { useTables } from "@/state/tables";

const GUTTER = 16;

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

const Report = memo(function Report({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const statistics = useTables(selectStatistics);
  if (!squads || !statistics) return <NoMatch />;
  if (statistics.all.total === 0) return <NothingTagged />;
  const match = { squads, statistics };
  const kits = kitsOf(squads);
  return (
    <View className="gap-6" style={{ padding: GUTTER }}>
      <Summary {...match} kits={kits} />
      <Section title={t("statistics.section.shots")}>
        <ShotMap {...match} kits={kits} width={width - 2 * GUTTER} />
      </Section>
      <Section title={t("statistics.section.timeline")}>
        <Timeline {...match} kits={kits} width={width - 2 * GUTTER} />
      </Section>
      <Section title={t("statistics.section.actions")}>
        <ActionCounts {...match} />
      </Section>
      <Section title={t("statistics.section.players")}>
        <PlayerTable {...match} kits={kits} />
      </Section>
    </View>
  );
});

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const [size, onLayout] = useSize();
  const window = useWindowDimensions();
  return (
    <BandScreen title={t("common.tab.statistics")}>
      <ScrollView contentContainerClassName="grow" onLayout={onLayout}>
        <Report width={(size ?? window).width} />
      </ScrollView>
    </BandScreen>
  );
}
