import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import type { Review } from "@/component/statistics/review";
import { useWidth } from "@/component/statistics/useWidth";
import { periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import { SIDES, type Side } from "@/rules/core/model";
import { selectCoverage } from "@/rules/statistics/coverage";
import { selectTimeline } from "@/rules/statistics/timeline";
import { MOST_BINS, TimelineStrip } from "./TimelineStrip";

/** Periods of at most this many bins, such as quarters, stand two abreast with a bin between. */
const SHORT_PERIOD = 5;

/** Events per 5 minutes, period by period, on one scale. The last minutes are seen among them all. */
export function Timeline({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const { tables, squads, kits, span } = review;
  const timeline = selectTimeline(tables);
  const shown = timeline.filter(({ period }) => span?.kind !== "period" || span.period === period);
  const counts = timeline.flatMap(({ bins }) => bins.map((bin) => bin.counts));
  const peak = Math.max(1, ...counts.flatMap(({ home, away }) => [home, away]));
  const sides = SIDES.filter((side) => counts.some((each) => each[side] > 0));
  const lone = sides.length === 1 ? sides[0] : undefined;
  const longest = Math.max(1, ...timeline.map(({ bins }) => bins.length));
  const columns = longest <= SHORT_PERIOD ? 2 * longest + 1 : Math.min(MOST_BINS, longest);
  const nameOf = (side: Side): string =>
    selectCoverage(tables)[side].alone?.shirtName ?? squads[side].team.code;
  const hints = [
    lone
      ? t("statistics.timelineHintAlone")
      : t("statistics.timelineHint", { home: nameOf("home"), away: nameOf("away") }),
    counts.some(({ none }) => none > 0) ? t("statistics.timelineNoTeam") : "",
  ];
  return (
    <View testID="timeline" className="flex-row flex-wrap gap-y-1" onLayout={onLayout}>
      <Text className="w-full text-caption text-muted">
        {shown.length > 0 ? hints.join(" ").trim() : t("statistics.nothingInSpan")}
      </Text>
      {shown.map((period) => (
        <View
          key={period.period}
          testID={`timeline-${period.period}`}
          className={`${2 * period.bins.length < columns ? "w-1/2" : "w-full"}`}
        >
          <Text className="text-caption font-semibold text-ink">
            {periodName(t, period.period, selectFormat(tables))}
          </Text>
          {range(0, period.bins.length, MOST_BINS).map((first) => (
            <TimelineStrip
              key={first}
              {...{ squads, kits, period, first, peak, lone }}
              binWidth={width / columns}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
