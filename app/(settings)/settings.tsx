import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { DefaultCard } from "@/component/settings/DefaultCard";
import { LanguageChoice } from "@/component/settings/LanguageChoice";
import { Button } from "@/component/ui/Button";
import { Icon } from "@/component/ui/Icon";
import { ListCard } from "@/component/ui/ListCard";
import { Section } from "@/component/ui/Section";
import { showToast } from "@/state/core/toast";
import { resetApp } from "@/state/settings/settings";
import { colors } from "@/theme/tokens";

const CREDITS = ["squads", "sample", "font"] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [withTeams, setWithTeams] = useState(false);
  return (
    <PushedScreen title={t("settings.title")}>
      <Section title={t("settings.default")}>
        <DefaultCard />
      </Section>
      <ListCard
        title={t("tagging.help.title")}
        leading={<Icon name="help-circle-outline" size={28} color={colors.primary} />}
        onPress={() => navigation.navigate("Help")}
        testID="settings-help"
      />
      <Section title={t("settings.language")}>
        <LanguageChoice />
      </Section>
      <Section title={t("settings.data")}>
        <ListCard
          title={t("settings.export")}
          detail={t("settings.exportLocked")}
          leading={<Icon name="lock-closed" size={28} color={colors.muted} />}
          onPress={() => showToast({ text: t("settings.exportExplained") })}
          testID="export"
        />
      </Section>
      <Section title={t("settings.reset")}>
        <Text className="text-caption text-muted">{t("settings.resetHint")}</Text>
        <CheckRow
          label={t("settings.resetWithTeams")}
          value={withTeams}
          onChange={setWithTeams}
          testID="reset-teams"
        />
        <Button
          compact
          tone="danger"
          label={t("settings.reset")}
          onPress={() => resetApp(withTeams)}
          testID="reset-app"
        />
      </Section>
      <Section title={t("settings.credits")}>
        {CREDITS.map((credit) => (
          <Text key={credit} className="text-caption text-muted">
            {t(`settings.credit.${credit}`)}
          </Text>
        ))}
      </Section>
    </PushedScreen>
  );
}
