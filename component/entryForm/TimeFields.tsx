import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { periodCode, periodName } from "@/i18n/periods";
import { formatMinute } from "@/rules/clock/time";
import { PERIODS, type Match } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { useTables } from "@/state/tables";
import type { EntryForm } from "./useEntryForm";

export function TimeFields({ form, match }: { form: EntryForm; match: Match }): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const { draft, time } = form;
  return (
    <>
      <ChoiceField
        label={t("tagging.periodTitle")}
        choices={PERIODS.map((period) => ({
          value: period,
          label: periodCode(t, period, format),
          testID: `period-${period}`,
        }))}
        value={draft.period}
        onChange={(period) => form.change({ period })}
      />
      <View className="gap-1.5">
        <FormText
          control={form.control}
          name="time"
          label={t("tagging.clockField")}
          placeholder="12:30"
          keyboardType={TIME_KEYBOARD}
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
          testID="entry-time"
        />
        {!form.formState.errors.time && (
          <Text testID="entry-minute" className="text-caption text-muted">
            {time
              ? t("log.matchMinute", {
                  period: periodName(t, time.period, format),
                  minute: formatMinute(time, match),
                })
              : t("log.timeHint")}
          </Text>
        )}
      </View>
    </>
  );
}
