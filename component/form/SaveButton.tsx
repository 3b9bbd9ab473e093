import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/ui/Button";

/** `label` is for a form that leads on, or that has saved already. */
type Props = { onPress: () => void; label?: string; disabled?: boolean };

/** For a form's header, where neither a long form nor the keyboard can hide it. */
export function SaveButton({ label, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  return <Button compact label={label ?? t("common.save")} testID="confirm" {...button} />;
}
