import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { selectActiveGrid, selectGrids } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { chooseGrid } from "@/state/library/activeGrid";
import { closeSheet, toggleMenu } from "@/state/tagging/sheet";

export function GridMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grids = useTables(selectGrids);
  const active = useTables(selectActiveGrid);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {grids.map((grid) => (
          <Pill
            key={grid.id}
            label={`${nameOf.grid(t, grid)} ${grid.rows}×${grid.cols}`}
            selected={grid === active}
            onPress={() => {
              chooseGrid(grid.id);
              closeSheet();
            }}
            className="min-h-14 grow basis-2/5"
            testID={`grid-${nameOf.grid(t, grid)}`}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          tone="outline"
          label={t("common.edit")}
          onPress={() => navigation.navigate("GridEditor", { gridId: active?.id })}
          testID="edit-grid"
        />
        <Button
          compact
          grow
          tone="outline"
          label={t("tagging.planTitle")}
          onPress={() => toggleMenu("plan")}
          testID="open-plan"
        />
      </View>
    </>
  );
}
