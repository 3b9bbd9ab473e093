import type { pitchView as english } from "@/i18n/en/statistics/pitchView";

export const pitchView = {} satisfies typeof english;
