import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { ActionChoices } from "@/component/library/ActionChoices";
import { Button } from "@/component/ui/Button";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import { adjectiveFor, offeredAdjectives } from "@/rules/library/library";
import { selectFollowed } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { chooseFollowed } from "@/state/tagging/follow";
import { closeSheet } from "@/state/tagging/sheet";

function chooseAction(action: ActionType): void {
  chooseFollowed({
    actionTypeId: action.id,
    adjective: adjectiveFor(action, "success")?.key ?? null,
  });
}

/** What a shirt records while following: any action, with any adjective, with or without a place. */
export function FollowMenu(): ReactElement {
  const { t } = useTranslation();
  const followed = useTables(selectFollowed);
  const adjectives = followed ? offeredAdjectives(followed.action) : [];

  return (
    <View className="gap-3 pb-2">
      {followed?.action.asksLocation && (
        <CheckRow
          label={t("tagging.follow.place")}
          value={followed.asksPlace}
          onChange={(asks) => chooseFollowed({ skipsLocation: !asks })}
          testID="follow-place"
        />
      )}
      {adjectives.length > 0 && (
        <ChoiceField<string | null>
          label={t("tagging.follow.adjective")}
          choices={[
            ...adjectives.map((adjective) => {
              const label = nameOf.adjective(t, adjective);
              return { value: adjective.key, label, testID: `follow-adjective-${label}` };
            }),
            { value: null, label: t("tagging.follow.asks"), testID: "follow-asks" },
          ]}
          value={followed?.variant?.key ?? null}
          onChange={(adjective) => chooseFollowed({ adjective })}
        />
      )}
      <ActionChoices
        offers={({ hidden }) => !hidden}
        chosenId={followed?.action.id ?? null}
        onPick={chooseAction}
      />
      <Button compact label={t("tagging.done")} onPress={closeSheet} testID="confirm" />
    </View>
  );
}
