import type { ReactElement } from "react";
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, textSizes } from "@/theme/tokens";

/** The width of a button beside a heading. */
export const HEADING_BUTTON = 58;

export type HeadingText = { title: string; detail?: string };

type Props = HeadingText & { style?: StyleProp<ViewStyle>; testID?: string };

/** Two lines: what an entry or a question is, and under it when and who. */
export function Heading({ title, detail, style, testID }: Props): ReactElement {
  return (
    <View style={[styles.heading, style]} testID={testID}>
      <Text numberOfLines={detail ? 1 : 2} maxFontSizeMultiplier={1.1} style={styles.title}>
        {title}
      </Text>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={detail ? styles.detail : styles.none}
      >
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, justifyContent: "center" },
  title: { fontSize: textSizes.body, lineHeight: 20, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, lineHeight: 18, color: colors.ink },
  none: { height: 0 },
});
