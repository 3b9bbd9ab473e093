import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useSave } from "@/component/form/useSave";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ActionTraits } from "@/component/library/ActionTraits";
import { AdjectiveList } from "@/component/library/AdjectiveList";
import { NameField } from "@/component/library/NameField";
import { SaveButton } from "@/component/library/SaveButton";
import { Button } from "@/component/ui/Button";
import { randomId } from "@/device/ids";
import { findRow } from "@/rules/core/change";
import {
  actionForm,
  blankDraft,
  actionDraftOf,
  selectActionsByCategory,
} from "@/rules/library/libraryEdits";
import { deleteAction, saveAction, toggleHidden } from "@/state/library";
import { shownNames } from "@/state/shownNames";
import { useTables } from "@/state/tables";

/** With no `actionId` it adds an action, to `categoryId` unless another is chosen. */
type Props = StaticScreenProps<{ actionId?: string; categoryId?: string }>;

export function ActionEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { actionId, categoryId } = route.params;
  const [id] = useState(() => actionId ?? randomId());
  const action = useTables((tables) => findRow(tables.actionTypes, actionId ?? null));
  const firstCategoryId = useTables(
    (tables) => selectActionsByCategory(tables)[0]?.category.id ?? "",
  );
  const form = useForm({
    resolver: zodResolver(actionForm),
    defaultValues: action
      ? actionDraftOf(action, shownNames)
      : blankDraft(categoryId ?? firstCategoryId),
  });
  const { save, leave } = useSave(form, (draft) => saveAction(id, draft));

  return (
    <PushedScreen
      title={t(actionId ? "library.editAction" : "library.newAction")}
      action={<SaveButton onPress={save} />}
    >
      <NameField control={form.control} name="name" autoFocus={!actionId} testID="action-name" />
      <ActionTraits control={form.control} />
      <AdjectiveList control={form.control} saved={action?.adjectives ?? []} />
      {action?.hidden && <Text className="text-body text-muted">{t("library.hiddenHint")}</Text>}
      {action && (
        <View className="flex-row gap-3">
          <Button
            compact
            grow
            tone="quiet"
            label={t(action.hidden ? "library.show" : "library.hide")}
            onPress={() => toggleHidden(action)}
            testID="hide-action"
          />
          <Button
            compact
            grow
            tone="danger"
            label={t("common.delete")}
            onPress={async () => {
              if (await deleteAction(action)) leave();
            }}
            testID="delete-action"
          />
        </View>
      )}
    </PushedScreen>
  );
}
