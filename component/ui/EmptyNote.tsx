import type { ReactElement } from "react";
import { Text } from "react-native";

/** Why one part of a screen is empty. A whole screen that is has an `EmptyState`. */
export function EmptyNote({ text }: { text: string }): ReactElement {
  return <Text className="w-full p-4 text-center text-body text-muted">{text}</Text>;
}
