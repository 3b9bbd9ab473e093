import { memo, type ReactElement } from "react";
import { StyleSheet, Text, type StyleProp, type TextStyle } from "react-native";
import type { Size } from "@/component/pitch/PitchLines";
import { textOn } from "@/theme/contrast";
import { colors, fonts } from "@/theme/tokens";
import type { CellText } from "./cellText";
import { fitLabel, LINE_HEIGHT, SMALLEST_LABEL } from "./fitLabel";

type Props = Size & CellText & { color: string };

/** The text of a grid button, sized to fill `width` by `height`: action, variant and binding. */
export const CellFace = memo(function CellFace(props: Props): ReactElement {
  const { action, variant, binding, dead, teamColor, color, width, height } = props;
  const largest = Math.round(Math.min(32, Math.max(13, Math.min(width / 4.2, height / 3))));
  const small = Math.max(SMALLEST_LABEL, Math.min(largest * 0.9, height / 4.4));
  const smallLine = small * LINE_HEIGHT;
  const room = height - [variant, binding].filter(Boolean).length * smallLine;
  const kit = dead ? colors.night : (teamColor ?? color);

  const line = (
    text: string,
    box: number,
    size: number,
    style?: StyleProp<TextStyle>,
  ): ReactElement => {
    const fontSize = fitLabel(text, width, box, size);
    const lineHeight = fontSize * LINE_HEIGHT;
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={Math.max(1, Math.floor(box / lineHeight))}
        style={[styles.text, { color: textOn(color), fontSize, lineHeight, width }, style]}
      >
        {text}
      </Text>
    );
  };
  const kitStyle = { color: textOn(kit), backgroundColor: kit, width: Math.min(width, 4 * small) };
  return (
    <>
      {line(action, room, largest)}
      {variant ? line(variant, smallLine, small) : null}
      {binding
        ? line(binding, smallLine, small, [styles.kit, kitStyle, dead && styles.struck])
        : null}
    </>
  );
});

const styles = StyleSheet.create({
  text: { fontFamily: fonts.condensed, textAlign: "center" },
  kit: { borderRadius: 4, overflow: "hidden" },
  struck: { textDecorationLine: "line-through" },
});
