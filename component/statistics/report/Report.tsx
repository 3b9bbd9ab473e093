import { useMemo, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { CountsPage } from "@/component/statistics/counts/CountsPage";
import { PitchPage } from "@/component/statistics/map/PitchPage";
import { PageTabs } from "@/component/statistics/PageTabs";
import { PickedBar } from "@/component/statistics/PickedBar";
import { PickingScope } from "@/component/statistics/picking";
import { PlayersPage } from "@/component/statistics/players/PlayersPage";
import { useMatchTime, type Review } from "@/component/statistics/review";
import { SpanPills } from "@/component/statistics/SpanPills";
import { SummaryPage } from "@/component/statistics/summary/SummaryPage";
import { kitsOf } from "@/component/ui/kits";
import type { Tables } from "@/rules/core/model";
import type { Span } from "@/rules/log/span";
import { playedPeriods } from "@/rules/match/played";
import type { Squads } from "@/rules/match/squads";
import { useStatisticsView, type Page } from "@/state/statistics/statistics";

const PAGE_VIEWS: Record<Page, ComponentType<{ review: Review }>> = {
  summary: SummaryPage,
  pitch: PitchPage,
  players: PlayersPage,
  counts: CountsPage,
};

/** The four pages of Statistics, over one span. */
export function Report({ tables, squads }: { tables: Tables; squads: Squads }): ReactElement {
  const view = useStatisticsView();
  const now = useMatchTime();
  const short = useIsShort();
  const isGone = typeof view.span === "number" && !playedPeriods(tables).includes(view.span);
  const chosen = isGone ? "match" : view.span;
  const kits = useMemo(() => kitsOf(squads), [squads]);
  const review = useMemo((): Review => {
    const span: Span | null =
      typeof chosen === "number"
        ? { kind: "period", period: chosen }
        : chosen === "last"
          ? { kind: "last", now }
          : null;
    return { tables, squads, kits, span, now };
  }, [tables, squads, kits, chosen, now]);
  const PageView = PAGE_VIEWS[view.page];
  return (
    <PickingScope scope={view}>
      <View className={short ? "flex-row items-center pl-4" : undefined}>
        <PageTabs chosen={view.page} className={short ? "shrink grow" : undefined} />
        <SpanPills tables={tables} chosen={chosen} />
      </View>
      <PageView review={review} />
      <PickedBar tables={tables} offersMap={view.page !== "pitch"} />
    </PickingScope>
  );
}
