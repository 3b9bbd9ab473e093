import type { ReactElement } from "react";
import { View } from "react-native";
import { Pill } from "./Pill";

type Props<T> = {
  /** Each pill's test id is `name-value`. */
  name: string;
  values: readonly T[];
  labelOf: (value: T) => string;
  spokenOf?: (value: T) => string;
  chosen: T | null | undefined;
  onChoose: (value: T) => void;
};

/** One of a few, as pills that share one row. */
export function PillChoice<T extends string | number>(props: Props<T>): ReactElement {
  const { name, values, labelOf, spokenOf, chosen, onChoose } = props;
  return (
    <View className="flex-row gap-1.5">
      {values.map((value) => (
        <Pill
          key={value}
          fitted
          label={labelOf(value)}
          spoken={spokenOf?.(value)}
          selected={value === chosen}
          onPress={() => onChoose(value)}
          testID={`${name}-${value}`}
        />
      ))}
    </View>
  );
}
