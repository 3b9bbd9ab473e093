import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { noteAppearance } from "@/component/touch/bounce";
import { Tappable } from "@/component/touch/Tappable";
import { IconButton } from "@/component/ui/IconButton";
import { dismissToast, takeToastAction, useToast, type Toast } from "@/state/core/toast";
import { colors } from "@/theme/tokens";
import { useShownToast } from "./useShownToast";

const ABOVE_TAB_BAR = 64;

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="toast"
      role="alert"
      className={`w-full max-w-xl flex-row items-center self-center rounded-lg pl-3 ${toast.isError ? "bg-danger" : "bg-blue"}`}
    >
      <Text maxFontSizeMultiplier={1.3} className="flex-1 py-1 text-caption text-white">
        {toast.text}
      </Text>
      {toast.action && (
        <Tappable
          role="button"
          onPress={takeToastAction}
          testID="toast-action"
          className="min-h-11 justify-center pl-3 pr-1 active:opacity-60"
        >
          <Text maxFontSizeMultiplier={1.3} className="text-body font-bold text-white underline">
            {toast.action.label}
          </Text>
        </Tappable>
      )}
      <IconButton
        icon="close"
        color={colors.white}
        label={t("common.dismiss")}
        onPress={dismissToast}
        testID="toast-dismiss"
      />
    </View>
  );
}

/** Toasts float at the foot of every screen but the tagging ones, which dock them. */
export function FloatingToast(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const toast = useShownToast(useToast((state) => !state.docked));
  // What a toast reports has often moved a list under the finger.
  useLayoutEffect(() => noteAppearance(), [toast]);
  if (!toast) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      <ToastBar toast={toast} />
    </View>
  );
}
