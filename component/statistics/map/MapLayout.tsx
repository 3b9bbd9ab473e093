import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { fitPitch, type PitchFrame } from "@/component/pitch/PitchLines";
import { useWidth } from "@/component/statistics/useWidth";
import { GUTTER } from "@/theme/tokens";

const MARGIN = 12;
/** On a phone on its side, the pitch leaves room for the controls beside it. */
const BESIDE = { width: 0.5, height: 0.58 };

type Props = {
  /** The pitch is as wide as the screen, unless that would take more than this share of its height. */
  mostOfHeight: number;
  pitch: (frame: PitchFrame) => ReactElement;
  menus: ReactNode;
  children: ReactNode;
};

/** A pitch between its menus and the rest, or beside both. It spans the screen's gutters. */
export function MapLayout({ mostOfHeight, pitch, menus, children }: Props): ReactElement {
  const beside = useIsShort();
  const [room, onLayout] = useWidth();
  const width = beside ? room * BESIDE.width : room + 2 * GUTTER;
  const height = useWindowDimensions().height * (beside ? BESIDE.height : mostOfHeight);
  return (
    <View className={`shrink grow ${beside ? "flex-row gap-4" : "gap-2"}`} onLayout={onLayout}>
      {!beside && menus}
      <View className={beside ? "" : "-mx-4 self-center"}>
        {pitch(fitPitch({ width, height }, MARGIN))}
      </View>
      <View className={`gap-2 ${beside ? "flex-1" : "shrink grow"}`}>
        {beside && menus}
        {children}
      </View>
    </View>
  );
}
