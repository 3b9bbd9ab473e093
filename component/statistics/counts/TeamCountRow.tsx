import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { variantId, variantName } from "@/component/log/selectionWords";
import { Pickable } from "@/component/statistics/picking";
import { NOTHING } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { nameOf } from "@/i18n/names";
import type { Category } from "@/rules/core/model";
import type { Owner } from "@/rules/match/owner";
import type { Squads } from "@/rules/match/squads";
import { isTrueZero, type TeamLine } from "@/rules/statistics/counts";
import type { Statistics } from "@/rules/statistics/statistics";
import { countOf } from "@/rules/statistics/tally";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors, fonts, GUTTER, textSizes } from "@/theme/tokens";

type Props = { review: Review; statistics: Statistics; line: TeamLine };

function CategoryBand({ squads, category }: { squads: Squads; category: Category }): ReactElement {
  const { t } = useTranslation();
  const { color } = category;
  const ink = { color: textOn(color) };
  return (
    <View style={[styles.band, { backgroundColor: color, borderColor: edgeOn(color) }]}>
      <Text style={[styles.code, ink]}>{squads.home.team.code}</Text>
      <Text role="heading" style={[styles.label, styles.major, ink]}>
        {nameOf.category(t, category)}
      </Text>
      <Text style={[styles.code, ink]}>{squads.away.team.code}</Text>
    </View>
  );
}

/** Home's number on the left and away's on the right; events with no team go under the label. */
export function TeamCountRow({ review, statistics, line }: Props): ReactElement {
  const { tables, squads, span } = review;
  const { t } = useTranslation();
  if (line.kind === "category") return <CategoryBand squads={squads} category={line.category} />;
  const name =
    line.kind === "total" ? t("statistics.figure.events") : nameOf.action(t, line.action);
  const label = line.kind === "variant" ? variantName(t, line.variant) : name;
  const type = line.kind === "variant" ? styles.minor : styles.major;

  const cell = (owner: Owner): ReactElement | null => {
    const { count, selection } = countOf(statistics[owner].team, line.subject);
    if (owner === "none" && count === 0) return null;
    const who = owner === "none" ? t("statistics.noTeam") : squads[owner].team.name;
    const id = line.kind === "variant" ? variantId(t, name, line.variant) : name;
    const isKnown = count > 0 || owner === "none" || isTrueZero(tables, line, owner, span);
    const isUnsplit = line.kind === "action" && line.action.adjectives.length === 0;
    return (
      <Pickable
        selection={selection}
        label={`${line.kind === "variant" ? `${name}, ${label}` : name}, ${who} ${isKnown ? count : t("statistics.notTagged")}`}
        style={[styles.cell, styles[owner]]}
        // An action with no adjectives has one number for its total and its events with none.
        testID={isUnsplit ? `count-${owner}-${variantId(t, name, undefined)}` : undefined}
      >
        {owner === "none" && <Text style={styles.minor}>{`${who}: `}</Text>}
        <Text
          testID={line.kind === "total" ? `total-${owner}` : `count-${owner}-${id}`}
          style={owner === "none" ? styles.minor : type}
        >
          {isKnown ? count : NOTHING}
        </Text>
      </Pickable>
    );
  };

  return (
    <View style={[styles.row, line.kind === "action" && styles.ruled]}>
      <View style={styles.pair}>
        {cell("home")}
        <Text style={[styles.label, type]}>{label}</Text>
        {cell("away")}
      </View>
      {cell("none")}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: GUTTER,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 8,
    borderWidth: 1,
  },
  code: { fontFamily: fonts.condensed, fontSize: textSizes.card },
  row: { marginHorizontal: GUTTER },
  ruled: { backgroundColor: colors.field, borderRadius: 8, marginTop: 2 },
  pair: { flexDirection: "row", alignItems: "center" },
  cell: { minWidth: 64, flexDirection: "row", alignItems: "center", paddingHorizontal: 10 },
  home: { justifyContent: "flex-start" },
  away: { justifyContent: "flex-end" },
  none: { alignSelf: "center" },
  label: { flex: 1, textAlign: "center" },
  major: { fontSize: textSizes.body, fontWeight: "600", color: colors.ink },
  minor: { fontSize: textSizes.caption, color: colors.muted },
});
