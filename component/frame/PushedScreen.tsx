import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/component/ui/IconButton";
import { STILL_IF_IT_FITS } from "@/component/ui/ScrollView";
import { ToastPlace } from "./ToastPlace";
import { useIsShort } from "./useIsShort";

type Props = {
  title: string;
  /** The one control on the right of the header. */
  action?: ReactNode;
  /** The body scrolls and keeps the field in use above the keyboard, unless it holds its own list. */
  scrolls?: boolean;
  /** Stays in view under the body. */
  footer?: ReactNode;
  children: ReactNode;
};

export function PushedScreen(props: Props): ReactElement {
  const { title, action, scrolls = true, footer, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const short = useIsShort();
  return (
    <SafeAreaView className="flex-1 bg-white">
      {focused && <StatusBar style="dark" />}
      <View
        className={`flex-row items-center gap-1.5 px-4 py-0.5 ${short ? "min-h-[52px]" : "min-h-16"}`}
      >
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
          className="rounded-xl border border-line"
          testID="back"
        />
        <View className="min-w-0 flex-1 flex-row items-center gap-2 self-stretch">
          <Text
            role="heading"
            numberOfLines={2}
            adjustsFontSizeToFit
            allowFontScaling={false}
            className="min-w-0 flex-1 text-center text-title font-bold leading-7 text-ink"
          >
            {title}
          </Text>
          {!action && <View className="w-11" />}
          <ToastPlace />
        </View>
        {action && <View className="min-w-11 items-end">{action}</View>}
      </View>
      {scrolls ? (
        <KeyboardAwareScrollView
          {...STILL_IF_IT_FITS}
          bottomOffset={48}
          keyboardShouldPersistTaps="handled"
        >
          <View className="w-full max-w-3xl gap-5 self-center px-4 pb-4 pt-2">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="w-full max-w-3xl flex-1 self-center">{children}</View>
      )}
      {footer && <View className="w-full max-w-3xl self-center">{footer}</View>}
    </SafeAreaView>
  );
}
