import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { readingText, readingWords } from "@/component/statistics/readingWords";
import type { Tables } from "@/rules/core/model";
import { select, type Selection } from "@/rules/log/selection";
import type { Lead, Leads } from "@/rules/statistics/leaders";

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
  const card = (lead: Lead, id: string, title: string): ReactElement => (
    <Pickable
      key={lead.figure}
      selection={selectionOfAll(tables, lead)}
      label={`${title}: ${namesOf(t, lead)}`}
      className="justify-center px-1.5 py-0.5"
    >
      <Text maxFontSizeMultiplier={1.1} className="text-fine text-ink">
        {title}
      </Text>
      <Text
        testID={`${id}-${lead.figure}`}
        maxFontSizeMultiplier={1.1}
        className="text-caption font-bold text-ink"
      >
        {namesOf(t, lead)}
      </Text>
    </Pickable>
  );
  const best = leads.best.map((lead) => card(lead, "best", t(`statistics.best.${lead.figure}`)));
  const weakest = leads.weakest.map((lead) =>
    card(lead, "weakest", t(`statistics.weakest.${lead.figure}`)),
  );
  return (
    <View className="flex-row gap-1.5 px-4">
      {best.length > 0 && <View className="mb-1.5 flex-1 rounded-lg bg-mint">{best}</View>}
      {weakest.length > 0 && <View className="mb-1.5 flex-1 rounded-lg bg-blush">{weakest}</View>}
    </View>
  );
}
