import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, type StyleProp, type TextStyle } from "react-native";
import type { Size } from "@/component/ui/box";
import { LINE_HEIGHT } from "@/component/ui/fitLabel";
import { OutcomeMark } from "@/component/ui/OutcomeMark";
import { textOn } from "@/theme/contrast";
import { colors, fonts } from "@/theme/tokens";
import { cellLayout, MARK_EMS, type TextBlock } from "./cellLayout";
import type { CellText } from "./cellText";

type Props = Size & CellText & { color: string };

/**
 * The text of a grid button, sized to fill `width` by `height`: action, variant and binding. A success
 * has a tick and a light variant, and a failure a cross and a dark one.
 */
export const CellFace = memo(function CellFace(props: Props): ReactElement {
  const { outcome, dead, deleted, teamColor, color, width, height } = props;
  const { action, variant, binding } = cellLayout(props, width, height);
  const ink = textOn(color);
  const kit = dead ? colors.night : (teamColor ?? color);

  const sign = outcome && (
    <OutcomeMark outcome={outcome} size={action.size * MARK_EMS} color={ink} />
  );
  const draw = (
    { text, size, lines }: TextBlock,
    style?: StyleProp<TextStyle>,
    mark?: ReactNode,
  ): ReactElement => (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      style={[
        styles.text,
        { color: ink, fontSize: size, lineHeight: size * LINE_HEIGHT, width },
        style,
      ]}
    >
      {mark ? `${text} ` : text}
      {mark}
    </Text>
  );
  return (
    <>
      {draw(action, undefined, sign)}
      {variant && draw(variant, outcome && [styles.strip, styles[outcome]])}
      {binding &&
        draw(binding, [
          styles.strip,
          styles.kit,
          { color: textOn(kit), backgroundColor: kit, borderColor: ink },
          outcome && styles.apart,
          dead && !deleted && styles.struck,
        ])}
    </>
  );
});

const styles = StyleSheet.create({
  text: { fontFamily: fonts.condensed, textAlign: "center" },
  strip: { borderRadius: 4, overflow: "hidden" },
  success: { color: colors.ink, backgroundColor: colors.mint },
  failure: { color: colors.white, backgroundColor: colors.night },
  // The edge shows a kit that is near the category's colour. It takes no height from the text.
  kit: { borderWidth: 1, marginVertical: -1 },
  apart: { marginTop: 1 },
  struck: { textDecorationLine: "line-through" },
});
