import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { IconButton } from "@/component/ui/IconButton";
import { ItemButton } from "@/component/ui/ItemButton";
import { ListCard } from "@/component/ui/ListCard";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import { offeredAdjectives } from "@/rules/library/library";
import type { CategoryActions } from "@/rules/library/libraryEdits";
import { isBuiltIn } from "@/rules/library/presets";
import { reorderAction, toggleHidden } from "@/state/library/library";
import { textOn } from "@/theme/contrast";
import { CategoryBar } from "./CategoryBar";
import { OrderButtons } from "./OrderButtons";

function detailOf(t: TFunction, action: ActionType): string {
  if (isBuiltIn(action.id)) return t(`library.builtIn.${action.id}`);
  if (action.hidden) return t("library.hidden");
  return offeredAdjectives(action)
    .map((adjective) => nameOf.adjective(t, adjective))
    .join(" · ");
}

type CardProps = { action: ActionType; at: number; count: number };

const ActionCard = memo(function ActionCard({ action, ...order }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = nameOf.action(t, action);
  return (
    <ListCard
      title={name}
      detail={detailOf(t, action)}
      onPress={() => navigation.navigate("ActionEditor", { actionId: action.id })}
      testID={`action-${name}`}
    >
      {!isBuiltIn(action.id) && (
        <ItemButton
          does={action.hidden ? "show" : "hide"}
          name={name}
          onPress={() => toggleHidden(action)}
          testID={`hide-${name}`}
        />
      )}
      <OrderButtons name={name} {...order} onShift={(shift) => reorderAction(action.id, shift)} />
    </ListCard>
  );
});

/** One category of the library, and its actions. */
export function CategorySection({ category, actions }: CategoryActions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = nameOf.category(t, category);
  const ink = textOn(category.color);
  return (
    <View className="gap-2">
      <CategoryBar name={name} color={category.color}>
        <IconButton
          icon="create-outline"
          color={ink}
          label={t("library.editCategoryNamed", { name })}
          onPress={() => navigation.navigate("CategoryEditor", { categoryId: category.id })}
          testID={`edit-category-${category.index}`}
        />
        <IconButton
          icon="add"
          color={ink}
          label={t("library.addTo", { name })}
          onPress={() => navigation.navigate("ActionEditor", { categoryId: category.id })}
          testID={`add-action-${category.index}`}
        />
      </CategoryBar>
      {actions.length === 0 && <EmptyNote text={t("library.noActions")} />}
      {actions.map((action, at) => (
        <ActionCard key={action.id} action={action} at={at} count={actions.length} />
      ))}
    </View>
  );
}
