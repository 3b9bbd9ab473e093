import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { OrderButtons } from "@/component/library/OrderButtons";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { ItemButton } from "@/component/ui/ItemButton";
import { nameOf } from "@/i18n/names";
import type { Grid } from "@/rules/core/model";
import { deleteGrid, duplicateGrid, reorderGrid } from "@/state/library/grids";
import { colors } from "@/theme/tokens";
import { GridThumbnail } from "./GridThumbnail";
import { useGridContents } from "./useGridContents";
import { UseGridPill } from "./UseGridPill";

type Props = { grid: Grid; at: number; count: number };

/** A list card in two rows, since five controls would leave no room beside a name. */
export function GridCard({ grid, ...order }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buttons } = useGridContents(grid.id);
  const name = nameOf.grid(t, grid);
  return (
    <View className="rounded-lg border border-edge bg-white">
      <Tappable
        role="button"
        onPress={() => navigation.navigate("GridEditor", { gridId: grid.id })}
        testID={`open-grid-${name}`}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <GridThumbnail shape={grid} buttons={buttons} width={90} height={54} />
        <View className="flex-1">
          <Text maxFontSizeMultiplier={1.2} className="text-card font-semibold text-ink">
            {name}
          </Text>
          <Text className="text-caption text-muted">
            {`${grid.rows}×${grid.cols} · ${t("library.grids.buttons", { count: buttons.length })}`}
          </Text>
        </View>
        <Icon name="chevron-forward" color={colors.muted} />
      </Tappable>
      <View className="flex-row flex-wrap items-center justify-end pb-2 pl-3 pr-1">
        <View className="grow items-start">
          <UseGridPill grid={grid} />
        </View>
        <OrderButtons name={name} {...order} onShift={(shift) => reorderGrid(grid.id, shift)} />
        <ItemButton does="duplicate" name={name} onPress={() => duplicateGrid(grid.id)} />
        <ItemButton does="delete" name={name} onPress={() => void deleteGrid(grid)} />
      </View>
    </View>
  );
}
