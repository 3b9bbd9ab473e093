import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { PAGES, showInStatistics, type Page } from "@/state/statistics";

export const PageTabs = memo(function PageTabs({ chosen }: { chosen: Page }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row">
      {PAGES.map((page) => (
        <Tappable
          key={page}
          role="tab"
          aria-selected={page === chosen}
          onPress={() => showInStatistics({ page })}
          testID={`view-${page}`}
          className={`min-h-11 grow items-center justify-center border-b-[3px] px-1 active:opacity-60 ${page === chosen ? "border-blue" : "border-line"}`}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className={`text-body font-semibold ${page === chosen ? "text-blue" : "text-muted"}`}
          >
            {t(`statistics.page.${page}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
});
