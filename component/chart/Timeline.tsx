import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import type { Kits } from "@/component/ui/kits";
import { periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/match/match";
import type { Squads } from "@/rules/match/squads";
import type { Statistics } from "@/rules/stats/statistics";
import type { Bin } from "@/rules/stats/timeline";
import { useTables } from "@/state/tables";
import { TimelineStrip } from "./TimelineStrip";

type Props = { squads: Squads; statistics: Statistics; kits: Kits; width: number };

/** A half of 45 minutes with all its added time. A longer period wraps. */
const MOST_BINS = 12;
const FEWEST_BINS = 6;

function strips(bins: Bin[]): Bin[][] {
  return Array.from({ length: Math.ceil(bins.length / MOST_BINS) }, (_, at) =>
    bins.slice(at * MOST_BINS, (at + 1) * MOST_BINS),
  );
}

/** Events per 5 minutes, period by period, on one scale. */
export function Timeline({ squads, statistics, kits, width }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const { timeline } = statistics;
  const columns = Math.min(
    MOST_BINS,
    Math.max(FEWEST_BINS, ...timeline.map(({ bins }) => bins.length)),
  );
  const peak = Math.max(
    1,
    ...timeline.flatMap(({ bins }) => bins.flatMap(({ counts }) => [counts.home, counts.away])),
  );
  const hints = [
    t("statistics.timelineHint", { home: squads.home.team.code, away: squads.away.team.code }),
    statistics.none.tally.total > 0 ? t("statistics.timelineNoTeam") : "",
  ];
  return (
    <View testID="timeline" className="gap-2">
      <Text className="text-caption text-muted">{hints.join(" ").trim()}</Text>
      {timeline.map(({ period, end, bins }) => (
        <View key={period} testID={`timeline-${period}`}>
          <Text className="text-body font-semibold text-ink">{periodName(t, period, format)}</Text>
          {strips(bins).map((strip, at) => (
            <TimelineStrip
              key={at}
              squads={squads}
              kits={kits}
              bins={strip}
              end={end}
              peak={peak}
              binWidth={width / columns}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
