import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Size } from "@/component/ui/box";
import { LIMITS } from "@/rules/core/model";
import { TOUCH } from "@/theme/tokens";
import { FRAME } from "./cellBox";

/** The body of a `PushedScreen` is at most this wide. */
const WIDEST = 768;
const TABLET = 600;

/** Narrower than the app's gutter, so that seven columns fit a small phone. */
export const MARGIN = 8;

type EditorLayout = { beside: boolean; preview: Size; panelWidth: number };

/** The preview stays in sight: above the panel, or beside it on a phone held sideways. */
export function useEditorLayout(): EditorLayout {
  const screen = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(WIDEST, screen.width - left - right);
  const beside = screen.width > screen.height && screen.height < TABLET;
  const narrowest = LIMITS.gridCols * TOUCH + 2 * (FRAME + MARGIN);
  const column = beside ? Math.max(narrowest, width / 2) : width;
  const row = !beside && width >= TABLET ? 64 : TOUCH + 2;
  return {
    beside,
    preview: { width: column - 2 * MARGIN, height: LIMITS.gridRows * row + 2 * FRAME },
    panelWidth: beside ? width - column : width,
  };
}
