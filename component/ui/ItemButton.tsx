import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "@/theme/tokens";
import { IconButton } from "./IconButton";

const ICONS = {
  delete: "trash-outline",
  remove: "trash-outline",
  duplicate: "copy-outline",
  rename: "create-outline",
  up: "arrow-up",
  down: "arrow-down",
  hide: "eye-outline",
  show: "eye-off",
  download: "download-outline",
} as const;

type Props = {
  does: keyof typeof ICONS;
  /** What the item is called. */
  name: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
};

/** An icon that acts on one item of a list, with the same look and words in every list. */
export function ItemButton({ does, name, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const color = ["delete", "remove", "show"].includes(does) ? colors.danger : colors.blue;
  const label = t(`common.item.${does}`, { name });
  return (
    <IconButton
      icon={ICONS[does]}
      color={color}
      label={label}
      testID={`${does}-${name}`}
      {...button}
    />
  );
}
