import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";

/** The body of any screen that needs a match, while there is none. */
export function NoMatch(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="football-outline" title={t("common.noMatch")} hint={t("common.noMatchHint")}>
      <Button
        label={t("common.goHome")}
        onPress={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}
      />
    </EmptyState>
  );
}
