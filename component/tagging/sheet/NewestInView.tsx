import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, type ScrollViewRef } from "@/component/ui/ScrollView";
import { lastEntryId } from "@/rules/core/entries";
import { useTables } from "@/state/core/tables";

/** A list that goes back to its top whenever another entry heads it. */
export function NewestInView({ children }: { children: ReactElement }): ReactElement {
  const list = useRef<ScrollViewRef>(null);
  const scrolled = useRef(false);
  useEffect(
    () =>
      useTables.subscribe((tables, before) => {
        if (scrolled.current && lastEntryId(tables) !== lastEntryId(before))
          list.current?.scrollTo({ y: 0, animated: false });
      }),
    [],
  );
  return (
    <ScrollView
      ref={list}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y !== 0)}
      scrollEventThrottle={16}
      testID="last-five-list"
    >
      {children}
    </ScrollView>
  );
}
