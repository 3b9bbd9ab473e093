import { memo, type ReactElement } from "react";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";
import type { Size } from "@/component/ui/box";
import { PITCH } from "@/rules/core/pitch";
import { colors } from "@/theme/tokens";

/** A field of play, and the grass around it on each side. All in points. */
export type PitchFrame = Size & { margin: number };

const { length, width: breadth, box, goalArea, spot, circleRadius, goalWidth } = PITCH;
const MIDDLE = breadth / 2;
const ARC_REACH = Math.sqrt(circleRadius ** 2 - (box.depth - spot) ** 2);
const GOAL_DEPTH = 2;

/** The largest true-to-scale field that fits `room` with `margin` all round. */
export function fitPitch(room: Size, margin: number): PitchFrame {
  const scale = Math.min((room.width - 2 * margin) / length, (room.height - 2 * margin) / breadth);
  return { width: Math.max(1, length * scale), height: Math.max(1, breadth * scale), margin };
}

function End(): ReactElement {
  return (
    <>
      <Rect y={MIDDLE - box.width / 2} width={box.depth} height={box.width} />
      <Rect y={MIDDLE - goalArea.width / 2} width={goalArea.depth} height={goalArea.width} />
      <Rect x={-GOAL_DEPTH} y={MIDDLE - goalWidth / 2} width={GOAL_DEPTH} height={goalWidth} />
      <Circle cx={spot} cy={MIDDLE} r={0.25} fill={colors.white} />
      <Path
        d={`M${box.depth} ${MIDDLE - ARC_REACH} a${circleRadius} ${circleRadius} 0 0 1 0 ${2 * ARC_REACH}`}
      />
    </>
  );
}

/** The one pitch drawing, for the sheet, the shot map and the pattern board. It takes no touches. */
export const PitchLines = memo(function PitchLines({
  width,
  height,
  margin,
}: PitchFrame): ReactElement {
  const scale = width / length;
  const outer = { width: width + 2 * margin, height: height + 2 * margin };
  return (
    <Svg {...outer} pointerEvents="none" aria-hidden>
      <Rect {...outer} rx={8} fill={colors.grass} />
      <G
        transform={`translate(${margin} ${margin}) scale(${scale})`}
        fill="none"
        stroke={colors.white}
        strokeWidth={1.5 / scale}
      >
        <Rect width={length} height={breadth} />
        <Line x1={length / 2} x2={length / 2} y1={0} y2={breadth} />
        <Circle cx={length / 2} cy={MIDDLE} r={circleRadius} />
        <End />
        <G transform={`translate(${length} 0) scale(-1 1)`}>
          <End />
        </G>
      </G>
    </Svg>
  );
});
