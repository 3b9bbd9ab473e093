import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { ScrollView } from "@/component/ui/ScrollView";
import { isNarrowed } from "@/rules/log/selection";
import { clearSelection, useSelection } from "@/state/log/selection";

export function NothingTagged(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState icon="list-outline" title={t("log.empty")} hint={t("log.emptyHint")}>
        <Button
          label={t("log.goScouting")}
          onPress={() => navigation.navigate("Tabs", { screen: "Scouting" })}
        />
      </EmptyState>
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
