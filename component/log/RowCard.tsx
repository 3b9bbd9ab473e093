import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { formatClock } from "@/rules/core/time";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

type Props = {
  clockMs: number;
  minute: string;
  stripe: string;
  title: ReactNode;
  detail: string;
  /** Whether the detail says what is still missing. */
  unfinished?: boolean;
  /** Given where a tap chooses one row of a list. */
  chosen?: boolean;
  /** Lets the detail take all the lines that it needs, in place of one. */
  whole?: boolean;
  hint?: string;
  onPress: () => void;
  testID: string;
  /** The buttons on the right. */
  children?: ReactNode;
};

/** The look of anything that is listed by its time in the match. */
export function RowCard(props: Props): ReactElement {
  const { clockMs, minute, stripe, title, detail, unfinished, chosen, whole, hint } = props;
  return (
    <View style={[styles.card, chosen && styles.chosen]}>
      <Tappable
        role={chosen === undefined ? "button" : "radio"}
        aria-checked={chosen}
        accessibilityHint={hint}
        onPress={props.onPress}
        className="active:opacity-60"
        style={[styles.face, { borderLeftColor: stripe }]}
        testID={props.testID}
      >
        <View style={styles.when}>
          <Text maxFontSizeMultiplier={1.3} style={styles.time}>
            {formatClock(clockMs)}
          </Text>
          <Text maxFontSizeMultiplier={1.3} style={styles.detail}>
            {minute}
          </Text>
        </View>
        <View style={styles.what}>
          <Text numberOfLines={whole ? undefined : 1} style={styles.title}>
            {title}
          </Text>
          <Text
            numberOfLines={whole ? undefined : 1}
            style={unfinished ? styles.missing : styles.detail}
          >
            {detail}
          </Text>
        </View>
      </Tappable>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
  chosen: { borderWidth: 3, borderColor: colors.blue, backgroundColor: colors.field },
  face: {
    flex: 1,
    alignSelf: "stretch",
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 4,
    paddingLeft: 8,
    borderLeftWidth: 8,
  },
  when: { minWidth: 44, alignSelf: "flex-start" },
  what: { flex: 1 },
  time: { fontFamily: fonts.condensed, fontSize: textSizes.card, color: colors.ink },
  title: { fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, color: colors.muted },
  missing: { fontSize: textSizes.caption, fontWeight: "700", color: colors.danger },
});
