import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { halvesOf } from "@/rules/core/time";
import { readLength, type TypedFormat } from "@/rules/match/format";

const FORMATS = ["halves", "quarters"] as const;

type Props<Typed extends TypedFormat, Clean> = { control: Control<Typed, unknown, Clean> };

/** Halves or quarters and their lengths, for a form whose schema includes `formatFields`. */
export function FormatFields<Typed extends TypedFormat, Clean>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { t } = useTranslation();
  // react-hook-form cannot narrow a form's control to some of its fields.
  const control = props.control as unknown as Control<TypedFormat>;
  const { field: playedIn } = useController({ control, name: "playedIn" });
  const { fieldState: extra } = useController({ control, name: "extraLengthMin" });
  const half = readLength(useWatch({ control, name: "periodLengthMin" }));
  return (
    <>
      <ChoiceField
        label={t("clock.format.playedIn")}
        choices={FORMATS.map((value) => ({
          value,
          label: t(`clock.format.${value}`),
          testID: `format-${value}`,
        }))}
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
