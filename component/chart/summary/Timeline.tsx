import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import type { Review } from "@/component/chart/review";
import { useWidth } from "@/component/chart/useWidth";
import { periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/match/match";
import { selectTimeline } from "@/rules/stats/timeline";
import { MOST_BINS, TimelineStrip } from "./TimelineStrip";

const FEWEST_BINS = 6;

/** Events per 5 minutes, period by period, on one scale. The last minutes are seen among them all. */
export function Timeline({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const { tables, squads, span } = review;
  const timeline = selectTimeline(tables);
  const shown = timeline.filter(({ period }) => span?.kind !== "period" || span.period === period);
  const counts = timeline.flatMap(({ bins }) => bins.map((bin) => bin.counts));
  const peak = Math.max(1, ...counts.flatMap(({ home, away }) => [home, away]));
  const longest = Math.max(FEWEST_BINS, ...timeline.map(({ bins }) => bins.length));
  const hints = [
    t("statistics.timelineHint", { home: squads.home.team.code, away: squads.away.team.code }),
    counts.some(({ none }) => none > 0) ? t("statistics.timelineNoTeam") : "",
  ];
  return (
    <View testID="timeline" className="gap-1" onLayout={onLayout}>
      <Text className="text-caption text-muted">
        {shown.length > 0 ? hints.join(" ").trim() : t("statistics.nothingInSpan")}
      </Text>
      {shown.map((period) => (
        <View key={period.period} testID={`timeline-${period.period}`}>
          <Text className="text-caption font-semibold text-ink">
            {periodName(t, period.period, selectFormat(tables))}
          </Text>
          {range(0, period.bins.length, MOST_BINS).map((first) => (
            <TimelineStrip
              key={first}
              squads={squads}
              kits={review.kits}
              period={period}
              first={first}
              peak={peak}
              binWidth={width / Math.min(MOST_BINS, longest)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
