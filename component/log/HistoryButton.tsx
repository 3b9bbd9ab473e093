import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/component/ui/Pill";
import { colors } from "@/theme/tokens";

export function HistoryButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pill
      filled
      color={colors.sky}
      label={t("log.history.open")}
      spoken={t("log.history.title")}
      onPress={() => navigation.navigate("History")}
      testID="open-history"
    />
  );
}
