import type { ReactElement } from "react";
import { View } from "react-native";
import type { Size } from "@/component/ui/box";
import { placesOf, samePlace } from "@/rules/library/cellEdits";
import type { Shape } from "@/rules/library/gridEdits";
import type { GridButton } from "@/rules/library/library";
import { colors } from "@/theme/tokens";
import { cellBox } from "./cellBox";

type Props = Size & { shape: Shape; buttons: readonly GridButton[] };

/** A grid's shape and colours, with no text. */
export function GridThumbnail({ shape, buttons, width, height }: Props): ReactElement {
  return (
    <View aria-hidden className="self-center rounded-lg bg-night" style={{ width, height }}>
      {placesOf(shape).map((place) => (
        <View
          key={`${place.row}-${place.col}`}
          testID="thumbnail-cell"
          className="absolute border border-night"
          style={{
            ...cellBox(place, shape, { width, height }),
            borderRadius: Math.min(8, width / 24),
            backgroundColor:
              buttons.find(({ cell }) => samePlace(cell, place))?.category.color ?? colors.muted,
          }}
        />
      ))}
    </View>
  );
}
