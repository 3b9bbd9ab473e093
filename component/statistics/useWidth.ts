import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { GUTTER } from "@/theme/tokens";

/** The width of the column that screens keep to on a tablet. */
const WIDEST = 768;

/** A view's width, and its `onLayout`. The first guess is right on most screens, and saves a redraw. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, WIDEST) - 2 * GUTTER);
  return [
    width,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0 && Math.abs(layout.width - width) >= 1) setWidth(layout.width);
    },
  ];
}
