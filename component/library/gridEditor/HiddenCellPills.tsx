import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import type { ActionType, GridCell } from "@/rules/core/model";
import { removeButton } from "@/state/library/grids";
import { toggleHidden } from "@/state/library/library";
import { colors } from "@/theme/tokens";

type Props = { cell: GridCell; action: ActionType };

/** What can be done with a cell whose action is hidden, short of filling it anew. */
export function HiddenCellPills({ cell, action }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Pill
        label={t("library.show")}
        onPress={() => toggleHidden(action)}
        grow
        testID="show-action"
      />
      <ClearPill cell={cell} />
    </View>
  );
}

export function ClearPill({ cell }: { cell: GridCell }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      label={t("library.grids.clear")}
      color={colors.danger}
      onPress={() => removeButton(cell.gridId, cell)}
      grow
      testID="clear-button"
    />
  );
}
