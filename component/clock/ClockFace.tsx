import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { formatClock, formatMinute, type MatchFormat } from "@/rules/core/time";
import { useShownTime } from "@/state/clock/clock";
import { toggleMenu } from "@/state/tagging/sheet";
import { colors, fonts, STEADY_DIGITS, textSizes, TOUCH } from "@/theme/tokens";

type Props = {
  format: MatchFormat;
  /** The word for a clock that is not running, which also turns it amber. */
  halted: string | null;
  /** Makes the digits a button that sets the clock. */
  onTouch?: () => void;
  /** The score, which goes under the minute and takes the rest of the row. It opens its menu. */
  children?: ReactNode;
};

/** The period's own time with the match minute. It is all that a tick redraws. */
export function ClockFace({ format, halted, onTouch, children }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useShownTime();
  const reading = formatClock(time.clockMs);
  const minute = formatMinute(time, format);
  const digits = (
    <Text testID="clock" allowFontScaling={false} style={[styles.digits, !!halted && styles.amber]}>
      {reading}
    </Text>
  );
  const state = (
    <>
      <Text testID="minute" allowFontScaling={false} style={styles.minute}>
        {minute}
      </Text>
      {halted && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.minute, styles.amber]}>
          {halted}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.face, !!children && styles.wide]}>
      {onTouch ? (
        <TouchDown
          label={t("clock.setFrom", { time: reading })}
          onTouch={() => onTouch()}
          testID="clock-button"
        >
          {digits}
        </TouchDown>
      ) : (
        digits
      )}
      {children ? (
        <TouchDown
          accessibilityHint={t("tagging.scoreTitle")}
          onTouch={() => toggleMenu("score")}
          style={styles.score}
          testID="score-button"
        >
          <View style={styles.line}>{state}</View>
          {children}
        </TouchDown>
      ) : (
        <View>{state}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: "row", alignItems: "center", gap: 6 },
  wide: { flex: 1 },
  score: { flex: 1, height: TOUCH, justifyContent: "center" },
  line: { flexDirection: "row", gap: 6 },
  digits: {
    ...STEADY_DIGITS,
    fontFamily: fonts.condensed,
    fontSize: 34,
    lineHeight: TOUCH,
    color: colors.sky,
  },
  minute: {
    fontFamily: fonts.condensed,
    fontSize: textSizes.body,
    lineHeight: 19,
    color: colors.sky,
  },
  amber: { color: colors.amber },
});
