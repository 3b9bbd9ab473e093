import { scaleLinear } from "d3-scale";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { usePicking } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { TapSurface } from "@/component/statistics/TapSurface";
import { Icon } from "@/component/ui/Icon";
import { SIDES, type Side } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { OWNERS, type Owner } from "@/rules/match/owner";
import { otherSide } from "@/rules/match/squads";
import { spanOfBin, type Bin, type PeriodBins } from "@/rules/statistics/timeline";
import { edgeOn } from "@/theme/contrast";
import { colors, fonts, textSizes } from "@/theme/tokens";

type Props = Pick<Review, "squads" | "kits"> & {
  period: PeriodBins;
  /** The place in the period of the first bin to draw. */
  first: number;
  /** The count that makes a full bar, the same for the whole match. */
  peak: number;
  binWidth: number;
  /** The only team that has events: its bars then rise, and nothing hangs below. */
  lone: Side | undefined;
};

/** A half of 45 minutes with all its added time. A longer period wraps. */
export const MOST_BINS = 12;
const BAR = 32;
const LINE = 18;
const HALF = BAR + LINE;
const GAP = 3;

function axisLabel({ from, to, added }: Bin): string {
  if (to === null) return `+${from}…`;
  return added ? `+${to}′` : `${to}′`;
}

/** A run of bins: home's bars rise from the line of minutes, and away's hang below it. */
export const TimelineStrip = memo(function TimelineStrip(props: Props): ReactElement {
  const { squads, kits, period, first, peak, binWidth, lone } = props;
  const { t } = useTranslation();
  const { isPicked, pick } = usePicking();
  const bins = period.bins.slice(first, first + MOST_BINS);
  const scale = scaleLinear([0, peak], [0, BAR]);
  const heightOf = (count: number): number => Math.ceil(scale(count));
  const upper = lone ?? "home";
  const hasGoals = (side: Side): boolean => bins.some(({ goals }) => goals[side] > 0);
  const lower = otherSide(upper);
  const foot = (lone ? HALF + LINE : 2 * HALF + LINE) + (hasGoals(lower) ? LINE : 0);
  const height = foot + (bins.some(({ counts }) => counts.none > 0) ? LINE : 0);
  const selectionOf = (bin: Bin): Partial<Selection> => ({
    span: spanOfBin(period, bin),
    figure: "events",
  });
  const pickedAt = bins.findIndex((bin) => isPicked(selectionOf(bin)));

  function bars(side: Side): string {
    return bins
      .map(({ counts }, at) => {
        if (counts[side] === 0) return "";
        const [base, direction] = side === upper ? [HALF, -1] : [HALF + LINE, 1];
        const rise = direction * heightOf(counts[side]);
        return `M${at * binWidth + GAP} ${base}v${rise}h${binWidth - 2 * GAP}v${-rise}z`;
      })
      .join("");
  }

  function topOf({ counts }: Bin, owner: Owner): number {
    if (owner === "none") return foot;
    return owner === upper ? BAR - heightOf(counts[owner]) : HALF + LINE + heightOf(counts[owner]);
  }

  /** Beyond the team's count. */
  function goalTop(bin: Bin, side: Side): number {
    const count = bin.counts[side] > 0 ? LINE : 0;
    return topOf(bin, side) + (side === upper ? -count : count);
  }

  function spoken({ from, to, added, counts, goals }: Bin): string {
    const start = added ? `${period.end}+` : "";
    return [
      to === null
        ? t("statistics.minutesFrom", { from: start + from })
        : t("statistics.minutes", { from: start + from, to: start + to }),
      ...SIDES.map((side) => `${squads[side].team.name} ${counts[side]}`),
      ...(counts.none > 0 ? [`${t("statistics.noTeam")} ${counts.none}`] : []),
      ...SIDES.filter((side) => goals[side] > 0).map(
        (side) => `${t("statistics.figure.goals")} ${squads[side].team.name} ${goals[side]}`,
      ),
    ].join(", ");
  }

  function pickAt({ x }: { x: number }): void {
    const bin = bins[Math.floor(x / binWidth)];
    if (bin) pick(selectionOf(bin));
  }

  return (
    <TapSurface onTap={pickAt} style={hasGoals(upper) && styles.headroom}>
      <Svg width={bins.length * binWidth} height={height} aria-hidden>
        {SIDES.map((side) => (
          <Path key={side} d={bars(side)} fill={kits[side]} stroke={edgeOn(kits[side])} />
        ))}
        {pickedAt >= 0 && (
          <Rect
            x={pickedAt * binWidth + 1}
            y={1}
            width={binWidth - 2}
            height={height - 2}
            rx={6}
            fill="none"
            stroke={colors.blue}
            strokeWidth={2}
          />
        )}
      </Svg>
      {bins.map((bin, at) => (
        <View
          key={axisLabel(bin)}
          accessible
          role="img"
          aria-label={spoken(bin)}
          style={[styles.bin, { left: at * binWidth, width: binWidth }]}
        >
          <Text allowFontScaling={false} style={[styles.minute, bin.added && styles.added]}>
            {axisLabel(bin)}
          </Text>
          {OWNERS.filter((owner) => bin.counts[owner] > 0).map((owner) => (
            <Text
              key={owner}
              testID={`bin-${owner}`}
              allowFontScaling={false}
              style={[styles.count, { top: topOf(bin, owner) }]}
            >
              {owner === "none" ? `(${bin.counts.none})` : bin.counts[owner]}
            </Text>
          ))}
          {SIDES.filter((side) => bin.goals[side] > 0).map((side) => (
            <View
              key={side}
              testID={`bin-goal-${side}`}
              style={[styles.goals, { top: goalTop(bin, side) }]}
            >
              <Icon name="football" size={14} />
              {bin.goals[side] > 1 && (
                <Text allowFontScaling={false} style={styles.times}>{`×${bin.goals[side]}`}</Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </TapSurface>
  );
});

const figure = {
  position: "absolute",
  left: 0,
  right: 0,
  fontFamily: fonts.condensed,
  lineHeight: LINE,
  textAlign: "center",
} as const;

const styles = StyleSheet.create({
  bin: { position: "absolute", top: 0, bottom: 0 },
  headroom: { paddingTop: LINE },
  goals: {
    position: "absolute",
    left: 0,
    right: 0,
    height: LINE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  times: { fontFamily: fonts.condensed, fontSize: textSizes.fine, color: colors.ink },
  count: { ...figure, fontSize: textSizes.caption, color: colors.ink },
  minute: {
    ...figure,
    top: HALF,
    fontSize: textSizes.fine,
    color: colors.muted,
    backgroundColor: colors.field,
  },
  added: { color: colors.ink, backgroundColor: colors.line },
});
