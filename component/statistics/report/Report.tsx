import { useMemo, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { choicesOf } from "@/component/form/ChoiceField";
import { BandScreen } from "@/component/frame/BandScreen";
import { CountsPage } from "@/component/statistics/counts/CountsPage";
import { PitchPage } from "@/component/statistics/map/PitchPage";
import { PickedBar } from "@/component/statistics/PickedBar";
import { PickingScope } from "@/component/statistics/picking";
import { PlayersPage } from "@/component/statistics/players/PlayersPage";
import { useReview, type Review } from "@/component/statistics/review";
import { SpanMenu } from "@/component/statistics/SpanMenu";
import { SummaryPage } from "@/component/statistics/summary/SummaryPage";
import { ViewTabs } from "@/component/ui/ViewTabs";
import type { Tables } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { PAGES, showInStatistics, useStatisticsView } from "@/state/statistics/statistics";

const PAGE_VIEWS: Record<(typeof PAGES)[number], ComponentType<{ review: Review }>> = {
  summary: SummaryPage,
  pitch: PitchPage,
  players: PlayersPage,
  counts: CountsPage,
};

/** The four pages of Statistics, over one span. */
export function Report({ tables, squads }: { tables: Tables; squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const view = useStatisticsView();
  const review = useReview(tables, squads, view.span);
  const scope = useMemo(() => [view, tables.events], [view, tables.events]);
  const PageView = PAGE_VIEWS[view.page];
  const tabs = choicesOf("view", PAGES, (page) => t(`statistics.page.${page}`));
  return (
    <BandScreen title={t("common.tab.statistics")} action={<SpanMenu review={review} />}>
      <PickingScope scope={scope}>
        <ViewTabs tabs={tabs} chosen={view.page} onChoose={(page) => showInStatistics({ page })} />
        <PageView review={review} />
        <PickedBar review={review} offersMap={view.page !== "pitch"} />
      </PickingScope>
    </BandScreen>
  );
}
