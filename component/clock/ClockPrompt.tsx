import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { Icon } from "@/component/ui/Icon";
import { periodCode, periodName } from "@/i18n/periods";
import { promptsFor, type Prompt } from "@/rules/clock/prompts";
import { isWellPastEnd, nextPeriod } from "@/rules/clock/time";
import { countCovered } from "@/rules/clock/trueTimes";
import { selectFormat, selectMatch } from "@/rules/match/match";
import { finishMatch, startClock, useIsLive, useShownTime } from "@/state/clock";
import { giveTrueTimes } from "@/state/clockChanges";
import { askForMissedKickoff, dismissPrompt, promptKey, useDismissed } from "@/state/clockPrompt";
import { useTables } from "@/state/tables";
import { colors, textSizes, TOUCH } from "@/theme/tokens";

const ANSWERS: Record<Prompt, () => unknown> = {
  missedKickoff: askForMissedKickoff,
  missedEnd: finishMatch,
  trueTimes: giveTrueTimes,
  break: startClock,
  fullTime: finishMatch,
};

function usePrompt(): Prompt | undefined {
  const live = useIsLive();
  const format = useTables(selectFormat);
  const overrun = useShownTime((time) => isWellPastEnd(time, format));
  const dismissed = useDismissed(({ keys }) => keys);
  return useTables((tables) => {
    const match = selectMatch(tables);
    if (!live || !match) return undefined;
    return promptsFor(tables, overrun).find((one) => !dismissed.includes(promptKey(match, one)));
  });
}

/** Whether `ClockPrompt` has something to show. */
export function useClockPrompt(): boolean {
  return usePrompt() !== undefined;
}

/** One line about the clock with its one answer. Tagging goes on whether it is answered or not. */
export function ClockPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const prompt = usePrompt();
  const match = useTables(selectMatch);
  const count = useTables((tables) =>
    match?.trueTimes ? countCovered(tables, match.trueTimes) : 0,
  );
  if (!prompt || !match) return null;
  const period = match.currentPeriod;
  const values = {
    count,
    period: periodName(t, period, match),
    next: periodCode(t, nextPeriod(period) ?? period, match),
  };
  const answer = t(`clock.answer.${prompt}`, values);
  return (
    // The key makes a new prompt's buttons new to the bounce guard.
    <View key={prompt} role="alert" style={styles.row} testID="clock-prompt">
      <Text numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.text}>
        {t(`clock.prompt.${prompt}`, values)}
      </Text>
      <TouchDown
        label={answer}
        onTouch={() => void ANSWERS[prompt]()}
        style={styles.answer}
        testID="clock-prompt-answer"
      >
        <Text maxFontSizeMultiplier={1.1} style={styles.answerText}>
          {answer}
        </Text>
      </TouchDown>
      <TouchDown
        label={t("common.dismiss")}
        onTouch={() => dismissPrompt(prompt)}
        style={styles.dismiss}
        testID="clock-prompt-dismiss"
      >
        <Icon name="close" color={colors.night} />
      </TouchDown>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: TOUCH,
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 10,
    borderRadius: 8,
    backgroundColor: colors.amber,
  },
  text: { flex: 1, fontSize: textSizes.caption, lineHeight: 17, color: colors.night },
  answer: { height: TOUCH, minWidth: TOUCH, justifyContent: "center", paddingLeft: 8 },
  answerText: {
    fontSize: textSizes.caption,
    fontWeight: "700",
    textDecorationLine: "underline",
    color: colors.night,
  },
  dismiss: { height: TOUCH, width: TOUCH, alignItems: "center", justifyContent: "center" },
});
