import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ViewTabs } from "@/component/ui/ViewTabs";
import { PAGES, showInStatistics, type Page } from "@/state/statistics/statistics";

type Props = { chosen: Page };

export const PageTabs = memo(function PageTabs(props: Props): ReactElement {
  const { t } = useTranslation();
  const tabs = PAGES.map((value) => ({
    value,
    label: t(`statistics.page.${value}`),
    testID: `view-${value}`,
  }));
  return <ViewTabs tabs={tabs} onChoose={(page) => showInStatistics({ page })} {...props} />;
});
