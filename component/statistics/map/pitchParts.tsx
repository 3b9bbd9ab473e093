import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import Svg, { G } from "react-native-svg";
import type { PitchFrame } from "@/component/pitch/PitchLines";
import type { Point } from "@/rules/core/pitch";
import { textOn } from "@/theme/contrast";

export const SHIRT = 24;

type OverProps = { frame: PitchFrame; children: ReactNode };

/** A drawing over the pitch, in points from the corner of the field of play. */
export function OverPitch({ frame, children }: OverProps): ReactElement {
  const { width, height, margin } = frame;
  return (
    <View aria-hidden className="absolute">
      <Svg width={width + 2 * margin} height={height + 2 * margin}>
        <G transform={`translate(${margin} ${margin})`}>{children}</G>
      </Svg>
    </View>
  );
}

type ShirtProps = { at: Point; frame: PitchFrame; kit: string; number?: number };

export function PitchShirt({ at, frame: { margin }, kit, number }: ShirtProps): ReactElement {
  const ink = textOn(kit);
  const box = { left: margin + at.x - SHIRT / 2, top: margin + at.y - SHIRT / 2 };
  return (
    <Text
      allowFontScaling={false}
      className="absolute h-6 w-6 overflow-hidden rounded-full border-[1.5px] text-center font-condensed text-caption leading-[20px]"
      style={[box, { backgroundColor: kit, borderColor: ink, color: ink }]}
      testID="pitch-shirt"
    >
      {number ?? ""}
    </Text>
  );
}
