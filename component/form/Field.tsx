import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";

type Props = { label: string; error?: string; children: ReactNode };

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  if (!error) return null;
  return (
    <Text role="alert" className="text-caption font-medium text-danger">
      {error}
    </Text>
  );
}

/** A label above any control, and its error below. */
export function Field({ label, error, children }: Props): ReactElement {
  return (
    <View className="gap-1.5">
      <Text className="text-body font-medium text-ink">{label}</Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}
