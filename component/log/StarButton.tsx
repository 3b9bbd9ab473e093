import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/component/ui/IconButton";
import type { Entry } from "@/rules/core/model";
import { toggleStar } from "@/state/tagging/stars";
import { colors, swatches } from "@/theme/tokens";

/** `name` says which entry it is, for a screen reader. */
type Props = { entry: Entry; name: string };

export function StarButton({ entry: { id, starred }, name }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={starred ? "star" : "star-outline"}
      color={starred ? swatches.orange : colors.muted}
      label={`${t(starred ? "common.star.remove" : "common.star.add")}: ${name}`}
      onPress={() => toggleStar(id)}
      testID="entry-star"
    />
  );
}
