import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { Chip } from "@/component/ui/Chip";
import { periodCode, periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import { formatClock, formatMinute } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { useShownTime } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import { toggleMenu } from "@/state/tagging/sheet";
import { colors, fonts, STEADY_DIGITS, textSizes, TOUCH } from "@/theme/tokens";
import { ScoreLine } from "./ScoreLine";

type Props = {
  squads: Squads;
  /** The word for a clock that is not running, which also turns it amber. */
  halted: string | null;
  /** Makes the digits a button that sets the clock. */
  settable?: boolean;
  /** The button that starts and stops the time. */
  children: ReactNode;
};

/** The period, its own time, the match minute and the score, by the match clock or by the video. */
export function ClockBar({ squads, halted, settable, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const time = useShownTime();
  const code = periodCode(t, time.period, format);
  const reading = formatClock(time.clockMs);
  const digits = (
    <Text testID="clock" allowFontScaling={false} style={[styles.digits, !!halted && styles.amber]}>
      {reading}
    </Text>
  );
  return (
    <View style={styles.row}>
      <Chip
        text={code}
        spoken={`${code}, ${periodName(t, time.period, format)}`}
        onTouch={() => toggleMenu("period")}
        testID="period"
      />
      {settable ? (
        <TouchDown
          label={t("clock.setFrom", { time: reading })}
          onTouch={() => toggleMenu("clock")}
          testID="clock-button"
        >
          {digits}
        </TouchDown>
      ) : (
        digits
      )}
      <TouchDown
        accessibilityHint={t("tagging.scoreTitle")}
        onTouch={() => toggleMenu("score")}
        style={styles.score}
        testID="score-button"
      >
        <View style={styles.row}>
          <Text testID="minute" allowFontScaling={false} style={styles.minute}>
            {formatMinute(time, format)}
          </Text>
          {halted && (
            <Text allowFontScaling={false} numberOfLines={1} style={[styles.minute, styles.amber]}>
              {halted}
            </Text>
          )}
        </View>
        <ScoreLine squads={squads} />
      </TouchDown>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  score: { flex: 1, height: TOUCH, justifyContent: "center" },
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
