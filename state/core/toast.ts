import { create } from "zustand";
import { haptics } from "@/device/haptics";
import { explain } from "@/i18n";
import type { Refusal } from "@/rules/core/refusal";

export type Toast = {
  text: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
};

/** `docked` while a tagging screen shows toasts itself, clear of its grid and sheet. */
export const useToast = create<{ toast: Toast | null; docked: boolean }>(() => ({
  toast: null,
  docked: false,
}));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function showRefusal(refusal: Refusal): void {
  haptics.refused();
  showToast({ text: explain(refusal), isError: true });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** Runs the toast's action once, however often it is tapped. */
export function takeToastAction(): void {
  const action = useToast.getState().toast?.action;
  dismissToast();
  action?.run();
}
