import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLater } from "@/component/touch/useLater";
import { List } from "@/component/ui/List";

type Props<T> = Omit<FlashListProps<T>, "renderItem"> & {
  row: (item: T) => ReactElement;
  /** About as many as a phone has room for. */
  firstRows: number;
  ListHeaderComponent?: ReactElement;
};

/** It opens with a few plain rows, since a recycled list lays itself out several times. */
export function PageList<T>({ row, firstRows, ...list }: Props<T>): ReactElement {
  const isOpening = useLater(false, true);
  if (!isOpening) return <List drawDistance={60} renderItem={({ item }) => row(item)} {...list} />;
  const first = list.initialScrollIndex ?? 0;
  return (
    <View className="flex-1 overflow-hidden">
      {first === 0 && list.ListHeaderComponent}
      {list.data?.slice(first, first + firstRows).map((item, at) => (
        <View key={at}>{row(item)}</View>
      ))}
    </View>
  );
}
