import { deviceLocale } from "@/device/language";
import { i18n } from "@/i18n";
import type { Tables } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";

export function applyLanguage(tables: Tables): void {
  void i18n.changeLanguage(selectSettings(tables).locale ?? deviceLocale());
}

export function keepLanguage(tables: Tables, before: Tables): void {
  if (selectSettings(tables).locale !== selectSettings(before).locale) applyLanguage(tables);
}
