import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CalendarCard } from "@/component/form/CalendarCard";
import { FoldingField } from "@/component/form/FoldingField";
import { FormText } from "@/component/form/FormText";
import { formatDay } from "@/i18n/dates";
import { FormatFields } from "./FormatFields";
import type { FixtureControl } from "./TeamField";

/** The parts of a match that can still be changed after it is created. */
export function FixtureDetails({ control }: { control: FixtureControl }): ReactElement {
  const { t, i18n } = useTranslation();
  const { field: date } = useController({ control, name: "date" });
  return (
    <>
      <FoldingField
        label={t("match.date")}
        value={formatDay(date.value, i18n.language)}
        testID="match-date"
      >
        {(close) => (
          <CalendarCard
            value={date.value}
            onChange={(day) => {
              date.onChange(day);
              close();
            }}
          />
        )}
      </FoldingField>
      <FormText
        control={control}
        name="competition"
        label={t("match.competition")}
        placeholder={t("match.optional")}
        autoCapitalize="words"
        testID="competition"
      />
      <FormatFields control={control} />
    </>
  );
}
