import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import type { Entry } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { useLogView } from "@/state/logFilter";
import { LogRow } from "./LogRow";

/** FlashList lays out every row that it is given, so it gets more only as the user scrolls. */
const PAGE = 100;
/** Holding the first row in place would leave an entry restored above it out of sight. */
const FREE_POSITION = { disabled: true };
/** Lets the last row scroll clear of a toast. */
const FOOT = { paddingBottom: 72 };

const keyOf = (entry: Entry): string => String(entry.id);

/** `entries` is in match order. A change of filter or order starts again from the top. */
export function LogList(props: { entries: readonly Entry[]; squads: Squads }): ReactElement {
  const { entries, squads } = props;
  const view = useLogView();
  const list = useRef<FlashListRef<Entry>>(null);
  const [reached, setReached] = useState({ view, length: PAGE });
  const length = reached.view === view ? reached.length : PAGE;
  const rows = useMemo(
    () => (view.latestFirst ? entries.slice(-length).reverse() : entries.slice(0, length)),
    [entries, length, view.latestFirst],
  );

  // Under another screen the list may be left with no room. It would then measure its rows as empty
  // and lose its place, so it goes, and comes back at the row that was on top.
  const topRow = useRef(0);
  const [room, setRoom] = useState({ any: true, resumeAt: 0 });
  const resumeAt = Math.min(room.resumeAt, rows.length - 1);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const any = nativeEvent.layout.height > 0;
    if (any !== room.any) setRoom({ any, resumeAt: topRow.current });
  }

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  return (
    <View className="flex-1" onLayout={measure}>
      {room.any && (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => (
            <LogRow
              entry={item}
              squads={squads}
              opensPeriod={rows[index - 1]?.period !== item.period}
            />
          )}
          initialScrollIndex={resumeAt > 0 ? resumeAt : undefined}
          onScroll={() => (topRow.current = list.current?.getFirstVisibleIndex() ?? 0)}
          onEndReached={() => length < entries.length && setReached({ view, length: length * 2 })}
          onEndReachedThreshold={3}
          maintainVisibleContentPosition={FREE_POSITION}
          contentContainerStyle={FOOT}
          testID="log-list"
        />
      )}
    </View>
  );
}
