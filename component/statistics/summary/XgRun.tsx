import { least } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { disc, penAt } from "@/component/statistics/map/markShapes";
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
import { colors, TOUCH } from "@/theme/tokens";
import { ChartLabel, LINE } from "./ChartLabel";

const [HEIGHT, TOP, FOOT] = [104, 10, 82];
const [LEFT, LABELS] = [7, 40];
/** Small chances are not blown up to the full height. */
const LOWEST_PEAK = 0.5;

const MARKS = { scored: disc(5.5), own: "m-5.5 -5.5h11v11h-11z" };

type Props = { review: Review; sides: readonly Side[] };

/** Each team's xG as it grew, with a ring for a goal and a square for an own goal in its favour. */
export function XgRun(props: Props): ReactElement | null {
  const { tables, squads, kits, span, now } = props.review;
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const { isPicked, pick } = usePicking();
  const sides = props.sides.filter((side) => xgTotal(tables, { side, span }));
  const { lines, periods } = xgRunOf(tables, sides, span, now);
  if (lines.every(({ steps }) => steps.length === 0)) return null;

  const right = width - LABELS;
  const peak = Math.max(LOWEST_PEAK, ...lines.map(({ total }) => total));
  const xOf = scaleLinear([LEFT, right]);
  const yOf = scaleLinear([0, peak], [FOOT, TOP]);
  const pointOf = ({ at, xg }: Step): Point => ({ x: xOf(at), y: yOf(xg) });
  const markOf = (step: Step): string => (step.goal ? penAt(pointOf(step)) + MARKS[step.goal] : "");
  const steps = lines.flatMap((line) => line.steps);
  const picked = steps.find(({ id }) => isPicked({ ids: [id] }));
  const ring = picked && penAt(pointOf(picked)) + disc(9);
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
            <G key={side} stroke={edgeOn(kits[side])} strokeWidth={2.5} strokeLinejoin="round">
              <Path
                d={`M${LEFT} ${FOOT}${own.map(({ at, xg }) => `H${xOf(at)}V${yOf(xg)}`).join("")}H${right}`}
                fill="none"
                // A pale kit is drawn in grey, which may look like the other team's.
                strokeDasharray={edgeOn(kits[side]) === kits[side] ? undefined : "5 3"}
              />
              <Path testID={`xg-goals-${side}`} d={own.map(markOf).join("")} fill={colors.white} />
            </G>
          ))}
          {ring && <Path d={ring} fill="none" stroke={colors.blue} strokeWidth={2} />}
        </Svg>
        {lines.map((line) => (
          <ChartLabel
            key={line.side}
            text={nameOf(line.side)}
            style={{ position: "absolute", top: labelTop(line), left: right + 7 }}
          />
        ))}
        {periods.map(({ period, at }) => (
          <ChartLabel
            key={period}
            text={periodCode(t, period, selectFormat(tables))}
            className="absolute bottom-0 text-fine text-muted"
            style={{ left: xOf(at) + 4 }}
          />
        ))}
      </TapSurface>
    </View>
  );
}
