import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { fitLabel, LINE_HEIGHT } from "@/component/ui/fitLabel";
import { IconButton } from "@/component/ui/IconButton";
import { useSize } from "@/component/ui/useSize";
import { periodCode, periodName } from "@/i18n/periods";
import { promptsFor, type Prompt } from "@/rules/clock/prompts";
import { countCovered } from "@/rules/clock/trueTimes";
import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { isWellPastEnd, nextPeriod } from "@/rules/core/time";
import { finishMatch, startClock, useIsLive, useShownTime } from "@/state/clock/clock";
import { giveTrueTimes } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import {
  askForMissedKickoff,
  dismissPrompt,
  promptKey,
  useDismissed,
} from "@/state/tagging/clockPrompt";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

/** The question's width until it has been measured. */
const USUAL_ROOM = 140;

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
  const [room, onLayout] = useSize();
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
  const question = t(`clock.prompt.${prompt}`, values);
  const fontSize = fitLabel(question, room?.width ?? USUAL_ROOM, TOUCH - 2, textSizes.body);
  const answer = t(`clock.answer.${prompt}`, values);
  return (
    // The key makes a new prompt's buttons new to the bounce guard.
    <View key={prompt} role="alert" style={styles.row} testID="clock-prompt">
      <View style={styles.room} onLayout={onLayout}>
        <Text
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
        >
          {question}
        </Text>
      </View>
      <TouchDown
        waits
        label={answer}
        onTouch={() => void ANSWERS[prompt]()}
        style={styles.answer}
        testID="clock-prompt-answer"
      >
        <Text allowFontScaling={false} style={[styles.text, styles.answerText]}>
          {answer}
        </Text>
      </TouchDown>
      <IconButton
        waits
        icon="close"
        color={colors.night}
        label={t("common.dismiss")}
        onTouch={() => dismissPrompt(prompt)}
        testID="clock-prompt-dismiss"
      />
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
  room: { flex: 1 },
  text: { fontFamily: fonts.condensed, color: colors.night },
  answer: { height: TOUCH, minWidth: TOUCH, justifyContent: "center", paddingLeft: 8 },
  answerText: { fontSize: 18, textDecorationLine: "underline" },
});
