import type { ReactElement } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormText } from "@/component/form/FormText";
import type { TextFieldProps } from "@/component/form/TextField";

type Props<Draft extends FieldValues> = Partial<TextFieldProps> & {
  control: Control<Draft, unknown, Draft>;
  name: FieldPathByValue<Draft, string>;
};

export function NameField<Draft extends FieldValues>(props: Props<Draft>): ReactElement {
  const { t } = useTranslation();
  return <FormText label={t("library.name")} returnKeyType="done" {...props} />;
}
