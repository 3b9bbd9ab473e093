import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import type { Point } from "@/rules/core/pitch";

type Props = { onTap: (at: Point) => void; style?: StyleProp<ViewStyle>; children?: ReactNode };

/** One target for a drawing with many small parts. `at` is in points from its top left corner. */
export function TapSurface({ onTap, style, children }: Props): ReactElement {
  const view = useRef<View>(null);

  // `locationX` is missing on the web, and on phones it is relative to the child that was touched.
  function tap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    view.current?.measure((_x, _y, _width, _height, left, top) =>
      onTap({ x: pageX - left, y: pageY - top }),
    );
  }

  return (
    <Tappable accessible={false} tabIndex={-1} onPress={tap} style={style}>
      <View ref={view} collapsable={false} className="grow">
        {children}
      </View>
    </Tappable>
  );
}
