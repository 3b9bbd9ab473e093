import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { noteAppearance } from "@/component/touch/bounce";
import { useSize } from "@/component/ui/useSize";
import { TOUCH } from "@/theme/tokens";
import { ToastBar } from "./ToastBar";
import { useShownToast } from "./useShownToast";

const UNMEASURED = { width: 200, height: TOUCH };

/**
 * Shows a screen's toasts over its parent, which holds a title or a picture and no control. So a
 * toast neither covers a control nor moves one, and the keyboard never hides it.
 */
export function ToastPlace(): ReactElement {
  const toast = useShownToast();
  const [room, onLayout] = useSize();
  // What a toast reports has often moved a list under the finger.
  useLayoutEffect(() => noteAppearance(), [toast]);
  return (
    <View onLayout={onLayout} style={styles.place}>
      {toast && <ToastBar toast={toast} {...(room ?? UNMEASURED)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...StyleSheet.absoluteFill, minHeight: TOUCH, pointerEvents: "box-none" },
});
