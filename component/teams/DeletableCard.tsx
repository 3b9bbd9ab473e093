import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import { ItemButton } from "@/component/ui/ItemButton";
import { ListCard } from "@/component/ui/ListCard";
import { SwipeToDelete } from "@/component/ui/SwipeToDelete";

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
  return (
    <View className="px-4 pb-2">
      <SwipeToDelete id={id} onDelete={onDelete}>
        <ListCard title={name} leading={<Badge text={badge} color={color} />} {...card}>
          <ItemButton
            does="delete"
            name={name}
            onPress={onDelete}
            testID={`delete-${card.testID}`}
          />
        </ListCard>
      </SwipeToDelete>
    </View>
  );
}
