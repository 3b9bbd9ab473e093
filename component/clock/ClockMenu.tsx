import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { explain } from "@/i18n";
import { entriesMovedBy } from "@/rules/clock/retiming";
import { NO_TIME, readTypedTime, type TypedTime } from "@/rules/clock/typedTime";
import { selectFormat } from "@/rules/core/currentMatch";
import { Refusal } from "@/rules/core/refusal";
import { SECOND } from "@/rules/core/time";
import { useShownTime } from "@/state/clock/clock";
import { changeClock, previewClock, settingTo, type ClockRule } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { closeSheet } from "@/state/tagging/sheet";
import { Doubts } from "./Doubts";
import { TimeField } from "./TimeField";

const NUDGES = [-10, -1, 1, 10];

export function ClockMenu(): ReactElement {
  const { t } = useTranslation();
  const period = useShownTime((time) => time.period);
  const [shift, setShift] = useState(false);
  const [typed, setTyped] = useState(NO_TIME);
  const [tried, setTried] = useState(false);
  const format = useTables(selectFormat);
  const ruleOf = (time: TypedTime): ClockRule =>
    settingTo(() => readTypedTime(time, period, format), shift);
  const preview = previewClock(ruleOf(typed));
  const count = preview instanceof Refusal ? 0 : entriesMovedBy(useTables.getState(), preview);

  function save(time = typed): void {
    setTried(true);
    if (previewClock(ruleOf(time)) instanceof Refusal) return;
    if (changeClock(ruleOf(time), "set")) closeSheet();
  }

  function nudge(seconds: number): void {
    const rule = settingTo((reading) => reading + seconds * SECOND, shift);
    changeClock(rule, "set");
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
          setTried(false);
          // Choosing a reading says all there is to say.
          if (time.reading) save(time);
        }}
        onSubmitEditing={() => save()}
        error={tried && preview instanceof Refusal ? explain(preview) : undefined}
        testID="clock-text"
      />
      <Doubts change={preview} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CheckRow
            label={count > 0 ? t("clock.shiftCount", { count }) : t("clock.shiftEntries")}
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
