import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormText } from "@/component/form/FormText";
import { fittedSheet, type PastedSheet } from "@/rules/teams/sheet/form";
import { useLongPaste } from "./useLongPaste";

/** Room for the whole example, in large text too. */
const ROOMY = { minHeight: 140 };

/** The field of a team sheet. It refuses a text past the limits whole, and keeps what it had. */
export function SheetText({ onFocus }: { onFocus: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, setError } = useFormContext<PastedSheet>();

  function take(text: string): void {
    const sheet = fittedSheet(text);
    if (sheet === null) setError("sheet", { message: t("teams.sheet.tooLong") });
    else setValue("sheet", sheet, { shouldDirty: true, shouldValidate: true });
  }

  useLongPaste("sheet-text", take);
  return (
    <FormText
      control={control}
      name="sheet"
      label={t("teams.sheet.label")}
      placeholder={t("teams.sheet.example")}
      multiline
      style={ROOMY}
      autoFocus
      autoCorrect={false}
      onChangeText={take}
      onFocus={onFocus}
      testID="sheet-text"
    />
  );
}
