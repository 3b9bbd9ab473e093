import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { Icon } from "@/component/ui/Icon";
import { periodCode, periodName } from "@/i18n/periods";
import { periodToStart } from "@/rules/clock/clock";
import type { Match } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { toggleClock } from "@/state/clock/clock";
import { toggleMenu } from "@/state/tagging/sheet";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";
import { ClockFace } from "./ClockFace";
import { PeriodChip } from "./PeriodChip";
import { ScoreLine } from "./ScoreLine";
import { useTicking } from "./useTicking";

/** Starts or pauses the clock. At a break it names the period that it will start. */
function MainButton({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const running = match.runningSince !== null;
  const next = periodToStart(match);
  const label = next
    ? t("clock.startPeriod", { period: periodName(t, next, match) })
    : t(running ? "clock.pause" : "clock.start");
  return (
    <TouchDown
      label={label}
      onTouch={() => toggleClock()}
      style={[styles.button, { backgroundColor: running ? colors.primary : colors.amber }]}
      testID="clock-toggle"
    >
      <Icon
        name={running ? "pause" : "play"}
        size={next ? 16 : 24}
        color={running ? colors.white : colors.night}
      />
      {next && (
        <Text allowFontScaling={false} style={styles.next}>
          {periodCode(t, next, match)}
        </Text>
      )}
    </TouchDown>
  );
}

export function LiveClockBar({ match, squads }: { match: Match; squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const halted = t(match.status === "finished" ? "clock.finished" : "clock.stopped");
  useTicking(match.runningSince);
  return (
    <View className="h-11 flex-row items-center gap-1.5">
      <PeriodChip period={match.currentPeriod} />
      <ClockFace
        format={match}
        halted={match.runningSince === null ? halted : null}
        onTouch={() => toggleMenu("clock")}
      >
        <ScoreLine squads={squads} />
      </ClockFace>
      <MainButton match={match} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH / 2,
  },
  next: { fontFamily: fonts.condensed, fontSize: textSizes.card, color: colors.night },
});
