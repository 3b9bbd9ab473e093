import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { useSize } from "@/component/ui/useSize";
import { colors } from "@/theme/tokens";

const PANEL = "M0 -9 8.6 -2.8 5.3 7.3 -5.3 7.3 -8.6 -2.8Z";

/** Any lower and the picture would be a speck. */
const LOWEST = 64;

/** A pass on its way: who, what and where. */
function Picture(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 200" aria-hidden>
      <Path d="M72 56H318L390 200H0Z" fill={colors.grass} />
      <G fill="none" stroke={colors.white} strokeWidth={2} opacity={0.85}>
        <Path d="M81 64H309L370 191H20Z M195 64V191" />
        <Path d="M69 89H108L84 156H37 M321 89H282L306 156H353" />
        <Ellipse cx={195} cy={120} rx={42} ry={20} />
      </G>
      <Path
        d="M118 156Q180 -14 280 66"
        fill="none"
        stroke={colors.amber}
        strokeWidth={3}
        strokeDasharray="3 9"
        strokeLinecap="round"
      />
      <Circle cx={114} cy={164} r={12} fill={colors.accent} stroke={colors.white} strokeWidth={3} />
      <Path
        d="M296 122C284 106 274 94 274 82a22 22 0 0 1 44 0c0 12-10 24-22 40Z"
        fill={colors.coral}
      />
      <Circle cx={296} cy={82} r={8} fill={colors.white} />
      <G transform="translate(200 42)">
        <Circle r={27} fill={colors.white} />
        <Path d={PANEL} fill={colors.night} />
        {[0, 72, 144, 216, 288].map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d="M0 -9V-17" stroke={colors.night} strokeWidth={1.5} />
            <Path d="M0 -16 8.5 -22 6 -25H-6L-8.5 -22Z" fill={colors.night} />
          </G>
        ))}
      </G>
    </Svg>
  );
}

/** Takes the room that the rest of Home leaves, and draws nothing if that is too little. */
export function PitchScene(): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View className="grow" onLayout={onLayout}>
      <View className="absolute inset-0">{size && size.height >= LOWEST && <Picture />}</View>
    </View>
  );
}
