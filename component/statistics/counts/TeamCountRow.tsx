import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { variantId, variantName } from "@/component/log/selectionWords";
import { Pickable } from "@/component/statistics/picking";
import { NOTHING } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { nameOf } from "@/i18n/names";
import { SIDES, type Category } from "@/rules/core/model";
import type { Owner } from "@/rules/match/owner";
import type { Squads } from "@/rules/match/squads";
import { isTrueZero, type TeamLine } from "@/rules/statistics/counts";
import type { Statistics } from "@/rules/statistics/statistics";
import { countOf } from "@/rules/statistics/tally";
import { edgeOn, textOn } from "@/theme/contrast";

const MINOR = "text-caption text-muted";
const PLACES = { home: "justify-start", away: "justify-end", none: "self-center" };

type Props = { review: Review; statistics: Statistics; line: TeamLine };

function CategoryBand({ squads, category }: { squads: Squads; category: Category }): ReactElement {
  const { t } = useTranslation();
  const ground = { backgroundColor: category.color, borderColor: edgeOn(category.color) };
  const ink = { color: textOn(category.color) };
  const [home, away] = SIDES.map((side) => (
    <Text key={side} className="font-condensed text-card" style={ink}>
      {squads[side].team.code}
    </Text>
  ));
  return (
    <View className="mx-4 flex-row items-center gap-2 rounded-lg border px-3 py-1" style={ground}>
      {home}
      <Text role="heading" className="flex-1 text-center text-body font-semibold" style={ink}>
        {nameOf.category(t, category)}
      </Text>
      {away}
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
  const type = line.kind === "variant" ? MINOR : "text-body font-semibold text-ink";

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
        className={`min-w-16 flex-row items-center px-2.5 ${PLACES[owner]}`}
        // An action with no adjectives has one number for its total and its events with none.
        testID={isUnsplit ? `count-${owner}-${variantId(t, name, undefined)}` : undefined}
      >
        {owner === "none" && <Text className={MINOR}>{`${who}: `}</Text>}
        <Text
          testID={line.kind === "total" ? `total-${owner}` : `count-${owner}-${id}`}
          className={owner === "none" ? MINOR : type}
        >
          {isKnown ? count : NOTHING}
        </Text>
      </Pickable>
    );
  };

  return (
    <View className={`mx-4 ${line.kind === "action" ? "mt-0.5 rounded-lg bg-field" : ""}`}>
      <View className="flex-row items-center">
        {cell("home")}
        <Text className={`flex-1 text-center ${type}`}>{label}</Text>
        {cell("away")}
      </View>
      {cell("none")}
    </View>
  );
}
