import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text
        role="heading"
        maxFontSizeMultiplier={1.1}
        className="text-section font-semibold text-ink"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
