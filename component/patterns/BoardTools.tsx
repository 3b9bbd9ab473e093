import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Swatches } from "@/component/form/ColorField";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { stepsTaken } from "@/rules/patterns/history";
import { hasChanges, selectSketch } from "@/rules/patterns/patterns";
import { viewOf } from "@/rules/patterns/views";
import { useTables } from "@/state/core/tables";
import { chooseColor, chooseView, undoLastStep, useBoard } from "@/state/patterns/board";
import { colors, swatches } from "@/theme/tokens";
import { ToolRow } from "./ToolRow";

/** Those that show on grass. */
const INKS = [
  ["yellow", swatches.yellow],
  ["white", swatches.white],
  ["sky", swatches.sky],
  ["red", colors.coral],
  ["black", swatches.black],
] as const;

export function BoardTools({ id, onDiscard }: { id: string; onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = useBoard((board) => board.tool);
  const ink = useBoard((board) => board.color);
  const canUndo = useTables((tables) => stepsTaken(selectSketch(tables, id)) > 0);
  const inBox = useTables((tables) => viewOf(selectSketch(tables, id)) === "box");
  const unsaved = useTables((tables) => hasChanges(tables, id));
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text numberOfLines={2} maxFontSizeMultiplier={1.2} className="flex-1 text-fine text-muted">
          {t(`patterns.hint.${chosen}`)}
        </Text>
        <Pill
          icon={inBox ? "checkmark" : "search"}
          label={t("patterns.penaltyArea")}
          selected={inBox}
          onPress={() => chooseView(id, inBox ? "pitch" : "box")}
          testID="board-view-box"
        />
      </View>
      <ToolRow />
      <View className="flex-row flex-wrap justify-between">
        <Swatches
          label={t("patterns.color")}
          offered={INKS}
          value={ink}
          onChange={(color) => chooseColor(id, color)}
        />
        <View className="flex-row">
          <IconButton
            icon="arrow-undo"
            label={t("common.undo")}
            disabled={!canUndo}
            onPress={() => undoLastStep(id)}
            testID="board-undo"
          />
          <IconButton
            icon="trash-outline"
            color={colors.danger}
            label={t("patterns.discardChanges")}
            disabled={!unsaved}
            onPress={onDiscard}
            testID="board-discard"
          />
        </View>
      </View>
    </View>
  );
}
