import type { consequences as english } from "@/i18n/en/consequences";

export const consequences = {} satisfies typeof english;
