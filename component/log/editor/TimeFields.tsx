import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TimeField } from "@/component/clock/TimeField";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField, type Choice } from "@/component/form/ChoiceField";
import { periodCode } from "@/i18n/periods";
import { inPeriod } from "@/rules/clock/retiming";
import { PERIODS, type Period } from "@/rules/core/model";
import type { EntryForm } from "./useEntryForm";

type Props = { form: EntryForm };

function periodChoices(t: TFunction, { match }: EntryForm, testID: string): Choice<Period>[] {
  return PERIODS.map((value) => ({
    value,
    label: periodCode(t, value, match),
    testID: `${testID}-${value}`,
  }));
}

export function TimeFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { period, time, x, y } = form.draft;
  return (
    <>
      <ChoiceField
        label={t("log.period")}
        choices={periodChoices(t, form, "period")}
        value={period}
        onChange={(chosen) => form.change(inPeriod({ period, x, y }, chosen, form.match))}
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

/** With rolling substitutions, a missed one may only be possible together with its return. */
export function ReturnFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { period, returns, returnPeriod, returnTime } = form.draft;
  return (
    <>
      <CheckRow
        label={t("log.cameBack")}
        value={returns}
        onChange={(ticked) => form.change({ returns: ticked, returnPeriod: period })}
        testID="entry-returns"
      />
      {returns && (
        <>
          <ChoiceField
            label={t("log.returnPeriod")}
            choices={periodChoices(t, form, "return-period")}
            value={returnPeriod}
            onChange={(chosen) => form.change({ returnPeriod: chosen })}
          />
          <TimeField
            label={t("log.returnTime")}
            period={returnPeriod}
            value={returnTime}
            onChange={(typed) => form.change({ returnTime: typed })}
            error={form.formState.errors.returnTime?.message}
            testID="return-time"
          />
        </>
      )}
    </>
  );
}
