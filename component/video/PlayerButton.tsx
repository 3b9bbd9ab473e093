import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { Icon, type IconName } from "@/component/ui/Icon";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const TONES = {
  plain: { fill: colors.dusk, ink: colors.white },
  lit: { fill: colors.sky, ink: colors.night },
  running: { fill: colors.primary, ink: colors.white },
  stopped: { fill: colors.amber, ink: colors.night },
};

type Props = {
  label: string;
  onTouch: () => void;
  icon?: IconName;
  text?: string;
  tone?: keyof typeof TONES;
  waits?: boolean;
  repeats?: boolean;
  testID: string;
};

/** A control on the player's dark ground. It works while another finger rests on the screen. */
export function PlayerButton(props: Props): ReactElement {
  const { icon, text, label, tone = "plain", ...touch } = props;
  const { fill, ink } = TONES[tone];
  // Voice control finds a button by the words that it shows.
  const spoken = text ? `${text}, ${label}` : label;
  return (
    <TouchDown {...touch} label={spoken} style={styles.target}>
      <View style={[styles.face, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={text ? 14 : 22} color={ink} />}
        {text && (
          <Text allowFontScaling={false} style={[styles.text, { color: ink }]}>
            {text}
          </Text>
        )}
      </View>
    </TouchDown>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, padding: 2 },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: TOUCH / 2,
  },
  text: { fontFamily: fonts.condensed, fontSize: textSizes.body },
});
