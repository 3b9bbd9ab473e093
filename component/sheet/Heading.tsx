import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colors, textSizes } from "@/theme/tokens";

export type HeadingText = { title: string; detail?: string };

/** Two lines: what an entry or a question is, and under it when and who. */
export const Heading = memo(function Heading({
  title,
  detail,
  testID,
}: HeadingText & { testID?: string }): ReactElement {
  return (
    <View style={styles.heading} testID={testID}>
      <Text numberOfLines={detail ? 1 : 2} maxFontSizeMultiplier={1.1} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flex: 1, justifyContent: "center" },
  title: { fontSize: textSizes.body, lineHeight: 20, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, lineHeight: 18, color: colors.ink },
});
