import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { PERIODS, type Match } from "@/rules/model";
import { formatMinute } from "@/rules/time";
import type { EntryForm } from "./useEntryForm";

export function TimeFields({ form, match }: { form: EntryForm; match: Match }): ReactElement {
  const { t } = useTranslation();
  const { draft, time } = form;
  return (
    <>
      <ChoiceField
        label={t("tagging.periodTitle")}
        choices={PERIODS.map((period) => ({
          value: period,
          label: t(`common.periodShort.p${period}`),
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
                  period: t(`common.period.p${time.period}`),
                  minute: formatMinute(time, match.periodLengthMin),
                })
              : t("log.timeHint")}
          </Text>
        )}
      </View>
    </>
  );
}
