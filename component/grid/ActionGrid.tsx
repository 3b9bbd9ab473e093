import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import type { Size } from "@/component/pitch/PitchLines";
import { TouchDown } from "@/component/touch/TouchDown";
import { selectActiveButtons, selectActiveGrid, type GridButton } from "@/rules/library/library";
import { useSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { tag } from "@/state/tagging";
import { textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";
import { CellFace } from "./CellFace";
import { cellLabel, cellText, type CellText } from "./cellText";
import { useCellContext } from "./useCellContext";

/** The gap between cells is their border, so no tap can fall between two. */
const BORDER = 1;
const INSET = 2 * BORDER + 2;

/** Marks the button whose event the sheet is asking about. */
function Ring({ cellId, color }: { cellId: string; color: string }): ReactElement | null {
  const open = useSheet(({ step }) => "cellId" in step && step.cellId === cellId);
  return open ? <View style={[styles.ring, { borderColor: textOn(color) }]} /> : null;
}

type CellProps = Size & CellText & { button: GridButton };

const Cell = memo(function Cell({ button, width, height, ...text }: CellProps): ReactElement {
  const { t } = useTranslation();
  const { id, row, col } = button.cell;
  const { color } = button.category;
  const place = { left: (col - 1) * width, top: (row - 1) * height, width, height };
  return (
    <TouchDown
      label={cellLabel(t, text)}
      onTouch={() => tag(button)}
      style={[styles.cell, place, { backgroundColor: color }]}
      testID={`cell-${row}-${col}`}
    >
      <Ring cellId={id} color={color} />
      <CellFace {...text} color={color} width={width - INSET} height={height - INSET} />
    </TouchDown>
  );
});

/** The active grid. Neither a tag nor a tick of the clock redraws it. */
export const ActionGrid = memo(function ActionGrid({ width, height }: Size): ReactElement {
  const { t } = useTranslation();
  const grid = useTables(selectActiveGrid);
  const buttons = useTables(selectActiveButtons);
  const context = useCellContext();
  return (
    <View testID="action-grid" className="justify-center" style={{ width, height }}>
      {buttons.length === 0 && (
        <Text className="px-6 text-center text-body text-sky">{t("tagging.emptyGrid")}</Text>
      )}
      {grid &&
        buttons.map((button) => (
          <Cell
            key={button.cell.id}
            button={button}
            width={width / grid.cols}
            height={height / grid.rows}
            {...cellText(t, button, context)}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: BORDER,
    borderColor: colors.night,
  },
  ring: { position: "absolute", inset: 0, borderRadius: 8, borderWidth: 2, pointerEvents: "none" },
});
