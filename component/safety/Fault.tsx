import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { ScrollView } from "@/component/ui/ScrollView";
import { useTables } from "@/state/core/tables";

/** In place of a screen that could not be drawn. It resets its boundary with the tab to go to. */
export function Fault({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const hasMatch = useTables(({ matches }) => matches.length > 0);
  return (
    <SafeAreaView className="flex-1 bg-white">
      <StatusBar style="dark" />
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon="alert-circle-outline"
          title={t("safety.faultTitle")}
          hint={t("safety.faultHint")}
        >
          <View className="w-full max-w-sm gap-3 pt-2">
            {hasMatch && (
              <Button
                label={t("safety.backToMatch")}
                onPress={() => resetErrorBoundary("Scouting")}
                testID="back-to-match"
              />
            )}
            <Button
              tone={hasMatch ? "outline" : "primary"}
              label={t("common.goHome")}
              onPress={() => resetErrorBoundary("Home")}
              testID="back-to-home"
            />
          </View>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
