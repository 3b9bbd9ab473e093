import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import type { Point } from "@/rules/core/pitch";
import type { Stroke, Token } from "@/rules/patterns/drawing";
import { VIEWS } from "@/rules/patterns/views";
import { textOn } from "@/theme/contrast";
import { colors, fonts } from "@/theme/tokens";
import { inMetres, type BoardFrame } from "./boardFrame";

type OnBoard = { frame: BoardFrame };

/** Of a token's radius. */
const STROKE_WIDTH = 0.8 / 3;
const BARB_ANGLE = Math.PI / 6;
/** In points, so that a stroke still shows on a thumbnail. */
const THINNEST = 1.5;
/** A token is laid out at this radius and scaled down, since a font of a few units is spaced badly. */
const RADIUS = 30;
const BALL_PATCHES =
  "M0-8L7.6-2.5L4.7 6.5H-4.7L-7.6-2.5Z M0-8V-19 M7.6-2.5L18-5.9 M4.7 6.5L11.2 15.4 M-4.7 6.5L-11.2 15.4 M-7.6-2.5L-18-5.9";

function coordinates({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function arrowHead(from: Point, tip: Point, length: number): string {
  const back = Math.atan2(from.y - tip.y, from.x - tip.x);
  const barb = (angle: number): Point => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  });
  return `M${[barb(back - BARB_ANGLE), tip, barb(back + BARB_ANGLE)].map(coordinates).join("L")}`;
}

function placed(frame: BoardFrame, at: Point): string {
  const scale = VIEWS[frame.view].tokenRadius / RADIUS;
  return `translate(${coordinates(inMetres(frame, at))}) scale(${scale.toFixed(4)})`;
}

/** A clear sheet over the pitch, on which marks are drawn in metres. */
export function Overlay({ frame, children }: OnBoard & { children: ReactNode }): ReactElement {
  const { width, height, view, margin, scale } = frame;
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height} aria-hidden>
        <G
          transform={`translate(${margin} ${margin}) scale(${scale})`}
          strokeWidth={Math.max(STROKE_WIDTH * VIEWS[view].tokenRadius, THINNEST / scale)}
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

export const StrokeMark = memo(function StrokeMark(props: Stroke & OnBoard): ReactElement {
  const { frame, tool, color, points } = props;
  const corners = points.map(([x, y]) => inMetres(frame, { x, y }));
  const [from, tip] = corners.slice(-2);
  const head =
    tool === "arrow" && from && tip ? arrowHead(from, tip, VIEWS[frame.view].tokenRadius) : "";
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

export const TokenMark = memo(function TokenMark(props: Token & OnBoard): ReactElement {
  const { frame, label, color, isBall, ...at } = props;
  const ink = textOn(color);
  const fontSize = label.length > 2 ? 30 : 40;
  return (
    <G testID={isBall ? "ball" : "token"} transform={placed(frame, at)} strokeWidth={2.5}>
      <Circle r={isBall ? 19 : RADIUS} fill={color} stroke={ink} />
      {isBall ? (
        <Path d={BALL_PATCHES} fill={ink} stroke={ink} />
      ) : (
        <Text
          transform={`translate(0 ${0.35 * fontSize})`}
          textAnchor="middle"
          fontFamily={fonts.condensed}
          fontSize={fontSize}
          fill={ink}
        >
          {label}
        </Text>
      )}
    </G>
  );
});

/** Rings the token whose label is open. */
export function Ring({ frame, at }: OnBoard & { at: Point }): ReactElement {
  return (
    <G transform={placed(frame, at)} fill="none">
      <Circle r={RADIUS + 12} stroke={colors.black} strokeWidth={11} />
      <Circle r={RADIUS + 12} stroke={colors.white} strokeWidth={6} />
    </G>
  );
}
