import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Tappable } from "@/component/touch/Tappable";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { ScrollView } from "./ScrollView";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** One filter's choices, over the foot of the screen. A tap above them closes it. */
export function ChoiceSheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <View className="flex-1" style={{ paddingTop: top }}>
        <Tappable aria-hidden focusable={false} onPress={onClose} className="min-h-11 grow" />
        <View className="w-full max-w-xl shrink self-center rounded-t-[20px] bg-white">
          <View className="flex-row items-center py-1 pl-4 pr-2">
            <Text role="heading" className="flex-1 text-card font-bold text-ink">
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} testID="cancel" />
          </View>
          <ScrollView>
            <View className="gap-3 px-4" style={{ paddingBottom: bottom + 16 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}
