import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";

type Props = {
  title: string;
  detail?: string;
  /** Before the text, such as a `Badge`. */
  leading?: ReactNode;
  /** Pills or icon buttons on the right. */
  children?: ReactNode;
  /** Left out for a card that only its pills act on. */
  onPress?: () => void;
  testID?: string;
};

const FACE = "min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-3";

export function ListCard({ title, detail, leading, children, ...press }: Props): ReactElement {
  const face = (
    <>
      {leading}
      <View className="flex-1">
        <Text maxFontSizeMultiplier={1.2} className="text-card font-semibold text-ink">
          {title}
        </Text>
        {detail ? <Text className="text-caption text-muted">{detail}</Text> : null}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-1 rounded-lg border border-edge bg-white pr-2">
      {press.onPress ? (
        <Tappable role="button" className={`${FACE} active:opacity-60`} {...press}>
          {face}
        </Tappable>
      ) : (
        <View className={FACE}>{face}</View>
      )}
      {children}
    </View>
  );
}
