import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CellFace } from "@/component/library/cell/CellFace";
import { cellLabel, cellText } from "@/component/library/cell/cellText";
import { useCellContext } from "@/component/library/cell/useCellContext";
import { Tappable } from "@/component/touch/Tappable";
import type { Size } from "@/component/ui/box";
import { Icon } from "@/component/ui/Icon";
import { placesOf, samePlace, type CellPosition } from "@/rules/library/cellEdits";
import type { Shape } from "@/rules/library/gridEdits";
import { colors } from "@/theme/tokens";
import { cellBox } from "./cellBox";
import type { GridContents } from "./useGridContents";

const INSET = 4;

type Props = Size & {
  shape: Shape;
  contents: GridContents;
  selected: CellPosition | null;
  onPress: (place: CellPosition) => void;
};

/** The grid as Scouting will draw it, with its empty cells too. */
export function GridPreview(props: Props): ReactElement {
  const { shape, contents, selected, onPress, width, height } = props;
  const { t } = useTranslation();
  const context = useCellContext();

  const draw = (place: CellPosition): ReactElement => {
    const { row, col } = place;
    const button = contents.buttons.find(({ cell }) => samePlace(cell, place));
    const text = button && cellText(t, button, context);
    const hidden = !button && contents.cells.some((cell) => samePlace(cell, place));
    const content = text
      ? cellLabel(t, text)
      : t(hidden ? "library.grids.hiddenCell" : "library.grids.emptyCell");
    const chosen = samePlace(place, selected);
    const color = button?.category.color ?? colors.dusk;
    const box = cellBox(place, shape, props);
    return (
      <Tappable
        key={`${row}-${col}`}
        role="radio"
        aria-checked={chosen}
        aria-label={`${content}. ${t("library.grids.place", place)}`}
        onPress={() => onPress(place)}
        testID={`slot-${row}-${col}`}
        className={`absolute items-center justify-center rounded-lg border border-night active:opacity-60 ${chosen ? "z-10" : ""}`}
        style={{ ...box, backgroundColor: color }}
      >
        {text ? (
          <CellFace {...text} color={color} width={box.width - INSET} height={box.height - INSET} />
        ) : (
          <Icon name={hidden ? "eye-off" : "add"} color={chosen ? colors.white : colors.sky} />
        )}
        {chosen && (
          <View
            pointerEvents="none"
            className="absolute -inset-1 rounded-xl border-[3px] border-white"
          />
        )}
      </Tappable>
    );
  };
  return (
    <View
      role="radiogroup"
      aria-label={t("library.grids.preview")}
      className="self-center rounded-xl bg-night"
      style={{ width, height }}
    >
      {placesOf(shape).map(draw)}
    </View>
  );
}
