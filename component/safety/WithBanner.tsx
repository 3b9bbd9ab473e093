import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

type Props = { banner: ReactElement | false; children: ReactNode };

/** A red band above `children`, which takes over the status bar's room from them. */
export function WithBanner({ banner, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const shown = banner !== false;
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  const { top, left, right } = insets;
  return (
    <View className="flex-1">
      {shown && (
        <View
          className="bg-danger"
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          {banner}
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={below}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}
