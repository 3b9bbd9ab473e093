import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import { LOCALES, type Locale } from "@/rules/core/model";
import { selectSettings } from "@/rules/core/settings";
import { useTables } from "@/state/core/tables";
import { setLanguage } from "@/state/settings/settings";

/** Each in its own language, so that it can be found from any other. */
const NAMES: Record<Locale, string> = { en: "English", es: "Español", it: "Italiano" };

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const chosen = useTables((tables) => selectSettings(tables).locale);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {[null, ...LOCALES].map((locale) => (
          <Pill
            key={locale ?? "device"}
            label={locale ? NAMES[locale] : t("settings.deviceLanguage")}
            selected={locale === chosen}
            onPress={() => setLanguage(locale)}
            testID={`language-${locale ?? "device"}`}
          />
        ))}
      </View>
      <Text className="text-caption text-muted">{t("settings.translated")}</Text>
    </>
  );
}
