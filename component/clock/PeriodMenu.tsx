import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { periodCode, periodName } from "@/i18n/periods";
import { periodToStart } from "@/rules/clock/clock";
import { hasLateEvents } from "@/rules/clock/missedKickoff";
import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Period } from "@/rules/core/model";
import { MINUTE, nextPeriod, periodSpan } from "@/rules/core/time";
import {
  finishMatch,
  reopenMatch,
  startClock,
  switchPeriod,
  useIsLive,
  useShownTime,
} from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import {
  askForMissedKickoff,
  stopAskingForKickoff,
  useKickoffAsked,
} from "@/state/tagging/clockPrompt";
import { closeSheet } from "@/state/tagging/sheet";
import { MissedKickoffForm } from "./MissedKickoffForm";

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
  const pastEnd = useShownTime(
    ({ clockMs }) => clockMs > periodSpan(current, format).length * MINUTE,
  );
  const asked = useKickoffAsked((kickoff) => kickoff.asked);
  useEffect(() => stopAskingForKickoff, []);
  if (!match) return null;

  const finished = match.status === "finished";
  const missable = live && pastEnd && !finished ? nextPeriod(current) : undefined;
  if (asked && missable) return <MissedKickoffForm next={missable} />;

  function choose(period: Period): void {
    if (period === missable && hasLateEvents(useTables.getState())) askForMissedKickoff();
    else closing(() => switchPeriod(period))();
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
        {missable && (
          <Pill
            label={t("clock.kickoff.open", { next: periodCode(t, missable, format) })}
            onPress={askForMissedKickoff}
            className="grow basis-2/5"
            testID="missed-kickoff"
          />
        )}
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
