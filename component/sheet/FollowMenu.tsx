import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { Button } from "@/component/ui/Button";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { adjectiveFor, offeredAdjectives } from "@/rules/library/library";
import { selectActionsByCategory } from "@/rules/library/libraryEdits";
import { selectFollowed } from "@/rules/tagging/follow";
import { chooseFollowed } from "@/state/follow";
import { closeSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";

/** What a shirt records while following: any action, with any adjective, with or without a place. */
export function FollowMenu(): ReactElement {
  const { t } = useTranslation();
  const followed = useTables(selectFollowed);
  const actions = useTables(selectActionsByCategory).flatMap((group) =>
    group.actions.filter(({ hidden }) => !hidden),
  );
  const adjectives = followed ? offeredAdjectives(followed.action) : [];

  function chooseAction(actionTypeId: string): void {
    const action = findRow(actions, actionTypeId);
    if (action)
      chooseFollowed({ actionTypeId, adjective: adjectiveFor(action, "success")?.key ?? null });
  }

  return (
    <View className="gap-3 pb-2">
      {followed?.action.asksLocation && (
        <CheckRow
          label={t("tagging.followPlace")}
          value={followed.asksPlace}
          onChange={(asks) => chooseFollowed({ skipsLocation: !asks })}
          testID="follow-place"
        />
      )}
      <ChoiceField
        label={t("tagging.followAction")}
        choices={actions.map((action) => {
          const label = nameOf.action(t, action);
          return { value: action.id, label, testID: `follow-action-${label}` };
        })}
        value={followed?.action.id ?? ""}
        onChange={chooseAction}
      />
      {adjectives.length > 0 && (
        <ChoiceField<string | null>
          label={t("tagging.followAdjective")}
          choices={[
            ...adjectives.map((adjective) => {
              const label = nameOf.adjective(t, adjective);
              return { value: adjective.key, label, testID: `follow-adjective-${label}` };
            }),
            { value: null, label: t("tagging.followAsks"), testID: "follow-asks" },
          ]}
          value={followed?.variant?.key ?? null}
          onChange={(adjective) => chooseFollowed({ adjective })}
        />
      )}
      <Button label={t("tagging.done")} onPress={closeSheet} testID="confirm" />
    </View>
  );
}
