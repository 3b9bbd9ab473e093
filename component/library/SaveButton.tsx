import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";

/** For a form's header, where neither a long form nor the keyboard can hide it. */
export function SaveButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button compact label={t("common.save")} onPress={onPress} testID="confirm" />;
}
