import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { fitLabel, LINE_HEIGHT } from "@/component/ui/fitLabel";
import { Icon, type IconName } from "@/component/ui/Icon";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

/** For a light ground, for the night, and for a button that has nothing to act on. */
const TONES = {
  light: { ink: colors.blue, ground: colors.white, edge: colors.blue },
  night: { ink: colors.white, ground: colors.night, edge: colors.sky },
  idle: { ink: colors.ink, ground: "transparent", edge: "transparent" },
};
const ICON = 15;
const [MARGIN, PADDING] = [2, 6];

export type WordButtonProps = {
  label: string;
  /** What a screen reader says, where the label is too short to stand alone. */
  spoken?: string;
  onTouch: () => void;
  /** The words are fitted to it, on two lines if need be. */
  width: number;
  /** It takes a share of what is left of its row. */
  grow?: boolean;
  tone?: keyof typeof TONES;
  filled?: boolean;
  icon?: IconName;
  waits?: boolean;
  testID: string;
};

/** A button of the sheet's crowded rows. Its width is set, so that no language moves its neighbours. */
export const WordButton = memo(function WordButton(props: WordButtonProps): ReactElement {
  const { label, spoken, width, grow, tone = "light", filled, icon, ...touch } = props;
  const { ink, ground, edge } = TONES[tone];
  const [color, backgroundColor] = filled ? [ground, edge] : [ink, ground];
  const room = width - 2 * (MARGIN + PADDING) - (icon ? ICON : 0);
  const fontSize = fitLabel(label, room, TOUCH - 12, textSizes.body);
  return (
    <TouchDown
      label={spoken ?? label}
      style={[styles.button, { width }, grow && styles.grow]}
      {...touch}
    >
      <View style={[styles.face, { backgroundColor, borderColor: edge }]}>
        {icon && <Icon name={icon} size={ICON} color={color} />}
        <Text
          allowFontScaling={false}
          style={[styles.words, { color, fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
        >
          {label}
        </Text>
      </View>
    </TouchDown>
  );
});

const styles = StyleSheet.create({
  button: { height: TOUCH, padding: MARGIN },
  grow: { flexGrow: 1 },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: TOUCH / 2,
    borderWidth: 1.5,
  },
  words: { flexShrink: 1, fontFamily: fonts.condensed, textAlign: "center" },
});
