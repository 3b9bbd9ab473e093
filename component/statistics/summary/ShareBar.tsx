import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Kits } from "@/component/ui/kits";
import type { Side } from "@/rules/core/model";
import type { Cell } from "@/rules/statistics/summary";
import { percentOf, sizeOf } from "@/rules/statistics/tally";
import { edgeOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

/** How far a row's targets reach beyond its bar. */
export const INSET = 6;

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
    return <View style={styles.rule} />;
  }
  const total = lone ? 100 : filled.reduce((sum, { size }) => sum + size, 0);
  const rest = lone && lone.size < 100 && (
    <View style={[styles.part, styles.rest, { flex: 100 - lone.size }]} />
  );
  return (
    <View style={styles.bar}>
      {parts.length > 1 && lone?.side === "away" && rest}
      {filled.map(({ side, size }) => (
        <View
          key={side}
          style={[
            styles.part,
            {
              flex: (100 * size) / total,
              backgroundColor: kits[side],
              borderColor: edgeOn(kits[side]),
            },
          ]}
        />
      ))}
      {(parts.length === 1 || lone?.side === "home") && rest}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: INSET,
    right: INSET,
    bottom: 5,
    flexDirection: "row",
    gap: 3,
    pointerEvents: "none",
  },
  part: { height: 8, minWidth: 8, borderRadius: 4, borderWidth: 1 },
  rest: { backgroundColor: colors.line, borderColor: colors.line },
  rule: {
    position: "absolute",
    left: INSET,
    right: INSET,
    bottom: 5,
    height: 1,
    backgroundColor: colors.line,
  },
});
