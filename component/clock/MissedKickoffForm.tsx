import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { periodCode } from "@/i18n/periods";
import { likelyKickoff } from "@/rules/clock/missedKickoff";
import { NO_TIME, typedTimeOf, type TypedTime } from "@/rules/clock/typedTime";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import { switchPeriod, useShownTime } from "@/state/clock/clock";
import { kickoffAt } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { closeSheet } from "@/state/tagging/sheet";
import { TimeField } from "./TimeField";
import { useTypedChange } from "./useTypedChange";

/** The kickoff is given as this clock's reading then, or as the new period's time now. */
const WAYS = ["then", "now"] as const;

function suggestion(): TypedTime {
  return typedTimeOf(likelyKickoff(useTables.getState(), useShownTime.getState().clockMs));
}

/** Asks when the period `next` kicked off, while the clock ran on in the one before it. */
export function MissedKickoffForm({ next }: { next: Period }): ReactElement {
  const { t } = useTranslation();
  const code = periodCode(t, next, useTables(selectFormat));
  const { period } = useShownTime();
  const [way, setWay] = useState<(typeof WAYS)[number]>("then");
  const typedFor = way === "then" ? period : next;
  const { typed, setTyped, preview, error, save } = useTypedChange(suggestion, typedFor, (ms) =>
    kickoffAt((reading) => (way === "then" ? ms : reading - ms)),
  );
  return (
    <>
      <View className="flex-row gap-2">
        {WAYS.map((choice) => (
          <Pill
            key={choice}
            label={t(`clock.kickoff.${choice}`)}
            selected={choice === way}
            onPress={() => {
              setWay(choice);
              setTyped(choice === "then" ? suggestion() : NO_TIME);
            }}
            className="flex-1"
            testID={`missed-kickoff-${choice}`}
          />
        ))}
      </View>
      <TimeField
        label={t(`clock.kickoff.${way}Field`, { next: code })}
        period={typedFor}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => save()}
        error={error}
        caption={
          preview &&
          t("clock.kickoff.preview", {
            count: preview.count,
            next: code,
            time: formatClock(preview.clockMs),
          })
        }
        minuteTestID="missed-kickoff-preview"
        testID="missed-kickoff-text"
      />
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          tone="outline"
          label={t("clock.kickoff.switchOnly")}
          onPress={() => {
            switchPeriod(next);
            closeSheet();
          }}
          testID="switch-only"
        />
        <Button
          compact
          grow
          label={t("clock.kickoff.move", { next: code })}
          onPress={() => save()}
          testID="confirm"
        />
      </View>
    </>
  );
}
