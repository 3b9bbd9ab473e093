import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import { edgeOn, textOn } from "@/theme/contrast";

type Props = { name: string; color: string; children?: ReactNode };

/** A category's name on its colour, with any buttons on the right. */
export function CategoryBar({ name, color, children }: Props): ReactElement {
  return (
    <View
      className="min-h-12 flex-row items-center rounded-lg border pl-3 pr-2"
      style={{ backgroundColor: color, borderColor: edgeOn(color) }}
    >
      <Text
        role="heading"
        maxFontSizeMultiplier={1.2}
        className="flex-1 py-1 text-card font-bold"
        style={{ color: textOn(color) }}
      >
        {name}
      </Text>
      {children}
    </View>
  );
}
