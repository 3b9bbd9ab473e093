import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NoMatch } from "@/component/frame/NoMatch";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { ScrollView } from "@/component/ui/ScrollView";
import { isNarrowed } from "@/rules/log/selection";
import { useTables } from "@/state/core/tables";
import { clearSelection, useSelection } from "@/state/log/selection";

/** The log or Statistics before the first entry, or with no match at all. */
export function NothingTagged({ tab }: { tab: "log" | "statistics" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMatch = useTables(({ matches }) => matches.length > 0);
  const icon = tab === "log" ? "list-outline" : "stats-chart-outline";
  return (
    <ScrollView contentContainerClassName="grow">
      {hasMatch ? (
        <EmptyState icon={icon} title={t("log.empty")} hint={t(`${tab}.emptyHint`)}>
          <Button
            label={t(`${tab}.goScouting`)}
            onPress={() => navigation.navigate("Tabs", { screen: "Scouting" })}
          />
        </EmptyState>
      ) : (
        <NoMatch />
      )}
    </ScrollView>
  );
}

const NOTHING = {
  unfinished: { icon: "checkmark-done", key: "allFinished" },
  starred: { icon: "star-outline", key: "noneStarred" },
  other: { icon: "funnel-outline", key: "noneFound" },
} as const;

export function NothingFound(): ReactElement {
  const { t } = useTranslation();
  const only = useSelection((selection) =>
    (["unfinished", "starred"] as const).find(
      (part) => selection[part] && !isNarrowed({ ...selection, [part]: false }),
    ),
  );
  const { icon, key } = NOTHING[only ?? "other"];
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState icon={icon} title={t(`log.${key}`)} hint={t(`log.${key}Hint`)}>
        <Button tone="outline" label={t("log.showAll")} onPress={clearSelection} />
      </EmptyState>
    </ScrollView>
  );
}
