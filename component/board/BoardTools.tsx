import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { isBlank } from "@/rules/patterns/drawing";
import { hasDraft, selectSketch } from "@/rules/patterns/patterns";
import { chooseColor, chooseTool, undoStep, useBoard } from "@/state/board";
import { useTables } from "@/state/tables";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors, swatches } from "@/theme/tokens";

const TOOLS = [
  ["line", "pencil"],
  ["arrow", "arrow-forward"],
  ["player", "shirt"],
] as const;

/** Those that show on grass. */
const INKS = [
  ["yellow", swatches.yellow],
  ["white", swatches.white],
  ["sky", swatches.sky],
  ["red", colors.coral],
  ["black", swatches.black],
] as const;

function Inks(): ReactElement {
  const { t } = useTranslation();
  const chosen = useBoard((board) => board.color);
  return (
    <View role="radiogroup" aria-label={t("patterns.color")} className="flex-row gap-1">
      {INKS.map(([name, color]) => (
        <Tappable
          key={name}
          role="radio"
          aria-checked={color === chosen}
          aria-label={t(`common.color.${name}`)}
          testID={`color-${name}`}
          onPress={() => chooseColor(color)}
          className="h-11 w-11 items-center justify-center rounded-full border active:opacity-60"
          style={{ backgroundColor: color, borderColor: edgeOn(color) }}
        >
          {color === chosen && <Icon name="checkmark" size={26} color={textOn(color)} />}
        </Tappable>
      ))}
    </View>
  );
}

export function BoardTools({ id, onDiscard }: { id: string; onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = useBoard((board) => board.tool);
  const hasHistory = useBoard(({ history }) => history.length > 0);
  const blank = useTables((tables) => isBlank(selectSketch(tables, id)));
  const unsaved = useTables((tables) => hasDraft(tables, id));
  return (
    <View className="gap-2">
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="text-center text-fine text-muted"
      >
        {t(`patterns.hint.${chosen}`)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {TOOLS.map(([tool, icon]) => (
          <Pill
            key={tool}
            icon={icon}
            label={t(`patterns.tool.${tool}`)}
            selected={tool === chosen}
            onPress={() => chooseTool(tool)}
            className="grow"
            testID={`tool-${tool}`}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between">
        <Inks />
        <View className="flex-row">
          <IconButton
            icon="arrow-undo"
            label={t("common.undo")}
            disabled={blank && !hasHistory}
            onPress={() => undoStep(id)}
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
