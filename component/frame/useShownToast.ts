import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { dismissToast, useToast, type Toast } from "@/state/core/toast";

const SHOWN_MS = 8000;

/** The toast for a view to draw while it is `inCharge`. It is announced, and goes after a while. */
export function useShownToast(inCharge: boolean): Toast | null {
  const toast = useToast((state) => (inCharge ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast;
}
