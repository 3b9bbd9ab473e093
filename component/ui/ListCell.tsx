import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

type Props = Pick<ViewProps, "onLayout" | "style" | "children"> & { ref?: Ref<View> };

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. A cell's layout is reported some
 * time after it was drawn, and FlashList throws "not enough layouts" if that row has gone by then.
 */
export function ListCell({ ref, onLayout, style, children }: Props): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}
