import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { CellFace } from "@/component/library/cell/CellFace";
import { cellLabel, cellText, type CellText } from "@/component/library/cell/cellText";
import { useCellContext } from "@/component/library/cell/useCellContext";
import { Marker } from "@/component/tagging/Marker";
import { Surface } from "@/component/tagging/Surface";
import { asButton } from "@/component/touch/activation";
import type { Box, Size } from "@/component/ui/box";
import { selectActiveButtons, selectActiveGrid, type GridButton } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { isEventStep, type Step } from "@/state/tagging/sheet";
import { tag } from "@/state/tagging/tagging";
import { colors } from "@/theme/tokens";
import { holdCell, useHeldCell } from "./heldCell";

/** The gap between cells is their border, so no tap can fall between two. */
const BORDER = 1;
const INSET = 2 * BORDER + 3;

type CellProps = Box & CellText & { button: GridButton };

const Cell = memo(function Cell(props: CellProps): ReactElement {
  const { button, left, top, width, height, ...text } = props;
  const { t } = useTranslation();
  const { row, col } = button.cell;
  const { color } = button.category;
  return (
    <View
      {...asButton(cellLabel(t, text), () => tag(button))}
      style={[styles.cell, { left, top, width, height, backgroundColor: color }]}
      testID={`cell-${row}-${col}`}
    >
      {text.teamColor && !text.dead && (
        <View style={[styles.kit, { borderColor: text.teamColor }]} />
      )}
      <CellFace {...text} color={color} width={width - INSET} height={height - INSET} />
    </View>
  );
});

/** The active grid. Neither a tag nor a tick of the clock redraws it. */
export const ActionGrid = memo(function ActionGrid(size: Size): ReactElement {
  const { t } = useTranslation();
  const { rows = 1, cols = 1 } = useTables(selectActiveGrid) ?? {};
  const context = useCellContext();
  const [width, height] = [size.width / cols, size.height / rows];
  const cells = useTables(selectActiveButtons).map((button) => {
    const { id, row, col } = button.cell;
    return { id, button, box: { left: (col - 1) * width, top: (row - 1) * height, width, height } };
  });

  /** The cell under a thumb, or else the one whose event the sheet is asking about. */
  function ringed(step: Step): Box | undefined {
    const id = useHeldCell.getState().held?.button.cell.id ?? (isEventStep(step) && step.cellId);
    return cells.find((cell) => cell.id === id)?.box;
  }

  return (
    <Surface
      buttons={cells}
      onLand={({ button, box }, at) => holdCell(button, box, at)}
      style={[styles.grid, size]}
      testID="action-grid"
    >
      {cells.length === 0 && (
        <Text className="px-6 text-center text-body text-sky">{t("tagging.emptyGrid")}</Text>
      )}
      {cells.map(({ button, box }) => (
        <Cell key={button.cell.id} button={button} {...box} {...cellText(t, button, context)} />
      ))}
      <Marker
        boxOf={(_, { step }) => ringed(step)}
        store={useHeldCell}
        ring={colors.white}
        testID="grid-ring"
      />
    </Surface>
  );
});

const styles = StyleSheet.create({
  grid: { justifyContent: "center" },
  cell: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: BORDER,
    borderColor: colors.night,
  },
  /** Frames a bound button in its team's colour. */
  kit: { position: "absolute", inset: 0, borderRadius: 8, borderWidth: 3 },
});
