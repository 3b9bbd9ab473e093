import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ChangedPresets } from "@/component/library/ChangedPresets";
import { GridCard } from "@/component/library/gridEditor/GridCard";
import { Button } from "@/component/ui/Button";
import { selectGrids } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";

export function GridsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grids = useTables(selectGrids);
  const add = (
    <Button
      compact
      label={t("library.add")}
      onPress={() => navigation.navigate("GridEditor", {})}
      testID="add-grid"
    />
  );
  return (
    <PushedScreen title={t("library.grids.title")} action={add}>
      <View className="gap-3">
        {grids.map((grid, at) => (
          <GridCard key={grid.id} grid={grid} at={at} count={grids.length} />
        ))}
      </View>
      <ChangedPresets among={["grids"]} />
    </PushedScreen>
  );
}
