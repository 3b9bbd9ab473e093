import type { ReactElement } from "react";
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

type Props = {
  text?: string;
  spoken: string;
  onPress: () => void;
  /** After the text. A caret, for a chip that opens a menu in the sheet. */
  icon?: IconName;
  /** Its colour when it stands out, because it changes what a tap records. */
  fill?: string;
  /** Given for a chip that is turned on and off. */
  pressed?: boolean;
  /** Shares its row's width. */
  grow?: boolean;
  faceStyle?: StyleProp<ViewStyle>;
  testID: string;
};

/** A top-bar control. */
export function Chip(props: Props): ReactElement {
  const {
    text,
    spoken,
    onPress,
    icon = "caret-down",
    fill,
    pressed,
    grow,
    faceStyle,
    testID,
  } = props;
  const color = fill ? colors.night : colors.white;
  return (
    <TouchDown
      label={spoken}
      chosen={pressed}
      onTouch={onPress}
      style={[styles.chip, grow && styles.grow]}
      testID={testID}
    >
      <View style={[styles.face, { backgroundColor: fill ?? colors.dusk }, faceStyle]}>
        {text !== undefined && (
          <Text numberOfLines={2} allowFontScaling={false} style={[styles.text, { color }]}>
            {text}
          </Text>
        )}
        <Icon name={icon} size={icon === "caret-down" ? 11 : 16} color={color} />
      </View>
    </TouchDown>
  );
}

const styles = StyleSheet.create({
  chip: { height: TOUCH, minWidth: TOUCH },
  grow: { flex: 1 },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    margin: 2,
    paddingHorizontal: 8,
    borderRadius: TOUCH / 2,
  },
  text: {
    flexShrink: 1,
    fontFamily: fonts.condensed,
    fontSize: textSizes.body,
    lineHeight: 17,
    textAlign: "center",
  },
});
