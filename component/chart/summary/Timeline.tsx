import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import type { Review } from "@/component/chart/review";
import { useWidth } from "@/component/chart/useWidth";
import { periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/match/match";
import { selectTimeline, type Bin } from "@/rules/stats/timeline";
import { TimelineStrip } from "./TimelineStrip";

/** A half of 45 minutes with all its added time. A longer period wraps. */
const MOST_BINS = 12;
const FEWEST_BINS = 6;

function strips(bins: Bin[]): Bin[][] {
  return Array.from({ length: Math.ceil(bins.length / MOST_BINS) }, (_, at) =>
    bins.slice(at * MOST_BINS, (at + 1) * MOST_BINS),
  );
}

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
          {strips(period.bins).map((strip, at) => (
            <TimelineStrip
              key={at}
              review={review}
              period={period}
              bins={strip}
              peak={peak}
              binWidth={width / Math.min(MOST_BINS, longest)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
