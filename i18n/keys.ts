import type { ParseKeys } from "i18next";
import type { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

declare module "@/rules/core/messages" {
  interface Messages {
    key: ParseKeys;
  }
}
