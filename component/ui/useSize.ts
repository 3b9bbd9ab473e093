import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "./box";

/** A view's size, and its `onLayout`. A covered screen may measure 0, which is ignored. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
