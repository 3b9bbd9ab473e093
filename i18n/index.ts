import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Refusal } from "@/rules/core/refusal";
import { en } from "./en";
import { es } from "./es";
import { it } from "./it";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, it: { translation: it } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native shows text as text; HTML escapes would only garble names such as N'Golo.
  interpolation: { escapeValue: false },
});

export function explain({ key, values }: Refusal): string {
  return i18n.t(key, { replace: values, count: Number(values.count ?? 0) });
}
