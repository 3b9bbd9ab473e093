import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Booking } from "@/rules/core/model";
import { colors } from "@/theme/tokens";

/** A referee's card. The red one is dark and tilted, so that the two differ by more than hue. */
export function CardIcon({ card }: { card: Booking["card"] }): ReactElement {
  return <View style={[styles.card, styles[card]]} />;
}

const styles = StyleSheet.create({
  card: { width: 10, height: 14, borderRadius: 2, borderWidth: 1 },
  yellow: { backgroundColor: colors.amber, borderColor: colors.muted },
  red: {
    backgroundColor: colors.danger,
    borderColor: colors.danger,
    transform: [{ rotate: "15deg" }],
  },
});
