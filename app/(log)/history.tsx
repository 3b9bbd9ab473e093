import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ChangeRow } from "@/component/log/ChangeRow";
import { EmptyState } from "@/component/ui/EmptyState";
import { List } from "@/component/ui/List";
import { useRecentChanges } from "@/state/core/undo";

/** Every change that can still be undone, the newest first. */
export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { changes } = useRecentChanges();
  const hint = t("log.history.hint");
  return (
    <PushedScreen title={t("log.history.title")} scrolls={false}>
      {changes.length === 0 ? (
        <EmptyState icon="arrow-undo-outline" title={t("log.history.empty")} hint={hint} />
      ) : (
        <List
          data={changes}
          renderItem={({ item, index }) => <ChangeRow recent={item} number={index + 1} />}
          ListHeaderComponent={<Text className="px-4 pb-3 text-caption text-muted">{hint}</Text>}
        />
      )}
    </PushedScreen>
  );
}
