import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { AnyFingerTappable } from "@/component/touch/Tappable";

type Props<T> = {
  tabs: readonly { value: T; label: string; testID: string }[];
  chosen: T;
  onChoose: (value: T) => void;
  /** Gives each tab the same width, for names of any length. */
  even?: boolean;
  className?: string;
};

/** The views of one screen. Pills filter what a view shows; these replace it. */
export function ViewTabs<T>(props: Props<T>): ReactElement {
  const { tabs, chosen, onChoose, even, className = "" } = props;
  return (
    <View role="tablist" className={`flex-row ${className}`}>
      {tabs.map(({ value, label, testID }) => (
        <AnyFingerTappable
          key={testID}
          role="tab"
          aria-selected={value === chosen}
          onPress={() => onChoose(value)}
          testID={testID}
          className={`min-h-11 min-w-11 items-center justify-center border-b-[3px] px-1 active:opacity-60 ${even ? "flex-1" : "shrink grow"} ${value === chosen ? "border-blue" : "border-line"}`}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className={`max-w-full text-body font-semibold ${value === chosen ? "text-blue" : "text-muted"}`}
          >
            {label}
          </Text>
        </AnyFingerTappable>
      ))}
    </View>
  );
}
