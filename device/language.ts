import { getLocales } from "expo-localization";
import { LOCALES, type Locale } from "@/rules/core/model";

/** The first of the device's preferred languages that the app speaks. */
export function deviceLocale(): Locale {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return spoken[0] ?? "en";
}
