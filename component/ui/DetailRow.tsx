import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { colors } from "@/theme/tokens";
import { Icon } from "./Icon";

const ROW = "min-h-11 flex-row items-center justify-between gap-3 border-b border-line py-2";

/** With `onPress`, the row leads somewhere and shows a chevron. */
type Props = { label: string; value: string; onPress?: () => void; testID?: string };

/** A label on the left and its value on the right. */
export function DetailRow({ label, value, onPress, testID }: Props): ReactElement {
  const texts = (
    <>
      <Text className="max-w-[65%] text-body font-semibold text-muted">{label}</Text>
      <Text className="flex-1 text-right text-body text-ink">{value}</Text>
    </>
  );
  return onPress ? (
    <Tappable
      role="button"
      onPress={onPress}
      testID={testID}
      className={`${ROW} active:opacity-60`}
    >
      {texts}
      <Icon name="chevron-forward" size={18} color={colors.muted} />
    </Tappable>
  ) : (
    <View accessible testID={testID} className={ROW}>
      {texts}
    </View>
  );
}
