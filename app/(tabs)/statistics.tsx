import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BandScreen } from "@/component/frame/BandScreen";
import { NoMatch } from "@/component/frame/NoMatch";

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BandScreen title={t("common.tab.statistics")}>
      <NoMatch />
    </BandScreen>
  );
}
