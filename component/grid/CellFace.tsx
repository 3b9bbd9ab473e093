import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import type { Size } from "@/component/pitch/PitchLines";
import { textOn } from "@/theme/contrast";
import { fonts } from "@/theme/tokens";
import type { CellText } from "./cellText";
import { fitLabel, LINE_HEIGHT } from "./fitLabel";

type Props = Size & CellText & { color: string };

/** The text of a grid button, sized to fill `width` by `height`: action, variant and binding. */
export const CellFace = memo(function CellFace(props: Props): ReactElement {
  const { action, variant, binding, dead, color, width, height } = props;
  const ink = textOn(color);
  const largest = Math.round(Math.min(32, Math.max(13, Math.min(width / 4.5, height / 3))));
  const small = Math.min(largest * 0.85, height / 4.4);
  const extras = [variant, binding].filter(Boolean).length;
  const room = height - extras * Math.max(9, small) * LINE_HEIGHT;

  const line = (text: string, box: number, size: number, struck = false): ReactElement => {
    const fontSize = fitLabel(text, width, box, size);
    const lineHeight = fontSize * LINE_HEIGHT;
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={Math.max(1, Math.floor(box / lineHeight))}
        style={[
          styles.text,
          { color: ink, fontSize, lineHeight, maxWidth: width },
          struck && styles.struck,
        ]}
      >
        {text}
      </Text>
    );
  };
  return (
    <>
      {line(action, room, largest)}
      {variant ? line(variant, small * LINE_HEIGHT, small) : null}
      {binding ? line(binding, small * LINE_HEIGHT, small, dead) : null}
    </>
  );
});

const styles = StyleSheet.create({
  text: { fontFamily: fonts.condensed, textAlign: "center" },
  struck: { textDecorationLine: "line-through" },
});
