// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- this is its one use
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";
import { STILL_IF_IT_FITS } from "./ScrollView";

type CellProps = Pick<ViewProps, "onLayout" | "style" | "children"> & { ref?: Ref<View> };

/**
 * A cell's layout is reported some time after it was drawn, and FlashList throws "not enough
 * layouts" if that row has gone by then.
 */
function Cell({ ref, onLayout, style, children }: CellProps): ReactElement {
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

/** FlashList would hold the first row in view still, and so hide one that comes in above it. */
const FREE_POSITION = { disabled: true };

/** FlashList would first draw two rows at a time, and measure the page after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

/** The app's one recycled list, whose rows may come and go. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={FREE_POSITION}
      overrideProps={FIRST_DRAW}
      {...STILL_IF_IT_FITS}
      {...props}
    />
  );
}
