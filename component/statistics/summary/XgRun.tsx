import { least } from "d3-array";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePicking } from "@/component/statistics/picking";
import { xgText } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { TapSurface } from "@/component/statistics/TapSurface";
import { useWidth } from "@/component/statistics/useWidth";
import { periodCode } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { selectCoverage } from "@/rules/statistics/coverage";
import { xgTotal } from "@/rules/statistics/xg";
import { xgRunOf, type Step } from "@/rules/statistics/xgRun";
import { edgeOn } from "@/theme/contrast";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const [HEIGHT, TOP, FOOT] = [104, 10, 82];
const [LEFT, LABELS] = [7, 40];
const LINE = 16;
const MARK = 5.5;
/** Small chances are not blown up to the full height. */
const LOWEST_PEAK = 0.5;

const ring = ({ x, y }: Point, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const square = ({ x, y }: Point, r: number): string =>
  `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`;

/** Each team's xG as it grew, with a ring for a goal and a square for an own goal in its favour. */
export const XgRun = memo(function XgRun(props: {
  review: Review;
  sides: readonly Side[];
}): ReactElement | null {
  const { tables, squads, kits, span, now } = props.review;
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const { isPicked, pick } = usePicking();
  const sides = props.sides.filter((side) => xgTotal(tables, { side, span }));
  const { lines, periods } = xgRunOf(tables, sides, span, now);
  if (lines.every(({ steps }) => steps.length === 0)) return null;

  const right = width - LABELS;
  const peak = Math.max(LOWEST_PEAK, ...lines.map(({ total }) => total));
  const xOf = (at: number): number => LEFT + at * (right - LEFT);
  const yOf = (xg: number): number => FOOT - (xg / peak) * (FOOT - TOP);
  const pointOf = ({ at, xg }: Step): Point => ({ x: xOf(at), y: yOf(xg) });
  const steps = lines.flatMap((line) => line.steps);
  const picked = steps.find(({ id }) => isPicked({ ids: [id] }));
  const nameOf = (side: Side): string => {
    const { alone } = selectCoverage(tables)[side];
    return alone ? `#${alone.number}` : squads[side].team.code;
  };
  const leader = least(lines, ({ total }) => -total);
  const labelTop = (line: (typeof lines)[number]): number =>
    Math.max(yOf(line.total), line === leader ? 0 : yOf(leader?.total ?? 0) + LINE) - LINE / 2;

  /** A goal within a thumb's reach comes before a nearer shot. */
  function tap(at: Point): void {
    const distance = (step: Step): number =>
      Math.hypot(pointOf(step).x - at.x, pointOf(step).y - at.y);
    const goals = steps.filter((step) => step.goal && distance(step) <= TOUCH / 2);
    const step = least(goals.length > 0 ? goals : steps, distance);
    if (step) pick({ ids: [step.id] });
  }

  const spoken = lines.map(({ side, total }) => `${nameOf(side)} ${xgText(total)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[t("statistics.xgRun"), ...spoken].join(", ")}
      onLayout={onLayout}
      testID="xg-run"
    >
      <TapSurface onTap={tap}>
        <Svg width={width} height={HEIGHT}>
          <Path
            d={`M${LEFT} ${FOOT}H${right}${periods.map(({ at }) => `M${xOf(at)} ${TOP}V${HEIGHT}`).join("")}`}
            stroke={colors.line}
          />
          {lines.map(({ side, steps: own }) => (
            <Path
              key={side}
              d={`M${LEFT} ${FOOT}${own.map(({ at, xg }) => `H${xOf(at)}V${yOf(xg)}`).join("")}H${right}`}
              fill="none"
              stroke={edgeOn(kits[side])}
              strokeWidth={2.5}
              strokeLinejoin="round"
              // A pale kit is drawn in grey, which may look like the other team's.
              strokeDasharray={edgeOn(kits[side]) === kits[side] ? undefined : "5 3"}
            />
          ))}
          {lines.map(({ side, steps: own }) => (
            <Path
              key={side}
              testID={`xg-goals-${side}`}
              d={own
                .map(
                  (step) => step.goal && (step.goal === "own" ? square : ring)(pointOf(step), MARK),
                )
                .join("")}
              fill={colors.white}
              stroke={edgeOn(kits[side])}
              strokeWidth={2.5}
            />
          ))}
          {picked && (
            <Path d={ring(pointOf(picked), 9)} fill="none" stroke={colors.blue} strokeWidth={2} />
          )}
        </Svg>
        {lines.map((line) => (
          <Text
            key={line.side}
            allowFontScaling={false}
            style={[styles.team, { top: labelTop(line), left: right + 7 }]}
          >
            {nameOf(line.side)}
          </Text>
        ))}
        {periods.map(({ period, at }) => (
          <Text
            key={period}
            allowFontScaling={false}
            style={[styles.period, { left: xOf(at) + 4 }]}
          >
            {periodCode(t, period, selectFormat(tables))}
          </Text>
        ))}
      </TapSurface>
    </View>
  );
});

const label = { position: "absolute", fontFamily: fonts.condensed, lineHeight: LINE } as const;

const styles = StyleSheet.create({
  team: { ...label, fontSize: textSizes.caption, color: colors.ink },
  period: { ...label, top: HEIGHT - LINE, fontSize: textSizes.fine, color: colors.muted },
});
