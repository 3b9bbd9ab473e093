import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { IconButton } from "@/component/ui/IconButton";
import { ScrollView } from "@/component/ui/ScrollView";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import type { Grid } from "@/rules/core/model";
import { samePlace } from "@/rules/library/cellEdits";
import { useTables } from "@/state/core/tables";
import { changeShape } from "@/state/library/grids";
import { colors } from "@/theme/tokens";
import { ButtonPanel } from "./ButtonPanel";
import { FillPanel, PLAIN_BRUSH } from "./FillPanel";
import { FinishPanel } from "./FinishPanel";
import { GridPreview } from "./GridPreview";
import { HiddenCellPills } from "./HiddenCellPills";
import { ShapeSteppers } from "./ShapeSteppers";
import { useChosenCell } from "./useChosenCell";
import { MARGIN, useEditorLayout } from "./useEditorLayout";
import { useGridContents } from "./useGridContents";

/** `name` tells panels apart, so that each opens at its top but keeps its place while in use. */
type Panel = { name: string; title: string; body: ReactNode };

/** A grid's size, its preview, and a panel for the selected cell. Every change is saved at once. */
export function GridWorkbench({ grid }: { grid: Grid }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { beside, preview, panelWidth } = useEditorLayout();
  const contents = useGridContents(grid.id);
  const { cells, buttons } = contents;
  const { place, moving, setMoving, tap, fill } = useChosenCell(grid, cells);
  const [brush, setBrush] = useState(PLAIN_BRUSH);
  const actions = useTables((tables) => tables.actionTypes);
  const shared = { width: panelWidth - 2 * MARGIN, cells };

  const choosePanel = (): Panel => {
    if (!place) {
      const body = <FinishPanel gridId={grid.id} />;
      return { name: "full", title: t("library.grids.fullHint"), body };
    }
    const button = buttons.find(({ cell }) => samePlace(cell, place));
    if (!button) {
      const cell = cells.find((each) => samePlace(each, place));
      const hidden = cell && findRow(actions, cell.actionTypeId);
      const title = hidden
        ? t("library.grids.hiddenHint", { name: nameOf.action(t, hidden) })
        : t("library.grids.fillHint", place);
      const body = (
        <>
          {cell && hidden && <HiddenCellPills cell={cell} action={hidden} />}
          <FillPanel {...shared} brush={brush} onBrush={setBrush} onFill={fill} />
        </>
      );
      return { name: "fill", title, body };
    }
    const name = nameOf.action(t, button.action);
    if (moving) {
      const stop = (): void => setMoving(false);
      const body = (
        <Button tone="quiet" label={t("common.cancel")} onPress={stop} testID="cancel" />
      );
      return { name: "move", title: t("library.grids.moveHint", { name }), body };
    }
    const body = <ButtonPanel {...shared} button={button} onMove={() => setMoving(true)} />;
    return { name: button.cell.id, title: `${name} · ${t("library.grids.place", place)}`, body };
  };
  const panel = choosePanel();

  const board = (
    <View className="gap-2" style={{ width: preview.width, marginHorizontal: MARGIN }}>
      <ShapeSteppers
        shape={grid}
        onChange={(shape) => void changeShape(grid.id, shape)}
        scope={[cells, place?.row, place?.col]}
      >
        <IconButton
          icon="create-outline"
          color={colors.blue}
          label={t("library.grids.rename")}
          onPress={() => navigation.navigate("GridName", { gridId: grid.id })}
          className="rounded-lg border border-line"
          testID="rename-grid"
        />
      </ShapeSteppers>
      <GridPreview {...preview} shape={grid} contents={contents} selected={place} onPress={tap} />
    </View>
  );
  return (
    <View className={beside ? "flex-1 flex-row" : "flex-1 gap-1"}>
      {beside ? <ScrollView className="shrink-0 grow-0">{board}</ScrollView> : board}
      <ScrollView key={panel.name} className="flex-1">
        <View className="gap-2 pb-4 pt-1" style={{ paddingHorizontal: MARGIN }}>
          <Text aria-live="polite" className="text-body font-semibold text-ink">
            {panel.title}
          </Text>
          {panel.body}
        </View>
      </ScrollView>
    </View>
  );
}
