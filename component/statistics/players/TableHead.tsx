import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View, type ViewStyle } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import type { Column, Order, PlayerFigure } from "@/rules/statistics/players";
import { showInStatistics } from "@/state/statistics/statistics";
import { TOUCH } from "@/theme/tokens";
import { table, TIGHT } from "./table";

/** For the headings of the minutes and cards under a name. */
const ASIDE = { width: TOUCH, alignItems: "flex-start" } as const;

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

  function heading(by: Column, style: ViewStyle = { width: TOUCH }): ReactElement {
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
        className="min-h-11 items-center justify-center pt-2 active:opacity-60"
        style={style}
      >
        <Text
          {...TIGHT}
          className={`font-condensed text-caption ${isSorted ? "text-blue" : "text-muted"}`}
        >
          {t(`statistics.column.${by}`)}
        </Text>
        <Text allowFontScaling={false} className="text-[9px] leading-[11px] text-blue">
          {isSorted ? (order.descending ? "▼" : "▲") : " "}
        </Text>
      </Tappable>
    );
  }

  return (
    <View style={[table.row, table.shaded]}>
      <View style={table.who}>
        {heading("number")}
        {heading("minutes", ASIDE)}
        {heading("cards", ASIDE)}
      </View>
      {[...figures, "rating" as const].map((by) => heading(by, table.cell))}
    </View>
  );
}
