import type { ReactElement, ReactNode } from "react";
import { Pressable, Text } from "react-native";
import { Icon, type IconName } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";

type Props = {
  /** The field's label, which is spoken before its value. */
  label: string;
  text: string;
  /** While `text` only asks for a choice. */
  empty?: boolean;
  invalid?: boolean;
  /** Given when the box opens its choices in place. */
  expanded?: boolean;
  leading?: ReactNode;
  icon: IconName;
  onPress: () => void;
  testID: string;
};

/** Looks like a text field, and opens a picker. It goes inside a `Field`. */
export function PickerBox(props: Props): ReactElement {
  const { label, text, empty, invalid, expanded, leading, icon, ...press } = props;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      aria-expanded={expanded}
      className={`min-h-12 flex-row items-center gap-3 rounded-lg border bg-field px-4 py-1.5 active:opacity-60 ${invalid ? "border-danger" : "border-line"}`}
      {...press}
    >
      {leading}
      <Text className={`flex-1 text-body ${empty ? "text-muted" : "text-ink"}`}>{text}</Text>
      <Icon name={icon} color={colors.muted} />
    </Pressable>
  );
}
