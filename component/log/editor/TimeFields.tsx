import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TimeField } from "@/component/clock/TimeField";
import { ChoiceField } from "@/component/form/ChoiceField";
import { periodCode } from "@/i18n/periods";
import { inPeriod } from "@/rules/clock/retiming";
import { PERIODS } from "@/rules/core/model";
import type { EntryForm } from "./useEntryForm";

export function TimeFields({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const { match } = form;
  const { period, time, x, y } = form.draft;
  return (
    <>
      <ChoiceField
        label={t("log.period")}
        choices={PERIODS.map((value) => ({
          value,
          label: periodCode(t, value, match),
          testID: `period-${value}`,
        }))}
        value={period}
        onChange={(chosen) => form.change(inPeriod({ period, x, y }, chosen, match))}
      />
      <TimeField
        period={period}
        value={time}
        onChange={(typed) => form.change({ time: typed })}
        error={form.formState.errors.time?.message}
        testID="entry-time"
        minuteTestID="entry-minute"
      />
    </>
  );
}
