import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";
import { offerRestoringPresets } from "@/state/library";

export function RestorePresetsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      tone="outline"
      label={t("library.restore")}
      onPress={() => void offerRestoringPresets()}
      testID="restore-presets"
    />
  );
}
