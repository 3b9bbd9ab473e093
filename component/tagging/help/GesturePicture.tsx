import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { PitchLines } from "@/component/pitch/PitchLines";
import type { Point } from "@/rules/core/pitch";
import { colors, fonts, swatches } from "@/theme/tokens";

export const PICTURED = ["tap", "flick", "follow", "slide", "score"] as const;
type Pictured = (typeof PICTURED)[number];

const SIZE = { width: 132, height: 92 };
const MARGIN = 7;
const LINE = {
  fill: "none",
  strokeWidth: 2.5,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

type ButtonProps = Point & { fill: string; text?: string; width?: number };

/** A grid button or a shirt, by its centre. */
function Button({ x, y, fill, text, width = 28 }: ButtonProps): ReactElement {
  return (
    <>
      <Rect x={x - width / 2} y={y - 13} width={width} height={26} rx={6} fill={fill} />
      <Text
        x={x}
        y={y + 6}
        fill={colors.white}
        fontFamily={fonts.condensed}
        fontSize={17}
        textAnchor="middle"
      >
        {text}
      </Text>
    </>
  );
}

function Thumb({ x, y }: Point): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={9}
      {...LINE}
      stroke={colors.amber}
      fill={colors.amber}
      fillOpacity={0.45}
    />
  );
}

function Arrow({
  from,
  to,
  color = colors.amber,
}: {
  from: Point;
  to: Point;
  color?: string;
}): ReactElement {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const turn = (Math.atan2(down, across) * 180) / Math.PI;
  return (
    <G transform={`translate(${to.x} ${to.y}) rotate(${turn})`}>
      <Path d={`M${-Math.hypot(across, down)} 0H0M-5 -5L0 0L-5 5`} {...LINE} stroke={color} />
    </G>
  );
}

const GRID = [swatches.orange, swatches.blue, swatches.green];

const DRAWINGS: Record<Pictured, ReactElement> = {
  tap: (
    <>
      {GRID.flatMap((fill, row) =>
        [26, 66, 106].map((x) => (
          <Button key={`${fill} ${x}`} x={x} y={18 + 28 * row} width={38} fill={fill} />
        )),
      )}
      <Thumb x={66} y={46} />
    </>
  ),
  flick: (
    <>
      <Button x={56} y={46} width={56} fill={swatches.blue} />
      <Thumb x={56} y={46} />
      <Arrow from={{ x: 56, y: 34 }} to={{ x: 56, y: 9 }} />
      <Arrow from={{ x: 56, y: 58 }} to={{ x: 56, y: 83 }} />
      <Path d="M74 17l5 5l10 -11" {...LINE} stroke={colors.mint} />
      <Path d="M76 70l11 11m0 -11l-11 11" {...LINE} stroke={colors.coral} />
    </>
  ),
  follow: (
    <>
      <Button x={22} y={68} text="6" fill={swatches.navy} />
      <Button x={60} y={24} text="10" fill={swatches.navy} />
      <Button x={108} y={62} text="4" fill={swatches.red} />
      <Arrow from={{ x: 28, y: 51 }} to={{ x: 42, y: 34 }} />
      <Arrow from={{ x: 78, y: 28 }} to={{ x: 99, y: 45 }} />
      <Thumb x={119} y={75} />
    </>
  ),
  slide: (
    <>
      <Button x={32} y={62} text="10" fill={swatches.navy} />
      <Path d="M102 7V85M7 32H125" stroke={colors.amber} />
      <Arrow from={{ x: 50, y: 56 }} to={{ x: 89, y: 38 }} />
      <Thumb x={102} y={32} />
    </>
  ),
  score: (
    <>
      <Button x={66} y={22} width={76} text="1–0" fill={colors.dusk} />
      <Thumb x={96} y={28} />
      <Button x={36} y={66} width={52} text="+1" fill={swatches.blue} />
      <Button x={96} y={66} width={52} text="+1" fill={swatches.red} />
    </>
  ),
};

/** A gesture, drawn for the text beside it. */
export function GesturePicture({ gesture }: { gesture: Pictured }): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-lg bg-night" style={SIZE}>
      {(gesture === "follow" || gesture === "slide") && (
        <PitchLines
          width={SIZE.width - 2 * MARGIN}
          height={SIZE.height - 2 * MARGIN}
          margin={MARGIN}
        />
      )}
      <View className="absolute">
        <Svg {...SIZE}>{DRAWINGS[gesture]}</Svg>
      </View>
    </View>
  );
}
