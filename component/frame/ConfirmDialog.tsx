import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, Text, View } from "react-native";
import { noteAppearance } from "@/component/touch/bounce";
import { Button } from "@/component/ui/Button";
import { answerConfirm, useConfirm } from "@/state/core/confirm";

/** The app's one confirm dialog. Screens open it with `confirm` from state/confirm. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const asked = useConfirm((state) => state.asked);
  useLayoutEffect(() => noteAppearance(), [asked]);
  if (!asked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={asked.title}
      onRequestClose={() => answerConfirm(false)}
    >
      <View className="flex-1 items-center justify-center bg-black/60 p-5">
        <View className="max-h-full w-full max-w-sm gap-5 rounded-[20px] bg-blush p-5">
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" className="text-center text-card font-bold text-ink">
              {asked.title}
            </Text>
            {asked.message ? (
              <Text className="text-center text-body text-ink">{asked.message}</Text>
            ) : null}
          </ScrollView>
          <View className="flex-row gap-3">
            <Button
              compact
              grow
              tone="quiet"
              label={asked.cancelLabel ?? t("common.cancel")}
              onPress={() => answerConfirm(false)}
              testID="cancel"
            />
            <Button
              compact
              grow
              tone="danger"
              label={asked.confirmLabel}
              onPress={() => answerConfirm(true)}
              testID="confirm"
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
