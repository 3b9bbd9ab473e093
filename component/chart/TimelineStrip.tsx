import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Kits } from "@/component/ui/kits";
import { SIDES, type Side } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import type { Bin, Owner } from "@/rules/stats/timeline";
import { edgeOn } from "@/theme/contrast";
import { colors, fonts, textSizes } from "@/theme/tokens";

type Props = {
  squads: Squads;
  kits: Kits;
  bins: Bin[];
  /** The minute at which the period's regular time ends. */
  end: number;
  /** The count that makes a full bar, the same for the whole match. */
  peak: number;
  binWidth: number;
};

const BAR = 44;
const LINE = 18;
const HALF = BAR + LINE;
const GAP = 3;

function axisLabel({ from, to, added }: Bin): string {
  if (to === null) return `+${from}…`;
  return added ? `+${to}′` : `${to}′`;
}

function Count({ bin, owner }: { bin: Bin; owner: Owner }): ReactElement | null {
  if (bin.counts[owner] === 0) return null;
  return (
    <Text testID={`bin-${owner}`} allowFontScaling={false} style={styles.count}>
      {owner === "none" ? `(${bin.counts.none})` : bin.counts[owner]}
    </Text>
  );
}

/** A run of bins: home's bars rise from the line of minutes, and away's hang below it. */
export function TimelineStrip({ squads, kits, bins, end, peak, binWidth }: Props): ReactElement {
  const { t } = useTranslation();
  const heightOf = (count: number): number => Math.ceil((count / peak) * BAR);

  function bars(side: Side): string {
    return bins
      .map(({ counts }, at) => {
        if (counts[side] === 0) return "";
        const [base, direction] = side === "home" ? [HALF, -1] : [HALF + LINE, 1];
        const rise = direction * heightOf(counts[side]);
        return `M${at * binWidth + GAP} ${base}v${rise}h${binWidth - 2 * GAP}v${-rise}z`;
      })
      .join("");
  }

  function spoken({ from, to, added, counts }: Bin): string {
    const start = added ? `${end}+` : "";
    return [
      to === null
        ? t("statistics.minutesFrom", { from: start + from })
        : t("statistics.minutes", { from: start + from, to: start + to }),
      ...SIDES.map((side) => `${squads[side].team.name} ${counts[side]}`),
      ...(counts.none > 0 ? [`${t("statistics.noTeam")} ${counts.none}`] : []),
    ].join(", ");
  }

  return (
    <View className="flex-row">
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width={bins.length * binWidth} height={2 * HALF + LINE} aria-hidden>
          {SIDES.map((side) => (
            <Path key={side} d={bars(side)} fill={kits[side]} stroke={edgeOn(kits[side])} />
          ))}
        </Svg>
      </View>
      {bins.map((bin) => (
        <View
          key={axisLabel(bin)}
          accessible
          role="img"
          aria-label={spoken(bin)}
          style={{ width: binWidth }}
        >
          <View style={[styles.above, { paddingBottom: heightOf(bin.counts.home) }]}>
            <Count bin={bin} owner="home" />
          </View>
          <Text allowFontScaling={false} style={[styles.minute, bin.added && styles.added]}>
            {axisLabel(bin)}
          </Text>
          <View style={[styles.below, { paddingTop: heightOf(bin.counts.away) }]}>
            <Count bin={bin} owner="away" />
          </View>
          <Count bin={bin} owner="none" />
        </View>
      ))}
    </View>
  );
}

const figure = { fontFamily: fonts.condensed, lineHeight: LINE, textAlign: "center" } as const;

const styles = StyleSheet.create({
  above: { height: HALF, justifyContent: "flex-end" },
  below: { height: HALF },
  count: { ...figure, fontSize: textSizes.caption, color: colors.ink },
  minute: {
    ...figure,
    fontSize: textSizes.fine,
    color: colors.muted,
    backgroundColor: colors.field,
  },
  added: { color: colors.ink, backgroundColor: colors.line },
});
