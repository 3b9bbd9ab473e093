import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import { selectActionsByCategory } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/core/tables";
import { categoryInk } from "./categoryInk";

/** A wrapping row of pills under a small heading. */
export function PillGroup(props: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      {props.title !== undefined && (
        <Text role="heading" className="text-caption font-semibold text-muted">
          {props.title}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">{props.children}</View>
    </View>
  );
}

type Props = {
  offers: (action: ActionType) => boolean;
  chosenId: string | null;
  onPick: (action: ActionType) => void;
};

/** Actions to choose from, by category. */
export function ActionChoices({ offers, chosenId, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = useTables(selectActionsByCategory);
  return (
    <>
      {groups.map(({ category, actions }) => {
        const offered = actions.filter(offers);
        if (offered.length === 0) return null;
        return (
          <PillGroup key={category.id} title={nameOf.category(t, category)}>
            {offered.map((action) => (
              <Pill
                key={action.id}
                label={nameOf.action(t, action)}
                color={categoryInk(category)}
                selected={action.id === chosenId}
                onPress={() => onPick(action)}
                testID={`action-${nameOf.action(t, action)}`}
              />
            ))}
          </PillGroup>
        );
      })}
    </>
  );
}
