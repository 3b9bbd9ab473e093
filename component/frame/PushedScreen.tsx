import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/component/ui/IconButton";

type Props = {
  title: string;
  /** The one control on the right of the header. */
  action?: ReactNode;
  /** The body scrolls and keeps the field in use above the keyboard, unless it holds its own list. */
  scrolls?: boolean;
  children: ReactNode;
};

export function PushedScreen({ title, action, scrolls = true, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  return (
    <SafeAreaView className="flex-1 bg-white">
      {focused && <StatusBar style="dark" />}
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-1">
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
          className="rounded-xl border border-line"
          testID="back"
        />
        <Text
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center text-title font-bold text-ink"
        >
          {title}
        </Text>
        <View className="min-w-11 items-end">{action}</View>
      </View>
      {scrolls ? (
        <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
          <View className="w-full max-w-3xl gap-5 self-center p-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="w-full max-w-3xl flex-1 self-center">{children}</View>
      )}
    </SafeAreaView>
  );
}
