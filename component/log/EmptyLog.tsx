import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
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

export function NothingFound(): ReactElement {
  const { t } = useTranslation();
  const allDone = useSelection(
    (selection) => selection.unfinished && !isNarrowed({ ...selection, unfinished: false }),
  );
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={allDone ? "checkmark-done" : "funnel-outline"}
        title={t(allDone ? "log.allFinished" : "log.noneFound")}
        hint={t(allDone ? "log.allFinishedHint" : "log.noneFoundHint")}
      >
        <Button tone="outline" label={t("log.showAll")} onPress={clearSelection} />
      </EmptyState>
    </ScrollView>
  );
}
