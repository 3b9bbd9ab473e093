import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { periodsName } from "@/component/log/selectionWords";
import { Pickable } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { standoutsOf } from "@/rules/statistics/standouts";
import { colors, textSizes } from "@/theme/tokens";

/** What stands out, in plain sentences that open their events. */
export function Standouts({ review }: { review: Review }): ReactElement | null {
  const { t } = useTranslation();
  const { tables, squads, span, now } = review;
  const standouts = standoutsOf(tables, span, now);
  if (standouts.length === 0) return null;
  return (
    <View role="group" aria-label={t("statistics.standsOut")} style={styles.list}>
      {standouts.map(({ kind, side, reading: { count, selection }, against, minutes = 0 }) => {
        const team = squads[side].team.name;
        const fact = t(`statistics.standout.${kind}`, { team, part: count, against, minutes });
        const text = selection.periods
          ? `${fact} (${periodsName(t, tables, selection.periods)})`
          : fact;
        return (
          <Pickable
            key={`${kind} ${side}`}
            selection={selection}
            label={text}
            style={styles.card}
            testID={`standout-${side}-${kind}`}
          >
            <Text style={styles.text}>{text}</Text>
          </Pickable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4, paddingTop: 2 },
  card: {
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: 2,
    backgroundColor: colors.field,
  },
  text: { fontSize: textSizes.caption, fontWeight: "600", color: colors.ink },
});
