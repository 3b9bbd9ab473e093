import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormText } from "@/component/form/FormText";
import type { TextFieldProps } from "@/component/form/TextField";

type Props<Draft extends FieldValues> = Partial<TextFieldProps> & {
  control: Control<Draft, unknown, Draft>;
  name: FieldPathByValue<Draft, string>;
};

/** A name that takes the focus when it is refused, which brings its error into sight. */
export function NameField<Draft extends FieldValues>(props: Props<Draft>): ReactElement {
  const { t } = useTranslation();
  const { ref } = useController({ control: props.control, name: props.name }).field;
  return <FormText ref={ref} label={t("library.name")} returnKeyType="done" {...props} />;
}
