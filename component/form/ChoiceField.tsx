import type { ReactElement } from "react";
import { View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import { Field } from "./Field";

export type Choice<T> = { value: T; label: string; testID?: string };

/** A choice for each value, with the test id `name-value`. */
export function choicesOf<T>(
  name: string,
  values: readonly T[],
  labelOf: (value: T) => string = String,
): Required<Choice<T>>[] {
  return values.map((value) => ({ value, label: labelOf(value), testID: `${name}-${value}` }));
}

type Props<T> = {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  error?: string;
};

/** One of a few, as a wrapping row of pills. */
export function ChoiceField<T>({ label, choices, value, onChange, error }: Props<T>): ReactElement {
  return (
    <Field label={label} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          <Pill
            key={String(choice.value)}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
            testID={choice.testID}
          />
        ))}
      </View>
    </Field>
  );
}
