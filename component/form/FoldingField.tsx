import { useState, type ReactElement, type ReactNode } from "react";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";
import { Field } from "./Field";

type Props = {
  label: string;
  /** What is chosen; `placeholder` shows while nothing is. */
  value: string | undefined;
  placeholder?: string;
  /** Spoken in place of `value`, where `leading` says something too. */
  spoken?: string;
  leading?: ReactNode;
  startsOpen?: boolean;
  error?: string;
  testID: string;
  /** The choices, which call `close` once one is picked. */
  children: (close: () => void) => ReactNode;
};

/** One of many: a field that shows the choice, and unfolds the others beneath it. */
export function FoldingField(props: Props): ReactElement {
  const { label, value, placeholder, spoken, leading, startsOpen, error, testID, children } = props;
  const [open, setOpen] = useState(startsOpen ?? false);
  return (
    <View className="gap-3">
      <Field label={label} error={error}>
        <Tappable
          role="button"
          aria-expanded={open}
          aria-label={`${label}: ${spoken ?? value ?? placeholder}`}
          onPress={() => setOpen(!open)}
          testID={testID}
          className={`min-h-12 flex-row items-center gap-3 rounded-lg border bg-field px-3 py-1 active:opacity-60 ${error ? "border-danger" : "border-line"}`}
        >
          {leading}
          <Text className={`flex-1 text-body ${value ? "text-ink" : "text-muted"}`}>
            {value ?? placeholder}
          </Text>
          <Icon name={open ? "chevron-up" : "chevron-down"} color={colors.muted} />
        </Tappable>
      </Field>
      {open && children(() => setOpen(false))}
    </View>
  );
}
