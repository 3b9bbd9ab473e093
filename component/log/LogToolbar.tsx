import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { isNarrowed } from "@/rules/log/selection";
import { toggleOrder, useLogOrder } from "@/state/log/logView";
import { clearSelection, useSelection } from "@/state/log/selection";
import { colors } from "@/theme/tokens";

/** `count` is the number of events that match the filters, and `listed` that of all entries. */
export function LogToolbar({ count, listed }: { count: number; listed: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const narrowed = useSelection(isNarrowed);
  const { latestFirst } = useLogOrder();
  return (
    <View className="flex-row items-center gap-1.5 px-4 py-2">
      <View className="flex-1 items-start">
        <Tappable
          role="button"
          accessibilityHint={t("log.reverseOrder")}
          onPress={toggleOrder}
          testID="log-order"
          className="min-h-11 max-w-full justify-center active:opacity-60"
        >
          <Text aria-live="polite" maxFontSizeMultiplier={1.3} className="text-body text-muted">
            <Text testID="log-count" className="text-card font-bold text-ink">
              {count}
            </Text>
            {` ${t("log.events", { count })}`}
            {count === 0 && listed > 0 && ` · ${t("log.entries", { count: listed })}`}
          </Text>
          <Text maxFontSizeMultiplier={1.3} className="text-caption font-medium text-blue">
            <Icon name="swap-vertical" size={14} color={colors.blue} />
            {` ${t(latestFirst ? "log.latestFirst" : "log.earliestFirst")}`}
          </Text>
        </Tappable>
      </View>
      {narrowed && (
        <IconButton
          icon="close-circle"
          color={colors.muted}
          label={t("log.clearFilters")}
          onPress={clearSelection}
          testID="filter-clear"
        />
      )}
      <Pill
        icon="play"
        label={t("log.watch")}
        spoken={t("log.watchThese")}
        color={colors.primary}
        disabled={listed === 0}
        onPress={() => navigation.navigate("Video", { watch: true })}
        testID="watch-these"
      />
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
