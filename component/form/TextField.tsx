import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { colors, textSizes } from "@/theme/tokens";
import { Field } from "./Field";

export type TextFieldProps = Omit<TextInputProps, "label" | "error" | "theme"> & {
  label: string;
  error?: string;
};

export function TextField({ label, error, style, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={[styles.input, input.multiline && styles.long, style]}
        outlineStyle={styles.outline}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    backgroundColor: colors.field,
    fontSize: textSizes.body,
    minHeight: 48,
    justifyContent: "center",
  },
  long: { minHeight: 88, maxHeight: 176, paddingVertical: 8 },
  outline: { borderRadius: 8 },
});
