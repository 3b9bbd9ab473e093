import { useIsFocused } from "@react-navigation/native";
import { AccessibilityInfo } from "react-native";
import { dismissToast, useToast, type Toast } from "@/state/core/toast";

const SHOWN_MS = 8000;

/** The toast, for as long as the caller's screen is the one in front. */
export function useShownToast(): Toast | null {
  const focused = useIsFocused();
  return useToast(({ toast }) => (focused ? toast : null));
}

/** Announces each toast, and takes it away after a while. Returns the way to stop. */
export function watchToasts(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = useToast.subscribe(({ toast }, before) => {
    if (toast === before.toast) return;
    clearTimeout(timer);
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    timer = setTimeout(dismissToast, SHOWN_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
