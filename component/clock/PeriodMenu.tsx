import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import type { IconName } from "@/component/ui/Icon";
import { Pill } from "@/component/ui/Pill";
import { periodName } from "@/i18n/periods";
import { periodToStart } from "@/rules/clock/clock";
import { guessMend } from "@/rules/clock/guess";
import { selectMatch } from "@/rules/core/currentMatch";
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

const HALF_ROW = "grow basis-2/5";

function closing(command: () => unknown): () => void {
  return () => {
    command();
    closeSheet();
  };
}

function link(icon: IconName, label: string, testID: string, onPress: () => void): ReactElement {
  return <Pill icon={icon} label={label} onPress={onPress} className={HALF_ROW} testID={testID} />;
}

export function PeriodMenu(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useIsLive();
  const match = useTables(selectMatch);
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
            label={periodName(t, period, match)}
            selected={period === current}
            onPress={() => choose(period)}
            className={HALF_ROW}
            testID={`period-${period}`}
          />
        ))}
        {link("football-outline", t("clock.shootout.title"), "period-shootout", () =>
          navigation.navigate("Shootout"),
        )}
        {link("people-outline", t("clock.lineup"), "open-lineup", () =>
          navigation.navigate("Lineup"),
        )}
        {link("time-outline", t("clock.starts.title"), "open-start-times", openStartTimes)}
        {live &&
          periodToStart(match) &&
          link("play", t("clock.answer.break"), "play-on", closing(startClock))}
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
