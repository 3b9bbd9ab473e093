import type { ReactElement } from "react";
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from "react-native";
import { Control, type Acting } from "@/component/touch/Control";
import { textOn } from "@/theme/contrast";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";
import { fitLabel, LINE_HEIGHT } from "./fitLabel";
import { Icon, type IconName } from "./Icon";

const LEAD = 15;
const [MARGIN, PADDING] = [2, 6];

type Props = Acting & {
  text?: string;
  spoken: string;
  /** Before the text. */
  lead?: IconName;
  /** After the text. A caret, for a chip that opens a menu, unless it is `null`. */
  icon?: IconName | null;
  fill?: string;
  ink?: string;
  /** The colour of its outline, if it has one. */
  edge?: string;
  /** Given for a chip that is turned on and off. */
  pressed?: boolean;
  /** The text is fitted to it, so that no language moves the chip's neighbours. */
  width?: number;
  /** Shares its row's width. */
  grow?: boolean;
  faceStyle?: StyleProp<ViewStyle>;
};

/** The control of crowded rows, in the condensed font. It keeps its size under large text. */
export function Chip(props: Props): ReactElement {
  const { text, spoken, lead, icon = "caret-down", fill = colors.dusk, ...more } = props;
  const { ink = textOn(fill), edge, pressed, width, grow, faceStyle, ...acting } = more;
  const room = width && width - 2 * (MARGIN + PADDING) - (lead ? LEAD : 0);
  const fontSize = room && text ? fitLabel(text, room, TOUCH - 12, textSizes.body) : textSizes.body;
  const look = [styles.chip, { width }, grow && (width ? styles.widened : styles.shared)];
  const outline = edge ? { borderColor: edge, borderWidth: 1.5 } : null;
  return (
    <Control anyFinger acting={acting} label={spoken} chosen={pressed} look={look}>
      <View
        style={[
          styles.face,
          !width && styles.padded,
          { backgroundColor: fill },
          outline,
          faceStyle,
        ]}
      >
        {lead && <Icon name={lead} size={text ? LEAD : 22} color={ink} />}
        {text !== undefined && (
          <Text
            numberOfLines={width ? undefined : 2}
            allowFontScaling={false}
            style={[styles.text, { color: ink, fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
          >
            {text}
          </Text>
        )}
        {icon && <Icon name={icon} size={icon === "caret-down" ? 11 : 16} color={ink} />}
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  chip: { height: TOUCH },
  shared: { flex: 1 },
  widened: { flexGrow: 1 },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    margin: MARGIN,
    paddingHorizontal: 2,
    borderRadius: TOUCH / 2,
  },
  padded: { paddingHorizontal: 8 },
  text: { flexShrink: 1, fontFamily: fonts.condensed, textAlign: "center" },
});
