import { memo, type ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import type { Size } from "@/component/ui/box";
import { PITCH } from "@/rules/core/pitch";
import { colors } from "@/theme/tokens";

/** A field of play, and the grass around it on each side. All in points. */
export type PitchFrame = Size & { margin: number };

const { length, width: breadth, box, goalArea, spot, circleRadius, goalWidth } = PITCH;
const MIDDLE = breadth / 2;
const ARC_REACH = Math.sqrt(circleRadius ** 2 - (box.depth - spot) ** 2);
const GOAL: { depth: number; width: number } = { depth: 2, width: goalWidth };

/** The largest true-to-scale field that fits `room` with `margin` all round. */
export function fitPitch(room: Size, margin: number): PitchFrame {
  const scale = Math.min((room.width - 2 * margin) / length, (room.height - 2 * margin) / breadth);
  return { width: Math.max(1, length * scale), height: Math.max(1, breadth * scale), margin };
}

/** The markings at one goal line. `inwards` is the sign of the way up the field from it. */
function endAt(x: number, inwards: 1 | -1): string {
  const area = ({ depth, width }: typeof GOAL): string =>
    `M${x} ${MIDDLE - width / 2}h${inwards * depth}v${width}H${x}`;
  const arc = `a${circleRadius} ${circleRadius} 0 0 1 0 ${inwards * 2 * ARC_REACH}`;
  return [
    ...[box, goalArea, GOAL].map(area),
    circleAt(x + inwards * spot, 0.2),
    `M${x + inwards * box.depth} ${MIDDLE - inwards * ARC_REACH}${arc}`,
  ].join("");
}

function circleAt(x: number, r: number): string {
  return `M${x - r} ${MIDDLE}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0z`;
}

/** In metres. One path is far quicker to mount than a shape for each line. */
const MARKINGS = [
  `M0 0H${length}V${breadth}H0zM${length / 2} 0V${breadth}`,
  circleAt(length / 2, circleRadius),
  endAt(0, 1),
  endAt(length, -1),
].join("");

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
      <Path
        d={MARKINGS}
        transform={`translate(${margin} ${margin}) scale(${scale})`}
        fill="none"
        stroke={colors.white}
        strokeWidth={1.5 / scale}
      />
    </Svg>
  );
});
