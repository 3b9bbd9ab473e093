import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import { IconButton } from "@/component/ui/IconButton";
import { ListCard } from "@/component/ui/ListCard";
import { SwipeToDelete } from "@/component/ui/SwipeToDelete";
import { colors } from "@/theme/tokens";

type Props = {
  id: string;
  name: string;
  detail: string;
  badge: string | number;
  color: string;
  onPress: () => void;
  onDelete: () => void;
  testID: string;
};

/** A team or a player in a list: a tap opens it, and a swipe or the bin deletes it. */
export function DeletableCard({ id, name, badge, color, onDelete, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-2">
      <SwipeToDelete id={id} onDelete={onDelete}>
        <ListCard title={name} leading={<Badge text={badge} color={color} />} {...card}>
          <IconButton
            icon="trash-outline"
            color={colors.danger}
            label={t("teams.deleteNamed", { name })}
            onPress={onDelete}
            testID={`delete-${card.testID}`}
          />
        </ListCard>
      </SwipeToDelete>
    </View>
  );
}
