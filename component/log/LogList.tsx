import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { List } from "@/component/ui/List";
import { SwipeArea } from "@/component/ui/SwipeToDelete";
import { compareMoments } from "@/rules/core/time";
import { isHalf, type Listed } from "@/rules/log/listed";
import type { Squads } from "@/rules/match/squads";
import { keepLogPlace, logPlace, useLogOrder } from "@/state/log/logView";
import { useSelection } from "@/state/log/selection";
import { LogRow } from "./LogRow";

/** FlashList lays out every row that it is given, so it gets more only as the user scrolls. */
const PAGE = 100;
/** How far beyond the screen rows are drawn. A filter redraws them all. */
const DRAW_DISTANCE = 120;

const keyOf = (entry: Listed): string => `${isHalf(entry) ? "half " : ""}${entry.id}`;

type Props = { entries: readonly Listed[]; squads: Squads };

/** The row at which the log was left or, if that entry has gone, the one after it. */
function resumeIndex(entries: readonly Listed[], latestFirst: boolean): number {
  const place = logPlace();
  if (!place) return 0;
  const direction = latestFirst ? -1 : 1;
  const above = entries.filter((entry) => compareMoments(entry, place) * direction < 0);
  return Math.min(above.length, entries.length - 1);
}

function Rows({ entries, squads }: Props): ReactElement {
  const selection = useSelection();
  const { latestFirst } = useLogOrder();
  const view = useMemo(() => ({ selection, latestFirst }), [selection, latestFirst]);
  const list = useRef<FlashListRef<Listed>>(null);
  const [start] = useState(() => ({ view, index: resumeIndex(entries, latestFirst) }));
  const [reached, setReached] = useState({ view, length: start.index + PAGE });
  const length = reached.view === view ? reached.length : PAGE;
  // The same array while the rows are, as after a tag that lies beyond them.
  const rows = useShallow((all: readonly Listed[]) =>
    latestFirst ? all.slice(-length).reverse() : all.slice(0, length),
  )(entries);

  useLayoutEffect(() => {
    if (view !== start.view) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view, start]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Listed>) => (
      <LogRow entry={item} squads={squads} opensPeriod={rows[index - 1]?.period !== item.period} />
    ),
    [rows, squads],
  );

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={
        view === start.view && start.index > 0 ? Math.min(start.index, rows.length - 1) : undefined
      }
      onScroll={({ nativeEvent }) => {
        // A list that another screen has left with no room is put back to its start.
        if (nativeEvent.layoutMeasurement.height === 0) return;
        const top = list.current?.getFirstVisibleIndex() ?? 0;
        keepLogPlace(top > 0 ? rows[top] : undefined);
      }}
      onEndReached={() => length < entries.length && setReached({ view, length: length * 2 })}
      onEndReachedThreshold={3}
      testID="log-list"
    />
  );
}

/** `entries` is in match order. A change of filter or order starts again from the top. */
export const LogList = memo(function LogList(props: Props): ReactElement {
  // Under another screen the list may have no room, and would measure its rows as empty.
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <SwipeArea>
      <View
        collapsable={false}
        className="flex-1"
        onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height > 0)}
      >
        {hasRoom && <Rows {...props} />}
      </View>
    </SwipeArea>
  );
});
