import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** In points from the control's top left corner. */
export type TouchPoint = { x: number; y: number };

export type TouchDownProps = {
  /** The point is `null` when a screen reader or a keyboard did it. */
  onTouch: (point: TouchPoint | null) => void;
  label: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};
