import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { TextField, type TextFieldProps } from "@/component/form/TextField";
import { PillChoice } from "@/component/ui/PillChoice";
import { periodName } from "@/i18n/periods";
import { READINGS, readingsOf, type TypedTime } from "@/rules/clock/typedTime";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatMinute } from "@/rules/core/time";
import { useTables } from "@/state/core/tables";

const LONGEST_TEXT = 12;

type Props = Omit<TextFieldProps, "value" | "onChange" | "onChangeText" | "label"> & {
  period: Period;
  value: TypedTime;
  onChange: (value: TypedTime) => void;
  label?: string;
  /** The id of the line that gives its period and minute. */
  minuteTestID?: string;
};

/** A typed match time. One that could be television's or the period's own is offered both ways. */
export function TimeField(props: Props): ReactElement {
  const { period, value, onChange, label, minuteTestID, ...input } = props;
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const outcome = outcomeOf(() => readingsOf(value.text, period, format));
  const readings = outcome instanceof Refusal ? null : outcome;
  const minuteAt = (clockMs: number): string => formatMinute({ period, clockMs }, format);
  const meant = readings?.match === null ? "period" : value.reading;
  const clockMs = readings && meant && readings[meant];
  return (
    <View className="gap-1.5">
      <TextField
        label={label ?? t("clock.timeField")}
        placeholder="12:30"
        keyboardType={TIME_KEYBOARD}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={LONGEST_TEXT}
        value={value.text}
        onChangeText={(text) => onChange({ text, reading: null })}
        {...input}
      />
      {readings && readings.match !== null && (
        <PillChoice
          name="time-as"
          values={READINGS}
          labelOf={(one) => t(`clock.reading.${one}`, { minute: minuteAt(readings[one] ?? 0) })}
          chosen={value.reading}
          onChoose={(reading) => onChange({ ...value, reading })}
        />
      )}
      {clockMs !== null && !input.error && (
        <Text testID={minuteTestID} className="text-caption text-muted">
          {`${periodName(t, period, format)} · ${minuteAt(clockMs)}`}
        </Text>
      )}
    </View>
  );
}
