import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePicking } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { TapSurface } from "@/component/statistics/TapSurface";
import { Icon } from "@/component/ui/Icon";
import { SIDES, type Side } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { otherSide } from "@/rules/match/squads";
import { spanOfBin, type Bin, type PeriodBins } from "@/rules/statistics/timeline";
import { edgeOn } from "@/theme/contrast";
import { ChartLabel, LINE } from "./ChartLabel";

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
const BALL = <Icon key="ball" name="football" size={14} />;

function axisLabel({ from, to, added }: Bin): string {
  if (to === null) return `+${from}…`;
  return added ? `+${to}′` : `${to}′`;
}

/** A run of bins: home's bars rise from the line of minutes, and away's hang below it. */
export function TimelineStrip(props: Props): ReactElement {
  const { squads, kits, period, first, peak, binWidth, lone } = props;
  const { t } = useTranslation();
  const { isPicked, pick } = usePicking();
  const bins = period.bins.slice(first, first + MOST_BINS);
  const upper = lone ?? "home";
  const barOf = ({ counts }: Bin, side: Side): number =>
    counts[side] && Math.max(2, Math.ceil((BAR * counts[side]) / peak));
  const riseOf = (bin: Bin): number =>
    barOf(bin, upper) + LINE * (Math.sign(bin.counts[upper]) + Math.sign(bin.goals[upper]));
  const highest = Math.max(...bins.map(riseOf));
  const selectionOf = (bin: Bin): Partial<Selection> => ({
    span: spanOfBin(period, bin),
    figure: "events",
  });

  /** A team's bar, count and goals, from the line of minutes outwards. */
  function stack(bin: Bin, side: Side): ReactNode[] {
    const [count, goals] = [bin.counts[side], bin.goals[side]];
    const kit = { backgroundColor: kits[side], borderColor: edgeOn(kits[side]) };
    const bar = { ...kit, height: barOf(bin, side) };
    return [
      count > 0 && <View key="bar" className="mx-[3px] border" style={bar} />,
      count > 0 && <ChartLabel key="count" testID={`bin-${side}`} text={count} />,
      goals > 0 && (
        <ChartLabel
          key="goals"
          testID={`bin-goal-${side}`}
          text={[BALL, goals > 1 && `×${goals}`]}
        />
      ),
    ];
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
    <TapSurface onTap={pickAt}>
      <View className="min-h-11 flex-row">
        {bins.map((bin) => (
          <View
            key={axisLabel(bin)}
            accessible
            role="img"
            aria-label={spoken(bin)}
            style={{ width: binWidth, paddingTop: highest - riseOf(bin) }}
          >
            {stack(bin, upper).reverse()}
            <ChartLabel
              text={axisLabel(bin)}
              className={`text-fine ${bin.added ? "bg-line text-ink" : "bg-field text-muted"}`}
            />
            {stack(bin, otherSide(upper))}
            {bin.counts.none > 0 && <ChartLabel testID="bin-none" text={`(${bin.counts.none})`} />}
            {isPicked(selectionOf(bin)) && (
              <View className="absolute inset-0 rounded-md border-2 border-blue" />
            )}
          </View>
        ))}
      </View>
    </TapSurface>
  );
}
