import { sum } from "d3-array";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Kits } from "@/component/ui/kits";
import type { Side } from "@/rules/core/model";
import type { Cell } from "@/rules/statistics/summary";
import { percentOf, sizeOf } from "@/rules/statistics/tally";
import { edgeOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

export type Part = Cell & { side: Side };
type Props = { kits: Kits; parts: Part[]; isComparable: boolean };

/** Two teams share the bar. A lone rate fills its per cent of it, and a lone count has none. */
export function ShareBar({ kits, parts, isComparable }: Props): ReactElement {
  const shown = parts.flatMap(({ side, reading }) =>
    reading ? [{ side, size: sizeOf(reading) ?? 0, percent: percentOf(reading) }] : [],
  );
  const lone = shown.length === 1 ? shown[0] : undefined;
  const filled = shown.filter(({ size }) => size > 0);
  if (filled.length === 0 || (lone ? lone.percent === null : !isComparable)) {
    return <View className="absolute bottom-[5px] left-1.5 right-1.5 h-px bg-line" />;
  }
  const bars = filled.map(({ side, size }) => ({
    // Weights that add up to less than 1, as xG may, would not fill the row.
    flex: (100 * size) / (lone ? 100 : sum(filled, (each) => each.size)),
    backgroundColor: kits[side],
    borderColor: edgeOn(kits[side]),
  }));
  if (lone && lone.size < 100) {
    bars.push({ flex: 100 - lone.size, backgroundColor: colors.line, borderColor: colors.line });
  }
  const way = parts.length > 1 && lone?.side === "away" ? "flex-row-reverse" : "flex-row";
  return (
    <View
      className={`absolute bottom-[5px] left-1.5 right-1.5 gap-[3px] ${way}`}
      style={{ pointerEvents: "none" }}
    >
      {bars.map((bar, at) => (
        <View key={at} className="h-2 min-w-2 rounded border" style={bar} />
      ))}
    </View>
  );
}
