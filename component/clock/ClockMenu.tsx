import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { NO_TIME } from "@/rules/clock/typedTime";
import { SECOND } from "@/rules/core/time";
import { useShownTime } from "@/state/clock/clock";
import { changeClock, settingTo } from "@/state/clock/clockChanges";
import { TimeField } from "./TimeField";
import { useTypedChange } from "./useTypedChange";

const NUDGES = [-10, -1, 1, 10];

export function ClockMenu(): ReactElement {
  const { t } = useTranslation();
  const period = useShownTime((time) => time.period);
  const [shift, setShift] = useState(false);
  const { typed, setTyped, preview, error, save } = useTypedChange(
    () => NO_TIME,
    period,
    (typedMs) => settingTo(() => typedMs, shift),
  );

  function nudge(seconds: number): void {
    changeClock(
      settingTo((reading) => reading + seconds * SECOND, shift),
      "set",
    );
  }

  return (
    <>
      <View className="flex-row gap-2">
        {NUDGES.map((seconds) => (
          <Pill
            key={seconds}
            label={t("clock.nudge", { amount: seconds > 0 ? `+${seconds}` : `−${-seconds}` })}
            repeats
            onPress={() => nudge(seconds)}
            className="grow"
            testID={`nudge-${seconds > 0 ? "plus" : "minus"}-${Math.abs(seconds)}`}
          />
        ))}
      </View>
      <TimeField
        period={period}
        value={typed}
        onChange={(time) => {
          setTyped(time);
          // Choosing a reading says all there is to say.
          if (time.reading) save(time);
        }}
        onSubmitEditing={() => save()}
        error={error}
        testID="clock-text"
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CheckRow
            label={
              preview?.count
                ? t("clock.shiftCount", { count: preview.count })
                : t("clock.shiftEntries")
            }
            value={shift}
            onChange={setShift}
            testID="shift-entries"
          />
        </View>
        <View className="min-w-24">
          <Button compact label={t("clock.set")} onPress={() => save()} testID="confirm" />
        </View>
      </View>
    </>
  );
}
