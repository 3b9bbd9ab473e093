import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { isFiltering } from "@/rules/stats/log";
import { clearFilters, toggleOrder, useLogView } from "@/state/logFilter";
import { colors } from "@/theme/tokens";

/** `count` is the number of events that match the filters. */
export function LogToolbar({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filtering = useLogView((view) => isFiltering(view.filter));
  const latestFirst = useLogView((view) => view.latestFirst);
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1 flex-row items-center">
        <Text
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          className="shrink text-body text-muted"
        >
          <Text testID="log-count" className="text-card font-bold text-ink">
            {count}
          </Text>
          {` ${t("log.events", { count })}`}
        </Text>
        {filtering && (
          <IconButton
            icon="close-circle"
            color={colors.muted}
            label={t("log.clearFilters")}
            onPress={clearFilters}
            testID="filter-clear"
          />
        )}
      </View>
      <Tappable
        role="button"
        accessibilityHint={t("log.reverseOrder")}
        onPress={toggleOrder}
        testID="log-order"
        className="min-h-11 flex-row items-center gap-1 px-1 active:opacity-60"
      >
        <Icon name="swap-vertical" size={18} color={colors.blue} />
        <Text maxFontSizeMultiplier={1.3} className="text-caption font-medium text-blue">
          {t(latestFirst ? "log.latestFirst" : "log.earliestFirst")}
        </Text>
      </Tappable>
      <IconButton
        icon="add"
        color={colors.white}
        label={t("log.addMissed")}
        onPress={() => navigation.navigate("EntryEditor", {})}
        className="rounded-lg bg-primary"
        testID="log-add"
      />
    </View>
  );
}
