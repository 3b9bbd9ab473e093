import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { readingText, readingWords } from "@/component/statistics/readingWords";
import type { Tables } from "@/rules/core/model";
import { select, type Selection } from "@/rules/log/selection";
import type { Lead, Leads } from "@/rules/statistics/leaders";
import { colors, GUTTER, textSizes } from "@/theme/tokens";

function selectionOfAll(tables: Tables, { leaders }: Lead): Partial<Selection> {
  const [first, ...others] = leaders.map(({ reading }) => reading.selection);
  if (first && others.length === 0) return first;
  const entries = leaders.flatMap(({ reading }) => select(tables, reading.selection));
  return { ids: entries.map(({ id }) => id) };
}

function namesOf(t: TFunction, { leaders }: Lead): string {
  const [first] = leaders;
  if (!first) return "";
  if (first.reading.successes === undefined) {
    const names = leaders.map(({ member }) => member.shirtName).join(", ");
    const { main } = readingWords(first.reading);
    return leaders.length > 1 ? t("statistics.each", { names, value: main }) : `${names} ${main}`;
  }
  return leaders
    .map(({ member, reading }) => `${member.shirtName} ${readingText(reading)}`)
    .join(", ");
}

/** The best beside the weakest. */
export function Leaders({ tables, leads }: { tables: Tables; leads: Leads }): ReactElement {
  const { t } = useTranslation();
  const card = (lead: Lead, title: string, testID: string): ReactElement => (
    <Pickable
      key={testID}
      selection={selectionOfAll(tables, lead)}
      label={`${title}: ${namesOf(t, lead)}`}
      style={styles.card}
    >
      <Text maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <Text testID={testID} maxFontSizeMultiplier={1.2} style={styles.names}>
        {namesOf(t, lead)}
      </Text>
    </Pickable>
  );
  return (
    <View style={styles.pair}>
      {leads.best.length > 0 && (
        <View style={styles.column}>
          {leads.best.map((lead) =>
            card(lead, t(`statistics.best.${lead.figure}`), `best-${lead.figure}`),
          )}
        </View>
      )}
      {leads.weakest.length > 0 && (
        <View style={[styles.column, styles.weak]}>
          {leads.weakest.map((lead) =>
            card(lead, t(`statistics.weakest.${lead.figure}`), `weakest-${lead.figure}`),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 6, paddingHorizontal: GUTTER },
  column: { flex: 1, marginBottom: 6, borderRadius: 8, backgroundColor: colors.mint },
  weak: { backgroundColor: colors.blush },
  card: { justifyContent: "center", paddingHorizontal: 6 },
  title: { fontSize: textSizes.fine, color: colors.ink },
  names: { fontSize: textSizes.caption, fontWeight: "700", color: colors.ink },
});
