import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { nameOf } from "@/i18n/names";
import type { ActionType, Category } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import type { Statistics } from "@/rules/stats/statistics";
import { countAction, countedActions, countVariant, variantsOf } from "@/rules/stats/tally";
import { edgeOn, textOn } from "@/theme/contrast";
import { CountRow } from "./CountRow";
import { useLibrary } from "./useLibrary";
import { variantId, variantName } from "./variantName";

type Props = { squads: Squads; statistics: Statistics };

function CategoryBand({ squads, category }: { squads: Squads; category: Category }): ReactElement {
  const { t } = useTranslation();
  const ink = { color: textOn(category.color) };
  return (
    <View
      className="flex-row items-center gap-2 rounded-lg border px-3 py-1.5"
      style={{ backgroundColor: category.color, borderColor: edgeOn(category.color) }}
    >
      <Text className="font-condensed text-card" style={ink}>
        {squads.home.team.code}
      </Text>
      <Text role="heading" className="flex-1 text-center text-body font-semibold" style={ink}>
        {nameOf.category(t, category)}
      </Text>
      <Text className="font-condensed text-card" style={ink}>
        {squads.away.team.code}
      </Text>
    </View>
  );
}

function ActionRows({ squads, statistics, action }: Props & { action: ActionType }): ReactElement {
  const { t } = useTranslation();
  const name = nameOf.action(t, action);
  const variants = variantsOf(statistics.all, action);
  return (
    <View className="gap-1 px-3 py-2">
      <CountRow
        squads={squads}
        label={name}
        count={(owner) => countAction(statistics[owner].tally, action)}
        testID={(owner) => `count-${owner}-${name}`}
        alias={
          variants.length === 0
            ? (owner) => `count-${owner}-${variantId(t, name, null)}`
            : undefined
        }
      />
      {variants.map((variant) => (
        <CountRow
          key={variant?.key ?? ""}
          minor
          squads={squads}
          label={variantName(t, variant)}
          count={(owner) => countVariant(statistics[owner].tally, action, variant)}
          testID={(owner) => `count-${owner}-${variantId(t, name, variant)}`}
        />
      ))}
    </View>
  );
}

/** Both teams' counts by action and adjective, under their categories. */
export function ActionCounts({ squads, statistics }: Props): ReactElement {
  const groups = countedActions(statistics.all, useLibrary());
  return (
    <View className="gap-2">
      {groups.map(({ category, actions }) => (
        <View key={category.id}>
          <CategoryBand squads={squads} category={category} />
          {actions.map((action, at) => (
            <View key={action.id} className={at > 0 ? "border-t border-line" : ""}>
              <ActionRows squads={squads} statistics={statistics} action={action} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
