import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { GesturePicture, PICTURED } from "@/component/tagging/help/GesturePicture";

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t("tagging.help.title")}>
      {PICTURED.map((gesture) => (
        <View key={gesture} className="flex-row items-start gap-3" testID={`help-${gesture}`}>
          <GesturePicture gesture={gesture} />
          <View className="flex-1 gap-0.5">
            <Text
              role="heading"
              maxFontSizeMultiplier={1.2}
              className="text-card font-semibold text-ink"
            >
              {t(`tagging.help.${gesture}.name`)}
            </Text>
            <Text className="text-caption text-ink">{t(`tagging.help.${gesture}.how`)}</Text>
          </View>
        </View>
      ))}
    </PushedScreen>
  );
}
