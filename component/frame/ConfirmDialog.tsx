import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Text, View } from "react-native";
import { noteAppearance } from "@/component/touch/bounce";
import { Button } from "@/component/ui/Button";
import { Overlay } from "@/component/ui/Overlay";
import { ScrollView } from "@/component/ui/ScrollView";
import { answerConfirm, noteDialogGone, useConfirm, type Confirmation } from "@/state/core/confirm";

function Dialog({ asked }: { asked: Confirmation }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center p-5">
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
          {asked.confirmLabel && (
            <Button
              compact
              grow
              tone="danger"
              label={asked.confirmLabel}
              onPress={() => answerConfirm(true)}
              testID="confirm"
            />
          )}
        </View>
      </View>
    </View>
  );
}

/** The app's one confirm dialog. Screens open it with `confirm` from state/core/confirm. */
export function ConfirmDialog(): ReactElement | null {
  const asked = useConfirm((state) => state.asked);
  useLayoutEffect(() => noteAppearance(), [asked]);
  // iOS reports the closing only to a modal that stays mounted.
  if (!asked && Platform.OS !== "ios") return null;
  return (
    <Overlay
      visible={asked !== null}
      aria-label={asked?.title}
      onRequestClose={() => answerConfirm(false)}
      onDismiss={noteDialogGone}
    >
      {asked && <Dialog asked={asked} />}
    </Overlay>
  );
}
