import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { countSetAside, partsOf } from "@/rules/safety/unreadable";
import { useToast } from "@/state/core/toast";
import { useStartup } from "@/state/startup";
import { colors } from "@/theme/tokens";
import { WithBanner } from "./WithBanner";

/**
 * Stands above the tabs while any data is unreadable or set aside, so that it is never mistaken for
 * empty. It gives way to a tagging screen, which needs the whole window.
 */
export function UnreadableBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parts = partsOf(useStartup((startup) => startup.unreadable));
  const count = useStartup(({ setAside, setAsideKept }) =>
    setAsideKept ? 0 : countSetAside(setAside),
  );
  const shown = useToast(({ docked }) => parts.length + count > 0 && !docked);
  const names = parts.map((part) => t(`safety.part.${part}`)).join(" · ");
  const banner = shown && (
    <Tappable
      role="button"
      onPress={() => navigation.navigate("Unreadable")}
      testID="open-unreadable"
      className="min-h-11 flex-row items-center gap-2 px-4 py-1 active:opacity-60"
    >
      <Icon name="warning-outline" color={colors.white} />
      <Text numberOfLines={2} className="flex-1 text-caption font-semibold text-white">
        {parts.length > 0
          ? t("safety.banner", { parts: names })
          : t("safety.setAside.banner", { count })}
      </Text>
      <Icon name="chevron-forward" color={colors.white} />
    </Tappable>
  );
  return <WithBanner banner={banner}>{children}</WithBanner>;
}
