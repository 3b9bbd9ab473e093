import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import type { Column, Order, PlayerFigure } from "@/rules/statistics/players";
import { showInStatistics } from "@/state/statistics/statistics";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";
import { table, TIGHT } from "./table";

type Props = { figures: readonly PlayerFigure[]; order: Order };

/** A tap sorts by a column, the most first; a second turns the order round. */
export function TableHead({ figures, order }: Props): ReactElement {
  const { t } = useTranslation();

  function spokenName(by: Column): string {
    if (by === "number") return t("statistics.shirtNumber");
    if (by === "minutes") return t("statistics.minutesPlayed");
    if (by === "cards") return t("statistics.figure.cards");
    return by === "rating" ? t("statistics.column.rating") : t(`statistics.row.${by}`);
  }

  function heading(by: Column, style: StyleProp<ViewStyle>): ReactElement {
    const isSorted = by === order.by;
    const descending = isSorted ? !order.descending : by !== "number";
    return (
      <Tappable
        key={by}
        role="radio"
        aria-checked={isSorted}
        aria-label={t("statistics.sortBy", { column: spokenName(by) })}
        onPress={() => showInStatistics({ order: { by, descending } })}
        testID={`sort-${by}`}
        className="active:opacity-60"
        style={style}
      >
        <Text {...TIGHT} style={[styles.title, isSorted && styles.sorted]}>
          {t(`statistics.column.${by}`)}
        </Text>
        <Text allowFontScaling={false} style={styles.arrow}>
          {isSorted ? (order.descending ? "▼" : "▲") : " "}
        </Text>
      </Tappable>
    );
  }

  return (
    <View style={[table.row, table.shaded]}>
      <View style={table.who}>
        {heading("number", [table.shirt, styles.tall])}
        {heading("minutes", [styles.aside, styles.tall])}
        {heading("cards", [styles.aside, styles.tall])}
      </View>
      {[...figures, "rating" as const].map((by) => heading(by, [table.cell, styles.tall]))}
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: TOUCH, paddingTop: 8, justifyContent: "center" },
  aside: { width: TOUCH },
  title: { fontFamily: fonts.condensed, fontSize: textSizes.caption, color: colors.muted },
  sorted: { color: colors.blue },
  arrow: { fontSize: 9, lineHeight: 11, color: colors.blue },
});
