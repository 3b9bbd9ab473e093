import type { selection as english } from "@/i18n/en/selection";

export const selection = {} satisfies typeof english;
