import { create } from "zustand";
import { haptics } from "@/device/haptics";
import { explain, i18n } from "@/i18n";
import type { Refusal } from "@/rules/core/refusal";
import { confirm } from "./confirm";

export type Toast = {
  text: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
};

/** `docked` while a tagging screen has the whole window. */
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

/** Shows a toast that had no room for its text in the dialog, with its action. */
export async function showToastInFull({ text, action }: Toast): Promise<void> {
  dismissToast();
  const cancelLabel = i18n.t("common.close");
  if (await confirm({ title: text, confirmLabel: action?.label, cancelLabel })) action?.run();
}
