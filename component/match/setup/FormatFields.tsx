import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, choicesOf } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { halvesOf } from "@/rules/core/time";
import { readLength } from "@/rules/match/format";
import type { FixtureControl } from "./TeamField";

const FORMATS = ["halves", "quarters"] as const;

/** Halves or quarters, and their lengths. */
export function FormatFields({ control }: { control: FixtureControl }): ReactElement {
  const { t } = useTranslation();
  const { field: playedIn } = useController({ control, name: "playedIn" });
  const { fieldState: extra } = useController({ control, name: "extraLengthMin" });
  const half = readLength(useWatch({ control, name: "periodLengthMin" }));
  return (
    <>
      <ChoiceField
        label={t("clock.format.playedIn")}
        choices={choicesOf("format", FORMATS, (value) => t(`clock.format.${value}`))}
        value={playedIn.value}
        onChange={playedIn.onChange}
      />
      <FormText
        control={control}
        name="periodLengthMin"
        label={t("clock.format.periodLength")}
        keyboardType="number-pad"
        selectTextOnFocus
        testID="period-length"
      />
      {(playedIn.value === "halves" || extra.error) && (
        <FormText
          control={control}
          name="extraLengthMin"
          label={t("clock.format.extraLength")}
          placeholder={half === null ? "" : String(halvesOf(half).extraLengthMin)}
          keyboardType="number-pad"
          selectTextOnFocus
          testID="extra-length"
        />
      )}
    </>
  );
}
