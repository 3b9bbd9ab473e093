import { useMemo } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { fitPitch, type PitchFrame } from "@/component/pitch/PitchLines";
import { useWidth } from "@/component/statistics/useWidth";
import { GUTTER } from "@/theme/tokens";

const MARGIN = 12;
/** On a phone on its side, the pitch leaves room for the controls beside it. */
const BESIDE = { width: 0.5, height: 0.58 };

type MapFrame = {
  frame: PitchFrame;
  /** Whether the controls go beside the pitch, and not under it. */
  beside: boolean;
  /** For the view that holds both, between the screen's gutters. */
  onLayout: (event: LayoutChangeEvent) => void;
};

/** A pitch as wide as the screen, unless that would take more than this share of its height. */
export function useMapFrame(mostOfHeight: number): MapFrame {
  const beside = useIsShort();
  const [room, onLayout] = useWidth();
  const width = beside ? room * BESIDE.width : room + 2 * GUTTER;
  const height = useWindowDimensions().height * (beside ? BESIDE.height : mostOfHeight);
  const frame = useMemo(() => fitPitch({ width, height }, MARGIN), [width, height]);
  return { frame, beside, onLayout };
}
