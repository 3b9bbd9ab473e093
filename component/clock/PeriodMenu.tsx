import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { periodName } from "@/i18n/periods";
import { periodToStart } from "@/rules/clock/clock";
import { guessMend } from "@/rules/clock/guess";
import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Period } from "@/rules/core/model";
import {
  finishMatch,
  reopenMatch,
  startClock,
  switchPeriod,
  useIsLive,
  useShownTime,
} from "@/state/clock/clock";
import { timeToDraw } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { closeSheet } from "@/state/tagging/sheet";

function closing(command: () => unknown): () => void {
  return () => {
    command();
    closeSheet();
  };
}

export function PeriodMenu(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useIsLive();
  const match = useTables(selectMatch);
  const format = useTables(selectFormat);
  const current = useShownTime((time) => time.period);
  if (!match) return null;
  const finished = match.status === "finished";
  const openStartTimes = closing(() => navigation.navigate("StartTimes", {}));

  /** Moving on to a period that seems to have begun long ago asks when it did. */
  function choose(period: Period): void {
    const guess = live && period > current ? guessMend(useTables.getState(), timeToDraw()) : null;
    switchPeriod(period);
    if (guess?.slip === "missedKickoff" && guess.starts[period]) openStartTimes();
    else closeSheet();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PERIODS.map((period) => (
          <Pill
            key={period}
            label={periodName(t, period, format)}
            selected={period === current}
            onPress={() => choose(period)}
            className="grow basis-2/5"
            testID={`period-${period}`}
          />
        ))}
        <Pill
          label={t("clock.shootout.title")}
          icon="football-outline"
          onPress={() => navigation.navigate("Shootout")}
          className="grow basis-2/5"
          testID="period-shootout"
        />
        <Pill
          label={t("clock.lineup")}
          icon="people-outline"
          onPress={() => navigation.navigate("Lineup")}
          className="grow basis-2/5"
          testID="open-lineup"
        />
        <Pill
          label={t("clock.starts.title")}
          icon="time-outline"
          onPress={openStartTimes}
          className="grow basis-2/5"
          testID="open-start-times"
        />
        {live && periodToStart(match) && (
          <Pill
            label={t("clock.answer.break")}
            icon="play"
            onPress={closing(startClock)}
            className="grow basis-2/5"
            testID="play-on"
          />
        )}
      </View>
      <Button
        compact
        label={t(finished ? "clock.reopen" : "clock.finish")}
        onPress={closing(finished ? reopenMatch : finishMatch)}
        testID={finished ? "reopen-match" : "finish-match"}
      />
    </>
  );
}
