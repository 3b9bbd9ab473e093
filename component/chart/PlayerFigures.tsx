import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { colors } from "@/theme/tokens";

type Props = {
  /** Ends the row's testIDs: `home-10`, `home-none` or `none`. */
  id: string;
  badge?: ReactNode;
  name: string;
  detail: string;
  count: number;
  onPress?: () => void;
};

const ROW = "min-h-12 flex-row items-center gap-3 border-b border-line py-1.5";

export function PlayerFigures({ id, badge, name, detail, count, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const cells = (
    <>
      <View className="min-w-9">{badge}</View>
      <View className="flex-1">
        <Text className="text-body font-medium text-ink">{name}</Text>
        {detail ? (
          <Text testID={`player-detail-${id}`} className="text-caption text-muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text testID={`player-total-${id}`} className="text-body font-semibold text-ink">
        {count}
      </Text>
      <View className="w-4">
        {onPress && <Icon name="chevron-forward" size={16} color={colors.muted} />}
      </View>
    </>
  );
  return onPress ? (
    <Tappable
      role="button"
      accessibilityHint={t("statistics.openCard")}
      onPress={onPress}
      testID={`player-row-${id}`}
      className={`${ROW} active:opacity-60`}
    >
      {cells}
    </Tappable>
  ) : (
    <View accessible testID={`player-row-${id}`} className={ROW}>
      {cells}
    </View>
  );
}
