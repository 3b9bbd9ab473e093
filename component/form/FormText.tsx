import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldValues,
  type FieldPathByValue,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Typed extends FieldValues, Clean> = TextFieldProps & {
  control: Control<Typed, unknown, Clean>;
  name: FieldPathByValue<Typed, string>;
};

/** A text field of a react-hook-form form. Its error message is a message key, or finished text. */
export function FormText<Typed extends FieldValues, Clean>({
  control,
  name,
  ...input
}: Props<Typed, Clean>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const message = fieldState.error?.message;
  return (
    <TextField
      // A refused field takes the focus, which brings its error into sight.
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message && t(message, { defaultValue: "{{message}}", replace: { message } })}
      {...input}
    />
  );
}
