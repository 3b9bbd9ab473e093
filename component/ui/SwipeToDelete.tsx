import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors } from "@/theme/tokens";
import { Icon } from "./Icon";

type Props = { id: string | number; onDelete: () => void; children: ReactNode };

function Bin(): ReactElement {
  return (
    <View className="w-24 items-center justify-center rounded-lg bg-danger">
      <Icon name="trash" color={colors.white} />
    </View>
  );
}

/** A full swipe to the left calls `onDelete`. The row needs a delete button too, for those who can't swipe. */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  // FlashList recycles rows, and would hand an open swipe to another item.
  useEffect(() => row.current?.reset(), [id]);
  return (
    <Swipeable
      ref={row}
      rightThreshold={72}
      overshootRight={false}
      renderRightActions={() => <Bin />}
      onSwipeableOpen={() => {
        row.current?.close();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}
