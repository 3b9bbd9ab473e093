import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Icon, type IconName } from "@/component/ui/Icon";
import { COLLECTIONS } from "@/rules/core/model";
import {
  countSetAside,
  partsOf,
  UNREADABILITIES,
  type SetAside,
  type Unreadable,
} from "@/rules/safety/unreadable";
import { colors } from "@/theme/tokens";

type Props = { icon: IconName; title: string; text: string; testID: string };

function DamageCard({ icon, title, text, testID }: Props): ReactElement {
  return (
    <View testID={testID} className="flex-row gap-3 rounded-lg bg-blush p-3">
      <Icon name={icon} size={28} color={colors.danger} />
      <View className="flex-1 gap-1">
        <Text className="text-card font-semibold text-ink">{title}</Text>
        <Text className="text-body text-ink">{text}</Text>
      </View>
    </View>
  );
}

/** One card for each reason, naming the data that it affects. */
export function UnreadableCards({ unreadable }: { unreadable: Unreadable }): ReactElement[] {
  const { t } = useTranslation();
  return UNREADABILITIES.flatMap((reason) => {
    const parts = partsOf(unreadable).filter((part) => unreadable[part] === reason);
    if (parts.length === 0) return [];
    return (
      <DamageCard
        key={reason}
        icon="warning-outline"
        title={parts.map((part) => t(`safety.part.${part}`)).join(" · ")}
        text={t(`safety.reason.${reason}`)}
        testID={`unreadable-${reason}`}
      />
    );
  });
}

/** How many rows were set aside, and of what. */
export function SetAsideCard({ setAside }: { setAside: SetAside }): ReactElement {
  const { t } = useTranslation();
  const title = t("safety.setAside.banner", { count: countSetAside(setAside) });
  const text = COLLECTIONS.filter((part) => setAside[part])
    .map((part) => `${t(`safety.part.${part}`)}: ${setAside[part]?.length}`)
    .join("\n");
  return <DamageCard icon="archive-outline" title={title} text={text} testID="set-aside" />;
}
