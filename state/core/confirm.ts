import { Platform } from "react-native";
import { create } from "zustand";

export type Confirmation = {
  title: string;
  message?: string;
  /** Left out where there is nothing to agree to. */
  confirmLabel?: string;
  cancelLabel?: string;
};

type Asked = Confirmation & { answer: (confirmed: boolean) => void };

export const useConfirm = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Settles the open question once; a second tap on its button finds nothing to answer. */
export function answerConfirm(confirmed: boolean): void {
  const { asked } = useConfirm.getState();
  useConfirm.setState({ asked: null });
  asked?.answer(confirmed);
}

/** Shows the confirm dialog, and resolves to whether the user agreed. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  answerConfirm(false);
  return new Promise((answer) => useConfirm.setState({ asked: { ...confirmation, answer } }));
}

let onGone: (() => void) | undefined;

export function noteDialogGone(): void {
  onGone?.();
  onGone = undefined;
}

/** Call straight after an answer. iOS can present nothing of its own until the dialog has closed. */
export function whenDialogGone(): Promise<void> {
  return Platform.OS === "ios" ? new Promise((gone) => (onGone = gone)) : Promise.resolve();
}
