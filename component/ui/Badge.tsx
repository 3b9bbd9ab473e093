import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { edgeOn, textOn } from "@/theme/contrast";

/** A shirt number or a team code on its team's colour. */
export function Badge({ text, color }: { text: string | number; color: string }): ReactElement {
  return (
    <View
      className="h-9 min-w-9 items-center justify-center rounded-lg border px-1"
      style={{ backgroundColor: color, borderColor: edgeOn(color) }}
    >
      <Text
        allowFontScaling={false}
        className="font-condensed text-card"
        style={{ color: textOn(color) }}
      >
        {text}
      </Text>
    </View>
  );
}
