import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { CellFace } from "@/component/library/cell/CellFace";
import { cellLabel, unboundText } from "@/component/library/cell/cellText";
import { Tappable } from "@/component/touch/Tappable";
import { nameOf } from "@/i18n/names";
import type { ActionType, Adjective, GridCell } from "@/rules/core/model";
import { offeredAdjectives } from "@/rules/library/library";
import { selectActionsByCategory } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/core/tables";
import { edgeOn } from "@/theme/contrast";
import { TOUCH } from "@/theme/tokens";

const GAP = 4;
const INSET = 6;
/** Room for the adjective to be read, since it is what tells these tiles apart. */
const VARIANT_HEIGHT = 56;

export type PaletteChoice = Pick<GridCell, "actionTypeId" | "adjective">;

type Props = {
  width: number;
  /** Offers each adjective as a button of its own, in place of its action. */
  variants: boolean;
  /** What is on the grid already gets a dot. */
  placed: readonly PaletteChoice[];
  onPick: (choice: PaletteChoice) => void;
};

/** Every action that is not hidden, in one column for each category. */
export function ActionPalette({ width, variants, placed, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = useTables(selectActionsByCategory);
  const column = (width + GAP) / groups.length - GAP;
  const height = variants ? VARIANT_HEIGHT : TOUCH;

  const tile = (color: string, action: ActionType, adjective?: Adjective): ReactElement => {
    const choice = { actionTypeId: action.id, adjective: adjective?.key ?? null };
    const text = unboundText(t, action, adjective);
    const isPlaced = placed.some(
      (cell) => cell.actionTypeId === action.id && cell.adjective === choice.adjective,
    );
    const label = cellLabel(t, text);
    return (
      <Tappable
        key={`${action.id}:${choice.adjective}`}
        role="button"
        aria-label={isPlaced ? t("library.grids.onGrid", { label }) : label}
        onPress={() => onPick(choice)}
        testID={`pick-${text.action}${text.variant && `:${text.variant}`}`}
        className="items-center justify-center rounded-lg border active:opacity-60"
        style={{ height, backgroundColor: color, borderColor: edgeOn(color) }}
      >
        <CellFace
          {...text}
          color={color}
          width={column - INSET}
          height={Math.max(TOUCH, height - INSET)}
        />
        {isPlaced && (
          <View className="absolute -right-1 -top-1 h-3 w-3 rounded-full border-2 border-white bg-ink" />
        )}
      </Tappable>
    );
  };
  const tiles = (color: string, action: ActionType): ReactElement[] => {
    const adjectives = variants ? offeredAdjectives(action) : [];
    if (adjectives.length === 0) return [tile(color, action)];
    return adjectives.map((adjective) => tile(color, action, adjective));
  };

  return (
    <View className="flex-row" style={{ gap: GAP }}>
      {groups.map(({ category, actions }) => (
        <View key={category.id} style={{ width: column, gap: GAP }}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className="text-center font-condensed text-caption text-muted"
          >
            {nameOf.category(t, category)}
          </Text>
          {actions.flatMap((action) => (action.hidden ? [] : tiles(category.color, action)))}
        </View>
      ))}
    </View>
  );
}
