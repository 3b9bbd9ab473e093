import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField } from "@/component/form/DateField";
import { FormText } from "@/component/form/FormText";
import type { FixtureControl } from "./TeamField";

/** The parts of a match that can still be changed after it is created. */
export function FixtureDetails({ control }: { control: FixtureControl }): ReactElement {
  const { t } = useTranslation();
  const { field: date } = useController({ control, name: "date" });
  return (
    <>
      <DateField
        label={t("setup.date")}
        value={date.value}
        onChange={date.onChange}
        testID="match-date"
      />
      <FormText
        control={control}
        name="competition"
        label={t("setup.competition")}
        placeholder={t("setup.optional")}
        autoCapitalize="words"
        testID="competition"
      />
      <FormText
        control={control}
        name="periodLengthMin"
        label={t("setup.periodLength")}
        keyboardType="number-pad"
        selectTextOnFocus
        testID="period-length"
      />
    </>
  );
}
