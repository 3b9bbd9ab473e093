import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import { isDeletion } from "@/rules/safety/undo";
import { showToast } from "@/state/core/toast";
import { undo, type RecentChange } from "@/state/core/undo";

/** `number` is its place in the list, from 1. */
type Props = { recent: RecentChange; number: number };

export function ChangeRow({ recent, number }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, at, before, change } = recent;
  const label = t(isDeletion(before, change) ? "common.restore" : "common.undo");

  function takeBack(): void {
    if (undo(recent)) showToast({ text: t("log.history.undone", { text }) });
  }

  return (
    <View
      className="mx-4 mb-2 flex-row items-center gap-3 rounded-lg border border-edge py-2 pl-3 pr-2"
      testID="history-row"
    >
      <View className="flex-1">
        <Text className="text-body text-ink">{text}</Text>
        <Text className="text-caption text-muted">
          {t("log.history.madeAt", { time: lightFormat(at, "HH:mm") })}
        </Text>
      </View>
      <Pill
        label={label}
        spoken={`${label}: ${text}`}
        onPress={takeBack}
        testID={`history-undo-${number}`}
      />
    </View>
  );
}
