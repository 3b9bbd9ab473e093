import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GUTTER } from "@/theme/tokens";
import { ScrollView } from "./ScrollView";

/** One line of pills from edge to edge, which scrolls where they do not fit. */
export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={pillRow.frame}
      contentContainerStyle={pillRow.content}
    >
      {children}
    </ScrollView>
  );
}

export const pillRow = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: 6 },
});
