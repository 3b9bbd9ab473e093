import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { fitLabel, LINE_HEIGHT } from "@/component/ui/fitLabel";
import { IconButton } from "@/component/ui/IconButton";
import { useSize } from "@/component/ui/useSize";
import { periodName } from "@/i18n/periods";
import type { Prompt } from "@/rules/clock/prompts";
import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { isWellPastEnd } from "@/rules/core/time";
import { finishMatch, startClock, useIsLive, useShownTime } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import { dismissPrompt, promptToShow, useDismissed } from "@/state/tagging/clockPrompt";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

/** The question's width until it has been measured. */
const USUAL_ROOM = 140;

/** Every other prompt opens Start times. */
const ANSWERS = { missedEnd: finishMatch, break: startClock, fullTime: finishMatch };

function hasAnswer(prompt: Prompt): prompt is keyof typeof ANSWERS {
  return prompt in ANSWERS;
}

function usePrompt(): Prompt | undefined {
  const live = useIsLive();
  const format = useTables(selectFormat);
  const overrun = useShownTime((time) => isWellPastEnd(time, format));
  const dismissed = useDismissed(({ keys }) => keys);
  return useTables((tables) => (live ? promptToShow(tables, overrun, dismissed) : undefined));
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
  const navigation = useNavigation();
  if (!prompt || !match) return null;
  const question = t(`clock.prompt.${prompt}`, {
    period: periodName(t, match.currentPeriod, match),
  });
  const fontSize = fitLabel(question, room?.width ?? USUAL_ROOM, TOUCH - 2, textSizes.body);
  const answer = t(hasAnswer(prompt) ? `clock.answer.${prompt}` : "clock.starts.title");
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
        onTouch={() =>
          hasAnswer(prompt)
            ? void ANSWERS[prompt]()
            : navigation.navigate("StartTimes", { prompted: true })
        }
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
