import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { SheetField } from "@/component/sheet/SheetField";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { explain } from "@/i18n";
import { parseClock, SECOND } from "@/rules/clock/time";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { setClock } from "@/state/clock";
import { closeSheet } from "@/state/sheet";

const NUDGES = [-10, -1, 1, 10];

export function ClockMenu(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [shift, setShift] = useState(false);
  const [error, setError] = useState<string>();

  function set(): void {
    const clockMs = outcomeOf(() => parseClock(typed));
    if (clockMs instanceof Refusal) setError(explain(clockMs));
    else if (setClock(() => clockMs, shift)) closeSheet();
  }

  return (
    <>
      <View className="flex-row gap-2">
        {NUDGES.map((seconds) => (
          <Pill
            key={seconds}
            label={t("tagging.nudge", { amount: seconds > 0 ? `+${seconds}` : `−${-seconds}` })}
            repeats
            onPress={() => setClock((reading) => reading + seconds * SECOND, shift)}
            className="grow"
            testID={`nudge-${seconds > 0 ? "plus" : "minus"}-${Math.abs(seconds)}`}
          />
        ))}
      </View>
      <SheetField
        label={t("tagging.clockField")}
        placeholder="12:30"
        keyboardType={TIME_KEYBOARD}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={set}
        error={error}
        testID="clock-text"
      />
      <CheckRow
        label={t("tagging.shiftEntries")}
        value={shift}
        onChange={setShift}
        testID="shift-entries"
      />
      <Button label={t("tagging.clockSet")} onPress={set} testID="confirm" />
    </>
  );
}
