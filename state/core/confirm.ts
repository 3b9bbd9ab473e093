import { create } from "zustand";

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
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
