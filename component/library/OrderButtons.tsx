import type { ReactElement } from "react";
import { View } from "react-native";
import { ItemButton } from "@/component/ui/ItemButton";
import type { Shift } from "@/rules/core/ordering";

/** The item called `name` is number `at` of `count`, from 0. */
type Props = { name: string; at: number; count: number; onShift: (shift: Shift) => void };

export function OrderButtons({ name, at, count, onShift }: Props): ReactElement {
  return (
    <View className="flex-row">
      <ItemButton does="up" name={name} disabled={at === 0} onPress={() => onShift(-1)} />
      <ItemButton does="down" name={name} disabled={at === count - 1} onPress={() => onShift(1)} />
    </View>
  );
}
