import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import type { Point } from "@/rules/core/pitch";
import type { Stroke, Token } from "@/rules/patterns/drawing";
import { textOn } from "@/theme/contrast";
import { fonts } from "@/theme/tokens";
import { inMetres, type BoardFrame } from "./boardFrame";

/** In metres. */
export const TOKEN_RADIUS = 3;
const STROKE_WIDTH = 0.8;
const BARB = { length: 3, angle: Math.PI / 6 };
/** In points, so that a stroke still shows on a thumbnail. */
const THINNEST = 1.5;
/** Text is laid out large and scaled down, since a font of a few units is spaced badly. */
const LABEL = { size: 40, scale: 0.1, baseline: 14 };

function coordinates({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function arrowHead(from: Point, tip: Point): string {
  const back = Math.atan2(from.y - tip.y, from.x - tip.x);
  const barb = (angle: number): Point => ({
    x: tip.x + BARB.length * Math.cos(angle),
    y: tip.y + BARB.length * Math.sin(angle),
  });
  return `M${[barb(back - BARB.angle), tip, barb(back + BARB.angle)].map(coordinates).join("L")}`;
}

/** A clear sheet over the pitch, on which marks are drawn in metres. */
export function Overlay({
  frame: { width, height, pitch, scale },
  children,
}: {
  frame: BoardFrame;
  children: ReactNode;
}): ReactElement {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height} aria-hidden>
        <G
          transform={`translate(${pitch.margin} ${pitch.margin}) scale(${scale})`}
          strokeWidth={Math.max(STROKE_WIDTH, THINNEST / scale)}
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

export const StrokeMark = memo(function StrokeMark({ tool, color, points }: Stroke): ReactElement {
  const corners = points.map(([x, y]) => inMetres({ x, y }));
  const [from, tip] = corners.slice(-2);
  const head = tool === "arrow" && from && tip ? arrowHead(from, tip) : "";
  return (
    <Path
      testID="stroke"
      d={`M${corners.map(coordinates).join("L")}${head}`}
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function TokenMark({ label, color, ...at }: Token): ReactElement {
  const ink = textOn(color);
  return (
    <G testID="token" transform={`translate(${coordinates(inMetres(at))})`}>
      <Circle r={TOKEN_RADIUS} fill={color} stroke={ink} strokeWidth={0.25} />
      <Text
        transform={`scale(${LABEL.scale}) translate(0 ${LABEL.baseline})`}
        textAnchor="middle"
        fontFamily={fonts.condensed}
        fontSize={LABEL.size}
        fill={ink}
      >
        {label}
      </Text>
    </G>
  );
}
